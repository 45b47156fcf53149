/** Minutes ahead of UTC, or `utc` for a time that doesn't say where it was taken. */
export type Offset = number | 'utc';

/** `minute` counts from midnight, with seconds as its fraction. */
export type Time = {minute: number; offset: Offset | null};

/** Its groups: hour, separator, minutes, seconds, and A or P. */
const CLOCK =
  /^(\d\d?)(?:([:.h]?)(\d\d)(?:\2(\d\d(?:\.\d+)?))?)?(?:\s*([aApP])\.?\s?[mM]\b\.?)?/;
const COLON_OR_HALF = /^\d.*[:mM]/;
const OFFSET =
  /^(UTC|GMT)?\s?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?(?: \(.*\))?$/i;
const UTC = /^(?:Z|UTC|GMT)$/i;

/** Such as CST, which is three different zones, so it gives no offset. */
const ZONE_LETTERS = /^[A-Z]{2,3}T$/;

/**
 * A bare "+0000" is how servers write UTC, whereas "UTC+00:00" names the zone
 * of someone in London.
 */
export const readOffset = (text: string): Offset | null => {
  const match = OFFSET.exec(text);
  if (!match) {
    return UTC.test(text) ? 'utc' : null;
  }
  const minutes = Number(match[3]) * 60 + Number(match[4] ?? 0);
  if (minutes === 0) {
    return match[1] ? 0 : 'utc';
  }
  return match[2] === '-' ? -minutes : minutes;
};

/** The hours that stand for a part of the day, so that a day's rows keep their order. */
const HOURS_BY_NAME: [RegExp, number][] = [
  [/^(?:a\.?m\.?|morn(?:ing)?)$/i, 7],
  [/^(?:noon|midday|lunch(?:time)?)$/i, 12],
  [/^afternoon$/i, 15],
  [/^(?:p\.?m\.?|eve(?:ning)?)$/i, 19],
  [/^(?:night|bedtime|before bed)$/i, 22],
];

export const readPartOfDay = (text: string): Time | null => {
  const found = HOURS_BY_NAME.find(([name]) => name.test(text));
  return found ? {minute: found[1] * 60, offset: null} : null;
};

const hourOfDay = (hour: number, half: string | undefined): number =>
  half && hour <= 12 ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;

/** Reads "19:30", "7:30:55 PM", "7pm", "19:30:48.5+0100" or "evening". */
export const readTime = (text: string): Time | null => {
  const match = CLOCK.exec(text);
  if (!match || !(match[3] || match[5])) {
    return readPartOfDay(text);
  }
  const hour = hourOfDay(Number(match[1]), match[5]);
  const minutes = Number(match[3] ?? 0);
  const seconds = Number(match[4] ?? 0);
  const zone = text === match[0] ? '' : text.slice(match[0].length).trim();
  const offset = zone ? readOffset(zone) : null;
  const zoneIsRead = !zone || offset !== null || ZONE_LETTERS.test(zone);
  return hour < 24 && minutes < 60 && seconds < 60 && zoneIsRead
    ? {minute: hour * 60 + minutes + seconds / 60, offset}
    : null;
};

/** Whether a cell is a time even with no heading to say so, as "7.05" is not. */
export const isPlainlyTime = (cell: string): boolean =>
  COLON_OR_HALF.test(cell) && readTime(cell) !== null;
