import {says, type Meaning} from '../cells/vocabulary';

/** `line` is where the row starts in the file, counted from 1. */
export type Row = {line: number; cells: string[]};

/** `heading` is empty where the file gives none. `sample` is its first few filled cells. */
export type Column = {index: number; heading: string; sample: string[]};

export type Table = {
  /** The lines above the table, which may state the unit. */
  titles: string[];
  columns: Column[];
  rows: Row[];
  /** The header rows of the other tables below it, which aren't read. */
  otherHeaders: Row[];
};

const SAMPLE_SIZE = 40;

/** What apps write in a cell that has no value. */
const BLANK = /^(?:[-–—]*|n\/?a|#n\/a|nan|null|none)$/i;

export const isFilled = (cell: string): boolean =>
  cell !== '' && !BLANK.test(cell);

export const cellAt = (row: Row, index: number | null): string =>
  index === null ? '' : (row.cells[index] ?? '').trim();

export const cellsOf = (row: Row): string[] =>
  row.cells.map(cell => cell.trim());

export const textOf = (row: Row): string => cellsOf(row).join(' ').trim();

export const columnsOf = (headings: string[], rows: Row[]): Column[] =>
  headings.map((heading, index) => {
    const sample: string[] = [];
    for (let at = 0; at < rows.length && sample.length < SAMPLE_SIZE; at++) {
      if (rows[at].cells[index] && isFilled(cellAt(rows[at], index))) {
        sample.push(cellAt(rows[at], index));
      }
    }
    return {index, heading, sample};
  });

/** Those of the columns whose heading says this. */
export const named = (columns: Column[], meaning: Meaning): Column[] =>
  columns.filter(({heading}) => says(heading, meaning));

export const notNamed = (columns: Column[], meaning: Meaning): Column[] =>
  columns.filter(({heading}) => !says(heading, meaning));

type ColumnTest = (
  test: (cell: string) => unknown,
) => (column: Column) => boolean;

export const holding: ColumnTest = test => column => column.sample.some(test);

/** Half or more of the sample must pass, which allows for slips. */
export const holdingMostly: ColumnTest = test => column =>
  column.sample.filter(test).length * 2 >= Math.max(column.sample.length, 1);

export const holdsWords = holdingMostly(cell => !/\d/.test(cell));
