import {dayOf, WEEK_DAYS, type Moment} from './days';
import type {WeighIn} from './records';
import {weighInsBetween} from './weighIns';
import {isValidWeight, kgOfTenths, shownTenths, type Unit} from './weights';

const SURPRISING_SHARE = 0.05;

/** Weights a tenth apart, for about two kilograms either side of `kg`. */
export const weightsAround = (kg: number, unit: Unit): number[] => {
  const reach = unit === 'kg' ? 20 : 40;
  const lowest = shownTenths(kg, unit) - reach;
  return Array.from({length: reach * 2 + 1}, (_, step) =>
    kgOfTenths(lowest + step, unit),
  ).filter(isValidWeight);
};

/** The last weigh-in of the week before, if this weight is far enough from it to be a slip. */
export const contradictedBy = (
  weighIns: WeighIn[],
  entered: Moment & {id?: string; weightKg: number},
): WeighIn | undefined => {
  const day = dayOf(entered);
  const previous = weighInsBetween(weighIns, day - WEEK_DAYS, day)
    .filter(({id, takenAt}) => id !== entered.id && takenAt <= entered.takenAt)
    .pop();
  const isFar =
    previous &&
    Math.abs(entered.weightKg - previous.weightKg) >
      previous.weightKg * SURPRISING_SHARE;
  return isFar ? previous : undefined;
};
