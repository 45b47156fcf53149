import {LONGEST_NOTE} from '../records/records';
import {cachedZone} from '../time/cachedZone';
import {
  DAY_MS,
  MINUTE_MS,
  momentAt,
  momentOn,
  type Moment,
  type Zone,
} from '../time/days';
import {isValidWeight} from '../weights/weights';
import {isPlainlyDate, readDate, type DateAndTime} from './cells/dateCells';
import {readNote, shortenNote} from './cells/noteCells';
import {readOffset, readTime} from './cells/timeCells';
import {kgOfAmount, readAmount} from './cells/weightCells';
import type {ParseOptions} from './layout';
import type {Entry} from './rows/entries';
import type {Fault, UnusableRow} from './rows/problems';
import {cellAt, isFilled} from './table/table';

/** One that the file gives no time is at the start of its local day. */
export type ParsedWeighIn = Moment & {weightKg: number; note: string};

export type RowsRead = {
  /** In the file's order. */
  weighIns: ParsedWeighIn[];
  unusable: UnusableRow[];
  /** Lines whose weigh-in was kept with its note cut to fit. */
  shortenedNotes: number[];
};

const ROWS_PER_SLICE = 1000;
/** A yes, or the date on which the row was deleted. */
const DELETED = /^(?:1|y|yes|x|t|true|wahr|vrai|deleted|removed|.*\d{4}.*)$/i;
const NUMBER_AND_WORD = /^[\d.,]+ ?[a-z]+$/i;
const SPLIT_NUMBER = /^\d+,(?:[1-9]\d?|0[1-9])$/;
const POINTED = /^(\d+)[.,](\d+).*/;

/** Whether an unquoted 82,4 has spilt its decimals into the next cell. */
const isSplit = ({row, weight}: Entry, options: ParseOptions): boolean => {
  const {columns, table} = options;
  const next = columns.weight + 1;
  const spilt = cellAt(row, next);
  return (
    SPLIT_NUMBER.test(`${weight},${spilt}`) &&
    (cellAt(row, table.columns.length) !== '' ||
      next === columns.note ||
      (table.columns[next]?.heading === '' && spilt.length === 1))
  );
};

/** "12 st 13" for a weight whose smaller part follows its point or has a column. */
const spelledOut = (entry: Entry, options: ParseOptions): string => {
  const unit = options.unitOf(entry);
  const minor = cellAt(entry.row, options.columns.minor);
  if (minor && unit !== 'kg' && isFilled(minor)) {
    return `${entry.amount?.value} ${unit} ${minor}`;
  }
  return unit === 'st' && options.poundsFollowPoint
    ? entry.weight.replace(POINTED, '$1 st $2')
    : entry.weight;
};

const kgOfEntry = (entry: Entry, options: ParseOptions): number | Fault => {
  const text = entry.amount ? spelledOut(entry, options) : entry.weight;
  const amount = text === entry.weight ? entry.amount : readAmount(text);
  const unit = options.unitOf(entry);
  if (!amount || !unit) {
    const problem = NUMBER_AND_WORD.test(text) ? 'badUnit' : 'badWeight';
    return {problem: text === entry.date ? 'unsplit' : problem, text};
  }
  const isWhole = text === entry.weight && amount.value % 1 === 0;
  if (isWhole && isSplit(entry, options)) {
    return {problem: 'splitWeight', text};
  }
  const kg = kgOfAmount(amount, unit);
  return isValidWeight(kg)
    ? kg
    : {problem: 'outOfRange', text: `${amount.value} ${unit}`};
};

const dateProblem = (entry: Entry, options: ParseOptions): Fault['problem'] => {
  if (!isPlainlyDate(entry.date)) {
    return isFilled(entry.date) ? 'badDate' : 'noDate';
  }
  return readDate(entry, options.dateOrder) ? 'noYear' : 'otherOrder';
};

const dateOfEntry = (
  entry: Entry,
  options: ParseOptions,
): DateAndTime | Fault => {
  const year = options.years.get(entry) ?? 0;
  const date = readDate(entry, options.dateOrder, year);
  if (!date) {
    return {problem: dateProblem(entry, options), text: entry.date};
  }
  // Spreadsheets pad a bare date with midnight, so that yields to a time column.
  if (date.time?.minute || !entry.time) {
    return date;
  }
  const time = readTime(entry.time);
  return !time && isFilled(entry.time)
    ? {problem: 'badTime', text: entry.time}
    : {day: date.day, time: time ?? date.time};
};

/** UTC moves to the row's own offset or else the phone's zone. Other offsets are kept. */
const momentOfEntry = (
  {row}: Entry,
  {columns, timesAreUtc}: ParseOptions,
  {day, time}: DateAndTime,
  zone: Zone,
): Moment => {
  if (!time) {
    return momentOn(day, 0, zone);
  }
  const offsetCell = cellAt(row, columns.offset);
  const rowOffset = offsetCell ? readOffset(offsetCell) : null;
  const offset = time.offset ?? (timesAreUtc ? 'utc' : rowOffset);
  if (offset === null) {
    return momentOn(day, time.minute, zone);
  }
  const asIfUtc = day * DAY_MS + Math.round(time.minute * MINUTE_MS);
  if (offset !== 'utc') {
    return {takenAt: asIfUtc - offset * MINUTE_MS, utcOffsetMinutes: offset};
  }
  return typeof rowOffset === 'number'
    ? {takenAt: asIfUtc, utcOffsetMinutes: rowOffset}
    : momentAt(asIfUtc, zone);
};

const weighInOf = (
  entry: Entry,
  options: ParseOptions,
  zone: Zone,
  now: number,
): ParsedWeighIn | Fault => {
  const mark = cellAt(entry.row, options.columns.deleted);
  if (mark && DELETED.test(mark)) {
    return {problem: 'deleted', text: mark};
  }
  const weightKg = kgOfEntry(entry, options);
  if (typeof weightKg !== 'number') {
    return weightKg;
  }
  const date = dateOfEntry(entry, options);
  if ('problem' in date) {
    return date;
  }
  const {takenAt, utcOffsetMinutes} = momentOfEntry(entry, options, date, zone);
  return takenAt > now
    ? {problem: 'future', text: `${entry.date} ${entry.time}`.trim()}
    : {takenAt, utcOffsetMinutes, weightKg, note: readNote(entry.note)};
};

/** Pauses before each slice of rows with the share done so far, from 0 to 1. */
export function* readInSlices(
  options: ParseOptions,
  phoneZone: Zone,
  now: number,
): Generator<number, RowsRead, void> {
  const {table, entries} = options;
  const zone = cachedZone(phoneZone);
  const result: RowsRead = {weighIns: [], unusable: [], shortenedNotes: []};
  for (let start = 0; start < entries.length; start += ROWS_PER_SLICE) {
    yield start / entries.length;
    entries.slice(start, start + ROWS_PER_SLICE).forEach(entry => {
      const {line} = entry.row;
      const outcome = weighInOf(entry, options, zone, now);
      if ('problem' in outcome) {
        result.unusable.push({line, ...outcome});
      } else if (outcome.note.length > LONGEST_NOTE) {
        result.weighIns.push({...outcome, note: shortenNote(outcome.note)});
        result.shortenedNotes.push(line);
      } else {
        result.weighIns.push(outcome);
      }
    });
  }
  table.otherHeaders.forEach(({line}) =>
    result.unusable.push({line, problem: 'otherTable', text: ''}),
  );
  return result;
}
