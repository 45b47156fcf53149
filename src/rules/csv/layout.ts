import type {DateOrder} from './cells/dateCells';
import type {FileUnit} from './cells/vocabulary';
import {findColumns, type Columns} from './columns/columns';
import type {Choices, Question, Sheet} from './questions/choices';
import {askClock, askDateOrder} from './questions/dates';
import {askPerson} from './questions/people';
import {areMarkedAlike, askStoneStyle, askUnit} from './questions/units';
import {askYear, yearsOf} from './questions/years';
import {entriesOf, isWeighIn, type Entry} from './rows/entries';
import type {Table} from './table/table';

/** Everything needed to read the chosen person's entries, with every question answered. */
export type ParseOptions = Sheet & {
  unitOf: (entry: Entry) => FileUnit | undefined;
  poundsFollowPoint: boolean;
  dateOrder: DateOrder;
  /** For the dates that give none. */
  years: Map<Entry, number>;
  timesAreUtc: boolean;
};

export type Layout = {
  columns: Columns;
  /** Every choice that the file calls for, answered or not. */
  questions: Question[];
  /** Null until the date and weight have columns and every question is answered. */
  parseOptions: ParseOptions | null;
};

const settle = (whole: Sheet, choices: Choices): Layout => {
  const person = askPerson(whole, choices);
  const name = person?.answer;
  const entries = whole.entries.filter(
    entry => name === undefined || entry.person === name,
  );
  const sheet = {...whole, entries: entries.filter(isWeighIn)};
  const unit = askUnit(sheet, choices);
  const hasOneUnit = areMarkedAlike(sheet.entries);
  const unitOf = ({amount}: Entry): FileUnit | undefined =>
    hasOneUnit ? unit?.answer : (amount?.unit ?? unit?.answer);
  const inStone = sheet.entries.filter(entry => unitOf(entry) === 'st');
  const stone = askStoneStyle({...sheet, entries: inStone}, choices);
  const order = askDateOrder(sheet, choices);
  const dateOrder = order?.answer ?? 'dmy';
  const year = askYear(sheet, {...choices, dateOrder});
  const clock = askClock(sheet, choices);
  const questions = [person, unit, stone, order, year, clock].filter(
    question => question !== undefined,
  );
  const options = {
    ...whole,
    entries,
    unitOf,
    poundsFollowPoint: stone?.answer === 'pounds',
    dateOrder,
    years: yearsOf(sheet, dateOrder, year?.answer),
    timesAreUtc: (clock?.answer ?? choices.clock) === 'utc',
  };
  const isOpen = questions.some(({answer}) => answer === undefined);
  return {...whole, questions, parseOptions: isOpen ? null : options};
};

/** How a table will be read, given what the user has chosen so far. */
export const layoutOf = (table: Table, choices: Choices): Layout => {
  const found = findColumns(table, choices.columns ?? {});
  if (found.date === null || found.weight === null) {
    return {columns: found, questions: [], parseOptions: null};
  }
  const columns = {...found, weight: found.weight};
  return settle({table, columns, entries: entriesOf(table, columns)}, choices);
};
