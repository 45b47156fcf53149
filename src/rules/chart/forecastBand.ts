import type {Day} from '../days';
import {forecastWeight} from '../forecast';
import type {Reading} from '../trend';
import {seriesOfReadings, type Series} from './series';

const STEPS = 6;

/** The outline of the likely range: out along its top, and back along its bottom. */
export const forecastBand = (
  readings: Reading[],
  from: Reading,
  to: Day,
): Series => {
  const top = [from];
  const bottom: Reading[] = [];
  for (let step = 1; step <= STEPS; step++) {
    const daysAhead = ((to - from.day) * step) / STEPS;
    const forecast = forecastWeight(readings, daysAhead);
    if (forecast) {
      top.push({day: from.day + daysAhead, kg: forecast.highKg});
      bottom.unshift({day: from.day + daysAhead, kg: forecast.lowKg});
    }
  }
  return seriesOfReadings([...top, ...bottom]);
};
