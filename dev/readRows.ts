import type {Recipe} from '../src/rules/csv/layout';
import {readInSlices, type RowsRead} from '../src/rules/csv/readRows';
import type {Zone} from '../src/rules/days';

/** Reads every row without a pause. */
export const readRows = (recipe: Recipe, zone: Zone, now: number): RowsRead => {
  const slices = readInSlices(recipe, zone, now);
  let step = slices.next();
  while (!step.done) {
    step = slices.next();
  }
  return step.value;
};
