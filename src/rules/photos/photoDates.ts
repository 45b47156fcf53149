import type {Photo} from '../records/records';
import {fullDate} from '../time/dateText';
import {
  DAY_MS,
  dayOf,
  MINUTE_MS,
  momentOn,
  type Day,
  type Moment,
  type Zone,
} from '../time/days';

/** Stored for a photo that didn't say when it was taken, until the user does. */
export const NO_DATE: Moment = {takenAt: 0, utcOffsetMinutes: 0};

const NOON_MINUTE = 12 * 60;

const EXIF_DATE = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;

/** A clock that was never set counts from this year, or an earlier one. */
const UNSET_CLOCK_YEAR = 1970;

export const hasDate = ({takenAt, utcOffsetMinutes}: Photo): boolean =>
  takenAt !== NO_DATE.takenAt || utcOffsetMinutes !== NO_DATE.utcOffsetMinutes;

export const photoDateText = (photo: Photo): string =>
  hasDate(photo) ? fullDate(dayOf(photo)) : 'No date';

/** EXIF gives a local time with no zone, so it is read in the phone's. Null if it is impossible or after today. */
export const momentOfExif = (
  exifDate: string | null,
  today: Day,
  zone: Zone,
): Moment | null => {
  const match = exifDate?.match(EXIF_DATE);
  if (!match) {
    return null;
  }
  const [, year, month, date, time] = match;
  const iso = `${year}-${month}-${date}T${time}.000Z`;
  const asIfUtc = Date.parse(iso);
  // 30 February may be parsed, but comes back as a day in March.
  const exists = new Date(asIfUtc).toJSON() === iso;
  const day = Math.floor(asIfUtc / DAY_MS);
  return exists && Number(year) > UNSET_CLOCK_YEAR && day <= today
    ? momentOn(day, (asIfUtc % DAY_MS) / MINUTE_MS, zone)
    : null;
};

/** It keeps its time of day, if it has one. */
export const redated = (photo: Photo, day: Day, zone: Zone): Photo =>
  hasDate(photo)
    ? {...photo, takenAt: photo.takenAt + (day - dayOf(photo)) * DAY_MS}
    : {...photo, ...momentOn(day, NOON_MINUTE, zone)};
