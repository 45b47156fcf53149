import {
  DAY_MS,
  MINUTE_MS,
  momentAt,
  momentOn,
  type Day,
  type Moment,
  type Zone,
} from '../time/days';
import {readDate, type DateAndTime} from './dateCells';
import type {ParseOptions} from './layout';
import type {Fault} from './problems';
import {cellAt, isFilled, type Column, type Row} from './table';
import {isPlainlyTime, readOffset, readPlainTime, readTime} from './timeCells';

/** Under a date on a row of its own, the date cell is empty or has just a time. */
const dateUnder = (day: Day, cell: string): DateAndTime | null => {
  const time = readPlainTime(cell);
  return time || !cell ? {day, time} : null;
};

/** An "AM" or "PM" that has a column of its own, after the time's. */
const halfOfDay = (row: Row, time: Column): string => {
  const next = time === null ? '' : cellAt(row, time + 1);
  return /^[ap]m$/i.test(next) && !/m$/i.test(cellAt(row, time)) ? next : '';
};

/** `dayAbove` is from a date on a row of its own, if this row comes under one. */
export const dateOfRow = (
  row: Row,
  {columns, dateOrder}: ParseOptions,
  dayAbove: Day | null,
): DateAndTime | Fault => {
  const text = cellAt(row, columns.date);
  const date =
    (dayAbove === null ? null : dateUnder(dayAbove, text)) ??
    readDate(text, dateOrder);
  if (!date) {
    const hasDate = isFilled(text) && !isPlainlyTime(text);
    return {problem: hasDate ? 'badDate' : 'noDate', text};
  }
  // Spreadsheets pad a bare date with midnight, so that yields to a time column.
  const timeCell = date.time?.minute ? '' : cellAt(row, columns.time);
  const time = timeCell
    ? readTime(timeCell + halfOfDay(row, columns.time))
    : null;
  if (time) {
    return {day: date.day, time};
  }
  return timeCell && isFilled(timeCell)
    ? {problem: 'badTime', text: timeCell}
    : date;
};

/** UTC moves to the row's own offset or else the phone's zone. Other offsets are kept. */
export const momentOfRow = (
  row: Row,
  parseOptions: ParseOptions,
  {day, time}: DateAndTime,
  zone: Zone,
): Moment => {
  if (!time) {
    return momentOn(day, 0, zone);
  }
  const offsetCell = cellAt(row, parseOptions.columns.offset);
  const rowOffset = offsetCell ? readOffset(offsetCell) : null;
  const offset = time.offset ?? (parseOptions.timesAreUtc ? 'utc' : rowOffset);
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
