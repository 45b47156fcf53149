import {
  isValidWeight,
  kgOf,
  kgOfStone,
  POUNDS_PER_STONE,
} from '../weights/weights';
import {unitOfWord, type FileUnit} from './vocabulary';

/** `unit` is null for a bare number. */
type Amount = {value: number; unit: FileUnit | null};

const WITH_UNIT = /^(-?\d+(?:\.\d+)?)\s*([^\d\s.]+)\.?$/;
const STONE_AND_POUNDS =
  /^(\d+)\s*st(?:ones?)?\.?\s*(\d+(?:\.\d+)?)\s*(?:lbs?|pounds?)?\.?$/i;

/** 12.10, which may be how someone writes 12 st 10 lb. */
export const DOTTED_STONE = /^(\d\d?)[.,](0?\d|1[0-3])(?:\s*st(?:ones?)?)?$/i;

const readStoneAndPounds = (text: string): Amount | null => {
  const match = STONE_AND_POUNDS.exec(text);
  return match && Number(match[2]) <= POUNDS_PER_STONE
    ? {
        value: Number(match[1]) * POUNDS_PER_STONE + Number(match[2]),
        unit: 'lb',
      }
    : null;
};

/** Reads "82.4", "82,4 kg", "181lbs" or "12 st 13.7 lb". */
export const readAmount = (cell: string): Amount | null => {
  const text = cell.replace(',', '.');
  const value = Number(text);
  if (Number.isFinite(value)) {
    return text ? {value, unit: null} : null;
  }
  const match = WITH_UNIT.exec(text);
  const unit = match && unitOfWord(match[2]);
  return unit ? {value: Number(match[1]), unit} : readStoneAndPounds(text);
};

export const isAmount = (cell: string): boolean => readAmount(cell) !== null;

/** More than is lost by writing pounds to nine places, as the export does. */
const CONVERSION_NOISE_KG = 5e-10;

export const kgOfAmount = (value: number, unit: FileUnit): number => {
  if (unit === 'kg' || unit === 'g') {
    return unit === 'kg' ? value : value / 1000;
  }
  const kg = unit === 'st' ? kgOfStone(value, 0) : kgOf(value, unit);
  const toTheGram = Math.round(kg * 1000) / 1000;
  return Math.abs(kg - toTheGram) < CONVERSION_NOISE_KG ? toTheGram : kg;
};

/** Whether a cell is a person's weight in its own unit, or else in one of these. */
export const couldBeWeight = (
  cell: string,
  units: readonly FileUnit[],
): boolean => {
  const amount = readAmount(cell);
  return (
    amount !== null &&
    units.some(unit =>
      isValidWeight(kgOfAmount(amount.value, amount.unit ?? unit)),
    )
  );
};
