import {lastOf} from '../lists';
import type {Photo} from '../records/records';
import {dayOf} from '../time/days';
import {hasDate} from './photoDates';

/** The part of a group that lies in one row. A group is a day's photos, or a batch with no date. */
export type GridStrip = {group: Photo[]; photos: Photo[]};

export type GridRow = GridStrip[];

const groupKey = (photo: Photo): string =>
  hasDate(photo) ? `day ${dayOf(photo)}` : `batch ${photo.enteredAt}`;

/** Batches that still need a date come first, then the days from the newest. */
const groupsOf = (oldestFirst: Photo[]): Photo[][] => {
  const groups = new Map<string, Photo[]>();
  for (const photo of oldestFirst) {
    const key = groupKey(photo);
    const group = groups.get(key) ?? [];
    group.push(photo);
    groups.set(key, group);
  }
  const newestFirst = [...groups.values()].reverse();
  return [
    ...newestFirst.filter(group => !hasDate(group[0])),
    ...newestFirst.filter(group => hasDate(group[0])),
  ];
};

/** Days share a row where they fit in it whole. A larger group, or one with no date, has rows of its own. */
export const gridRows = (oldestFirst: Photo[], columns: number): GridRow[] => {
  const rows: GridRow[] = [];
  let freeColumns = 0;
  for (const group of groupsOf(oldestFirst)) {
    if (group.length <= freeColumns) {
      lastOf(rows).push({group, photos: group});
      freeColumns -= group.length;
    } else {
      for (let start = 0; start < group.length; start += columns) {
        rows.push([{group, photos: group.slice(start, start + columns)}]);
      }
      freeColumns = hasDate(group[0]) ? columns - group.length : 0;
    }
  }
  return rows;
};
