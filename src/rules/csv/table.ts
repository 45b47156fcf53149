/** `line` is where the row starts in the file, counted from 1. */
export type Row = {line: number; cells: string[]};

/** A place in a row, counted from 0. Null where the file has no such column. */
export type Column = number | null;

export type Table = {
  /** One for each column, empty where the file gives none. */
  headings: string[];
  /** The text above the table, which may name the unit. */
  title: string;
  rows: Row[];
  /** The header rows of the other tables below it, which aren't read. */
  otherHeaders: Row[];
};

const SAMPLE_SIZE = 40;

/** What apps write in a cell that has no value. */
const BLANK = /^(?:[-–—]*|n\/?a|#n\/a|nan|null|none)$/i;

export const isFilled = (cell: string): boolean => !BLANK.test(cell);

export const cellAt = (row: Row, column: Column): string =>
  column === null ? '' : (row.cells[column] ?? '').trim();

export const cellsOf = (row: Row): string[] =>
  row.cells.map(cell => cell.trim());

export const textOf = (row: Row): string => cellsOf(row).join(' ').trim();

export const distinctCells = (rows: Row[], column: Column): string[] => [
  ...new Set(rows.map(row => cellAt(row, column))),
];

export const everyColumn = (table: Table): number[] =>
  table.headings.map((_, column) => column);

/** The first few filled cells of a column, however far down they are. */
export const sampleOf = ({rows}: Table, column: number): string[] => {
  const sample: string[] = [];
  for (let at = 0; at < rows.length && sample.length < SAMPLE_SIZE; at++) {
    if (rows[at].cells[column] && isFilled(cellAt(rows[at], column))) {
      sample.push(cellAt(rows[at], column));
    }
  }
  return sample;
};

/** Whether half or more of a column's sample passes, which allows for slips. */
export const holdsMostly = (
  table: Table,
  column: number,
  passes: (cell: string) => boolean,
): boolean => {
  const sample = sampleOf(table, column);
  return sample.length > 0 && sample.filter(passes).length * 2 >= sample.length;
};
