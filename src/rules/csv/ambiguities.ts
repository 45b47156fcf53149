import type {Choices, Question} from './choices';
import type {CompleteColumns} from './columns';
import {
  DATE_ORDERS,
  orderShownBy,
  readDateInAnyOrder,
  yearMayComeFirst,
  type DateOrder,
} from './dateCells';
import {
  askClock,
  askDateOrder,
  askPerson,
  askStoneStyle,
  askUnit,
} from './questions';
import {cellAt, distinctCells, sampleOf, type Row, type Table} from './table';
import {readOffset, readTime} from './timeCells';
import {says, unitOfWord, type FileUnit} from './vocabulary';
import {DOTTED_STONE, readAmount} from './weightCells';
import {statedUnit} from './weightColumns';

/** A fact about the file, and the question that it rests on, if any. */
type Settled<Value> = {value: Value; question?: Question};

const BARE_NUMBER = /^[\d.,+eE]+$/;

/** A no-break or doubled space would make two people of one. */
const ODD_SPACES = /\s+/g;

/** Tells a reading from a total or a remark, which should raise no question. */
const isWeighIn = (row: Row, columns: CompleteColumns): boolean =>
  Boolean(readAmount(cellAt(row, columns.weight))?.value) &&
  /\d/.test(cellAt(row, columns.date) || cellAt(row, columns.time));

export const settlePerson = (
  table: Table,
  columns: CompleteColumns,
  choices: Choices,
): Settled<Table> => {
  if (columns.person === null) {
    return {value: table};
  }
  const personOf = (row: Row): string =>
    cellAt(row, columns.person).replace(ODD_SPACES, ' ');
  const people = new Set<string>();
  table.rows.forEach(row => {
    const person = personOf(row);
    if (!people.has(person) && isWeighIn(row, columns)) {
      people.add(person);
    }
  });
  if (people.size < 2) {
    return {value: table};
  }
  // A row with no weight may hold the date for everyone's rows below it.
  const rows = table.rows.filter(
    row => personOf(row) === choices.person || !cellAt(row, columns.weight),
  );
  return {value: {...table, rows}, question: askPerson(choices, [...people])};
};

export const settleUnit = (
  table: Table,
  columns: CompleteColumns,
  choices: Choices,
): Settled<FileUnit | null> => {
  const stated = statedUnit(table, columns.weight);
  if (stated) {
    return {value: stated};
  }
  const bare = table.rows.filter(
    row =>
      !cellAt(row, columns.unit) &&
      BARE_NUMBER.test(cellAt(row, columns.weight)),
  );
  const hasWeighIns = table.rows.some(row => isWeighIn(row, columns));
  const example = bare.find(row => !hasWeighIns || isWeighIn(row, columns));
  return {
    value: choices.unit ?? null,
    question: example && askUnit(choices, cellAt(example, columns.weight)),
  };
};

/** One weight such as 12.75 proves that the file's stone are decimal. */
export const settleStoneStyle = (
  table: Table,
  columns: CompleteColumns,
  choices: Choices,
  unit: FileUnit | null,
): Settled<boolean> => {
  const isInStone = (row: Row): boolean =>
    (readAmount(cellAt(row, columns.weight))?.unit ??
      unitOfWord(cellAt(row, columns.unit)) ??
      unit) === 'st';
  const first = table.rows.find(row => isWeighIn(row, columns));
  if (unit !== 'st' && !(first && isInStone(first))) {
    return {value: false};
  }
  const pointed = distinctCells(
    table.rows.filter(row => isInStone(row) && isWeighIn(row, columns)),
    columns.weight,
  ).filter(cell => /[.,]0*[1-9]/.test(cell));
  return pointed.length > 0 && pointed.every(cell => DOTTED_STONE.test(cell))
    ? {
        value: choices.stoneStyle === 'pounds',
        question: askStoneStyle(choices, pointed[0]),
      }
    : {value: false};
};

/** Asks when no date proves the order, and when dates prove both. */
export const settleDateOrder = (
  table: Table,
  columns: CompleteColumns,
  choices: Choices,
): Settled<DateOrder> => {
  const ask = (
    example: string,
    orders: readonly DateOrder[],
  ): Settled<DateOrder> => ({
    value: choices.dateOrder ?? 'dmy',
    question: askDateOrder(choices, example, orders),
  });
  const sample = sampleOf(table, columns.date);
  if (yearMayComeFirst(sample)) {
    return ask(sample[0], DATE_ORDERS);
  }
  const examples: Partial<Record<DateOrder | 'either', string>> = {};
  table.rows.forEach(row => {
    const cell = cellAt(row, columns.date);
    const order = orderShownBy(cell);
    if (order) {
      examples[order] ??= cell;
    }
  });
  const {dmy, mdy, either} = examples;
  const example = either ?? dmy;
  const isProven = Boolean(dmy) !== Boolean(mdy);
  return isProven || !example
    ? {value: mdy ? 'mdy' : 'dmy'}
    : ask(example, ['dmy', 'mdy']);
};

/** Beside a column of offsets, some apps write local times and others UTC. */
export const settleUtc = (
  table: Table,
  {date, time, offset}: CompleteColumns,
  choices: Choices,
): Settled<boolean> => {
  const isStated = [date, time].some(
    column => column !== null && says(table.headings[column], 'utc'),
  );
  if (isStated || offset === null) {
    return {value: isStated};
  }
  const example = table.rows.find(row => {
    const ahead = readOffset(cellAt(row, offset));
    const clock =
      readTime(cellAt(row, time)) ??
      readDateInAnyOrder(cellAt(row, date))?.time;
    return ahead && ahead !== 'utc' && clock?.offset === null;
  });
  return {
    value: example !== undefined && choices.clock === 'utc',
    question:
      example &&
      askClock(
        choices,
        `${cellAt(example, date)} ${cellAt(example, time)}`.trim(),
      ),
  };
};
