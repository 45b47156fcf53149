import {UserFacingError} from '../errors';
import {textOfBytes} from '../utf8';
import {isPlainlyDate} from './cells/dateCells';
import {says} from './cells/vocabulary';
import {checkKindAndSize, checkLines, ONE_A_ROW, refuseIf} from './checkFile';
import {findDate} from './columns/columns';
import {possibleWeightColumns} from './columns/weightColumns';
import {findTable} from './table/findTable';
import {labelsOf} from './table/rowKinds';
import {splitRows} from './table/splitRows';
import {
  cellAt,
  cellsOf,
  holdingMostly,
  holdsWords,
  type Table,
} from './table/table';

const NOT_UTF8 =
  'This file’s encoding isn’t UTF-8. Open it in a spreadsheet, save it as “CSV UTF-8” and choose that file.';
const EMPTY = 'This file is empty. Export your weights again and choose that.';

const NUMBERED_PERIOD = /^(?:day|week|wk|month) ?\d+\b/i;
const WEEKDAY_INITIALS = /\bmo?,tu?,we?\b/i;
const OPENING_ROWS = 7;

const namesPeriod = (text: string): boolean =>
  says(text, 'period') || NUMBERED_PERIOD.test(text) || isPlainlyDate(text);

/** Any one column of a grid would put its weights on the wrong days. */
const refuseGrid = (headings: string[]): void => {
  const initials = WEEKDAY_INITIALS.exec(headings.join())?.[0].split(',');
  const [first, second] = initials ?? headings.filter(namesPeriod);
  refuseIf(
    second !== undefined,
    `This sheet has a column for each weekday, date, week or month (“${first}”, “${second}”). ${ONE_A_ROW}`,
  );
};

/** With far more weekdays than dates, each date is a whole week's. */
const refuseWeekDates = ({columns, rows}: Table): void => {
  const weekday = columns.find(holdingMostly(cell => says(cell, 'weekday')));
  const opening = rows.slice(0, OPENING_ROWS);
  const variety = (index = -1): number =>
    new Set(opening.map(row => cellAt(row, index)).filter(Boolean)).size;
  const dates = weekday ? variety(findDate(columns, [])?.index) : 0;
  refuseIf(
    dates > 0 && variety(weekday?.index) >= dates * 1.5,
    `This sheet has a row for each weekday, but not a date for each. ${ONE_A_ROW}`,
  );
};

/** `bytes` is a binary string, one character a byte. Throws a `UserFacingError` that names what is wrong. */
export const openTable = (bytes: string): Table => {
  checkKindAndSize(bytes, bytes.length);
  checkLines(bytes);
  const text = textOfBytes(bytes);
  // UTF-16 with no byte-order mark passes as UTF-8 with a NUL beside each letter.
  refuseIf(text === null || text.includes('\n\0'), NOT_UTF8);
  const rows = splitRows(text ?? '');
  refuseIf(rows.length === 0, EMPTY);
  const table = findTable(rows);
  const figures = table?.columns.filter(column => !holdsWords(column)) ?? [];
  refuseGrid(figures.map(({heading}) => heading));
  const opening = rows.slice(0, OPENING_ROWS).map(cellsOf);
  (table ? [labelsOf(table.rows[0])] : opening).forEach(refuseGrid);
  if (!table || possibleWeightColumns(table.columns).length === 0) {
    throw new UserFacingError(`No weights were found. ${ONE_A_ROW}`);
  }
  refuseWeekDates(table);
  return table;
};
