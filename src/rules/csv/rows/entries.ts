import {splitDate, type WrittenDate} from '../cells/dateCells';
import {isPlainlyTime, readPartOfDay} from '../cells/timeCells';
import {says} from '../cells/vocabulary';
import {isAmount, readAmount, type Amount} from '../cells/weightCells';
import type {Columns} from '../columns/columns';
import {isDateOrTime} from '../table/rowKinds';
import {cellAt, isFilled, textOf, type Row, type Table} from '../table/table';
import {splitTypedLine} from '../table/typedLines';

/** A row that has a weight, with the cells that say when and how much, wherever the file put them. */
export type Entry = {
  row: Row;
  date: string;
  written: WrittenDate | null;
  time: string;
  /** With its unit, if the row gives one. */
  weight: string;
  amount: Amount | null;
  person: string;
  note: string;
};

const HALF_DAY = /\d[ap]m$/i;
const FIGURE = /\b\d{2,3}(?!\d)/;

/** With any "AM" or "PM" from the next column. */
const timeOf = (row: Row, {time}: Columns): string => {
  const text = cellAt(row, time);
  const half = time === null ? '' : cellAt(row, time + 1);
  return half.length === 2 && HALF_DAY.test(text + half) ? text + half : text;
};

/** Unquoted commas split a note in the last column over further cells. */
const noteOf = ({cells}: Row, {note}: Columns, width: number): string => {
  if (note !== width - 1 || cells.length <= width) {
    return note === null ? '' : (cells[note] ?? '');
  }
  const parts = cells.slice(note);
  return parts.filter(part => part.trim()).join(',');
};

/**
 * The date, weight and note of a row whose weight has strayed from its column.
 * If it can't be read, its whole text is both, to be listed. Null for a skipped day.
 */
const strayCells = (row: Row, columns: Columns): string[] | null => {
  const isOneCell = row.cells.length === 1;
  const date = cellAt(row, isOneCell ? 0 : columns.date);
  const isDate = isDateOrTime(date);
  const hasFigure =
    (!isDate && FIGURE.test(splitDate(date)?.rest ?? date)) ||
    isAmount(cellAt(row, columns.minor) || cellAt(row, columns.note));
  const typed = isOneCell || !isDate ? splitTypedLine(date) : null;
  return typed ?? (hasFigure ? [textOf(row), textOf(row), ''] : null);
};

const entryOf = (row: Row, columns: Columns, width: number): Entry => {
  const text = cellAt(row, columns.weight);
  const cell = Number(text) || isFilled(text) ? text : '';
  const stray = cell ? null : strayCells(row, columns);
  const date = stray?.[0] ?? cellAt(row, columns.date);
  const unit = cellAt(row, columns.unit);
  const needsUnit = unit && readAmount(cell)?.unit === null;
  const weight = stray?.[1] ?? (needsUnit ? `${cell} ${unit}` : cell);
  const person = cellAt(row, columns.person);
  const written = splitDate(date);
  if (written?.fields.length === 2 && Number(cellAt(row, columns.year))) {
    written.fields.push(cellAt(row, columns.year));
  }
  return {
    row,
    date,
    written,
    time: timeOf(row, columns),
    weight,
    amount: readAmount(weight),
    // A no-break or doubled space would make two people of one.
    person: person && person.replace(/\s+/g, ' '),
    note: stray?.[2] || noteOf(row, columns, width),
  };
};

/** Averages and forgotten dates leave a blank too, but on few rows or only at the foot. */
const blanksAreHabit = (entries: Entry[]): boolean => {
  const blanks = entries.filter(({date, weight}) => weight && !date);
  return (
    blanks.length * 4 >= entries.length &&
    entries.some(({date, row}) => date && row.line > blanks[0].row.line)
  );
};

const isOnlyTime = (cell: string): boolean =>
  isPlainlyTime(cell) || readPartOfDay(cell) !== null;

/**
 * A date cell that is blank, or has only a time, repeats the date above. Any other
 * text there takes that date's place, so that no row gets a wrong day.
 */
const repeatDates = (entries: Entry[]): Entry[] => {
  const isHabit = blanksAreHabit(entries);
  let above: Entry | undefined;
  return entries.map(entry => {
    const {date, row} = entry;
    if (entry.written || (date && !isOnlyTime(date))) {
      above = entry;
      return entry;
    }
    const time = date || entry.time;
    const repeats =
      (time || isHabit || entry.person) &&
      (date || !says(textOf(row), 'summary'));
    const source = repeats ? above : undefined;
    const written = source?.written ? {...source.written, rest: ''} : null;
    return {...entry, date: source?.date ?? '', written, time};
  });
};

/** Tells a weigh-in from a total or a remark, which should raise no question. */
export const isWeighIn = ({amount, written, date}: Entry): boolean =>
  amount !== null && (written !== null || /^\d/.test(date));

/** Empty and zero weights are passed over. */
export const entriesOf = (table: Table, columns: Columns): Entry[] => {
  const width = table.columns.length;
  const all = table.rows.map(row => entryOf(row, columns, width));
  const dated = all.every(entry => entry.written) ? all : repeatDates(all);
  return dated.filter(({weight, amount}) => weight && amount?.value !== 0);
};
