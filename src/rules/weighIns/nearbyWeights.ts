import type {WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Moment} from '../time/days';
import {
  isValidWeight,
  kgOfTenths,
  shownTenths,
  type Unit,
} from '../weights/weights';
import {weighInsBetween} from './weighIns';

const SURPRISING_SHARE = 0.05;

/** Weights a tenth apart, for about two kilograms either side of `kg`. */
export const weightsAround = (kg: number, unit: Unit): number[] => {
  const reach = unit === 'kg' ? 20 : 40;
  const lowest = shownTenths(kg, unit) - reach;
  return Array.from({length: reach * 2 + 1}, (_, step) =>
    kgOfTenths(lowest + step, unit),
  ).filter(isValidWeight);
};

/**
 * The last weight of the week before, if this one is far enough from it to be
 * a slip. The very first weigh-in is held against a goal's start weight.
 */
export const contradictedKg = (
  weighIns: WeighIn[],
  startKg: number | undefined,
  entered: Moment & {id?: string; weightKg: number},
): number | undefined => {
  const day = dayOf(entered);
  const previous = weighInsBetween(weighIns, day - WEEK_DAYS, day)
    .filter(({id, takenAt}) => id !== entered.id && takenAt <= entered.takenAt)
    .pop();
  const knownKg = weighIns.length === 0 ? startKg : previous?.weightKg;
  const isFar =
    knownKg &&
    Math.abs(entered.weightKg - knownKg) > knownKg * SURPRISING_SHARE;
  return isFar ? knownKg : undefined;
};
