import {clamp} from './numbers';
import {
  latestEstimate,
  LEVEL_DRIFT,
  SLOPE_DRIFT,
  varianceScaleOf,
  type Reading,
} from './trendFilter';
import {HEAVIEST_KG, LIGHTEST_KG} from './weights';

/** The likeliest weight, and a range that holds the truth four times in five. */
export type Forecast = {kg: number; lowKg: number; highKg: number};

const FADE_DAYS = 90;
const DEVIATIONS_FOR_80_PERCENT = 1.28;

const withinLimits = (kg: number): number =>
  clamp(kg, LIGHTEST_KG, HEAVIEST_KG);

/** `daysAhead` counts from the last reading. Null with too few readings to say. */
export const forecastWeight = (
  readings: Reading[],
  daysAhead: number,
): Forecast | null => {
  const latest = latestEstimate(readings);
  if (!latest) {
    return null;
  }
  const days = Math.max(daysAhead, 0);
  const slopeDays = FADE_DAYS * (1 - Math.exp(-days / FADE_DAYS));
  const kg = withinLimits(latest.kg + latest.kgPerDay * slopeDays);
  const variance =
    latest.levelVariance +
    LEVEL_DRIFT * days +
    2 * slopeDays * latest.covariance +
    slopeDays ** 2 * (latest.slopeVariance + (SLOPE_DRIFT * days) / 3);
  const marginKg =
    DEVIATIONS_FOR_80_PERCENT *
    kg *
    Math.sqrt(variance * varianceScaleOf(latest));
  return {
    kg,
    lowKg: withinLimits(kg - marginKg),
    highKg: withinLimits(kg + marginKg),
  };
};
