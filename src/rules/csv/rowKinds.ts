import {isPlainlyDate} from './dateCells';
import {cellsOf, type Row} from './table';
import {isPlainlyTime} from './timeCells';
import {namesBodyWeight, says, type Meaning} from './vocabulary';
import {isAmount} from './weightCells';

export const DIGIT = /\d/;
/** Rules out most rows as headers at little cost. */
const FIGURES = /^\d+(?:[-/.,:]\d|$)/;

export const isDateOrTime = (cell: string): boolean =>
  isPlainlyDate(cell) || isPlainlyTime(cell);

export const isValue = (cell: string): boolean =>
  DIGIT.test(cell) && (isAmount(cell) || isDateOrTime(cell));

/** The cells of a row of words that reaches past the first column, else none. */
export const labelsOf = (row: Row | undefined): string[] => {
  const cells = row ? cellsOf(row) : [];
  return cells.slice(1).some(Boolean) && !cells.some(isValue) ? cells : [];
};

const isHeader = (row: Row, dateName: Meaning): boolean =>
  !row.cells.some(cell => FIGURES.test(cell)) &&
  labelsOf(row).filter(Boolean).length > 1 &&
  row.cells.some(cell => says(cell, dateName));

const namesWeights = (label: string): boolean =>
  namesBodyWeight(label) || says(label, 'unitAlone');

export const isHeaderOfWeights = (row: Row): boolean =>
  isHeader(row, 'date') && row.cells.some(namesWeights);

/** Strict about the date's name, or a remark such as "Rest day" would end a table. */
export const startsTable = (row: Row): boolean => isHeader(row, 'dateAlone');

export const looksLikeWeighIn = (row: Row): boolean =>
  cellsOf(row).some(cell => isAmount(cell) && !isPlainlyDate(cell)) &&
  cellsOf(row).some(isDateOrTime);
