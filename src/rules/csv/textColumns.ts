import {named, unexplained} from './headings';
import {cellAt, distinctCells, holdsMostly, type Table} from './table';
import {says} from './vocabulary';
import {isAmount} from './weightCells';

const MOST_PEOPLE = 8;

const isProse = (cell: string): boolean =>
  /[^-+\d\s.,:/%]/.test(cell) && !isAmount(cell) && !says(cell, 'weekday');

const proseColumns = (table: Table, free: number[]): number[] =>
  unexplained(table, free).filter(column =>
    holdsMostly(table, column, isProse),
  );

/** Unlike notes, names are few, come round again and are on nearly every row. */
const holdsNames = (table: Table, column: number): boolean => {
  const cells = table.rows.map(row => cellAt(row, column)).filter(Boolean);
  const names = new Set(cells).size;
  return (
    names <= MOST_PEOPLE &&
    names < cells.length &&
    cells.length >= table.rows.length * 0.8
  );
};

/** A "Name" that differs on every row is each entry's title. */
const holdsTitles = (table: Table, column: number): boolean =>
  distinctCells(table.rows, column).length >
  Math.max(MOST_PEOPLE, table.rows.length / 2);

export const findPerson = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'person').find(column => !holdsTitles(table, column)) ??
  proseColumns(table, free).find(
    column =>
      !says(table.headings[column], 'note') &&
      !holdsMostly(table, column, cell => says(cell, 'halfOfDay')) &&
      holdsNames(table, column),
  );

export const findNote = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'note')[0] ?? proseColumns(table, free)[0];
