import {isValidWeight} from '../../weights/weights';
import {kgOfAmount, readAmount} from '../cells/weightCells';
import type {ParseOptions} from '../layout';
import {cellAt, isFilled} from '../table/table';
import type {Entry} from './entries';
import type {Fault} from './problems';

const NUMBER_AND_WORD = /^[\d.,]+ ?[a-z]+$/i;
const SPLIT_NUMBER = /^\d+,(?:[1-9]\d?|0[1-9])$/;
const POINTED = /^(\d+)[.,](\d+).*/;

/** Whether an unquoted 82,4 has spilt its decimals into the next cell. */
const isSplit = ({row, weight}: Entry, options: ParseOptions): boolean => {
  const {columns, table} = options;
  const next = columns.weight + 1;
  const spilt = cellAt(row, next);
  return (
    SPLIT_NUMBER.test(`${weight},${spilt}`) &&
    (cellAt(row, table.columns.length) !== '' ||
      next === columns.note ||
      (table.columns[next]?.heading === '' && spilt.length === 1))
  );
};

/** "12 st 13" for a weight whose smaller part follows its point or has a column. */
const spelledOut = (entry: Entry, options: ParseOptions): string => {
  const unit = options.unitOf(entry);
  const minor = cellAt(entry.row, options.columns.minor);
  if (minor && unit !== 'kg' && isFilled(minor)) {
    return `${entry.amount?.value} ${unit} ${minor}`;
  }
  return unit === 'st' && options.poundsFollowPoint
    ? entry.weight.replace(POINTED, '$1 st $2')
    : entry.weight;
};

export const kgOfEntry = (
  entry: Entry,
  options: ParseOptions,
): number | Fault => {
  const text = entry.amount ? spelledOut(entry, options) : entry.weight;
  const amount = text === entry.weight ? entry.amount : readAmount(text);
  const unit = options.unitOf(entry);
  if (!amount || !unit) {
    const problem = NUMBER_AND_WORD.test(text) ? 'badUnit' : 'badWeight';
    return {problem: text === entry.date ? 'unsplit' : problem, text};
  }
  if (
    text === entry.weight &&
    amount.value % 1 === 0 &&
    isSplit(entry, options)
  ) {
    return {problem: 'splitWeight', text};
  }
  const kg = kgOfAmount(amount, unit);
  return isValidWeight(kg)
    ? kg
    : {problem: 'outOfRange', text: `${amount.value} ${unit}`};
};
