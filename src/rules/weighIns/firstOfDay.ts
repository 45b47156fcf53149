import type {WeighIn} from '../records/records';
import {dayOf, type Day} from '../time/days';
import {latestBetween, weighInsBetween} from './weighIns';

export const firstOn = (weighIns: WeighIn[], day: Day): WeighIn | undefined =>
  weighInsBetween(weighIns, day, day).at(0);

/** The first weigh-in of the last logged day before `day`. */
export const firstOfDayBefore = (
  weighIns: WeighIn[],
  day: Day,
): WeighIn | undefined => {
  const latest = latestBetween(weighIns, -Infinity, day - 1);
  return latest && firstOn(weighIns, dayOf(latest));
};
