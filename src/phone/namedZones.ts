import {MINUTE_MS} from '../rules/time/days';

const LARGEST_OFFSET_MINUTES = 14 * 60;

/** Making a format is slow, and a long history has only a few zones. */
const wallClocks = new Map<string, Intl.DateTimeFormat>();

const wallClockIn = (timeZone: string): Intl.DateTimeFormat => {
  const wallClock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: 'numeric',
      month: 'numeric',
      year: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  wallClocks.set(timeZone, wallClock);
  return wallClock;
};

/** Minutes ahead of UTC in a zone such as "Asia/Tokyo". Null for an unknown one. */
export const offsetIn = (timeZone: string, instant: number): number | null => {
  try {
    const [date, month, year, hour, minute] = wallClockIn(timeZone)
      .format(instant)
      .split(/\D+/)
      .map(Number);
    const wallMinutes =
      Date.UTC(year, month - 1, date, hour, minute) / MINUTE_MS;
    const offset = wallMinutes - Math.floor(instant / MINUTE_MS);
    return Math.abs(offset) <= LARGEST_OFFSET_MINUTES ? offset : null;
  } catch {
    return null;
  }
};
