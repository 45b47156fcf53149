import {
  isValidWeight,
  kgOf,
  kgOfStone,
  LIGHTEST_KG,
  POUNDS_PER_STONE,
} from './weights';
import {validRangeText, weightParts, type Notation} from './weightText';

/** A weight as it is being typed. */
export type WeightEntry = {
  /** Kilograms, pounds or whole stone. */
  main: string;
  /** The pounds that follow the stone. */
  pounds: string;
  /** The unrounded weight that filled the text in, until the user types over it. */
  exactKg: number | null;
};

export type EntryField = 'main' | 'pounds';

export type EntryReading =
  | {kg: number; problem: null}
  | {kg: null; problem: string; mayBeUnfinished: boolean};

export const EMPTY_ENTRY: WeightEntry = {main: '', pounds: '', exactKg: null};

export const entryOf = (kg: number, notation: Notation): WeightEntry => {
  const [main, pounds] = weightParts(kg, notation);
  return {main: main.digits, pounds: pounds?.digits ?? '', exactKg: kg};
};

export const withTyped = (
  entry: WeightEntry,
  field: EntryField,
  text: string,
): WeightEntry => ({...entry, [field]: text, exactKg: null});

/** Takes either decimal mark and one decimal place at most. NaN for anything else. */
export const typedNumber = (text: string): number =>
  /^(\d+[.,]?|\d*[.,]\d)$/.test(text.trim())
    ? Number(text.replace(',', '.'))
    : NaN;

const refusal = (problem: string, mayBeUnfinished = false): EntryReading => ({
  kg: null,
  problem,
  mayBeUnfinished,
});

const withinRange = (kg: number, notation: Notation): EntryReading =>
  isValidWeight(kg)
    ? {kg, problem: null}
    : refusal(`Enter a weight ${validRangeText(notation)}`, kg < LIGHTEST_KG);

const readStone = (entry: WeightEntry, notation: Notation): EntryReading => {
  const stone = typedNumber(entry.main);
  const pounds = typedNumber(entry.pounds.trim() || '0');
  if (!Number.isInteger(stone) || Number.isNaN(pounds)) {
    return refusal('Enter whole stone, then pounds to one decimal place');
  }
  return pounds < POUNDS_PER_STONE
    ? withinRange(kgOfStone(stone, pounds), notation)
    : refusal(`Pounds must be below ${POUNDS_PER_STONE}`);
};

export const readEntry = (
  entry: WeightEntry,
  notation: Notation,
): EntryReading => {
  if (entry.exactKg !== null) {
    return withinRange(entry.exactKg, notation);
  }
  if (entry.main.trim() === '') {
    return refusal('Enter a weight', true);
  }
  if (notation.unit === 'st') {
    return readStone(entry, notation);
  }
  const amount = typedNumber(entry.main);
  return Number.isNaN(amount)
    ? refusal('Enter a number with one decimal place at most')
    : withinRange(kgOf(amount, notation.unit), notation);
};
