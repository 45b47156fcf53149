import {kgOf, stoneAndPounds} from '../weights/weights';
import {oneDecimal, type Notation} from '../weights/weightText';

export type ValueTick = {value: number; label: string};

/** How stored values, such as kilograms, are marked up a chart's side in the user's unit. */
export type ValueAxis = {
  /** The stored value of one shown unit: 2.54 to show centimetres as inches. */
  unitSize: number;
  /** The round distances that ticks may lie apart, in shown units, smallest first. */
  steps: number[];
  labelWidth: number;
  labelOf: (amount: number, step: number) => string;
};

const MOST_STEPS = 7;

/** Keeps dots off the frame, and gives equal values an axis with some height. */
const HEADROOM = 0.15;

export const decimalAxis = (
  unitSize: number,
  decimalMark: string,
): ValueAxis => ({
  unitSize,
  steps: [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500],
  labelWidth: 34,
  labelOf: (amount, step) =>
    step < 1 ? oneDecimal(amount, decimalMark) : String(amount),
});

/** It counts in pounds, and steps by parts of a stone, then by whole ones. */
const STONE_AXIS: ValueAxis = {
  unitSize: kgOf(1, 'lb'),
  steps: [1, 2, 7, 14, 28, 70, 140, 280, 700],
  labelWidth: 50,
  labelOf: amount => {
    const {stone, pounds} = stoneAndPounds(kgOf(amount, 'lb'));
    return pounds === 0 ? `${stone} st` : `${stone} st ${pounds}`;
  },
};

export const weightAxis = ({unit, decimalMark}: Notation): ValueAxis =>
  unit === 'st' ? STONE_AXIS : decimalAxis(kgOf(1, unit), decimalMark);

/** Round amounts of the axis's unit, lowest first, that enclose a range. */
export const valueTicks = (
  lowValue: number,
  highValue: number,
  {unitSize, steps, labelOf}: ValueAxis,
): ValueTick[] => {
  const low = (lowValue - HEADROOM) / unitSize;
  const high = (highValue + HEADROOM) / unitSize;
  const stepsOf = (size: number): number =>
    Math.ceil(high / size) - Math.floor(low / size);
  const [step] = steps.filter(size => stepsOf(size) <= MOST_STEPS);
  return Array.from({length: stepsOf(step) + 1}, (_, index) => {
    const amount = (Math.floor(low / step) + index) * step;
    return {value: amount * unitSize, label: labelOf(amount, step)};
  });
};
