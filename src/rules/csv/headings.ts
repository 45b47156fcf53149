import type {Table} from './table';
import {says, type Meaning} from './vocabulary';
import {isWeightHeading} from './weightColumns';

/** Those of the columns whose heading says this. */
export const named = (
  table: Table,
  columns: number[],
  meaning: Meaning,
): number[] => columns.filter(column => says(table.headings[column], meaning));

/** Where the headings are understood, one that isn't is some other fact. */
export const unexplained = (table: Table, free: number[]): number[] =>
  table.headings.some(isWeightHeading) &&
  table.headings.some(heading => says(heading, 'date'))
    ? free.filter(column => table.headings[column] === '')
    : free;
