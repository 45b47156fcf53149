import type {Day} from '../time/days';
import {forecasterOf} from '../trend/forecast';
import type {DailyWeight} from '../trend/trend';
import {seriesOfDailyWeights, type Series} from './series';

const STEPS = 6;

/** The outline of the likely range: out along its top, and back along its bottom. */
export const forecastBand = (
  weights: DailyWeight[],
  from: DailyWeight,
  to: Day,
): Series => {
  const forecastAfter = forecasterOf(weights);
  if (!forecastAfter) {
    return seriesOfDailyWeights([from]);
  }
  const top = [from];
  const bottom: DailyWeight[] = [];
  for (let step = 1; step <= STEPS; step++) {
    const daysAhead = ((to - from.day) * step) / STEPS;
    const {lowKg, highKg} = forecastAfter(daysAhead);
    top.push({day: from.day + daysAhead, kg: highKg});
    bottom.unshift({day: from.day + daysAhead, kg: lowKg});
  }
  return seriesOfDailyWeights([...top, ...bottom]);
};
