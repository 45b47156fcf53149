import Papa from 'papaparse';
import {UserFacingError} from '../../errors';
import {isPlainlyDate} from '../cells/dateCells';
import {isHeaderOfWeights, looksLikeWeighIn} from './rowKinds';
import {cellsOf, type Row} from './table';
import {splitTypedLine, typedRows} from './typedLines';

export const SEPARATORS = ['\t', ';', ','];
const OPENING_LENGTH = 20_000;
const OPENING_LINES = 60;

/** Papaparse takes a quote for text if a space comes before it. */
const withoutSpaceBeforeQuotes = (text: string, separator: string): string =>
  text.includes(`${separator} "`)
    ? text.replace(
        new RegExp(`(^|${separator}) *("[^"]*(?:""[^"]*)*")`, 'gm'),
        '$1$2',
      )
    : text;

/** `newline` is given because papaparse's guess at it is quadratic on Hermes. */
const parse = (text: string, delimiter: string): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
  });

/** An unquoted "June 20, 2017" at the start of a row is split at its comma. */
const withDateWhole = (cells: string[]): string[] =>
  cells[1]?.[0] === ' ' &&
  /^ \d{4}/.test(cells[1]) &&
  !/\d{4}/.test(cells[0]) &&
  isPlainlyDate((cells[0] + cells[1]).trim())
    ? [cells[0] + cells[1], ...cells.slice(2)]
    : cells;

/** Throws if a stray quote swallowed the lines below it, as two ditto marks do. */
const separatedRows = (text: string, separator: string): Row[] => {
  const {data, errors} = parse(text, separator);
  const hasQuotes = text.includes('"');
  const misquoted = new Set(errors.map(error => error.row));
  // Where rows end in CR LF, as the export's do, a bare LF is a note's own.
  const rowEnd = text.includes('\r\n') ? '\r\n' : '\n';
  const swallowsRow = (cell: string, index: number): boolean =>
    cell
      .split(rowEnd)
      .slice(1)
      .map(inner => inner.split(separator))
      .some(cells => cells.length > index && looksLikeWeighIn({cells}));
  let nextLine = 1;
  return data.map((cells, at) => {
    const line = nextLine;
    const lines = hasQuotes ? cells.join('').split('\n').length : 1;
    if (lines > 1 && (misquoted.has(at) || cells.some(swallowsRow))) {
      throw new UserFacingError(
        `A quotation mark on line ${line} is out of place. Remove it and choose the file again.`,
      );
    }
    nextLine += lines;
    return {line, cells: withDateWhole(cells)};
  });
};

/**
 * Goes by the separator that sets most weigh-ins apart, or else splits most rows.
 * Papaparse's own guess goes by even rows, so titles and decimal commas mislead it.
 */
const everyRow = (text: string): Row[] => {
  const opening = text
    .slice(0, OPENING_LENGTH)
    // The lines of a quoted note are no rows.
    .replace(/"[^"]*"/g, quoted => quoted.replaceAll('\n', ' '))
    .split('\n', OPENING_LINES);
  const [best] = SEPARATORS.map(separator => {
    const {data} = parse(opening.join('\n'), separator);
    const split = data
      .map((cells, line) => ({line, cells: withDateWhole(cells)}))
      .filter(({cells}) => cells.length > 1);
    return {separator, split, whole: split.filter(looksLikeWeighIn).length};
  }).sort((a, b) => b.whole - a.whole || b.split.length - a.split.length);
  // Typists press Tab as often as it takes to line up two columns.
  const isPadded =
    opening.some(line => /\t\t\d/.test(line)) &&
    best.split.every(row => cellsOf(row).filter(Boolean).length <= 2);
  const isHeaded = best.split.some(isHeaderOfWeights);
  const separated = isHeaded ? best.split.length - 1 : best.whole;
  const typed = opening.filter(splitTypedLine);
  return typed.length > (isPadded ? 0 : separated * 2)
    ? typedRows(text, typed)
    : separatedRows(text, best.separator);
};

/** The rows that aren't empty. A CR before an LF stays, so that a note's line breaks are kept. */
export const splitRows = (text: string): Row[] =>
  everyRow(text.replace(/\r(?!\n)/g, '\n')).filter(
    ({cells}) => cells[0].trim() || cells.join('').trim(),
  );
