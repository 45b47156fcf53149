import {clamp} from '../numbers';
import {WEEK_DAYS, type Day} from '../time/days';

/** A day's first weight. Lists of them are oldest first, one a day at most. */
export type DailyWeight = {day: Day; kg: number};

export type Trend = DailyWeight & {
  kgPerDay: number;
  /** The last weight was set aside as wild, but came long enough after the one before to be true. */
  isInDoubt: boolean;
};

/**
 * What a Kalman filter believes after a day's weight (see docs/forecast.md).
 * Variances are in shares of body weight, so that they suit a person of any size.
 */
export type Estimate = Trend & {
  levelVariance: number;
  slopeVariance: number;
  covariance: number;
  /** This log's variances as a multiple of the usual ones, learned as it goes. */
  noisiness: number;
};

/** Water and food: how far a day's weight lies from the level beneath it. */
const SCATTER_VARIANCE = 0.005 ** 2;
/** How far that level, and its slope, wander in a day. */
const LEVEL_DRIFT = 0.002 ** 2;
const SLOPE_DRIFT = 0.00004 ** 2;
/** Before any evidence, about 1% a week either way is believable. */
const FIRST_SLOPE_VARIANCE = 0.0015 ** 2;

/** About how many of the latest weights a log's noisiness is learned from. */
const NOISE_MEMORY = 50;
/** However calm a log has been, its future is not certain. */
const LEAST_NOISINESS = 0.5;

/** A wild weight is both far off the trend and too quick a change for a body. */
const WILD_DEVIATIONS = 2.5;
const WILD_SHARE_A_DAY = 0.002;
const LASTING_DAYS = 2;

/** After a longer break, what went before says nothing about the trend. */
const LONGEST_GAP_DAYS = 180;
const ENOUGH_WEIGHTS = 5;
const ENOUGH_WEIGHTS_OVER_A_WEEK = 3;

const startsAfresh = (weights: DailyWeight[], index: number): boolean =>
  index === 0 || weights[index].day - weights[index - 1].day > LONGEST_GAP_DAYS;

/** Whether the next weights are nearer to this one than to `expectedKg`. */
const lasts = (
  weights: DailyWeight[],
  index: number,
  expectedKg: number,
): boolean => {
  const {day, kg} = weights[index];
  for (const later of weights.slice(index + 1, index + 1 + LASTING_DAYS)) {
    if (Math.abs(later.kg - kg) >= Math.abs(later.kg - expectedKg)) {
      return false;
    }
    if (later.day - day >= LASTING_DAYS) {
      return true;
    }
  }
  return false;
};

/** The variance of a usual log's weight `days` later, if its slope counts for `slopeDays` of them. */
export const varianceAfter = (
  estimate: Estimate,
  days: number,
  slopeDays: number,
): number =>
  SCATTER_VARIANCE +
  estimate.levelVariance +
  days * LEVEL_DRIFT +
  2 * slopeDays * estimate.covariance +
  slopeDays * slopeDays * (estimate.slopeVariance + (SLOPE_DRIFT * days) / 3);

const firstEstimate = ({day, kg}: DailyWeight): Estimate => ({
  day,
  kg,
  kgPerDay: 0,
  isInDoubt: false,
  levelVariance: SCATTER_VARIANCE,
  slopeVariance: FIRST_SLOPE_VARIANCE,
  covariance: 0,
  noisiness: 1,
});

const nextEstimate = (
  last: Estimate,
  weights: DailyWeight[],
  index: number,
): Estimate => {
  const {day, kg} = weights[index];
  const days = day - last.day;
  const drift = SLOPE_DRIFT * days;
  const expectedKg = last.kg + last.kgPerDay * days;
  const variance = varianceAfter(last, days, days);
  const covariance = last.covariance + days * (last.slopeVariance + drift / 2);

  const errorKg = kg - expectedKg;
  const surprise = (errorKg * errorKg) / (kg * kg * variance);
  const limit = WILD_DEVIATIONS * WILD_DEVIATIONS * last.noisiness;
  const isWild =
    surprise > limit && Math.abs(kg - last.kg) > WILD_SHARE_A_DAY * days * kg;
  // What the model can't explain is a step in the level if it lasts, and a
  // one-off if it doesn't. Neither says much about the slope.
  const doubt = isWild ? (surprise / limit) ** 2 : 1;
  const total = variance + (doubt - 1) * SCATTER_VARIANCE;
  const isStep = isWild && lasts(weights, index, expectedKg);
  const scatterVariance = isStep ? SCATTER_VARIANCE : doubt * SCATTER_VARIANCE;

  const levelGain = 1 - scatterVariance / total;
  const slopeGain = covariance / total;
  const levelKg = expectedKg + levelGain * errorKg;
  const noiseChange =
    (Math.min(surprise, limit) - last.noisiness) / NOISE_MEMORY;
  return {
    day,
    // An old slope mustn't carry the trend away from a weight that denies it.
    kg: isWild
      ? clamp(levelKg, Math.min(last.kg, kg), Math.max(last.kg, kg))
      : levelKg,
    kgPerDay: last.kgPerDay + slopeGain * errorKg,
    isInDoubt: isWild && !isStep && days > LASTING_DAYS && levelGain < 0.5,
    levelVariance: levelGain * scatterVariance,
    slopeVariance: last.slopeVariance + drift - slopeGain * covariance,
    covariance: slopeGain * scatterVariance,
    noisiness: Math.max(last.noisiness + noiseChange, LEAST_NOISINESS),
  };
};

/** One estimate for each weight. */
export const estimatesOf = (weights: DailyWeight[]): Estimate[] => {
  const estimates: Estimate[] = [];
  for (let index = 0; index < weights.length; index++) {
    estimates.push(
      startsAfresh(weights, index)
        ? firstEstimate(weights[index])
        : nextEstimate(estimates[index - 1], weights, index),
    );
  }
  return estimates;
};

/** The weights since the last break that was long enough to restart the trend. */
export const sinceFreshStart = (weights: DailyWeight[]): DailyWeight[] => {
  let first = weights.length - 1;
  while (first > 0 && !startsAfresh(weights, first)) {
    first--;
  }
  return weights.slice(first);
};

const areEnough = (weights: DailyWeight[]): boolean =>
  weights.length >= ENOUGH_WEIGHTS ||
  (weights.length >= ENOUGH_WEIGHTS_OVER_A_WEEK &&
    weights[weights.length - 1].day - weights[0].day >= WEEK_DAYS);

/** The estimate at the last weight, or null if too little stands behind it. */
export const latestEstimate = (weights: DailyWeight[]): Estimate | null => {
  const run = sinceFreshStart(weights);
  return areEnough(run) ? estimatesOf(run)[run.length - 1] : null;
};

/** The trend weight as it stood on each day. Null where too little stood behind it. */
export const dailyTrendKgs = (weights: DailyWeight[]): (number | null)[] => {
  let first = 0;
  return estimatesOf(weights).map(({kg}, index) => {
    first = startsAfresh(weights, index) ? index : first;
    const isKnown =
      index - first >= ENOUGH_WEIGHTS ||
      areEnough(weights.slice(first, index + 1));
    return isKnown ? kg : null;
  });
};
