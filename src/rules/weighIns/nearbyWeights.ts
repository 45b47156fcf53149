import {
  isValidWeight,
  kgOfTenths,
  shownTenths,
  type Unit,
} from '../weights/weights';

/** In tenths of a kilogram or pound. Stone's labels are long, so it takes longer steps. */
const STEP: Record<Unit, number> = {kg: 1, lb: 1, st: 5};
const REACH: Record<Unit, number> = {kg: 20, lb: 40, st: 50};

/** Evenly spaced weights, for about two kilograms either side of `kg`. */
export const weightsAround = (kg: number, unit: Unit): number[] => {
  const step = STEP[unit];
  const lowest = Math.round(shownTenths(kg, unit) / step) * step - REACH[unit];
  return Array.from({length: (2 * REACH[unit]) / step + 1}, (_, index) =>
    kgOfTenths(lowest + index * step, unit),
  ).filter(isValidWeight);
};
