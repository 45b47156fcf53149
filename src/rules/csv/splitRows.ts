import Papa from 'papaparse';
import {UserFacingError} from '../errors';
import {isPlainlyDate} from './dateCells';
import type {Row} from './table';

const SEPARATORS = ['\t', ';', ','];
const OPENING_LENGTH = 20_000;
const OPENING_ROWS = 40;

/** Papaparse takes a quote for text if a space comes before it. */
const withoutSpaceBeforeQuotes = (text: string, separator: string): string =>
  text.includes(`${separator} "`)
    ? text.replace(
        new RegExp(`(^|${separator}) *("[^"]*(?:""[^"]*)*")`, 'gm'),
        '$1$2',
      )
    : text;

const UNQUOTED_LONG_DATE =
  /^((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d\d?),( \d{4}[ ,])/gim;

/** "June 20, 2017" at the start of a row would be split at its comma. */
const withDatesWhole = (text: string): string =>
  text.slice(0, 1000).match(UNQUOTED_LONG_DATE)
    ? text.replace(UNQUOTED_LONG_DATE, '$1$2')
    : text;

/** Two ditto marks make one quoted cell of the rows between them. */
const swallowsRow = (cell: string): boolean =>
  (cell.match(/\n[^\n,;\t]+(?=[,;\t]\s?\d)/g) ?? []).some(start =>
    isPlainlyDate(start.trim()),
  );

/** `newline` is given because papaparse's guess at it is quadratic on Hermes. */
const parse = (
  text: string,
  delimiter: string,
  preview = 0,
): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview,
  });

/**
 * The separator that sets most dates apart, or else splits most rows. Papaparse's
 * own guess goes by even rows, so titles and decimal commas mislead it.
 */
const separatorOf = (text: string): string => {
  const opening = text.slice(0, OPENING_LENGTH);
  const trials = SEPARATORS.map(separator => {
    const {data} = parse(opening, separator, OPENING_ROWS);
    const split = data.filter(cells => cells.length > 1);
    const dated = split.filter(cells =>
      cells.some(cell => isPlainlyDate(cell.trim())),
    );
    return {separator, split: split.length, dated: dated.length};
  });
  trials.sort((a, b) => b.dated - a.dated || b.split - a.split);
  return trials[0].separator;
};

const linesIn = (cells: string[]): number => {
  const text = cells.join('');
  return text.includes('\n') ? text.split('\n').length : 1;
};

/** The rows that aren't empty. Throws if a stray quote swallowed the lines below it. */
export const splitRows = (fileText: string): Row[] => {
  const text = withDatesWhole(fileText)
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n');
  const {data, errors} = parse(text, separatorOf(text));
  const hasQuotes = text.includes('"');
  const misquoted = new Set(errors.map(error => error.row));
  const rows: Row[] = [];
  for (let at = 0, line = 1; at < data.length; at++) {
    const cells = data[at];
    const lines = hasQuotes ? linesIn(cells) : 1;
    if (lines > 1 && (misquoted.has(at) || cells.some(swallowsRow))) {
      throw new UserFacingError(
        `A quotation mark on line ${line} is out of place. Remove it and choose the file again.`,
      );
    }
    if (cells[0] || cells.some(Boolean)) {
      rows.push({line, cells});
    }
    line += lines;
  }
  return rows;
};
