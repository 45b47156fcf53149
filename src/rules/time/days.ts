/** A calendar date, as whole days since 1 January 1970. It has no time zone. */
export type Day = number;

/** An instant, with the offset that fixes its local day and time for good. */
export type Moment = {
  /** Milliseconds since 1970, UTC. */
  takenAt: number;
  /** Minutes ahead of UTC: 540 in Tokyo. */
  utcOffsetMinutes: number;
};

/** A time zone: how many minutes ahead of UTC it is at an instant. */
export type Zone = (instant: number) => number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const DAY_MINUTES = 24 * 60;
export const WEEK_DAYS = 7;

/** `month` runs from 1 to 12. */
export const calendarDay = (year: number, month: number, date: number): Day =>
  Date.UTC(year, month - 1, date) / DAY_MS;

/** What the clock on the wall showed, in days: noon on day 100 is 100.5. */
export const wallTimeOf = (moment: Moment): number =>
  (moment.takenAt + moment.utcOffsetMinutes * MINUTE_MS) / DAY_MS;

export const dayOf = (moment: Moment): Day => Math.floor(wallTimeOf(moment));

/** Whole minutes since local midnight. */
export const minuteOf = (moment: Moment): number =>
  Math.floor((moment.takenAt - dayOf(moment) * DAY_MS) / MINUTE_MS) +
  moment.utcOffsetMinutes;

export const momentAt = (instant: number, zone: Zone): Moment => ({
  takenAt: instant,
  utcOffsetMinutes: zone(instant),
});

export const dayAt = (instant: number, zone: Zone): Day =>
  dayOf(momentAt(instant, zone));

/**
 * The moment at which a zone's clocks show this day and minute. A time that a
 * clock change repeats is its first turn; one that it skips moves forward.
 */
export const momentOn = (day: Day, minute: number, zone: Zone): Moment => {
  const asIfUtc = day * DAY_MS + Math.round(minute * MINUTE_MS);
  const oldOffset = zone(asIfUtc - DAY_MS);
  const byOldClock = momentAt(asIfUtc - oldOffset * MINUTE_MS, zone);
  if (byOldClock.utcOffsetMinutes === oldOffset) {
    return byOldClock;
  }
  const newOffset = zone(asIfUtc + DAY_MS);
  const byNewClock = momentAt(asIfUtc - newOffset * MINUTE_MS, zone);
  return byNewClock.utcOffsetMinutes === newOffset ? byNewClock : byOldClock;
};

/** The zone that the phone, or the machine, is set to. */
export const systemZone: Zone = instant =>
  // Subtracting from zero, since negating would give -0 in London.
  0 - new Date(instant).getTimezoneOffset();

/** Local noon on that day, for date-fns and pickers. No clock change skips noon. */
export const dateOfDay = (day: Day): Date => new Date(1970, 0, 1 + day, 12);

export const dayOfDate = (date: Date): Day =>
  calendarDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

/** Ends on the last day of a shorter month. In UTC, since some zones have skipped a whole day. */
export const monthsAfter = (day: Day, months: number): Day => {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + 1 + months;
  return Math.min(
    calendarDay(year, month, date.getUTCDate()),
    calendarDay(year, month + 1, 1) - 1,
  );
};

/** From 0 for Monday to 6 for Sunday. */
export type Weekday = number;

const A_MONDAY = calendarDay(1970, 1, 5);

export const weekdayOf = (day: Day): Weekday =>
  (((day - A_MONDAY) % WEEK_DAYS) + WEEK_DAYS) % WEEK_DAYS;

export const weekdayOnOrAfter = (day: Day, weekday: Weekday): Day =>
  day + ((weekday - weekdayOf(day) + WEEK_DAYS) % WEEK_DAYS);
