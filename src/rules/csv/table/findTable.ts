import {splitDate} from '../cells/dateCells';
import {namesBodyWeight, namesWeightAlone, says} from '../cells/vocabulary';
import {
  isDateOrTime,
  isHeaderOfWeights,
  isValue,
  labelsOf,
  looksLikeWeighIn,
} from './rowKinds';
import {
  cellAt,
  cellsOf,
  columnsOf,
  holdsWords,
  named,
  notNamed,
  textOf,
  type Row,
  type Table,
} from './table';
import {bodyUnder} from './tableBody';

/** Rows before `titleEnd` are titles, and those from `bodyStart` on are the body. */
type Head = {headings: string[]; titleEnd: number; bodyStart: number};

/** A table starts within these rows, so that a long file with none is refused quickly. */
const OPENING_ROWS = 2000;

/** The last such row before a weigh-in, since a title can name dates and weights too. */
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
  // Rows with a gap or a slip may come before the first whole weigh-in.
  const dateColumn = cellsOf(rows[bodyStart]).findIndex(isDateOrTime);
  const isInBody = (row: Row): boolean =>
    /\d/.test(cellAt(row, dateColumn)) &&
    (cellsOf(row).some(isValue) || !!splitDate(textOf(row)));
  while (bodyStart > 0 && isInBody(rows[bodyStart - 1])) {
    bodyStart--;
  }
  const headings = labelsOf(rows[bodyStart - 1]);
  if (headings.length > 0) {
    return {headings, titleEnd: bodyStart - 1, bodyStart};
  }
  const width = Math.max(...rows.slice(bodyStart).map(row => row.cells.length));
  return {headings: Array(width).fill(''), titleEnd: bodyStart, bodyStart};
};

const namesMeasure = (label: string): boolean =>
  says(label, 'weight') || says(label, 'otherMeasure');

/** Narrows a table with a row for each measurement (weight, pulse, fat) to its weights. */
const onlyWeightRows = (table: Table): Table => {
  const headings = table.columns.map(({heading}) => heading);
  const labelsAt = (index: number): string[] =>
    Array.from(new Set(table.rows.map(row => cellAt(row, index))));
  const candidates = headings.some(namesBodyWeight) ? [] : table.columns;
  const kind = [...named(candidates, 'kind'), ...notNamed(candidates, 'note')]
    .filter(holdsWords)
    .find(({heading, index}) =>
      labelsAt(index).some(
        says(heading, 'kind') ? namesMeasure : namesWeightAlone,
      ),
    );
  if (!kind) {
    return table;
  }
  const kinds = new Set(labelsAt(kind.index).filter(namesBodyWeight));
  const rows = table.rows.filter(row => kinds.has(cellAt(row, kind.index)));
  return {...table, rows, columns: columnsOf(headings, rows)};
};

/** The table of weights among a file's titles, comments and other tables. */
export const findTable = (rows: Row[]): Table | null => {
  const opening = rows.slice(0, OPENING_ROWS);
  const head = headByNames(opening) ?? headByContents(opening);
  if (!head) {
    return null;
  }
  const body = bodyUnder(rows[head.titleEnd], rows.slice(head.bodyStart));
  const titles = rows.slice(0, head.titleEnd).map(textOf);
  const columns = columnsOf(head.headings, body.rows);
  return onlyWeightRows({...body, titles, columns});
};
