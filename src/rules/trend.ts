import {dayOf, wallTimeOf, type Day} from './days';
import type {WeighIn} from './records';
import {countLeading} from './sortedLists';
import {
  estimatesOf,
  latestEstimate,
  type Reading,
  type Trend,
} from './trendFilter';

export type {Reading, Trend};

type TimedReading = Reading & {time: number};

/** Older readings than these move the trend too little to show. */
const REMEMBERED_READINGS = 300;
/** About how far back a reading's pull on the drawn line reaches. */
const HINDSIGHT_DAYS = 4;

/** Each day's first weigh-in, as later ones carry that day's meals. */
export const dailyReadings = (weighIns: WeighIn[]): TimedReading[] => {
  const readings: TimedReading[] = [];
  let lastDay: Day | null = null;
  for (let index = 0; index < weighIns.length; index++) {
    const time = wallTimeOf(weighIns[index]);
    const day = Math.floor(time);
    if (day !== lastDay) {
      readings.push({day, time, kg: weighIns[index].weightKg});
      lastDay = day;
    }
  }
  return readings;
};

/** The daily readings through a day, as far back as they still sway the trend. */
export const recentReadings = (
  weighIns: WeighIn[],
  throughDay: Day,
): Reading[] => {
  const end = countLeading(weighIns, weighIn => dayOf(weighIn) <= throughDay);
  let start = end;
  for (let days = 0; days < REMEMBERED_READINGS && start > 0; days++) {
    const day = dayOf(weighIns[--start]);
    while (start > 0 && dayOf(weighIns[start - 1]) === day) {
      start--;
    }
  }
  return dailyReadings(weighIns.slice(start, end));
};

/** The trend at the last reading, or null with too few readings to say. */
export const currentTrend = (readings: Reading[]): Trend | null =>
  latestEstimate(readings);

/**
 * The line that charts draw: a point a reading, ending on the current trend.
 * The filter sees only the past, so it lags. Going backwards, each point is
 * pulled towards where the next one implies it was, which centres the line.
 */
export const trendLine = (readings: Reading[]): Reading[] => {
  const line = estimatesOf(readings);
  for (let index = line.length - 2; index >= 0; index--) {
    const {day, kg, kgPerDay} = line[index];
    const next = line[index + 1];
    const days = next.day - day;
    const impliedKg = next.kg - kgPerDay * days;
    line[index].kg += Math.exp(-days / HINDSIGHT_DAYS) * (impliedKg - kg);
  }
  return line;
};
