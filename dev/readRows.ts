import type {ParseOptions} from '../src/rules/csv/layout';
import {readInSlices, type RowsRead} from '../src/rules/csv/readRows';
import type {Zone} from '../src/rules/time/days';

/** Reads every row without a pause. */
export const readRows = (
  parseOptions: ParseOptions,
  zone: Zone,
  now: number,
): RowsRead => {
  const slices = readInSlices(parseOptions, zone, now);
  let step = slices.next();
  while (!step.done) {
    step = slices.next();
  }
  return step.value;
};
