import {isPlainlyDate, readDateInAnyOrder} from '../cells/dateCells';
import {isPlainlyTime, readPartOfDay, readTime} from '../cells/timeCells';
import {isDateOrTime} from '../table/rowKinds';
import {holding, holdingMostly, named, notNamed} from '../table/table';
import type {Column, Finder} from '../table/table';

/** Whether columns of dates differ by more than a time zone explains. */
const disagree = (columns: Column[]): boolean => {
  const [first, ...others] = columns.map(({sample}) =>
    sample.map(cell => readDateInAnyOrder(cell)?.day ?? NaN),
  );
  return others.some(days =>
    days.some((day, at) => Math.abs(day - first[at]) > 1),
  );
};

/** Undefined where none fits or several disagree, so that the user is asked. */
export const findDate: Finder = free => {
  const byName = named(notNamed(free, 'otherDate'), 'date');
  const best = byName.filter(holding(isPlainlyDate));
  const byContents = free
    .filter(holdingMostly(isDateOrTime))
    .filter(holding(isPlainlyDate));
  const found =
    best.find(holding(cell => readDateInAnyOrder(cell)?.time)) ??
    best[0] ??
    byName.find(holding(readDateInAnyOrder)) ??
    notNamed(byContents, 'otherDate')[0] ??
    named(byName, 'dateAlone')[0] ??
    byContents[0];
  return disagree(best) ? undefined : found;
};

export const findTime: Finder = (free, unexplained) =>
  named(named(free, 'time'), 'timeAlone').find(holding(readTime)) ??
  unexplained.find(holdingMostly(isPlainlyTime)) ??
  notNamed(free, 'note')
    .filter(holdingMostly(readPartOfDay))
    // With no heading, "morning" among other words is a note.
    .find(({heading, sample}) => heading || sample.every(readPartOfDay));
