import {partitionPoint} from '../lists';
import {clamp} from '../numbers';
import type {WeighIn} from '../records/records';
import {dayOf, MINUTE_MS, WEEK_DAYS, type Moment} from '../time/days';
import {isValidWeight, kgOf, type Unit} from '../weights/weights';
import {weighInsBetween} from './weighIns';

/** A weight on the pad. It has an id if a weigh-in is being edited. */
export type Entered = Moment & {id?: string; weightKg: number};

/** The weight that an entry is held against, and the share by which it may well differ. */
type Expectation = {kg: number; margin: number};

export type SaveQuestion =
  | {kind: 'replace'; earlier: WeighIn}
  | {
      kind: 'typo';
      expectedKg: number;
      otherUnit: {unit: Unit; kg: number} | undefined;
    };

const FIRST_WEEK_MARGIN = 0.05;
const MARGIN_A_WEEK = 0.01;
/** Past this, Save asks first, however long the gap. */
const WIDEST_MARGIN = 0.2;
const REPLACE_WITHIN_MS = 10 * MINUTE_MS;

const isWithin = (kg: number, {kg: expectedKg, margin}: Expectation): boolean =>
  Math.abs(kg - expectedKg) <= expectedKg * margin;

/** A typed weigh-in so close in time that a new one is probably meant to correct it. */
const replaceable = (
  entered: Entered,
  weighIns: WeighIn[],
): WeighIn | undefined =>
  entered.id
    ? undefined
    : weighInsBetween(weighIns, dayOf(entered) - 1, dayOf(entered) + 1)
        .filter(
          ({source, takenAt}) =>
            source === 'manual' &&
            Math.abs(takenAt - entered.takenAt) <= REPLACE_WITHIN_MS,
        )
        .at(-1);

/** The weigh-in before, else the one after, else a goal's start weight. */
const expectationFor = (
  entered: Entered,
  weighIns: WeighIn[],
  startKg: number | undefined,
): Expectation | undefined => {
  const suspectId = entered.id ?? replaceable(entered, weighIns)?.id;
  const next = partitionPoint(
    weighIns,
    ({takenAt}) => takenAt <= entered.takenAt,
  );
  const known = [next - 1, next - 2, next, next + 1]
    .map(index => weighIns[index])
    .find(weighIn => weighIn && weighIn.id !== suspectId);
  if (!known) {
    return startKg === undefined
      ? undefined
      : {kg: startKg, margin: FIRST_WEEK_MARGIN};
  }
  const laterWeeks = Math.abs(dayOf(entered) - dayOf(known)) / WEEK_DAYS - 1;
  const margin = FIRST_WEEK_MARGIN + laterWeeks * MARGIN_A_WEEK;
  return {
    kg: known.weightKg,
    margin: clamp(margin, FIRST_WEEK_MARGIN, WIDEST_MARGIN),
  };
};

/** The weight that was expected, if this one is far enough from it to be a typo. */
export const contradictedKg = (
  entered: Entered,
  weighIns: WeighIn[],
  startKg: number | undefined,
): number | undefined => {
  const expected = expectationFor(entered, weighIns, startKg);
  return expected && !isWithin(entered.weightKg, expected)
    ? expected.kg
    : undefined;
};

/** The one question that Save asks first, if any. `typed` is the number as its keys were pressed. */
export const saveQuestion = (
  entered: Entered,
  typed: number,
  weighIns: WeighIn[],
  startKg: number | undefined,
): SaveQuestion | null => {
  const earlier = replaceable(entered, weighIns);
  if (earlier) {
    return {kind: 'replace', earlier};
  }
  const expectedKg =
    expectationFor(entered, weighIns, startKg)?.kg ?? entered.weightKg;
  const believable = {kg: expectedKg, margin: WIDEST_MARGIN};
  if (isWithin(entered.weightKg, believable)) {
    return null;
  }
  const otherUnit = (['kg', 'lb'] as const)
    .map(unit => ({unit, kg: kgOf(typed, unit)}))
    .find(({kg}) => isValidWeight(kg) && isWithin(kg, believable));
  return {kind: 'typo', expectedKg, otherUnit};
};
