import {
  isValidWeight,
  kgOf,
  kgOfStone,
  LIGHTEST_KG,
  POUNDS_PER_STONE,
  type Unit,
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

export type ParsedEntry =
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

/** Takes either decimal mark, and that many decimal places at most. NaN for anything else. */
export const typedNumber = (text: string, places = 1): number => {
  const match = /^\d*(?:[.,](\d*))?$/.exec(text.trim());
  const fits =
    match !== null && /\d/.test(text) && (match[1] ?? '').length <= places;
  return fits ? Number(text.replace(',', '.')) : NaN;
};

const invalid = (problem: string, mayBeUnfinished = false): ParsedEntry => ({
  kg: null,
  problem,
  mayBeUnfinished,
});

const withinRange = (kg: number, notation: Notation): ParsedEntry =>
  isValidWeight(kg)
    ? {kg, problem: null}
    : invalid(`Enter a weight ${validRangeText(notation)}`, kg < LIGHTEST_KG);

const parseStone = (entry: WeightEntry, notation: Notation): ParsedEntry => {
  const stone = typedNumber(entry.main);
  const pounds = typedNumber(entry.pounds.trim() || '0');
  if (!Number.isInteger(stone) || Number.isNaN(pounds)) {
    return invalid('Enter whole stone, then pounds to one decimal place');
  }
  return pounds < POUNDS_PER_STONE
    ? withinRange(kgOfStone(stone, pounds), notation)
    : invalid(`Pounds must be below ${POUNDS_PER_STONE}`);
};

export const parseEntry = (
  entry: WeightEntry,
  notation: Notation,
): ParsedEntry => {
  if (entry.exactKg !== null) {
    return withinRange(entry.exactKg, notation);
  }
  if (entry.main.trim() === '') {
    return invalid('Enter a weight', true);
  }
  if (notation.unit === 'st') {
    return parseStone(entry, notation);
  }
  const amount = typedNumber(entry.main);
  return Number.isNaN(amount)
    ? invalid('Enter a number with one decimal place at most')
    : withinRange(kgOf(amount, notation.unit), notation);
};

/** With `keepsTyped`, a typed number that makes sense in the new unit is left as it is. */
export const entryInUnit = (
  entry: WeightEntry,
  from: Notation,
  unit: Unit,
  keepsTyped: boolean,
): WeightEntry => {
  const to = {unit, decimalMark: from.decimalMark};
  const {kg} = parseEntry(entry, from);
  const stays =
    keepsTyped &&
    entry.exactKg === null &&
    from.unit !== 'st' &&
    parseEntry(entry, to).kg !== null;
  return kg === null || stays ? entry : entryOf(kg, to);
};
