import {partitionPoint} from '../lists';
import type {WeighIn} from '../records/records';
import {dayOf, wallTimeOf, type Day} from '../time/days';
import {
  estimatesOf,
  latestEstimate,
  type DailyWeight,
  type Trend,
} from './trendFilter';

export type {DailyWeight, Trend};

type TimedWeight = DailyWeight & {time: number};

/** Older weights than these move the trend too little to show. */
const REMEMBERED_WEIGHTS = 300;
/** About how far back a reading's pull on the drawn line reaches. */
const HINDSIGHT_DAYS = 4;

/** Each day's first weigh-in, as later ones carry that day's meals. */
export const dailyWeights = (weighIns: WeighIn[]): TimedWeight[] => {
  const weights: TimedWeight[] = [];
  let lastDay: Day | null = null;
  for (let index = 0; index < weighIns.length; index++) {
    const time = wallTimeOf(weighIns[index]);
    const day = Math.floor(time);
    if (day !== lastDay) {
      weights.push({day, time, kg: weighIns[index].weightKg});
      lastDay = day;
    }
  }
  return weights;
};

/** The daily weights through a day, as far back as they still sway the trend. */
export const recentDailyWeights = (
  weighIns: WeighIn[],
  throughDay: Day,
): DailyWeight[] => {
  const end = partitionPoint(weighIns, weighIn => dayOf(weighIn) <= throughDay);
  let start = end;
  for (let days = 0; days < REMEMBERED_WEIGHTS && start > 0; days++) {
    const day = dayOf(weighIns[--start]);
    while (start > 0 && dayOf(weighIns[start - 1]) === day) {
      start--;
    }
  }
  return dailyWeights(weighIns.slice(start, end));
};

/** The trend at the last reading, or null with too few weights to say. */
export const currentTrend = (weights: DailyWeight[]): Trend | null =>
  latestEstimate(weights);

/**
 * The line that charts draw: a point a reading, ending on the current trend.
 * The filter sees only the past, so it lags. Going backwards, each point is
 * pulled towards where the next one implies it was, which centres the line.
 */
export const trendLine = (weights: DailyWeight[]): DailyWeight[] => {
  const line = estimatesOf(weights);
  for (let index = line.length - 2; index >= 0; index--) {
    const {day, kg, kgPerDay} = line[index];
    const next = line[index + 1];
    const days = next.day - day;
    const impliedKg = next.kg - kgPerDay * days;
    line[index].kg += Math.exp(-days / HINDSIGHT_DAYS) * (impliedKg - kg);
  }
  return line;
};
