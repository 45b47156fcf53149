import {isValidWeight, kgOf, POUNDS_PER_STONE} from '../../weights/weights';
import {unitOfWord, type FileUnit} from './vocabulary';

/** `unit` is null for a bare number. `minor` is the pounds after stone, or the ounces after pounds. */
export type Amount = {value: number; unit: FileUnit | null; minor?: number};

const OUNCES_PER_POUND = 16;

const WITH_UNIT = /^(-?\d+(?:\.\d+)?)\s*([^\d\s.]+)\.?$/;
const TWO_PARTS =
  /^(\d+)\s*(st|lb)(?:one)?s?\.?\s*(\d+(?:\.\d+)?)\s*(?:lb|pound|oz)?s?\.?$/i;

/** Reads "82.4", "82,4 kg", "181lbs", "12 st 13.7 lb" or "180 lb 15 oz". */
export const readAmount = (cell: string): Amount | null => {
  const text = cell.includes(',') ? cell.replace(',', '.') : cell;
  const value = Number(text);
  if (Number.isFinite(value)) {
    return text ? {value, unit: null} : null;
  }
  const match = WITH_UNIT.exec(text) ?? TWO_PARTS.exec(text);
  const unit = match && unitOfWord(match[2]);
  const minor = Number(match?.[3] ?? 0);
  return unit && minor <= (unit === 'st' ? POUNDS_PER_STONE : OUNCES_PER_POUND)
    ? {value: Number(match[1]), unit, minor}
    : null;
};

export const isAmount = (cell: string): boolean => readAmount(cell) !== null;

/** More than is lost by writing pounds to nine places, as the export does. */
const CONVERSION_NOISE_KG = 5e-10;

export const kgOfAmount = (amount: Amount, unit: FileUnit): number => {
  const {value, minor = 0} = amount;
  if (unit === 'kg' || unit === 'g') {
    return unit === 'kg' ? value : value / 1000;
  }
  const kg =
    unit === 'st'
      ? kgOf(value * POUNDS_PER_STONE + minor, 'lb')
      : kgOf(value + minor / OUNCES_PER_POUND, 'lb');
  const toTheGram = Math.round(kg * 1000) / 1000;
  return Math.abs(kg - toTheGram) < CONVERSION_NOISE_KG ? toTheGram : kg;
};

/** Whether a cell is a person's weight in its own unit, or else in one of these. */
export const couldBeWeight = (cell: string, units: FileUnit[]): boolean => {
  const amount = readAmount(cell);
  return units.some(
    unit => amount && isValidWeight(kgOfAmount(amount, amount.unit ?? unit)),
  );
};
