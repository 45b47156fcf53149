import {DAY_MS, MINUTE_MS, momentAt, momentOn} from '../../time/days';
import type {Moment, Zone} from '../../time/days';
import {isPlainlyDate, readDate, type DateAndTime} from '../cells/dateCells';
import {readOffset, readTime} from '../cells/timeCells';
import type {ParseOptions} from '../layout';
import {cellAt, isFilled} from '../table/table';
import type {Entry} from './entries';
import type {Fault} from './problems';

const dateProblem = (entry: Entry, options: ParseOptions): Fault['problem'] => {
  if (!isPlainlyDate(entry.date)) {
    return isFilled(entry.date) ? 'badDate' : 'noDate';
  }
  return readDate(entry, options.dateOrder) ? 'noYear' : 'otherOrder';
};

export const dateOfEntry = (
  entry: Entry,
  options: ParseOptions,
): DateAndTime | Fault => {
  const year = options.years?.get(entry) ?? 0;
  const date = readDate(entry, options.dateOrder, year);
  if (!date) {
    return {problem: dateProblem(entry, options), text: entry.date};
  }
  // Spreadsheets pad a bare date with midnight, so that yields to a time column.
  if (date.time?.minute || !entry.time) {
    return date;
  }
  const time = readTime(entry.time);
  return !time && isFilled(entry.time)
    ? {problem: 'badTime', text: entry.time}
    : {day: date.day, time: time ?? date.time};
};

/** UTC moves to the row's own offset or else the phone's zone. Other offsets are kept. */
export const momentOfEntry = (
  {row}: Entry,
  {columns, timesAreUtc}: ParseOptions,
  {day, time}: DateAndTime,
  zone: Zone,
): Moment => {
  if (!time) {
    return momentOn(day, 0, zone);
  }
  const offsetCell = cellAt(row, columns.offset);
  const rowOffset = offsetCell ? readOffset(offsetCell) : null;
  const offset = time.offset ?? (timesAreUtc ? 'utc' : rowOffset);
  if (offset === null) {
    return momentOn(day, time.minute, zone);
  }
  const asIfUtc = day * DAY_MS + Math.round(time.minute * MINUTE_MS);
  if (offset !== 'utc') {
    return {takenAt: asIfUtc - offset * MINUTE_MS, utcOffsetMinutes: offset};
  }
  return typeof rowOffset === 'number'
    ? {takenAt: asIfUtc, utcOffsetMinutes: rowOffset}
    : momentAt(asIfUtc, zone);
};
