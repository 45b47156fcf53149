import {calendarDay, dateOfDay} from '../../time/days';
import {A_LEAP_YEAR, readDate, type DateOrder} from '../cells/dateCells';
import {lacksYear, type Entry} from '../rows/entries';
import type {Ask, Sheet} from './choices';

/** `day` is in one leap year for all, so that only the day of the year differs. */
type Dated = {entry: Entry; day: number; year?: number};

const YEAR_DAYS = 366;
/** A row can be this far out of order without starting another year. */
const SLACK_DAYS = 62;
/** A longer step could as well be one in the other direction. */
const TELLING_DAYS = 100;

/** How far back from one day of the year to another, across a new year if need be. */
const daysBack = (from: Dated, to: Dated, slack = SLACK_DAYS): number =>
  ((from.day - to.day + slack + YEAR_DAYS) % YEAR_DAYS) - slack;

const shortStepsBack = (dates: Dated[]): number =>
  dates.filter(
    (to, at) => at > 0 && daysBack(dates[at - 1], to, 0) < TELLING_DAYS,
  ).length;

/** Newest first. A list runs the way that most of its short steps do, and otherwise oldest first. */
const datesOf = ({entries}: Sheet, order: DateOrder): Dated[] => {
  const dates = (entries.some(lacksYear) ? entries : []).flatMap(entry => {
    const read = readDate(entry, order);
    const date = dateOfDay(read?.day ?? 0);
    const day = calendarDay(A_LEAP_YEAR, date.getMonth() + 1, date.getDate());
    const year = lacksYear(entry) ? undefined : date.getFullYear();
    return read ? {entry, day, year} : [];
  });
  const reversed = [...dates].reverse();
  return shortStepsBack(dates) > shortStepsBack(reversed) ? dates : reversed;
};

/** It has no options, since any year will do. */
export const askYear: Ask<'year'> = (sheet, {dateOrder = 'dmy', year}) => {
  const dates = datesOf(sheet, dateOrder);
  const newest = dates.some(date => date.year) ? undefined : dates[0];
  const prompt = `Which year is the newest row, ${newest?.entry.date}, in?`;
  return newest && {topic: 'year', prompt, options: [], answer: year};
};

/** 0 for the newest's year, −1 for the one before. A mistyped month gets NaN, or it would move every older row back. */
const withRelativeYears = (dates: Dated[]): (Dated & {relative: number})[] => {
  let [newer] = dates;
  let relative = 0;
  return dates.map((date, at) => {
    const step = daysBack(newer, date);
    if (step + daysBack(date, dates[at + 1] ?? date) > YEAR_DAYS - SLACK_DAYS) {
      return {...date, relative: NaN};
    }
    relative += (newer.day - step - date.day) / YEAR_DAYS;
    newer = date;
    return {...date, relative};
  });
};

/** Each date counts from the last one above it that has a year, or else from the first that has, or the newest. */
export const yearsOf = (
  sheet: Sheet,
  order: DateOrder,
  newest = 0,
): Map<Entry, number> => {
  const dates = withRelativeYears(datesOf(sheet, order));
  dates.sort((a, b) => a.entry.row.line - b.entry.row.line);
  const bases = dates.map(({year, relative}) => Number(year) - relative);
  let base = bases.find(Boolean) ?? newest;
  return dates.reduce((years, {entry, relative}, at) => {
    base = bases[at] || base;
    return years.set(entry, base + relative || 0);
  }, new Map<Entry, number>());
};
