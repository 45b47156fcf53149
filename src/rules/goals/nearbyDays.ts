import type {Checkpoint, Terms, WeighIn} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {nearestTo, weighInsBetween} from '../weighIns/weighIns';
import {legOn, type Leg} from './legs';
import {allowsNearbyDays} from './schedule';

const NEARBY_DAYS = 2;

export const usesNearbyDays = (terms: Terms): boolean =>
  terms.countsNearbyDays && allowsNearbyDays(terms.frequency);

/** The last day on which a weigh-in can still count for a checkpoint. */
export const lastDayFor = (leg: Leg, date: Day): Day =>
  usesNearbyDays(leg) ? Math.min(date + NEARBY_DAYS, leg.targetDate) : date;

/** What stands in for a checkpoint's own weigh-in. The final one can't wait, so it looks back a week. */
export const nearbyWeighIn = (
  leg: Leg,
  date: Day,
  weighIns: WeighIn[],
): WeighIn | undefined => {
  const daysBack = date === leg.targetDate ? WEEK_DAYS - 1 : NEARBY_DAYS;
  const last = Math.min(date + NEARBY_DAYS, leg.targetDate);
  return nearestTo(weighInsBetween(weighIns, date - daysBack, last), date);
};

/** Whether a checkpoint went without a weigh-in that a nearby day had. */
export const wouldNearbyDaysHelp = (
  checkpoints: Checkpoint[],
  legs: Leg[],
  weighIns: WeighIn[],
): boolean =>
  checkpoints.some(({date, status, actualKg}) => {
    if (status !== 'missed' || actualKg !== null) {
      return false;
    }
    const leg = legOn(legs, date);
    return (
      allowsNearbyDays(leg.frequency) &&
      nearbyWeighIn(leg, date, weighIns) !== undefined
    );
  });
