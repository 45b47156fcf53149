import {isPlainlyDate, readDateInAnyOrder} from './dateCells';
import {
  cellAt,
  everyColumn,
  holdsMostly,
  sampleOf,
  type Column,
  type Table,
} from './table';
import {isPlainlyTime, readOffset, readTime} from './timeCells';
import {says, unitOfWord, type Meaning} from './vocabulary';
import {isAmount} from './weightCells';
import {findWeightColumn, isWeightHeading, poundsColumn} from './weightColumns';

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

const MOST_PEOPLE = 8;

const named = (table: Table, columns: number[], meaning: Meaning): number[] =>
  columns.filter(column => says(table.headings[column], meaning));

const findDate = (table: Table, free: number[]): number | undefined => {
  const byName = named(table, free, 'date');
  const holdsDates = (column: number): boolean =>
    byName.includes(column)
      ? sampleOf(table, column).some(readDateInAnyOrder)
      : holdsMostly(
          table,
          column,
          cell => isPlainlyDate(cell) || isPlainlyTime(cell),
        ) && sampleOf(table, column).some(isPlainlyDate);
  const isOwnDate = (column: number): boolean =>
    !says(table.headings[column], 'otherDate');
  const hasTimes = (column: number): boolean =>
    sampleOf(table, column).some(cell => readDateInAnyOrder(cell)?.time);
  const best = byName.filter(isOwnDate).filter(holdsDates);
  return (
    best.find(hasTimes) ??
    best[0] ??
    free.filter(isOwnDate).find(holdsDates) ??
    byName.find(column => says(table.headings[column], 'dateAlone')) ??
    free.find(holdsDates)
  );
};

/** Where the headings are understood, one that isn't is some other fact. */
const unexplained = (table: Table, free: number[]): number[] =>
  table.headings.some(isWeightHeading) &&
  table.headings.some(heading => says(heading, 'date'))
    ? free.filter(column => table.headings[column] === '')
    : free;

const findTime = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'time').find(
    column =>
      says(table.headings[column], 'timeAlone') &&
      sampleOf(table, column).some(readTime),
  ) ??
  unexplained(table, free).find(column =>
    holdsMostly(table, column, isPlainlyTime),
  );

const findOffset = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'offset').find(column =>
    holdsMostly(table, column, cell => readOffset(cell) !== null),
  );

const findUnit = (table: Table, free: number[]): number | undefined =>
  free.find(
    column =>
      !says(table.headings[column], 'otherMeasure') &&
      holdsMostly(table, column, cell => unitOfWord(cell) !== undefined),
  ) ?? named(table, free, 'unit')[0];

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

const findPerson = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'person')[0] ??
  proseColumns(table, free).find(
    column =>
      !says(table.headings[column], 'note') && holdsNames(table, column),
  );

const findNote = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'note')[0] ?? proseColumns(table, free)[0];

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
