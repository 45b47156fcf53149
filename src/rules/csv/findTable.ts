import {isPlainlyDate} from './dateCells';
import {cellAt, cellsOf, type Row, type Table} from './table';
import {isPlainlyTime} from './timeCells';
import {namesBodyWeight, says, type Meaning} from './vocabulary';
import {isAmount} from './weightCells';

/** Rows before `titleEnd` are titles, and those from `bodyStart` on are readings. */
type Head = {headings: string[]; titleEnd: number; bodyStart: number};

const DIGIT = /\d/;
/** Rules out most rows as headers at little cost. */
const FIGURES = /^\d+(?:[-/.,:]\d|$)/;
const ROWS_FOR_WIDTH = 1000;

const isDateOrTime = (cell: string): boolean =>
  isPlainlyDate(cell) || isPlainlyTime(cell);

const isValue = (cell: string): boolean =>
  DIGIT.test(cell) && (isAmount(cell) || isDateOrTime(cell));

/** The cells of a row of words that reaches past the first column, else none. */
const labelsOf = (row: Row | undefined): string[] => {
  const cells = row ? cellsOf(row) : [];
  return cells.slice(1).some(Boolean) && !cells.some(isValue) ? cells : [];
};

const isHeader = (row: Row, dateName: Meaning): boolean =>
  !row.cells.some(cell => FIGURES.test(cell)) &&
  labelsOf(row).filter(Boolean).length > 1 &&
  row.cells.some(cell => says(cell, dateName));

const namesWeights = (label: string): boolean =>
  namesBodyWeight(label) || says(label, 'unitAlone');

const isHeaderOfWeights = (row: Row): boolean =>
  isHeader(row, 'date') && row.cells.some(namesWeights);

/** Strict about the date's name, or a remark such as "Rest day" would end a table. */
const startsTable = (row: Row): boolean => isHeader(row, 'dateAlone');

const isReading = (row: Row): boolean =>
  cellsOf(row).some(cell => isAmount(cell) && !isPlainlyDate(cell)) &&
  cellsOf(row).some(isDateOrTime);

/** The last such row before a reading, since a title can name dates and weights too. */
const headerIndex = (rows: Row[]): number => {
  let header = -1;
  for (let at = 0; at < rows.length; at++) {
    if (isHeaderOfWeights(rows[at])) {
      header = at;
    } else if (header >= 0 && cellsOf(rows[at]).filter(isValue).length > 1) {
      break;
    }
  }
  return header;
};

const headByNames = (rows: Row[]): Head | null => {
  const at = headerIndex(rows);
  if (at < 0) {
    return null;
  }
  const below = labelsOf(rows[at + 1]);
  const units = below.some(label => says(label, 'unitAlone')) ? below : [];
  return {
    headings: cellsOf(rows[at]).map((name, column) =>
      `${name} ${units[column] ?? ''}`.trim(),
    ),
    titleEnd: at,
    bodyStart: at + (units.length > 0 ? 2 : 1),
  };
};

const headByContents = (rows: Row[]): Head | null => {
  let bodyStart = rows.findIndex(isReading);
  if (bodyStart < 0) {
    return null;
  }
  // Rows with a gap or a slip may come before the first whole reading.
  const dateColumn = cellsOf(rows[bodyStart]).findIndex(isDateOrTime);
  const isInBody = (row: Row): boolean =>
    !cellsOf(row).some(Boolean) ||
    (DIGIT.test(cellAt(row, dateColumn)) && cellsOf(row).some(isValue));
  while (bodyStart > 0 && isInBody(rows[bodyStart - 1])) {
    bodyStart--;
  }
  const headings = labelsOf(rows[bodyStart - 1]);
  if (headings.length > 0) {
    return {headings, titleEnd: bodyStart - 1, bodyStart};
  }
  const opening = rows.slice(bodyStart, bodyStart + ROWS_FOR_WIDTH);
  const width = Math.max(...opening.map(row => row.cells.length));
  return {headings: Array(width).fill(''), titleEnd: bodyStart, bodyStart};
};

const textOf = (row: Row): string => cellsOf(row).join(' ').trim();

/**
 * Keeps the rows under the table's header and under any repeat of it. Another
 * header starts another table, such as one of steps or sleep. So does a repeat
 * that gives an earlier date another weight, which is likely someone else's.
 */
const bodyOf = (
  rows: Row[],
  head: Head,
): Pick<Table, 'rows' | 'otherHeaders'> => {
  const header = textOf(rows[head.titleEnd]);
  const below = rows.slice(head.bodyStart);
  const first = below.find(isReading);
  const dateColumn = first ? cellsOf(first).findIndex(isDateOrTime) : 0;
  const otherHeaders: Row[] = [];
  let inTable = true;
  const dates = below.map(row => row.cells[dateColumn] ?? '');
  const contradictsEarlier = (at: number): boolean =>
    at < below.length &&
    textOf(below[dates.indexOf(dates[at])]) !== textOf(below[at]);
  const body = below.filter((row, at) => {
    // The test for a digit spares nearly every row the slower one.
    if (DIGIT.test(dates[at]) || !dates[at] || !startsTable(row)) {
      return inTable;
    }
    inTable = textOf(row) === header && !contradictsEarlier(at + 1);
    if (!inTable) {
      otherHeaders.push(row);
    }
    return false;
  });
  return {rows: body, otherHeaders};
};

/** The table of weights among a file's titles, comments and other tables. */
export const findTable = (rows: Row[]): Table | null => {
  const head = headByNames(rows) ?? headByContents(rows);
  return (
    head && {
      headings: head.headings,
      title: rows.slice(0, head.titleEnd).map(textOf).join(' '),
      ...bodyOf(rows, head),
    }
  );
};
