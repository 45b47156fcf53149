import {isPlainlyDate, readDateInAnyOrder} from './dateCells';
import {named, unexplained} from './headings';
import {holdsMostly, sampleOf, type Table} from './table';
import {isPlainlyTime, readOffset, readTime} from './timeCells';
import {says} from './vocabulary';

/** Whether columns of dates differ by more than a time zone explains, so that the user is asked. */
const disagree = (table: Table, columns: number[]): boolean => {
  const [first, ...others] = columns.map(column =>
    sampleOf(table, column).map(cell => readDateInAnyOrder(cell)?.day ?? NaN),
  );
  return others.some(days =>
    days.some((day, at) => Math.abs(day - first[at]) > 1),
  );
};

export const findDate = (table: Table, free: number[]): number | undefined => {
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
  // The same heading again belongs to another table at the side.
  const rivals = best.filter(
    column => table.headings.indexOf(table.headings[column]) === column,
  );
  if (disagree(table, rivals)) {
    return undefined;
  }
  return (
    best.find(hasTimes) ??
    best[0] ??
    free.filter(isOwnDate).find(holdsDates) ??
    byName.find(column => says(table.headings[column], 'dateAlone')) ??
    free.find(holdsDates)
  );
};

export const findTime = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'time').find(
    column =>
      says(table.headings[column], 'timeAlone') &&
      sampleOf(table, column).some(readTime),
  ) ??
  unexplained(table, free).find(column =>
    holdsMostly(table, column, isPlainlyTime),
  );

export const findOffset = (table: Table, free: number[]): number | undefined =>
  named(table, free, 'offset').find(column =>
    holdsMostly(table, column, cell => readOffset(cell) !== null),
  );
