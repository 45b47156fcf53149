import {backupKindOf, FIRST_BYTES} from '../backup/recognition';
import {UserFacingError} from '../errors';
import {SEPARATORS} from './table/splitRows';

// What is refused before any parsing. Bytes are a binary string, one character a byte.

const LARGEST_FILE_BYTES = 5 * 1024 * 1024;
const LONGEST_LINE_BYTES = 10 * 1024;
const MOST_COLUMNS = 500;
const MOST_CELLS = 2_000_000;
/** With the header. There may be as many empty lines again. */
const MOST_ROWS = 100_001;

const SPLIT_IT = 'Split it into smaller files and import them one at a time.';
const EXPORT_CSV = 'Export your weights as CSV and choose that file.';
export const ONE_A_ROW = 'Choose a file with a date and a weight on each row.';

/** How other kinds of file begin. A zip is also an .xlsx, .ods or .numbers. */
const OTHER_KINDS: [start: RegExp, refusal: string][] = [
  [
    /^(?:PK[^\s -~]{2}|\xD0\xCF.\xE0)/,
    'This is a workbook or a zip file. Save the sheet as “CSV UTF-8”, or unzip the file and choose the CSV of weights inside it.',
  ],
  [/^[^!-~]*(?:\{\s*["}]|\[\s*[{["\]])/, `This is a JSON file. ${EXPORT_CSV}`],
  [/^[^!-~]*<[?!a-z]/i, `This is an XML or HTML file. ${EXPORT_CSV}`],
];

export class BackupFileError extends UserFacingError {}

export const refuseIf = (isRefused: boolean, reason: string): void => {
  if (isRefused) {
    throw new UserFacingError(reason);
  }
};

/** The kind comes before the size, since splitting a large backup or XML file is no help. */
export const checkKindAndSize = (firstBytes: string, size: number): void => {
  const start = firstBytes.slice(0, FIRST_BYTES);
  if (backupKindOf(start)) {
    throw new BackupFileError('This is a Weighstone backup. Use Restore.');
  }
  OTHER_KINDS.forEach(([kind, reason]) => refuseIf(kind.test(start), reason));
  refuseIf(size > LARGEST_FILE_BYTES, `This file is over 5 MB. ${SPLIT_IT}`);
};

const hasMoreCells = (text: string, most: number): boolean =>
  text.length >= most &&
  SEPARATORS.some(mark => text.split(mark, most + 1).length > most);

export const checkLines = (bytes: string): void => {
  const lineEnd = bytes.includes('\n') ? '\n' : '\r';
  const lines = bytes.split(lineEnd, 2 * MOST_ROWS + 1);
  const rows = lines.filter(text => text.length > 1).length;
  refuseIf(rows > MOST_ROWS, `This file has over 100,000 rows. ${SPLIT_IT}`);
  refuseIf(
    lines.length - rows > MOST_ROWS,
    'This file has over 100,000 empty lines. Remove them and choose it again.',
  );
  lines.forEach((text, at) => {
    if (text.length >= MOST_COLUMNS) {
      const isWide = hasMoreCells(text, MOST_COLUMNS);
      refuseIf(isWide, `Line ${at + 1} has over 500 columns. ${ONE_A_ROW}`);
      const isLong = text.length > LONGEST_LINE_BYTES;
      refuseIf(isLong, `Line ${at + 1} is over 10 KB long. ${ONE_A_ROW}`);
    }
  });
  const isHuge = hasMoreCells(bytes, MOST_CELLS);
  refuseIf(isHuge, `This file has over two million cells. ${SPLIT_IT}`);
};
