import {isValidWeight, kgOfStone, POUNDS_PER_STONE} from '../weights/weights';
import {isPlainlyDate} from './dateCells';
import type {ParseOptions} from './layout';
import type {Fault} from './problems';
import {cellAt, isFilled, type Row} from './table';
import {unitOfWord} from './vocabulary';
import {DOTTED_STONE, kgOfAmount, readAmount} from './weightCells';

const SPLIT_NUMBER = /^\d+,(?:[1-9]\d?|0[1-9])$/;

/** Adds the pounds that follow the point or have a column. Null if they make no sense. */
const kgOfStoneRow = (
  stone: number,
  row: Row,
  parseOptions: ParseOptions,
): number | null => {
  const dotted =
    parseOptions.poundsFollowPoint &&
    DOTTED_STONE.exec(cellAt(row, parseOptions.columns.weight));
  if (dotted) {
    return kgOfStone(Number(dotted[1]), Number(dotted[2]));
  }
  const cell = cellAt(row, parseOptions.columns.pounds);
  const pounds = isFilled(cell) ? readAmount(cell)?.value : 0;
  return pounds !== undefined && pounds >= 0 && pounds <= POUNDS_PER_STONE
    ? kgOfStone(stone, pounds)
    : null;
};

/** Whether an unquoted 82,4 has spilt its decimals into the next cell. */
const isSplitByComma = (row: Row, {columns, table}: ParseOptions): boolean => {
  const next = columns.weight + 1;
  const spilt = cellAt(row, next);
  return (
    SPLIT_NUMBER.test(`${cellAt(row, columns.weight)},${spilt}`) &&
    (cellAt(row, table.headings.length) !== '' ||
      next === columns.note ||
      (table.headings[next] === '' && spilt.length === 1))
  );
};

const OUNCES_HEADING = /^(?:oz|ounces?)$/i;
const OUNCES_PER_POUND = 16;

/** The part of a pound in a column of ounces that follows the weight. */
const poundsOfOunces = (row: Row, {columns, table}: ParseOptions): number => {
  const next = columns.weight + 1;
  const isOunces = OUNCES_HEADING.test(table.headings[next] ?? '');
  return isOunces
    ? (readAmount(cellAt(row, next))?.value ?? 0) / OUNCES_PER_POUND
    : 0;
};

const TRAILING_NUMBER = /^(.+?)[\s;,]+\d+(?:[.,]\d+)?$/;

/** A row with no weight is a skipped day, unless its weight has run into the date's cell. */
const faultOfEmptyWeight = (
  row: Row,
  {columns}: ParseOptions,
): Fault | null => {
  const text = cellAt(row, columns.date);
  const match = TRAILING_NUMBER.exec(text);
  return match && isPlainlyDate(match[1]) ? {problem: 'unsplit', text} : null;
};

/** A row's weight in kilograms, or null if it is empty or zero. */
export const weightOfRow = (
  row: Row,
  parseOptions: ParseOptions,
): number | Fault | null => {
  const text = cellAt(row, parseOptions.columns.weight);
  const amount = readAmount(text);
  if (!amount) {
    return isFilled(text)
      ? {problem: 'badWeight', text}
      : faultOfEmptyWeight(row, parseOptions);
  }
  if (amount.value === 0) {
    return null;
  }
  const unitCell = cellAt(row, parseOptions.columns.unit);
  const unit =
    amount.unit ?? (unitCell ? unitOfWord(unitCell) : parseOptions.unit);
  if (!unit) {
    return {problem: 'badUnit', text: `${text} ${unitCell}`.trim()};
  }
  if (
    amount.value % 1 === 0 &&
    unit !== 'st' &&
    isSplitByComma(row, parseOptions)
  ) {
    return {problem: 'splitWeight', text};
  }
  const kg =
    unit === 'st'
      ? kgOfStoneRow(amount.value, row, parseOptions)
      : kgOfAmount(
          amount.value +
            (unit === 'lb' ? poundsOfOunces(row, parseOptions) : 0),
          unit,
        );
  if (kg === null) {
    const pounds = cellAt(row, parseOptions.columns.pounds);
    return {problem: 'badWeight', text: `${amount.value} st ${pounds}`};
  }
  return isValidWeight(kg)
    ? kg
    : {problem: 'outOfRange', text: amount.unit ? text : `${text} ${unit}`};
};
