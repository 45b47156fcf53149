import {findDate, findOffset, findTime} from './dateColumns';
import {named} from './headings';
import {
  everyColumn,
  holdsMostly,
  sampleOf,
  type Column,
  type Table,
} from './table';
import {findNote, findPerson} from './textColumns';
import {says, unitOfWord} from './vocabulary';
import {findWeightColumn, poundsColumn} from './weightColumns';

/** The columns that the user can pick. */
export const ROLES = [
  'date',
  'time',
  'weight',
  'unit',
  'note',
  'person',
] as const;
export type Role = (typeof ROLES)[number];

export type Columns = Record<Role | 'pounds' | 'offset', Column>;
/** With the two that no reading can do without. */
export type CompleteColumns = Columns & {date: number; weight: number};
export type PickedColumns = Partial<Record<Role, Column>>;

const findUnit = (table: Table, free: number[]): number | undefined =>
  free.find(
    column =>
      !says(table.headings[column], 'otherMeasure') &&
      holdsMostly(table, column, cell => unitOfWord(cell) !== undefined),
  ) ?? named(table, free, 'unit')[0];

/** Where tables stand side by side, the columns left of the one with this weight. */
const earlierTables = (table: Table, weight: number): number[] => {
  const {headings} = table;
  const before = everyColumn(table).slice(0, weight);
  const starts = named(table, before, 'dateAlone').filter(
    (column, _, [first]) => headings[column] === headings[first],
  );
  return starts.length > 1 ? before.slice(0, starts[starts.length - 1]) : [];
};

/** Gives each role the column that the user picked, or else the best one still free. */
export const findColumns = (table: Table, picked: PickedColumns): Columns => {
  const taken = new Set<Column>(Object.values(picked));
  const take = (
    choice: Column | undefined,
    find: (within: Table, free: number[]) => Column | undefined,
  ): Column => {
    const free = everyColumn(table).filter(column => !taken.has(column));
    const column = choice === undefined ? (find(table, free) ?? null) : choice;
    taken.add(column);
    return column;
  };
  const weight = take(picked.weight, findWeightColumn);
  const pounds = weight === null ? null : poundsColumn(table, weight);
  earlierTables(table, weight ?? 0).forEach(column => taken.add(column));
  return {
    weight,
    pounds,
    date: take(picked.date, findDate),
    time: take(picked.time, findTime),
    offset: take(undefined, findOffset),
    unit: take(picked.unit, findUnit),
    person: take(picked.person, findPerson),
    note: take(picked.note, findNote),
  };
};

/** A name for each column that tells it from the rest: "Weight", "Column 2 (82.4)". */
export const columnNames = (table: Table): string[] =>
  table.headings.map((heading, column, all) => {
    if (heading && all.indexOf(heading) === all.lastIndexOf(heading)) {
      return heading.replace(/^#\s*(?=\S)/, '');
    }
    const hint = heading || (sampleOf(table, column)[0] ?? 'empty');
    return `Column ${column + 1} (${hint})`;
  });
