import {splitDate, type WrittenDate} from '../cells/dateCells';
import {isPlainlyTime, readPartOfDay} from '../cells/timeCells';
import {MONTH, says} from '../cells/vocabulary';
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
const YEAR_LINE = new RegExp(`^(?:(?:${MONTH}) )?(20\\d\\d)$`, 'i');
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

export const lacksYear = ({written}: Entry): boolean =>
  written?.fields.length === 2;

const entryOf = (table: Table, at: number, columns: Columns): Entry => {
  const row = table.rows[at];
  const text = cellAt(row, columns.weight);
  const cell = Number(text) || isFilled(text) ? text : '';
  const stray = cell ? null : strayCells(row, columns);
  const date = stray?.[0] ?? cellAt(row, columns.date);
  const unit = cellAt(row, columns.unit);
  const needsUnit = unit && readAmount(cell)?.unit === null;
  const weight = stray?.[1] ?? (needsUnit ? `${cell} ${unit}` : cell);
  const person = cellAt(row, columns.person);
  const written = splitDate(date);
  if (written?.fields.length === 2) {
    const above = at > 0 ? textOf(table.rows[at - 1]) : table.titles.at(-1);
    const year = cellAt(row, columns.year) || YEAR_LINE.exec(above ?? '')?.[1];
    written.fields.push(...(Number(year) ? [String(year)] : []));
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
    note: stray?.[2] || noteOf(row, columns, table.columns.length),
  };
};

/** Weighing twice a day blanks about every other date. Averages blank fewer, and dating only Mondays more. */
const blanksAreHabit = (entries: Entry[]): boolean => {
  const blanks = entries.filter(({date, weight}) => weight && !date).length;
  const share = blanks / entries.length;
  const datesStandAlone = entries.every(({date, weight}) => !date || !weight);
  return datesStandAlone || (blanks > 1 && share > 0.3 && share <= 0.5);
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
      time || ((isHabit || entry.person) && !says(textOf(row), 'summary'));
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
  const all = table.rows.map((_, at) => entryOf(table, at, columns));
  const dated = all.every(entry => entry.written) ? all : repeatDates(all);
  return dated.filter(({weight, amount}) => weight && amount?.value !== 0);
};
