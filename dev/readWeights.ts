// Runs the app's own CSV reader on a file. See docs/csv.md.
import {closeSync, openSync, readFileSync, readSync, statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {FIRST_BYTES} from '../src/rules/backup/recognition';
import {checkKindAndSize} from '../src/rules/csv/checkFile';
import {columnNames, NEEDED_ROLES} from '../src/rules/csv/columns/columns';
import {wallClockText} from '../src/rules/csv/exportText';
import {layoutOf, type Layout} from '../src/rules/csv/layout';
import {openTable} from '../src/rules/csv/openTable';
import type {Question} from '../src/rules/csv/questions/choices';
import {settleOwnWeights} from '../src/rules/csv/questions/people';
import type {ParsedWeighIn, RowsRead} from '../src/rules/csv/readRows';
import {reasonText} from '../src/rules/csv/rows/problems';
import type {Table} from '../src/rules/csv/table/table';
import {LONGEST_NOTE} from '../src/rules/records/records';
import {dayOf, systemZone} from '../src/rules/time/days';
import type {Notation} from '../src/rules/weights/weightText';
import {counted} from '../src/rules/words';
import {readRows} from './readRows';
import {
  choicesOf,
  FLAG_FOR,
  OPTIONS,
  USAGE,
  type Flags,
} from './readWeightsFlags';

const KG: Notation = {unit: 'kg', decimalMark: '.'};

const openFile = (path: string): Table => {
  const file = openSync(path, 'r');
  const start = Buffer.alloc(FIRST_BYTES);
  const length = readSync(file, start);
  closeSync(file);
  checkKindAndSize(start.toString('latin1', 0, length), statSync(path).size);
  return openTable(readFileSync(path, 'latin1'));
};

const questionText = ({prompt, options, topic}: Question): string => {
  const labels = options.map(option => option.label).join(', ');
  return `${prompt}${labels && ` (${labels})`} Answer with ${FLAG_FOR[topic]}.`;
};

const openQuestions = (
  table: Table,
  {columns, questions}: Layout,
): string[] => {
  const names = columnNames(table).map((name, at) => `${at + 1}: ${name}`);
  return [
    ...NEEDED_ROLES.filter(role => columns[role] === null).map(
      role =>
        `Which column has the ${role}s? (${names.join(', ')}) Answer with --${role}-column NUMBER.`,
    ),
    ...questions.filter(({answer}) => answer === undefined).map(questionText),
  ];
};

const reportLeftOut = ({unusable, shortenedNotes}: RowsRead): void => {
  for (const row of unusable) {
    console.error(`Line ${row.line} left out: ${reasonText(row, KG)}`);
  }
  for (const line of shortenedNotes) {
    console.error(`Line ${line}: note cut to ${LONGEST_NOTE} characters.`);
  }
};

const readFile = (path: string, flags: Flags): ParsedWeighIn[] => {
  const table = openFile(path);
  const choices = choicesOf(flags, table);
  const layout = layoutOf(table, choices);
  if (!layout.parseOptions) {
    throw new Error(openQuestions(table, layout).join('\n'));
  }
  const rows = readRows(layout.parseOptions, systemZone, Date.now());
  const {question, own} = settleOwnWeights(rows.weighIns, choices, KG);
  if (question && question.answer === undefined) {
    throw new Error(questionText(question));
  }
  reportLeftOut(rows);
  const others = rows.weighIns.length - own.length;
  if (others > 0) {
    console.error(
      `${counted(others, 'row')} left out: not near ${choices.near} kg.`,
    );
  }
  return own;
};

const weighInText = (weighIn: ParsedWeighIn): string => {
  const {date, time} = wallClockText(weighIn);
  return `${date} ${time.slice(0, 5)} ${weighIn.weightKg.toFixed(2)}`;
};

try {
  const {positionals, values} = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const weighIns = readFile(positionals[0], values);
  if (weighIns.length === 0) {
    throw new Error('No row of this file has a usable date and weight.');
  }
  weighIns.sort((a, b) => dayOf(a) - dayOf(b) || a.takenAt - b.takenAt);
  console.log(weighIns.map(weighInText).join('\n'));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
