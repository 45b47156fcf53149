import {amountOf, kgOf, stoneAndPounds} from '../weights/weights';
import {oneDecimal, type Notation} from '../weights/weightText';

export type WeightTick = {kg: number; label: string};

const MOST_STEPS = 7;
const DECIMAL_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
/** In pounds: parts of a stone, then whole ones. */
const STONE_STEPS = [1, 2, 7, 14, 28, 70, 140, 280, 700];

/** Keeps dots off the frame, and gives equal weights an axis with some height. */
const HEADROOM_KG = 0.15;

const labelOf = (amount: number, step: number, notation: Notation): string => {
  if (notation.unit === 'st') {
    const {stone, pounds} = stoneAndPounds(kgOf(amount, 'st'));
    return pounds === 0 ? `${stone} st` : `${stone} st ${pounds}`;
  }
  return step < 1 ? oneDecimal(amount, notation.decimalMark) : String(amount);
};

/** Round weights in the user's unit, lowest first, that enclose a range. */
export const weightTicks = (
  lowKg: number,
  highKg: number,
  notation: Notation,
): WeightTick[] => {
  const low = amountOf(lowKg - HEADROOM_KG, notation.unit);
  const high = amountOf(highKg + HEADROOM_KG, notation.unit);
  const stepsOf = (size: number): number =>
    Math.ceil(high / size) - Math.floor(low / size);
  const sizes = notation.unit === 'st' ? STONE_STEPS : DECIMAL_STEPS;
  const [step] = sizes.filter(size => stepsOf(size) <= MOST_STEPS);
  return Array.from({length: stepsOf(step) + 1}, (_, index) => {
    const amount = (Math.floor(low / step) + index) * step;
    return {
      kg: kgOf(amount, notation.unit),
      label: labelOf(amount, step, notation),
    };
  });
};
