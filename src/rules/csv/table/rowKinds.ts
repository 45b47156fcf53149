import {isPlainlyDate} from '../cells/dateCells';
import {isPlainlyTime} from '../cells/timeCells';
import {namesBodyWeight, says, type Meaning} from '../cells/vocabulary';
import {isAmount} from '../cells/weightCells';
import {cellsOf, type Row} from './table';

/** Rules out most rows as headers at little cost. */
const FIGURES = /^\d+(?:[-/.,:]\d|$)/;

export const isDateOrTime = (cell: string): boolean =>
  /\d/.test(cell) && (isPlainlyDate(cell) || isPlainlyTime(cell));

export const isValue = (cell: string): boolean =>
  /\d/.test(cell) && (isAmount(cell) || isDateOrTime(cell));

/** The cells of a row of words that reaches past the first column, else none. */
export const labelsOf = (row: Row | undefined): string[] => {
  const cells = row ? cellsOf(row) : [];
  return cells.slice(1).some(Boolean) && !cells.some(isValue) ? cells : [];
};

export const isHeader = (row: Row, dateName: Meaning): boolean =>
  !row.cells.some(cell => FIGURES.test(cell)) &&
  labelsOf(row).filter(Boolean).length > 1 &&
  row.cells.some(cell => says(cell, dateName));

export const isHeaderOfWeights = (row: Row): boolean =>
  isHeader(row, 'date') &&
  row.cells.some(cell => namesBodyWeight(cell) || says(cell, 'unitAlone'));

/** A lone digit is none, since a decimal comma leaves one behind. */
export const isFigure = (cell: string): boolean =>
  /^\d./.test(cell) && isAmount(cell) && !isPlainlyDate(cell);

export const looksLikeWeighIn = ({cells}: Pick<Row, 'cells'>): boolean =>
  cells.some(cell => isFigure(cell.trim())) &&
  cells.some(cell => isDateOrTime(cell.trim()));
