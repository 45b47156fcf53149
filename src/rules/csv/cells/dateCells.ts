import {calendarDay, DAY_MS, MINUTE_MS, type Day} from '../../time/days';
import {readTime, type Time} from './timeCells';
import {MONTH, WEEKDAY} from './vocabulary';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DateAndTime = {day: Day; time: Time | null};

/** It has two fields if it lacks a year, and an `order` if its form allows only one. */
export type WrittenDate = {fields: string[]; order?: DateOrder; rest: string};

const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
/** The 10 of "14 Mar 10:30" is a time, and the 82 of "14 Mar 82" a weight. */
const NOT_YEAR = '\\d\\d:[0-5]\\d|(?:0\\d|1[0-2]) ?[ap]m|(?<= )[4-9]';
const YEAR = `(?!${NOT_YEAR})(\\d{4}|\\d\\d)(?!\\d)`;

type Form = {pattern: RegExp; order?: DateOrder};

const form = (source: string, order?: DateOrder): Form => ({
  pattern: new RegExp(`^${source}`, 'i'),
  order,
});

const FORMS = [
  // 2026-03-14, 2026/3/14, 2026-Mar-14
  form(`(\\d{4})[-/. ] ?(\\d\\d?|${MONTH})[-/. ] ?(\\d\\d?)(?!\\d)`, 'ymd'),
  // 14.03.2026, 3/14/26, but not the date and stone "14/3 12"
  form(`(?!\\d+/\\d+ \\d\\d\\b)(\\d\\d?)[-/. ] ?(\\d\\d?)[-/. ] ?${YEAR}`),
  // March 14, 2026
  form(`(${MONTH})[-/.\\s]*${DAY}[-/,\\s]+${YEAR}`, 'mdy'),
  // 14th March 2026, 14-Mar-26
  form(`${DAY}[-/.\\s]*(${MONTH})[-/.,\\s]*${YEAR}`, 'dmy'),
  // 20260314
  form('((?:19|20)\\d\\d)(\\d\\d)(\\d\\d)', 'ymd'),
  // 14/3, March 14, 14-Mar
  form('(\\d\\d?)[-/.](\\d\\d?)(?![-/.:]?\\d)\\.?'),
  form(`(${MONTH})[-/.\\s]*${DAY}(?!\\d)`, 'mdy'),
  form(`${DAY}[-/.\\s]*(${MONTH})\\.?`, 'dmy'),
];

const PLACES = {
  dmy: {date: 0, month: 1, year: 2},
  mdy: {month: 0, date: 1, year: 2},
  ymd: {year: 0, month: 1, date: 2},
};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const LEADING_WEEKDAY = new RegExp(`^\\(?${WEEKDAY}[-.,)\\s]*`, 'i');
const FILLER = `[-_.,\\s]|\\(?${WEEKDAY}\\)?|at\\s|T`;
const BEFORE_TIME = new RegExp(`^(?:(?!\\d)(?:${FILLER}))*`, 'i');

/** Days since the spreadsheets' day zero, from 1982 to 2064. */
const SERIAL_NUMBER = /^[345]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = calendarDay(1899, 12, 30);

/** Seconds or milliseconds since 1970, from 2001 on. */
const UNIX_TIME = /^[12]\d{9}(?:\d{3})?$/;

const SMALL_NUMBER = /^\d{1,5}(?:[.,]\d+)?$/;
export const A_LEAP_YEAR = 2000;

/** The date that a text starts with. If `follows` is given, the rest must match it. */
export const splitDate = (
  cell: string,
  follows?: RegExp,
): WrittenDate | null => {
  const startsWithWord = cell[0] > '9' || cell[0] === '(';
  const text = startsWithWord ? cell.replace(LEADING_WEEKDAY, '') : cell;
  for (let at = 0; at < FORMS.length; at++) {
    const match = FORMS[at].pattern.exec(text);
    const rest = match ? text.slice(match[0].length) : '';
    if (match && (!follows || follows.test(rest))) {
      return {fields: match.slice(1), order: FORMS[at].order, rest};
    }
  }
  return null;
};

const yearOf = (text: string): number => {
  const year = Number(text);
  return text.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
};

const monthOf = (text: string): number =>
  Number(text) || MONTHS.indexOf(text.slice(0, 3).toLowerCase()) + 1;

/** Null if the calendar has no such day. `missingYear` is for a date that gives none. */
export const dayOfWritten = (
  {fields, order}: WrittenDate,
  fileOrder: DateOrder,
  missingYear = A_LEAP_YEAR,
): Day | null => {
  const at = PLACES[order ?? fileOrder];
  const year = fields[at.year] ? yearOf(fields[at.year]) : missingYear;
  const month = monthOf(fields[at.month]);
  const date = Number(fields[at.date] ?? 0);
  if (year < 1900 || month < 1 || month > 12 || date < 1) {
    return null;
  }
  const day = calendarDay(year, month, date);
  return date <= 28 || day < calendarDay(year, month + 1, 1) ? day : null;
};

const splitAtMidnight = (ms: number, offset: Time['offset']): DateAndTime => ({
  day: Math.floor(ms / DAY_MS),
  time: {minute: (ms % DAY_MS) / MINUTE_MS, offset},
});

const readCountedDate = (text: string): DateAndTime | null => {
  if (UNIX_TIME.test(text)) {
    return splitAtMidnight(Number(text.padEnd(13, '0')), 'utc');
  }
  if (!SERIAL_NUMBER.test(text)) {
    return null;
  }
  const days = SERIAL_ZERO + Number(text.replace(',', '.'));
  // To the second, or a rounded fraction would make 07:05 into 07:04:59.9.
  const ms = Math.round((days * DAY_MS) / 1000) * 1000;
  return Number.isInteger(days)
    ? {day: days, time: null}
    : splitAtMidnight(ms, null);
};

/** Reads a date and the time after it, if any. Null unless all of it is understood. */
export const readDate = (
  {date, written}: {date: string; written: WrittenDate | null},
  order: DateOrder,
  missingYear?: number,
): DateAndTime | null => {
  if (!written) {
    return readCountedDate(date);
  }
  const day = dayOfWritten(written, order, missingYear);
  const timeText = written.rest && written.rest.replace(BEFORE_TIME, '');
  const time = timeText ? readTime(timeText) : null;
  return day === null || (timeText && !time) ? null : {day, time};
};

export const readDateInAnyOrder = (date: string): DateAndTime | null => {
  const cell = {date, written: splitDate(date)};
  return readDate(cell, 'dmy') ?? readDate(cell, 'mdy');
};

/** Whether a cell is a date even with no heading to say so, as "46095" and "12.11" are not. */
export const isPlainlyDate = (cell: string): boolean =>
  !SMALL_NUMBER.test(cell) && readDateInAnyOrder(cell) !== null;
