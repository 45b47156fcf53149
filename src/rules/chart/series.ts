import {partitionPoint} from '../lists';
import type {WeighIn} from '../records/records';
import {wallTimeOf, type Day} from '../time/days';
import type {DailyWeight} from '../trend/trend';

/** Points to draw, oldest first. Times are in days, as `wallTimeOf` gives them. */
export type Series = {times: number[]; values: number[]};

/** A stretch of time, up to but not including `to`. */
export type Span = {from: number; to: number};

/** `low` and `high` are indexes into the series. */
export type Summary = {
  low: number;
  high: number;
  mean: number;
  count: number;
};

/** Where something that has a date but no time is drawn. */
export const noonOf = (day: Day): number => day + 0.5;

export const seriesOfWeighIns = (weighIns: WeighIn[]): Series => ({
  times: weighIns.map(wallTimeOf),
  values: weighIns.map(({weightKg}) => weightKg),
});

export const seriesOfDailyWeights = (weights: DailyWeight[]): Series => ({
  times: weights.map(({day}) => noonOf(day)),
  values: weights.map(({kg}) => kg),
});

export const countBefore = (series: Series, time: number): number =>
  partitionPoint(series.times, other => other < time);

/** Covers every point in the span, however few are drawn. Null if it has none. */
export const summarise = (series: Series, span: Span): Summary | null => {
  const {values} = series;
  const start = countBefore(series, span.from);
  const end = countBefore(series, span.to);
  let low = start;
  let high = start;
  let total = 0;
  for (let index = start; index < end; index++) {
    const kg = values[index];
    total += kg;
    if (kg < values[low]) {
      low = index;
    } else if (kg > values[high]) {
      high = index;
    }
  }
  const count = end - start;
  return count > 0 ? {low, high, mean: total / count, count} : null;
};

export const splitSpan = ({from, to}: Span, parts: number): Span[] => {
  const edge = (part: number): number => from + ((to - from) * part) / parts;
  return Array.from({length: parts}, (_, part) => ({
    from: edge(part),
    to: edge(part + 1),
  }));
};

/** The index of the point in the span that is closest to a time. */
export const nearestIn = (
  series: Series,
  span: Span,
  time: number,
): number | undefined => {
  const {times} = series;
  const next = countBefore(series, time);
  return [next - 1, next]
    .filter(index => times[index] >= span.from && times[index] < span.to)
    .sort((a, b) => Math.abs(times[a] - time) - Math.abs(times[b] - time))
    .at(0);
};

/** The values that an axis must fit. An empty span borrows its neighbours'. */
export const valuesInView = (series: Series, span: Span): number[] => {
  const summary = summarise(series, span);
  if (summary) {
    return [series.values[summary.low], series.values[summary.high]];
  }
  const next = countBefore(series, span.from);
  return series.values.slice(Math.max(0, next - 1), next + 1);
};
