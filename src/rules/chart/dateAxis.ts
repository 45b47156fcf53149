import {formatDay} from '../time/dateText';
import {calendarDay, type Day} from '../time/days';
import {noonOf, type Span} from './series';

export type DateTick = {time: number; label: string};

/** A way to space ticks. `dayAt` gives the day of any tick, counted from 1970. */
type Rhythm = {
  averageDays: number;
  dayAt: (count: number) => Day;
  pattern: string;
};

/** The room that the widest label needs, with a gap. */
export const DATE_LABEL_WIDTH = 58;

const FIRST_MONDAY = calendarDay(1970, 1, 5);
const MONTH_DAYS = 365.25 / 12;

const everyDays = (days: number): Rhythm => ({
  averageDays: days,
  dayAt: count => FIRST_MONDAY + count * days,
  pattern: 'd MMM',
});

const everyMonths = (months: number, pattern: string): Rhythm => ({
  averageDays: months * MONTH_DAYS,
  dayAt: count => calendarDay(1970, 1 + count * months, 1),
  pattern,
});

const RHYTHMS = [
  ...[1, 2, 4, 7, 14].map(everyDays),
  everyMonths(1, 'd MMM'),
  ...[2, 3, 4, 6].map(months => everyMonths(months, 'MMM yyyy')),
  ...[1, 2, 5, 10, 20, 50, 100].map(years => everyMonths(years * 12, 'yyyy')),
];

/** Ticks sit on fixed dates, so they slide with a drag instead of jumping. */
export const dateTicks = ({from, to}: Span, width: number): DateTick[] => {
  const daysPerLabel = ((to - from) * DATE_LABEL_WIDTH) / width;
  const rhythm = RHYTHMS.find(({averageDays}) => averageDays >= daysPerLabel);
  if (!rhythm) {
    return [];
  }
  const first = Math.floor((from - rhythm.dayAt(0)) / rhythm.averageDays) - 1;
  const length = Math.ceil((to - from) / rhythm.averageDays) + 3;
  return Array.from({length}, (_, index) => rhythm.dayAt(first + index))
    .filter(day => noonOf(day) >= from && noonOf(day) <= to)
    .map(day => ({time: noonOf(day), label: formatDay(day, rhythm.pattern)}));
};
