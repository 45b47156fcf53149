import {lastOf} from '../lists';
import type {Frequency, Terms} from '../records/records';
import {monthsAfter, weekdayOf, weekdayOnOrAfter, type Day} from '../time/days';

export type Rhythm = Pick<Terms, 'frequency' | 'weighInDay'>;

const INTERVAL_DAYS = {daily: 1, '3d': 3, weekly: 7, '2w': 14};
const LONGEST_GOAL_MONTHS = 120;

export const hasWeighInDay = (frequency: Frequency): boolean =>
  frequency === 'weekly' || frequency === '2w';

export const allowsNearbyDays = (frequency: Frequency): boolean =>
  hasWeighInDay(frequency) || frequency === 'monthly';

/** Months count from `day` each time, so 31 January gives 28 February, then 31 March. */
export const intervalsAfter = (
  day: Day,
  frequency: Frequency,
  count: number,
): Day =>
  frequency === 'monthly'
    ? monthsAfter(day, count)
    : day + INTERVAL_DAYS[frequency] * count;

export const earliestTargetDate = (startDate: Day, frequency: Frequency): Day =>
  intervalsAfter(startDate, frequency, 1);

export const latestTargetDate = (startDate: Day): Day =>
  monthsAfter(startDate, LONGEST_GOAL_MONTHS);

/** The day to count intervals from, so that the first checkpoint is a weigh-in day half an interval or more away. */
const anchorOf = ({frequency, weighInDay}: Rhythm, start: Day): Day => {
  if (!hasWeighInDay(frequency) || weekdayOf(start) === weighInDay) {
    return start;
  }
  const interval = intervalsAfter(start, frequency, 1) - start;
  return (
    weekdayOnOrAfter(start + Math.ceil(interval / 2), weighInDay) - interval
  );
};

/** The rhythm's days after `start`, ending with the first that is `end` or later. */
const daysReaching = (rhythm: Rhythm, start: Day, end: Day): Day[] => {
  const anchor = anchorOf(rhythm, start);
  const days: Day[] = [];
  do {
    days.push(intervalsAfter(anchor, rhythm.frequency, days.length + 1));
  } while (days[days.length - 1] < end);
  return days;
};

/** The last falls on `end`, off the rhythm if need be. */
export const scheduleDates = (rhythm: Rhythm, start: Day, end: Day): Day[] =>
  daysReaching(rhythm, start, end).map(day => Math.min(day, end));

export const roundUpToCheckpoint = (
  rhythm: Rhythm,
  start: Day,
  day: Day,
): Day => lastOf(daysReaching(rhythm, start, day));
