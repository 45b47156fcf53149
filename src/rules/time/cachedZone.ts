import {DAY_MS, WEEK_DAYS, type Zone} from './days';

const WEEK_MS = WEEK_DAYS * DAY_MS;

/**
 * The same zone, asked only at the ends of each week unless the clocks change
 * in it. On Hermes, asking for each of thousands of rows is slow.
 */
export const cachedZone = (zone: Zone): Zone => {
  const offsetByWeek = new Map<number, number>();
  const offsetAtStartOf = (week: number): number => {
    const offset = offsetByWeek.get(week) ?? zone(week * WEEK_MS);
    offsetByWeek.set(week, offset);
    return offset;
  };

  let steady = {from: 0, until: 0, offset: 0};
  return instant => {
    if (instant >= steady.from && instant < steady.until) {
      return steady.offset;
    }
    const week = Math.floor(instant / WEEK_MS);
    const offset = offsetAtStartOf(week);
    if (offset !== offsetAtStartOf(week + 1)) {
      return zone(instant);
    }
    steady = {from: week * WEEK_MS, until: (week + 1) * WEEK_MS, offset};
    return offset;
  };
};
