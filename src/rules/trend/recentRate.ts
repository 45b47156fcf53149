import {partitionPoint} from '../lists';
import {WEEK_DAYS} from '../time/days';
import {trendLine} from './trend';
import {sinceFreshStart, type DailyWeight} from './trendFilter';

export const RECENT_DAYS = 4 * WEEK_DAYS;

/**
 * The drawn line's change a day over its last `days`, or over all of it if
 * it is shorter. It shows a new pace long before the filter's slope does.
 */
export const recentKgPerDay = (
  weights: DailyWeight[],
  days = RECENT_DAYS,
): number => {
  const line = trendLine(sinceFreshStart(weights));
  if (line.length < 2) {
    return 0;
  }
  const to = line[line.length - 1];
  const oldEnough = partitionPoint(line, ({day}) => day <= to.day - days);
  const from = line[Math.max(oldEnough - 1, 0)];
  return (to.kg - from.kg) / (to.day - from.day);
};
