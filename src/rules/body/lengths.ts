import {typedNumber} from '../weights/weightEntry';
import type {Unit} from '../weights/weights';
import {oneDecimal, type Notation} from '../weights/weightText';
import {numberText, signOf} from '../words';

export const CM_PER_INCH = 2.54;

const SMALLEST_GIRTH_CM = 30;
const LARGEST_GIRTH_CM = 300;

export const isValidGirth = (cm: number): boolean =>
  cm >= SMALLEST_GIRTH_CM && cm <= LARGEST_GIRTH_CM;

/** Those who weigh in pounds or stone measure in inches. */
export const lengthUnit = (unit: Unit): {name: string; cm: number} =>
  unit === 'kg' ? {name: 'cm', cm: 1} : {name: 'in', cm: CM_PER_INCH};

const tenthsOf = (cm: number, unit: Unit): number =>
  Math.round((cm / lengthUnit(unit).cm) * 10);

/** `toCm − fromCm` between the numbers shown, so that figures add up on screen. */
export const shownChangeCm = (
  fromCm: number,
  toCm: number,
  unit: Unit,
): number =>
  ((tenthsOf(toCm, unit) - tenthsOf(fromCm, unit)) / 10) * lengthUnit(unit).cm;

/** "94.0" */
export const lengthDigits = (
  cm: number,
  {unit, decimalMark}: Notation,
): string => oneDecimal(tenthsOf(cm, unit) / 10, decimalMark);

/** "94.0 cm" or "37.0 in", with no sign. */
export const lengthText = (cm: number, notation: Notation): string =>
  `${lengthDigits(Math.abs(cm), notation)} ${lengthUnit(notation.unit).name}`;

/** "−5.0 cm" */
export const lengthChangeText = (
  fromCm: number,
  toCm: number,
  notation: Notation,
): string => {
  const changeCm = shownChangeCm(fromCm, toCm, notation.unit);
  return signOf(changeCm) + lengthText(changeCm, notation);
};

/** In centimetres. Null for an empty field, and NaN for anything but a number. */
export const parseLength = (text: string, unit: Unit): number | null =>
  text.trim() === '' ? null : typedNumber(text, 2) * lengthUnit(unit).cm;

export const girthRule = ({unit, decimalMark}: Notation): string => {
  const {name, cm} = lengthUnit(unit);
  const least = numberText(
    Math.ceil((SMALLEST_GIRTH_CM / cm) * 10) / 10,
    decimalMark,
  );
  const most = numberText(
    Math.floor((LARGEST_GIRTH_CM / cm) * 10) / 10,
    decimalMark,
  );
  return `Enter a number from ${least} to ${most} ${name}`;
};
