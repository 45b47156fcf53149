// Runs the app's own CSV reader on a file. See docs/csv.md.
import {readFileSync, statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {
  CLOCKS,
  STONE_STYLES,
  type Choices,
  type Question,
} from '../src/rules/csv/choices';
import {DATE_ORDERS} from '../src/rules/csv/dateCells';
import {wallClockText} from '../src/rules/csv/exportText';
import {layoutOf} from '../src/rules/csv/layout';
import {checkFileSize, openTable} from '../src/rules/csv/openTable';
import {reasonText} from '../src/rules/csv/problems';
import type {ParsedWeighIn, RowsRead} from '../src/rules/csv/readRows';
import type {Table} from '../src/rules/csv/table';
import {LONGEST_NOTE} from '../src/rules/records/records';
import {dayOf, systemZone} from '../src/rules/time/days';
import {UNITS} from '../src/rules/weights/weights';
import {readRows} from './readRows';

const FLAG_FOR: Record<Question['topic'], string> = {
  unit: '--unit kg|lb|st',
  dateOrder: '--dates dmy|mdy|ymd',
  person: '--person NAME',
  stoneStyle: '--stone pounds|decimal',
  clock: '--times local|utc',
  dateColumn: '--date-column NUMBER',
  weightColumn: '--weight-column NUMBER',
};

const USAGE = `Usage: npm run -s read-weights -- FILE [${Object.values(FLAG_FOR).join('] [')}]`;

const TEXT = {type: 'string'} as const;
const OPTIONS = {
  unit: TEXT,
  dates: TEXT,
  person: TEXT,
  stone: TEXT,
  times: TEXT,
  'date-column': TEXT,
  'weight-column': TEXT,
};

type Flags = Partial<Record<keyof typeof OPTIONS, string>>;

const oneOf = <Value extends string | number>(
  allowed: readonly Value[],
  given: string | undefined,
): Value | undefined => {
  const value = allowed.find(each => String(each) === given);
  if (given !== undefined && value === undefined) {
    throw new Error(`“${given}” isn’t one of ${allowed.join(', ')}.\n${USAGE}`);
  }
  return value;
};

const choicesOf = (flags: Flags, table: Table): Choices => {
  const numbers = table.headings.map((_, column) => column + 1);
  const columnOf = (given: string | undefined): number | undefined => {
    const number = oneOf(numbers, given);
    return number === undefined ? undefined : number - 1;
  };
  return {
    unit: oneOf(UNITS, flags.unit),
    dateOrder: oneOf(DATE_ORDERS, flags.dates),
    person: flags.person,
    stoneStyle: oneOf(STONE_STYLES, flags.stone),
    clock: oneOf(CLOCKS, flags.times),
    columns: {
      date: columnOf(flags['date-column']),
      weight: columnOf(flags['weight-column']),
    },
  };
};

const questionText = ({prompt, options, topic}: Question): string =>
  `${prompt} (${options.map(option => option.label).join(', ')}) Answer with ${FLAG_FOR[topic]}.`;

const readFile = (path: string, flags: Flags): RowsRead => {
  checkFileSize(statSync(path).size);
  const table = openTable(readFileSync(path, 'latin1'));
  const {questions, parseOptions} = layoutOf(table, choicesOf(flags, table));
  if (!parseOptions) {
    const open = questions.filter(question => !question.answered);
    throw new Error(open.map(questionText).join('\n'));
  }
  return readRows(parseOptions, systemZone, Date.now());
};

const weighInText = (weighIn: ParsedWeighIn): string => {
  const {date, time} = wallClockText(weighIn);
  return `${date} ${time.slice(0, 5)} ${weighIn.weightKg.toFixed(2)}`;
};

const report = ({weighIns, unusable, shortenedNotes}: RowsRead): void => {
  for (const row of unusable) {
    const reason = reasonText(row, {unit: 'kg', decimalMark: '.'});
    console.error(`Line ${row.line} left out: ${reason}`);
  }
  for (const line of shortenedNotes) {
    console.error(`Line ${line}: note cut to ${LONGEST_NOTE} characters.`);
  }
  if (weighIns.length === 0) {
    throw new Error('No row of this file has a usable date and weight.');
  }
  weighIns.sort((a, b) => dayOf(a) - dayOf(b) || a.takenAt - b.takenAt);
  console.log(weighIns.map(weighInText).join('\n'));
};

try {
  const {positionals, values} = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  report(readFile(positionals[0], values));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
