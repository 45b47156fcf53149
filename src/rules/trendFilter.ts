import type {Day} from './days';

/** A day's first weight. Lists of them are oldest first, one a day at most. */
export type Reading = {day: Day; kg: number};

export type Trend = Reading & {kgPerDay: number};

/**
 * What a Kalman filter believes after a reading (see docs/forecast.md). The
 * variances are in shares of body weight, so they suit any size of person.
 */
export type Estimate = Trend & {
  levelVariance: number;
  slopeVariance: number;
  covariance: number;
  /** How much this log surprises the filter, as a variance: 1 is as modelled. */
  noisiness: number;
};

/** Water and food: how far a reading lies from the weight beneath it. */
export const READING_VARIANCE = 0.005 ** 2;
/** How far the weight, and its slope, wander in a day. */
export const LEVEL_DRIFT = 0.0015 ** 2;
export const SLOPE_DRIFT = 0.00004 ** 2;
/** Before any evidence, a slope is likely to be within 0.1% a day of flat. */
const FIRST_SLOPE_VARIANCE = 0.001 ** 2;

/** Beyond this many standard deviations, a reading is doubted. */
const DOUBTED_SURPRISE = 2.5 ** 2;
const NOISE_MEMORY_READINGS = 50;

/** Goes halfway to the log's own noise, so a calm spell can't make us certain. */
export const varianceScaleOf = (estimate: Estimate): number =>
  (1 + estimate.noisiness) / 2;

/** After a longer break, what went before says nothing about the trend. */
const LONGEST_GAP_DAYS = 180;

export const startsAfresh = (readings: Reading[], index: number): boolean =>
  index === 0 ||
  readings[index].day - readings[index - 1].day > LONGEST_GAP_DAYS;

const firstEstimate = ({day, kg}: Reading): Estimate => ({
  day,
  kg,
  kgPerDay: 0,
  levelVariance: READING_VARIANCE,
  slopeVariance: FIRST_SLOPE_VARIANCE,
  covariance: 0,
  noisiness: 1,
});

const LASTING_DAYS = 2;

/** Whether the readings that follow side with this one, against `expectedKg`. */
const lasts = (
  readings: Reading[],
  index: number,
  expectedKg: number,
): boolean => {
  const {day, kg} = readings[index];
  for (const later of readings.slice(index + 1, index + 1 + LASTING_DAYS)) {
    if (Math.abs(later.kg - kg) >= Math.abs(later.kg - expectedKg)) {
      return false;
    }
    if (later.day - day >= LASTING_DAYS) {
      return true;
    }
  }
  return false;
};

const nextEstimate = (
  last: Estimate,
  readings: Reading[],
  index: number,
): Estimate => {
  const {day, kg} = readings[index];
  const days = day - last.day;
  const expectedKg = last.kg + last.kgPerDay * days;
  const drift = SLOPE_DRIFT * days;
  const covariance = last.covariance + days * (last.slopeVariance + drift / 2);
  const expectedVariance =
    last.levelVariance +
    days * (LEVEL_DRIFT + 2 * last.covariance) +
    days * days * (last.slopeVariance + drift / 3);

  const errorKg = kg - expectedKg;
  const surprise = (errorKg / kg) ** 2 / (expectedVariance + READING_VARIANCE);
  const limit = DOUBTED_SURPRISE * varianceScaleOf(last);
  const excess =
    surprise > limit ? READING_VARIANCE * ((surprise / limit) ** 2 - 1) : 0;
  const isStep = excess > 0 && lasts(readings, index, expectedKg);
  const levelVariance = expectedVariance + (isStep ? excess : 0);
  const total = expectedVariance + READING_VARIANCE + excess;
  const levelGain = levelVariance / total;
  const slopeGain = covariance / total;
  return {
    day,
    kg: expectedKg + levelGain * errorKg,
    kgPerDay: last.kgPerDay + slopeGain * errorKg,
    levelVariance: levelVariance * (1 - levelGain),
    slopeVariance: last.slopeVariance + drift - slopeGain * covariance,
    covariance: covariance * (1 - levelGain),
    noisiness:
      last.noisiness +
      (Math.min(surprise, limit) - last.noisiness) / NOISE_MEMORY_READINGS,
  };
};

/** One estimate for each reading. */
export const estimatesOf = (readings: Reading[]): Estimate[] => {
  const estimates: Estimate[] = [];
  for (let index = 0; index < readings.length; index++) {
    estimates.push(
      startsAfresh(readings, index)
        ? firstEstimate(readings[index])
        : nextEstimate(estimates[index - 1], readings, index),
    );
  }
  return estimates;
};

/** The estimate at the last reading, or null if too little stands behind it. */
export const latestEstimate = (readings: Reading[]): Estimate | null => {
  const last = readings.length - 1;
  let first = last;
  while (first > 0 && !startsAfresh(readings, first)) {
    first--;
  }
  const count = last - first + 1;
  const isEnough =
    count >= 5 || (count >= 3 && readings[last].day - readings[first].day >= 7);
  return isEnough ? estimatesOf(readings)[last] : null;
};
