import {readDate, type DateOrder} from '../cells/dateCells';
import type {Entry} from '../rows/entries';
import type {Ask, Sheet} from './choices';

/** A date with no year is in a leap year until it gets its own. */
type Dated = {entry: Entry; day: number};

const YEAR_DAYS = 366;
/** A row can be this far out of order without starting another year. */
const SLACK_DAYS = 31;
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
const datesWithNoYear = ({entries}: Sheet, order: DateOrder): Dated[] => {
  const dates = entries
    .filter(({written}) => written?.fields.length === 2)
    .flatMap(entry => {
      const date = readDate(entry, order);
      return date ? {entry, day: date.day} : [];
    });
  const reversed = [...dates].reverse();
  return shortStepsBack(dates) > shortStepsBack(reversed) ? dates : reversed;
};

/** It has no options, since any year will do. */
export const askYear: Ask<'year'> = (sheet, {dateOrder = 'dmy', year}) => {
  const [newest] = datesWithNoYear(sheet, dateOrder);
  const prompt = `Which year is the newest row, ${newest?.entry.date}, in?`;
  return newest && {topic: 'year', prompt, options: [], answer: year};
};

/** Counts back from the newest. A mistyped month gets no year, or it would move every older row back by one. */
export const yearsOf = (
  sheet: Sheet,
  order: DateOrder,
  newestYear = 0,
): Map<Entry, number> => {
  const dates = datesWithNoYear(sheet, order);
  const years = new Map<Entry, number>();
  let [newer] = dates;
  let year = newestYear;
  dates.forEach((date, at) => {
    const step = daysBack(newer, date);
    if (step + daysBack(date, dates[at + 1] ?? date) < YEAR_DAYS - SLACK_DAYS) {
      year += (newer.day - step - date.day) / YEAR_DAYS;
      years.set(date.entry, year);
      newer = date;
    }
  });
  return years;
};
