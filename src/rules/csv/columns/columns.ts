import {isPlainlyDate, readDateInAnyOrder} from '../cells/dateCells';
import {
  isPlainlyTime,
  readOffset,
  readPartOfDay,
  readTime,
} from '../cells/timeCells';
import {says, unitOfWord} from '../cells/vocabulary';
import {isAmount} from '../cells/weightCells';
import {
  cellAt,
  holding,
  holdingMostly,
  holdsWords,
  named,
  notNamed,
  type Column,
  type Row,
  type Table,
} from '../table/table';
import {findMinor, findWeight, isWeightHeading} from './weightColumns';

/** The columns that the user can pick. No weigh-in can do without the needed ones. */
export const NEEDED_ROLES = ['date', 'weight'] as const;
export const OPTIONAL_ROLES = ['time', 'unit', 'note', 'person'] as const;
export const ROLES = [...NEEDED_ROLES, ...OPTIONAL_ROLES];
export type Role = (typeof ROLES)[number];

/** `minor` has the pounds after stone, or the ounces after pounds. */
type Extra = 'minor' | 'year' | 'offset' | 'deleted';
/** Null where the file has no such column. */
type Index = number | null;
export type Columns = Record<Role | Extra, Index>;

/** `unexplained` are those of the free columns that may be judged by their contents. */
type Finder = (free: Column[], unexplained: Column[]) => Column | undefined;

const MOST_PEOPLE = 8;

/** Whether columns of dates differ by more than a time zone explains. */
const disagree = (columns: Column[]): boolean => {
  const days = columns.flatMap(
    ({sample}) => readDateInAnyOrder(sample[0])?.day ?? [],
  );
  return Math.max(...days) - Math.min(...days) > 1;
};

/** Undefined where none fits or several disagree, so that the user is asked. */
export const findDate: Finder = free => {
  const byName = named(notNamed(free, 'otherDate'), 'date');
  const best = byName.filter(holding(isPlainlyDate));
  const found =
    best.find(holding(cell => readDateInAnyOrder(cell)?.time)) ??
    best[0] ??
    byName.find(holding(readDateInAnyOrder)) ??
    notNamed(free, 'otherDate').find(holding(isPlainlyDate)) ??
    named(byName, 'dateAlone')[0];
  return disagree(best) ? undefined : found;
};

const findTime: Finder = (free, unexplained) =>
  named(named(free, 'time'), 'timeAlone').find(holding(readTime)) ??
  unexplained.find(holdingMostly(isPlainlyTime)) ??
  notNamed(free, 'note')
    .filter(holdingMostly(readPartOfDay))
    // With no heading, "morning" among other words is a note.
    .find(({heading, sample}) => heading || sample.every(readPartOfDay));

/** A column of statuses may say "deleted" only far below its sample. */
const findDeleted = (free: Column[], rows: Row[]): Column | undefined =>
  named(free, 'deleted')[0] ??
  notNamed(free, 'note')
    .filter(holdsWords)
    .find(({index}) => rows.some(row => says(cellAt(row, index), 'deleted')));

const findUnit: Finder = free =>
  notNamed(free, 'otherMeasure').find(holdingMostly(unitOfWord)) ??
  named(free, 'unit')[0];

const isProse = (cell: string): boolean =>
  /[^-+\d\s.,:/%]/.test(cell) &&
  !(isAmount(cell) || readPartOfDay(cell) || says(cell, 'weekday'));

const findNote: Finder = (free, unexplained) =>
  named(free, 'note')[0] ?? unexplained.find(holdingMostly(isProse));

/** Names are few. With no heading, they must also come round again and be on nearly every row. */
const holdsNames = (rows: Row[]) => (column: Column) => {
  const cells = rows.map(row => cellAt(row, column.index)).filter(Boolean);
  const names = new Set(cells).size;
  return says(column.heading, 'person')
    ? names <= Math.max(MOST_PEOPLE, rows.length / 2)
    : names <= Math.min(MOST_PEOPLE, cells.length - 1) &&
        cells.length >= rows.length * 0.8 &&
        holdingMostly(isProse)(column) &&
        !says(column.heading, 'note');
};

/** Gives each role the column that the user picked, or else the best one still free. */
export const findColumns = (
  table: Table,
  picked: Partial<Columns>,
): Columns => {
  const {columns, rows} = table;
  // Where the headings are understood, one that isn't is some other fact.
  const isUnderstood =
    columns.some(({heading}) => isWeightHeading(heading)) &&
    named(columns, 'date').length > 0;
  const taken = new Set<Index | undefined>(Object.values(picked));
  const take = (find: Finder, pick?: Index): Index => {
    const free = columns.filter(({index}) => !taken.has(index));
    const unexplained = free.filter(({heading}) => !isUnderstood || !heading);
    const index = pick === undefined ? find(free, unexplained)?.index : pick;
    taken.add(index);
    return index ?? null;
  };
  const findPerson: Finder = (free, unexplained) =>
    [...named(free, 'person'), ...unexplained].find(holdsNames(rows));
  const weight = take(free => findWeight(free, rows), picked.weight);
  return {
    weight,
    minor: weight === null ? null : take(() => findMinor(columns, weight)),
    deleted: take(free => findDeleted(free, rows)),
    date: take(findDate, picked.date),
    year: take(free => named(free, 'year')[0]),
    time: take(findTime, picked.time),
    offset: take(free => named(free, 'offset').find(holding(readOffset))),
    unit: take(findUnit, picked.unit),
    person: take(findPerson, picked.person),
    note: take(findNote, picked.note),
  };
};

/** A name for each column that tells it from the rest: "Weight", "Column 2 (82.4)". */
export const columnNames = ({columns}: Table): string[] =>
  columns.map(({index, heading, sample}) =>
    heading && columns.filter(other => other.heading === heading).length === 1
      ? heading.replace(/^#\s*(?=\S)/, '')
      : `Column ${index + 1} (${heading || (sample[0] ?? 'empty')})`,
  );
