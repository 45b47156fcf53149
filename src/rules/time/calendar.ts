import {
  eachDayOfInterval,
  endOfMonth,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import type {WeighIn} from '../records/records';
import {latestBetween, latestOn} from '../weighIns/weighIns';
import {shownChangeKg, type Unit} from '../weights/weights';
import {dateOfDay, dayOfDate, WEEK_DAYS, type Day} from './days';

export type Movement = 'down' | 'up' | 'level';

const SUNDAY_FIRST_COUNTRIES = ['US', 'CA', 'MX', 'BR', 'JP', 'KR', 'IN', 'IL'];

export const firstOfMonth = (day: Day): Day =>
  dayOfDate(startOfMonth(dateOfDay(day)));

export const daysOfMonth = (first: Day): Day[] => {
  const start = dateOfDay(first);
  return eachDayOfInterval({start, end: endOfMonth(start)}).map(dayOfDate);
};

/** The whole weeks that cover a month, starting as they do in that country. */
export const weeksOfMonth = (first: Day, country: string): Day[][] => {
  const weekStartsOn = SUNDAY_FIRST_COUNTRIES.includes(country) ? 0 : 1;
  const start = dayOfDate(startOfWeek(dateOfDay(first), {weekStartsOn}));
  const days = first - start + daysOfMonth(first).length;
  return Array.from({length: Math.ceil(days / WEEK_DAYS)}, (_, week) =>
    Array.from(
      {length: WEEK_DAYS},
      (__, day) => start + week * WEEK_DAYS + day,
    ),
  );
};

export const movementOf = (changeKg: number): Movement => {
  if (changeKg === 0) {
    return 'level';
  }
  return changeKg < 0 ? 'down' : 'up';
};

/** How a day's last weigh-in compares with the last before that day. Null if not logged. */
export const movementOn = (
  weighIns: WeighIn[],
  day: Day,
  unit: Unit,
): Movement | null => {
  const latest = latestOn(weighIns, day);
  if (!latest) {
    return null;
  }
  const previous = latestBetween(weighIns, -Infinity, day - 1) ?? latest;
  return movementOf(shownChangeKg(previous.weightKg, latest.weightKg, unit));
};
