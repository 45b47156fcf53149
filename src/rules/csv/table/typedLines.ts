import {splitDate} from '../cells/dateCells';
import {UNIT, WEEKDAY} from '../cells/vocabulary';
import type {Row} from './table';

// Lines with no separator of their own, such as "14/3/2026 - 82.4kg after a run".

const BULLET = /^[-*•|\s]+/;
const GAP = '[-–—:=,;|\\s]{1,20}';
/** "7:05", "7:05 pm" or "07:05:12.000+01:00". */
const CLOCK =
  '\\d\\d?:\\d\\d(?::\\d\\d(?:\\.\\d+)?)?(?![:.]?\\d)' +
  '(?: ?[ap]m)?(?: ?(?:Z|UTC|[+-]\\d\\d:?\\d\\d))?';
/** 07.05 is a time only if a weight is still to come. */
const TIME = `${CLOCK}|[012]?\\d[.h][0-5]\\d(?= \\d\\d)|(?:1?\\d(?:\\.\\d\\d)? ?)?[ap]m|morning|evening|night`;
/** Any weekday and time after the date, as in " (Sat) at 7pm". */
const WHEN = `(?:\\s\\(?${WEEKDAY}\\)?)?(?:(?:T|${GAP})(?:at |@ ?)?(${TIME}))?`;

const NUMBER = '\\d+(?:[.,]\\d+)?';
/** "12st 13lb", "180 lb 15 oz", "82,4 kg" or a bare number. */
const AMOUNT =
  `(\\d+ ?st(?:ones?)?[.,]? ?${NUMBER}(?: ?lbs?| ?pounds?)?|\\d+ ?lbs? ?\\d+ ?oz|` +
  `${NUMBER}(?:\\s*(?!st[a-z]* ?\\d)(?:${UNIT})s?)?)` +
  // It isn't the start of a longer figure, or a measure of something else.
  "(?![a-z\\d]|[-.,:/·’']\\d|\\. \\d ?kg| ?(?:[%¼½¾]|\\.\\d|\\d/\\d|(?:mins?|minutes|miles|km|cm|st|stone)\\b))";

/** What would be left of "14 Mar 26" or "14 Mar 2026" if it were read without its year. */
const NOT_A_YEAR = `(?!${GAP}(?:\\d{4}|2\\d)(?![.,]?\\d))`;

const NOTE = '(?:[.,;:|\\s]|[-–—]\\s)*(.*)';
const AFTER_DATE = new RegExp(
  `^${NOT_A_YEAR}${WHEN}${GAP}${AMOUNT}${NOTE}`,
  'i',
);

const FURTHER_DAY = new RegExp(`^${WEEKDAY} \\d\\d`, 'i');
const FULL_DATE = /\d{4}|\d\/\d/;

/** A line's date, weight and note. Null for any other line, or if its note is a further weigh-in. */
export const splitTypedLine = (line: string): string[] | null => {
  const text = line.replace(BULLET, '').replace(/\s{2,}/g, ' ');
  const rest = splitDate(text, AFTER_DATE)?.rest ?? '';
  const match = AFTER_DATE.exec(rest);
  // A closing point tells the date 21.12 from a number.
  const date = text.slice(0, -rest.length).replace(/^\d+\.\d+$/, '$&.');
  const note = match?.[3] ?? '';
  const hasFurtherDate = FULL_DATE.test(note) && splitDate(note, AFTER_DATE);
  return match && !hasFurtherDate && !FURTHER_DAY.test(note)
    ? [`${date} ${match[1] ?? ''}`.trim(), match[2], match[3]]
    : null;
};

/** Where most of the opening lines have further figures after the first, each gets a column. */
export const typedRows = (text: string, opening: string[]): Row[] => {
  const notes = opening.map(line => splitTypedLine(line)?.[2] ?? '');
  const figures = [3, 2, 1]
    .map(count => `^${`(?:${GAP})?${AMOUNT}`.repeat(count)}${NOTE}`)
    .map(source => new RegExp(source, 'i'))
    .find(
      form => notes.filter(note => form.test(note)).length > notes.length / 2,
    );
  return text.split('\n').map((line, at) => {
    const cells = splitTypedLine(line) ?? [line];
    const rest = figures?.exec(cells[2] ?? '')?.slice(1) ?? cells.slice(2);
    return {line: at + 1, cells: cells.slice(0, 2).concat(rest)};
  });
};
