import {newArchivable} from '../../src/rules/records/archiving';
import {aMoment, aWeighIn, START} from './builders';

/** By default, 80 kg within 1.5, from day 0. */
export const aKeptWeight = (fields = {}) => ({
  ...newArchivable('kept', aMoment().takenAt),
  weightKg: 80,
  marginKg: 1.5,
  unit: 'kg',
  startDate: START,
  earlierRanges: [],
  ...fields,
});

/** A weigh-in a day from day 0. Each stretch is so many days at one weight. */
export const logOfStretches = (...stretches) =>
  stretches
    .flatMap(([days, kg]) => Array(days).fill(kg))
    .map((weightKg, day) => aWeighIn({day, weightKg}));
