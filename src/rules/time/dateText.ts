import {format} from 'date-fns';
import {hasTime, type SourcedMoment} from '../weighIns/hasTime';
import {dateOfDay, dayOf, minuteOf, type Day} from './days';

/** `pattern` is one of date-fns's. */
export const formatDay = (day: Day, pattern: string): string =>
  format(dateOfDay(day), pattern);

const yearUnlessCurrent = (day: Day, today: Day): string =>
  dateOfDay(day).getFullYear() === dateOfDay(today).getFullYear()
    ? ''
    : ' yyyy';

/** "15 Mar 2027" */
export const fullDate = (day: Day): string => formatDay(day, 'd MMM yyyy');

/** "2027-03-15" */
export const isoDate = (day: Day): string => formatDay(day, 'yyyy-MM-dd');

/** "15 Mar" */
export const shortDate = (day: Day, today: Day): string =>
  formatDay(day, `d MMM${yearUnlessCurrent(day, today)}`);

/** "22 to 28 Feb", "25 Jan to 1 Feb" or "28 Dec 2026 to 3 Jan 2027" */
export const dateRange = (first: Day, last: Day, today: Day): string => {
  const [start, end] = [first, last].map(dateOfDay);
  if (start.getFullYear() !== end.getFullYear()) {
    return `${fullDate(first)} to ${fullDate(last)}`;
  }
  const pattern = start.getMonth() === end.getMonth() ? 'd' : 'd MMM';
  return `${formatDay(first, pattern)} to ${shortDate(last, today)}`;
};

/** "Monday 15 March" */
export const longDate = (day: Day, today: Day): string =>
  formatDay(day, `EEEE d MMMM${yearUnlessCurrent(day, today)}`);

/** "March" */
export const monthName = (day: Day, today: Day): string =>
  formatDay(day, `MMMM${yearUnlessCurrent(day, today)}`);

/** "Today" or "Mon 15 Mar" */
export const dayName = (day: Day, today: Day): string =>
  day === today
    ? 'Today'
    : formatDay(day, `EEE d MMM${yearUnlessCurrent(day, today)}`);

/** "19:05" or "7:05 PM" */
export const timeOfDay = (minute: number, uses24Hours: boolean): string =>
  format(new Date(2000, 0, 1, 0, minute), uses24Hours ? 'HH:mm' : 'h:mm a');

/** "Today, 07:12", or just the day for a weigh-in with no time. */
export const momentName = (
  moment: SourcedMoment,
  today: Day,
  uses24Hours: boolean,
): string => {
  const day = dayName(dayOf(moment), today);
  return hasTime(moment)
    ? `${day}, ${timeOfDay(minuteOf(moment), uses24Hours)}`
    : day;
};
