import {DATE_ORDERS} from '../src/rules/csv/cells/dateCells';
import {ROLES} from '../src/rules/csv/columns/columns';
import type {Choices, Topic} from '../src/rules/csv/questions/choices';
import type {Table} from '../src/rules/csv/table/table';
import {isValidWeight, UNITS} from '../src/rules/weights/weights';

export type Flags = Partial<Record<string, string>>;

export const FLAG_FOR: Record<Topic, string> = {
  unit: '--unit kg|lb|st',
  stoneStyle: '--stone pounds|decimal',
  dateOrder: '--dates dmy|mdy|ymd',
  year: '--year YYYY',
  clock: '--times local|utc',
  person: '--person NAME',
  near: '--near KG|both',
};

const EVERY_FLAG = [
  ...Object.values(FLAG_FOR),
  ...ROLES.map(role => `--${role}-column NUMBER`),
];

export const USAGE = `Usage: npm run -s read-weights -- FILE [${EVERY_FLAG.join('] [')}]`;

export const OPTIONS = Object.fromEntries(
  EVERY_FLAG.map(flag => [
    flag.slice('--'.length, flag.indexOf(' ')),
    {type: 'string'} as const,
  ]),
);

const refuse = (given: string, expected: string): never => {
  throw new Error(`“${given}” isn’t ${expected}.\n${USAGE}`);
};

const oneOf =
  <Value extends string | number>(allowed: readonly Value[]) =>
  (given: string): Value =>
    allowed.find(each => String(each) === given) ??
    refuse(given, `one of ${allowed.join(', ')}`);

const aYear = (given: string): number =>
  /^(?:19|20)\d\d$/.test(given)
    ? Number(given)
    : refuse(given, 'a year like 2026');

const aWeightOrBoth = (given: string): number | 'both' => {
  if (given === 'both') {
    return given;
  }
  const kg = Number(given);
  return isValidWeight(kg) ? kg : refuse(given, 'a weight in kg, or “both”');
};

export const choicesOf = (flags: Flags, table: Table): Choices => {
  const flag = <Value>(
    name: string,
    parse: (given: string) => Value,
  ): Value | undefined => {
    const given = flags[name];
    return given === undefined ? undefined : parse(given);
  };
  const aNumber = oneOf(table.columns.map(({index}) => index + 1));
  const aColumn = (given: string): number | null =>
    given === 'none' ? null : aNumber(given) - 1;
  return {
    unit: flag('unit', oneOf(UNITS)),
    stoneStyle: flag('stone', oneOf(['pounds', 'decimal'])),
    dateOrder: flag('dates', oneOf(DATE_ORDERS)),
    year: flag('year', aYear),
    clock: flag('times', oneOf(['local', 'utc'])),
    person: flags.person,
    near: flag('near', aWeightOrBoth),
    columns: Object.fromEntries(
      ROLES.map(role => [role, flag(`${role}-column`, aColumn)]),
    ),
  };
};
