import {LONGEST_NOTE} from '../records/records';
import {cachedZone} from '../time/cachedZone';
import type {Day, Moment, Zone} from '../time/days';
import {readDate} from './dateCells';
import type {ParseOptions} from './layout';
import {readNote, shortenNote} from './noteCells';
import type {Fault, UnusableRow} from './problems';
import {dateOfRow, momentOfRow} from './rowMoment';
import {weightOfRow} from './rowWeight';
import {cellAt, isFilled, type Row} from './table';
import {isPlainlyTime} from './timeCells';

export type ParsedWeighIn = Moment & {
  weightKg: number;
  note: string;
  /** If not, it was put at the start of its local day. */
  hasTime: boolean;
};

export type RowsRead = {
  /** In the file's order. */
  weighIns: ParsedWeighIn[];
  unusable: UnusableRow[];
  /** Lines whose reading was kept with its note cut to fit. */
  shortenedNotes: number[];
};

/** One pass down the rows. */
type Pass = {
  parseOptions: ParseOptions;
  zone: Zone;
  now: number;
  /** From a date on a row of its own, until a row brings another. */
  dayAbove: Day | null;
  /** If so, a date with no weight is a skipped day, and no heading for what follows. */
  rowsHaveOwnDates: boolean;
  result: RowsRead;
};

const ROWS_PER_SLICE = 1000;

const noteOfRow = (row: Row, {columns, table}: ParseOptions): string => {
  if (columns.note === null || !row.cells[columns.note]) {
    return '';
  }
  // Unquoted commas split a note in the last column over further cells.
  const isLast = columns.note === table.headings.length - 1;
  return readNote(
    isLast
      ? row.cells.slice(columns.note).filter(Boolean).join(',')
      : row.cells[columns.note],
  );
};

const readingOf = (row: Row, pass: Pass): ParsedWeighIn | Fault | null => {
  const {parseOptions} = pass;
  const weightKg = weightOfRow(row, parseOptions);
  if (typeof weightKg !== 'number') {
    return weightKg;
  }
  const date = dateOfRow(row, parseOptions, pass.dayAbove);
  if ('problem' in date) {
    return date;
  }
  const {takenAt, utcOffsetMinutes} = momentOfRow(
    row,
    parseOptions,
    date,
    pass.zone,
  );
  if (takenAt > pass.now) {
    const {date: dateColumn, time} = parseOptions.columns;
    const text = `${cellAt(row, dateColumn)} ${cellAt(row, time)}`.trim();
    return {problem: 'future', text};
  }
  const note = noteOfRow(row, parseOptions);
  return {
    takenAt,
    utcOffsetMinutes,
    weightKg,
    note,
    hasTime: date.time !== null,
  };
};

/**
 * Follows dates on rows of their own. Any other text in the date column ends a
 * date's run, so that no row takes a wrong day.
 */
const followDates = (row: Row, pass: Pass): void => {
  const {columns, dateOrder} = pass.parseOptions;
  const cell = cellAt(row, columns.date);
  if (!cell || isPlainlyTime(cell)) {
    return;
  }
  const day = readDate(cell, dateOrder)?.day ?? null;
  pass.rowsHaveOwnDates = day !== null && isFilled(cellAt(row, columns.weight));
  pass.dayAbove = pass.rowsHaveOwnDates ? null : day;
};

const takeRow = (row: Row, pass: Pass): void => {
  const outcome = readingOf(row, pass);
  if (!pass.rowsHaveOwnDates) {
    followDates(row, pass);
  }
  if (!outcome) {
    return;
  }
  if ('problem' in outcome) {
    pass.result.unusable.push({line: row.line, ...outcome});
    return;
  }
  if (outcome.note.length > LONGEST_NOTE) {
    outcome.note = shortenNote(outcome.note);
    pass.result.shortenedNotes.push(row.line);
  }
  pass.result.weighIns.push(outcome);
};

/** Pauses before each slice of rows with the share done so far, from 0 to 1. */
export function* readInSlices(
  parseOptions: ParseOptions,
  zone: Zone,
  now: number,
): Generator<number, RowsRead, void> {
  const {rows, otherHeaders} = parseOptions.table;
  const unusable = otherHeaders.map(({line}): UnusableRow => ({
    line,
    problem: 'otherTable',
    text: '',
  }));
  const result: RowsRead = {weighIns: [], unusable, shortenedNotes: []};
  const pass: Pass = {
    parseOptions,
    zone: cachedZone(zone),
    now,
    dayAbove: null,
    rowsHaveOwnDates: false,
    result,
  };
  for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
    yield start / rows.length;
    rows
      .slice(start, start + ROWS_PER_SLICE)
      .forEach(row => takeRow(row, pass));
  }
  return result;
}
