import {calendarDay, DAY_MS, MINUTE_MS, type Day} from '../time/days';
import {readTime, type Time} from './timeCells';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DateAndTime = {day: Day; time: Time | null};

const MONTHS = (
  'january february march april may june july ' +
  'august september october november december'
).split(' ');

const EITHER_ORDER = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)(?![\d:])/;

/** Each pattern's groups are in the order that it names, or else the file's. */
const PATTERNS: {pattern: RegExp; order?: DateOrder}[] = [
  // 2026-03-14, 2026/3/14, 2026-Mar-14
  {
    pattern: /^(\d{4})[-/. ] ?(\d\d?|[A-Za-z]{3,})[-/. ] ?(\d\d?)(?!\d)/,
    order: 'ymd',
  },
  // 14.03.2026, 3/14/26
  {pattern: EITHER_ORDER},
  // March 14, 2026
  {
    pattern:
      /^([a-z]{3,})[-/.\s]*(\d\d?)(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d\d)(?![\d:])/i,
    order: 'mdy',
  },
  // 14th March 2026, 14-Mar-26
  {
    pattern:
      /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,})[-/.,\s]*(\d{4}|\d\d)(?![\d:])/i,
    order: 'dmy',
  },
  // 20260314
  {pattern: /^((?:19|20)\d\d)(\d\d)(\d\d)/, order: 'ymd'},
];

const GROUPS = {
  ymd: {year: 1, month: 2, date: 3},
  dmy: {year: 3, month: 2, date: 1},
  mdy: {year: 3, month: 1, date: 2},
};

const WEEKDAY = /\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,)]*/i;
const BEFORE_TIME = /^[-T_.,\s]*(?:at\s)?/;

/** Days since the spreadsheets' day zero, from 1982 to 2064. */
const SERIAL_NUMBER = /^[345]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = calendarDay(1899, 12, 30);

/** Seconds or milliseconds since 1970, from 2001 on. */
const UNIX_TIME = /^[12]\d{9}(?:\d{3})?$/;

const yearOf = (text: string): number => {
  const year = Number(text);
  return text.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
};

/** From 1 to 12 for a name, and 0 for a word that is no month. */
const monthOf = (text: string): number =>
  Number(text) ||
  MONTHS.findIndex(name => name.startsWith(text.toLowerCase())) + 1;

const existingDay = (year: number, month: number, date: number): Day | null => {
  if (year < 1900 || month < 1 || month > 12 || date < 1) {
    return null;
  }
  const day = calendarDay(year, month, date);
  return date <= 28 || day < calendarDay(year, month + 1, 1) ? day : null;
};

const withTime = (day: Day, rest: string): DateAndTime | null => {
  const text = rest && rest.replace(BEFORE_TIME, '');
  const time = text ? readTime(text) : null;
  return text && !time ? null : {day, time};
};

const readWrittenDate = (
  text: string,
  fileOrder: DateOrder,
): DateAndTime | null => {
  for (let at = 0; at < PATTERNS.length; at++) {
    const {pattern, order} = PATTERNS[at];
    const match = pattern.exec(text);
    if (match) {
      const groups = GROUPS[order ?? fileOrder];
      const day = existingDay(
        yearOf(match[groups.year]),
        monthOf(match[groups.month]),
        Number(match[groups.date]),
      );
      return day === null ? null : withTime(day, text.slice(match[0].length));
    }
  }
  return null;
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
export const readDate = (text: string, order: DateOrder): DateAndTime | null =>
  readWrittenDate(text, order) ??
  readCountedDate(text) ??
  readWrittenDate(text.replace(WEEKDAY, '').trim(), order);

export const readDateInAnyOrder = (text: string): DateAndTime | null =>
  readDate(text, 'dmy') ?? readDate(text, 'mdy');

/** Whether a cell is a date even with no heading to say so, as "46095" is not. */
export const isPlainlyDate = (cell: string): boolean =>
  !SERIAL_NUMBER.test(cell) && readDateInAnyOrder(cell) !== null;

/** The order that a cell proves, `either` for 03/04/26, and null if it makes no odds. */
export const orderShownBy = (cell: string): DateOrder | 'either' | null => {
  const startsWithWord = cell[0] > '9';
  const match = EITHER_ORDER.exec(
    startsWithWord ? cell.replace(WEEKDAY, '').trim() : cell,
  );
  if (!match) {
    return null;
  }
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (
    first === second ||
    Math.min(first, second) > 12 ||
    Math.max(first, second) > 31
  ) {
    return null;
  }
  if (first > 12) {
    return 'dmy';
  }
  return second > 12 ? 'mdy' : 'either';
};

/** 26/03/14, 26/03/15, 26/03/17: in a log, days change more often than years. */
export const yearMayComeFirst = (cells: string[]): boolean => {
  const matches = cells.map(cell => EITHER_ORDER.exec(cell));
  const variety = (group: number): number =>
    new Set(matches.map(match => match?.[group])).size;
  const readsYearFirst = (match: RegExpExecArray | null): boolean =>
    !match ||
    (match[1].length === 2 && match[3].length === 2 && Number(match[2]) <= 12);
  return (
    matches.every(readsYearFirst) &&
    variety(3) >= variety(1) &&
    Math.max(variety(2), variety(3)) > variety(1)
  );
};
