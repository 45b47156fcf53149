import {
  DIGIT,
  isDateOrTime,
  isHeaderOfWeights,
  isValue,
  labelsOf,
  looksLikeWeighIn,
} from './rowKinds';
import {cellAt, cellsOf, textOf, type Row, type Table} from './table';
import {bodyUnder} from './tableBody';
import {says} from './vocabulary';

/** Rows before `titleEnd` are titles, and those from `bodyStart` on are readings. */
type Head = {headings: string[]; titleEnd: number; bodyStart: number};

const ROWS_FOR_WIDTH = 1000;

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
  let bodyStart = rows.findIndex(looksLikeWeighIn);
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

/** The table of weights among a file's titles, comments and other tables. */
export const findTable = (rows: Row[]): Table | null => {
  const head = headByNames(rows) ?? headByContents(rows);
  return (
    head && {
      headings: head.headings,
      title: rows.slice(0, head.titleEnd).map(textOf).join(' '),
      ...bodyUnder(rows[head.titleEnd], rows.slice(head.bodyStart)),
    }
  );
};
