import {eachDayOfInterval, endOfMonth} from 'date-fns';
import type {WeighIn} from '../records/records';
import {firstOfDayBefore, firstOn} from '../weighIns/firstOfDay';
import {shownChangeKg, type Unit} from '../weights/weights';
import {dateOfDay, dayOfDate, WEEK_DAYS, type Day} from './days';

export type Movement = 'down' | 'up' | 'level';

const SUNDAY_FIRST_COUNTRIES = ['US', 'CA', 'MX', 'BR', 'JP', 'KR', 'IN', 'IL'];

export const firstOfMonth = (day: Day): Day =>
  day + 1 - dateOfDay(day).getDate();

export const daysOfMonth = (first: Day): Day[] => {
  const start = dateOfDay(first);
  return eachDayOfInterval({start, end: endOfMonth(start)}).map(dayOfDate);
};

/** Weeks start as they do in that country. */
export const firstOfWeek = (day: Day, country: string): Day => {
  const weekStartsOn = SUNDAY_FIRST_COUNTRIES.includes(country) ? 0 : 1;
  return (
    day - ((dateOfDay(day).getDay() - weekStartsOn + WEEK_DAYS) % WEEK_DAYS)
  );
};

/** The whole weeks that cover a month. */
export const weeksOfMonth = (first: Day, country: string): Day[][] => {
  const start = firstOfWeek(first, country);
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

/** How a day's first weigh-in compares with the last logged day's first. Null if not logged. */
export const movementOn = (
  weighIns: WeighIn[],
  day: Day,
  unit: Unit,
): Movement | null => {
  const first = firstOn(weighIns, day);
  if (!first) {
    return null;
  }
  const previous = firstOfDayBefore(weighIns, day) ?? first;
  return movementOf(shownChangeKg(previous.weightKg, first.weightKg, unit));
};
