import {clamp} from '../numbers';
import {HEAVIEST_KG, LIGHTEST_KG} from '../weights/weights';
import {
  latestEstimate,
  varianceAfter,
  type Estimate,
  type DailyWeight,
} from './trendFilter';

/** The likeliest weight, and a range that holds the truth four times in five. */
export type Forecast = {kg: number; lowKg: number; highKg: number};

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

/** `daysAhead` counts from the last weight. Null with too few weights to say. */
export const forecastWeight = (
  weights: DailyWeight[],
  daysAhead: number,
): Forecast | null => {
  const latest = latestEstimate(weights);
  if (!latest) {
    return null;
  }
  const days = Math.max(daysAhead, 0);
  const fadedDays = FADE_DAYS * (1 - Math.exp(-days / FADE_DAYS));
  const changeKg = trustInSlope(latest) * latest.kgPerDay * fadedDays;
  const kg = withinLimits(latest.kg + changeKg);
  const deviation = Math.sqrt(
    varianceAfter(latest, days, fadedDays) * latest.noisiness,
  );
  const marginKg = DEVIATIONS_FOR_80_PERCENT * deviation * kg;
  return {
    kg,
    lowKg: withinLimits(kg - marginKg),
    highKg: withinLimits(kg + marginKg),
  };
};
