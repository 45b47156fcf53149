import {clamp} from '../numbers';
import {HEAVIEST_KG, LIGHTEST_KG} from '../weights/weights';
import {recentKgPerDay} from './recentRate';
import {
  latestEstimate,
  varianceAfter,
  type Estimate,
  type DailyWeight,
} from './trendFilter';

/** The likeliest weight, and a range that holds the truth four times in five. */
export type Forecast = {kg: number; lowKg: number; highKg: number};

/** `daysAhead` counts from the day of the last weight. */
type Forecaster = (daysAhead: number) => Forecast;

/** Diets slow and gains level off: a slope fades to about a third in this time. */
const FADE_DAYS = 90;
const DEVIATIONS_FOR_80_PERCENT = 1.28;
/** A slope is half trusted when its square is this many times its variance. */
const HALF_TRUSTED_EVIDENCE = 2;

/** From 0 for a slope that could be chance, towards 1 for an unmistakable one. */
const trustInSlope = (estimate: Estimate): number => {
  const {kg, kgPerDay, slopeVariance, noisiness} = estimate;
  const evidence = (kgPerDay / kg) ** 2 / (slopeVariance * noisiness);
  return evidence / (evidence + HALF_TRUSTED_EVIDENCE);
};

const withinLimits = (kg: number): number =>
  clamp(kg, LIGHTEST_KG, HEAVIEST_KG);

const forecastFrom = (
  latest: Estimate,
  recentRate: number,
  days: number,
): Forecast => {
  const fadedDays = FADE_DAYS * (1 - Math.exp(-days / FADE_DAYS));
  const changeKg = trustInSlope(latest) * latest.kgPerDay * fadedDays;
  const kg = withinLimits(latest.kg + changeKg);

  const missIfRateHolds = (kgPerDay: number): number =>
    Math.abs(kgPerDay * days - changeKg);
  const chanceKg =
    kg * Math.sqrt(varianceAfter(latest, days, fadedDays) * latest.noisiness);
  // The slowing is a guess, as doubtful as it is large: some diets carry
  // straight on, and others turn round.
  const deviationKg = Math.max(chanceKg, missIfRateHolds(latest.kgPerDay));
  // A new pace may last or rebound, and the filter is slow to see it at all.
  const marginKg = Math.max(
    DEVIATIONS_FOR_80_PERCENT * deviationKg,
    missIfRateHolds(recentRate),
  );
  return {
    kg,
    lowKg: withinLimits(kg - marginKg),
    highKg: withinLimits(kg + marginKg),
  };
};

/**
 * Does the work on the weights once, for any number of forecasts. Null with too
 * few weights to say.
 */
export const forecasterOf = (weights: DailyWeight[]): Forecaster | null => {
  const latest = latestEstimate(weights);
  if (!latest) {
    return null;
  }
  const recentRate = recentKgPerDay(weights);
  return daysAhead => forecastFrom(latest, recentRate, Math.max(daysAhead, 0));
};

/** A single forecast. For several, use `forecasterOf`. */
export const forecastWeight = (
  weights: DailyWeight[],
  daysAhead: number,
): Forecast | null => forecasterOf(weights)?.(daysAhead) ?? null;
