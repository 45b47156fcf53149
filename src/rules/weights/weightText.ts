import {signOf} from '../words';
import {
  HEAVIEST_KG,
  LIGHTEST_KG,
  shownTenths,
  stoneAndPounds,
  type Unit,
} from './weights';

/** How weights are written for this user. */
export type Notation = {unit: Unit; decimalMark: string};

export const NO_FIGURE = '—';

export const oneDecimal = (value: number, decimalMark: string): string =>
  value.toFixed(1).replace('.', decimalMark);

/** "84.8", with no unit. Stone counts in pounds. */
const amountText = (kg: number, notation: Notation): string =>
  oneDecimal(shownTenths(kg, notation.unit) / 10, notation.decimalMark);

export type WeightPart = {digits: string; unit: Unit};

/** The numbers that make up a weight: two for stone, otherwise one. */
export const weightParts = (kg: number, notation: Notation): WeightPart[] => {
  if (notation.unit !== 'st') {
    return [{digits: amountText(kg, notation), unit: notation.unit}];
  }
  const {stone, pounds} = stoneAndPounds(kg);
  return [
    {digits: String(stone), unit: 'st'},
    {digits: oneDecimal(pounds, notation.decimalMark), unit: 'lb'},
  ];
};

/** "84.8 kg" or "12 st 3.4 lb" */
export const weightText = (kg: number, notation: Notation): string =>
  weightParts(kg, notation)
    .map(({digits, unit}) => `${digits} ${unit}`)
    .join(' ');

/** Small amounts are in pounds for those who weigh in stone. */
export const smallUnit = (unit: Unit): Unit => (unit === 'kg' ? 'kg' : 'lb');

/** A size with no sign, in pounds for stone: "0.5 kg", "15.0 lb". */
export const smallWeightText = (kg: number, notation: Notation): string =>
  `${amountText(Math.abs(kg), notation)} ${smallUnit(notation.unit)}`;

/** The size of a difference. Under a stone it reads in pounds. */
export const differenceText = (kg: number, notation: Notation): string =>
  stoneAndPounds(Math.abs(kg)).stone === 0
    ? smallWeightText(kg, notation)
    : weightText(Math.abs(kg), notation);

/** "−1.1 kg/wk". The sign tells losing from gaining. */
export const paceText = (
  weeklyKg: number | null,
  notation: Notation,
): string => {
  if (weeklyKg === null) {
    return NO_FIGURE;
  }
  const isLevel = shownTenths(Math.abs(weeklyKg), notation.unit) === 0;
  const sign = weeklyKg < 0 ? '−' : '+';
  return `${isLevel ? '' : sign}${smallWeightText(weeklyKg, notation)}/wk`;
};

/** "84.8", where the unit goes without saying. Stone always names its units. */
export const compactWeightText = (kg: number, notation: Notation): string =>
  (notation.unit === 'st' ? weightText : amountText)(kg, notation);

/** "90.0 to 80.0 kg". Stone names its units on both sides. */
export const weightPairText = (
  firstKg: number,
  joiner: 'to' | 'and',
  secondKg: number,
  notation: Notation,
): string =>
  `${compactWeightText(firstKg, notation)} ${joiner} ${weightText(secondKg, notation)}`;

/** "between 44.1 and 881.8 lb" */
export const validRangeText = (notation: Notation): string =>
  `between ${weightPairText(LIGHTEST_KG, 'and', HEAVIEST_KG, notation)}`;

/** "75 kg" or "12 st": a weight as a name has it, with no needless zero. */
export const roundWeightText = (kg: number, notation: Notation): string =>
  weightParts(kg, notation)
    .map(({digits, unit}) => `${digits.replace(/[.,]0$/, '')} ${unit}`)
    .filter(part => !part.startsWith('0 '))
    .join(' ');

/** "−0.6 kg" or "+1 st 2.0 lb", from a change that is already rounded as shown. */
export const signedChangeText = (
  kg: number | null,
  notation: Notation,
): string =>
  kg === null ? NO_FIGURE : signOf(kg) + differenceText(kg, notation);
