import {dayOf, type Day, type Moment} from '../time/days';
import type {Archivable, WeighIn} from './records';

export const newArchivable = (id: string, now: number): Archivable => ({
  id,
  archived: false,
  archivedOn: null,
  createdAt: now,
  updatedAt: now,
});

export const withArchived = <Row extends Archivable>(
  row: Row,
  archived: boolean,
  now: Moment,
  weighIns: WeighIn[],
): Row => ({
  ...row,
  archived,
  archivedOn: archived ? dayOf(now) : null,
  // Later than every weigh-in so far, even one entered while the clock was ahead.
  updatedAt: weighIns.reduce(
    (latest, {enteredAt}) => Math.max(latest, enteredAt),
    now.takenAt,
  ),
});

export const isEditable = (rows: Archivable[], id: string): boolean =>
  rows.some(row => row.id === id && !row.archived);

/** Time stands still for what is archived. */
export const dayFor = ({archivedOn}: Archivable, today: Day): Day =>
  Math.min(today, archivedOn ?? today);

/** What is archived ignores the weigh-ins entered since. */
export const weighInsFor = (
  {archived, updatedAt}: Archivable,
  weighIns: WeighIn[],
): WeighIn[] =>
  archived
    ? weighIns.filter(({enteredAt}) => enteredAt <= updatedAt)
    : weighIns;
