import {format} from 'date-fns';
import {dateOfDay, dayOf, minuteOf, type Day, type Moment} from './days';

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

/** "Today, 07:12" */
export const momentName = (
  moment: Moment,
  today: Day,
  uses24Hours: boolean,
): string =>
  `${dayName(dayOf(moment), today)}, ${timeOfDay(minuteOf(moment), uses24Hours)}`;
