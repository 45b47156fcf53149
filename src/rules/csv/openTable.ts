import {UserFacingError} from '../errors';
import {textOfBytes} from '../utf8';
import {findTable} from './findTable';
import {splitRows} from './splitRows';
import type {Table} from './table';
import {onlyWeightRows, possibleWeightColumns} from './weightColumns';

const LARGEST_FILE_BYTES = 5 * 1024 * 1024;
const MOST_ROWS = 100_000;

/** How a zip (so also .xlsx, .ods and .numbers) and an older .xls begin. */
const ARCHIVE_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06', '\xD0\xCF\x11\xE0'];

const SPLIT_IT = 'Split it into smaller files and import them one at a time.';

const REFUSALS = {
  tooLarge: `This file is over 5 MB. ${SPLIT_IT}`,
  tooManyRows: `This file has over 100,000 rows. ${SPLIT_IT}`,
  archive:
    'This is a workbook or a zip file. Save the sheet as “CSV UTF-8”, or unzip the file and choose the CSV of weights inside it.',
  encoding:
    'This file’s encoding isn’t UTF-8. Open it in a spreadsheet, save it as “CSV UTF-8” and choose that file.',
  empty:
    'This file is empty. Export your weights again and choose the new file.',
  noWeights:
    'No weights were found in this file. Choose a CSV file with a date and a weight on each row, separated by commas, semicolons or tabs.',
};

export const checkFileSize = (bytes: number): void => {
  if (bytes > LARGEST_FILE_BYTES) {
    throw new UserFacingError(REFUSALS.tooLarge);
  }
};

const tableOfText = (text: string): Table => {
  const found = findTable(splitRows(text));
  if (found && found.rows.length > MOST_ROWS) {
    throw new UserFacingError(REFUSALS.tooManyRows);
  }
  const table = found && onlyWeightRows(found);
  if (!table || possibleWeightColumns(table).length === 0) {
    throw new UserFacingError(REFUSALS.noWeights);
  }
  return table;
};

/** `bytes` is a binary string, one character a byte. Throws a `UserFacingError` that names what is wrong. */
export const openTable = (bytes: string): Table => {
  checkFileSize(bytes.length);
  if (ARCHIVE_SIGNATURES.some(signature => bytes.startsWith(signature))) {
    throw new UserFacingError(REFUSALS.archive);
  }
  const text = textOfBytes(bytes);
  // UTF-16 with no byte-order mark passes as UTF-8 with a NUL beside each letter.
  if (text === null || text.includes('\n\0')) {
    throw new UserFacingError(REFUSALS.encoding);
  }
  if (!text.trim()) {
    throw new UserFacingError(REFUSALS.empty);
  }
  return tableOfText(text);
};
