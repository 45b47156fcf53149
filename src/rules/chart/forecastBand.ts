import type {Day} from '../time/days';
import {forecastWeight} from '../trend/forecast';
import type {DailyWeight} from '../trend/trend';
import {seriesOfDailyWeights, type Series} from './series';

const STEPS = 6;

/** The outline of the likely range: out along its top, and back along its bottom. */
export const forecastBand = (
  weights: DailyWeight[],
  from: DailyWeight,
  to: Day,
): Series => {
  const top = [from];
  const bottom: DailyWeight[] = [];
  for (let step = 1; step <= STEPS; step++) {
    const daysAhead = ((to - from.day) * step) / STEPS;
    const forecast = forecastWeight(weights, daysAhead);
    if (forecast) {
      top.push({day: from.day + daysAhead, kg: forecast.highKg});
      bottom.unshift({day: from.day + daysAhead, kg: forecast.lowKg});
    }
  }
  return seriesOfDailyWeights([...top, ...bottom]);
};
