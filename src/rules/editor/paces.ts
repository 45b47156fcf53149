import {
  earliestTargetDate,
  roundUpToCheckpoint,
  type Rhythm,
} from '../goals/schedule';
import type {Terms} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import type {DailyWeight} from '../trend/trendFilter';
import {shownTenths, type Unit} from '../weights/weights';
import type {Notation} from '../weights/weightText';
import {numberText} from '../words';

/** A place among the paces on offer, so that a choice carries over to another unit. */
export type PaceChoice = number;

export const DEFAULT_PACE: PaceChoice = 1;

/** Kilograms or pounds a week. */
export const pacesIn = (unit: Unit): number[] =>
  unit === 'kg' ? [0.25, 0.5, 0.75, 1] : [0.5, 1, 1.5, 2];

export const paceLabel = (
  pace: PaceChoice,
  {unit, decimalMark}: Notation,
): string => numberText(pacesIn(unit)[pace], decimalMark);

/** The checkpoint day by which a pace gets from `origin` to the target. */
export const dateAtPace = (
  terms: Rhythm & Pick<Terms, 'unit' | 'targetWeightKg'>,
  origin: DailyWeight,
  pace: PaceChoice,
): Day => {
  const {unit, targetWeightKg, frequency} = terms;
  const tenths = Math.abs(
    shownTenths(targetWeightKg, unit) - shownTenths(origin.kg, unit),
  );
  const days = Math.ceil((tenths * WEEK_DAYS) / (pacesIn(unit)[pace] * 10));
  const day = Math.max(
    origin.day + days,
    earliestTargetDate(origin.day, frequency),
  );
  return roundUpToCheckpoint(terms, origin.day, day);
};
