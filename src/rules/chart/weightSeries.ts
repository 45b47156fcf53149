import type {WeighIn} from '../records/records';
import {dayOf, type Day} from '../time/days';
import {dailyWeights, recentDailyWeights, trendLine} from '../trend/trend';
import {latestBetween, weighInsBetween} from '../weighIns/weighIns';
import {shownChangeKg, type Unit} from '../weights/weights';
import {countBefore, seriesOfWeighIns, type Series, type Span} from './series';
import {extentOf} from './viewport';

/** What a chart of weights draws. `dots` and `weighIns` share their indexes. */
export type WeightSeries = {weighIns: WeighIn[]; dots: Series; trend: Series};

/** In a log of fewer days, a change is plainer from the weigh-ins than from the trend. */
const FEWEST_DAYS_FOR_TREND = 5;

/** The days that a chart of these weigh-ins can show. None dated after today stretches it. */
export const weighInExtent = (weighIns: WeighIn[], today: Day): Span => {
  const latest = latestBetween(weighIns, -Infinity, today);
  return extentOf({times: latest ? [weighIns[0], latest].map(dayOf) : [today]});
};

/**
 * The series from `first` through `last`, at a cost that doesn't grow with the
 * history before them. They begin a logged day early, so that the line runs in
 * from the edge and an empty stretch still has a weight to fit its axis to.
 */
export const weightSeriesBetween = (
  history: WeighIn[],
  first: Day,
  last: Day,
): WeightSeries => {
  const before = latestBetween(history, -Infinity, Math.min(first - 1, last));
  const start = before ? dayOf(before) : -Infinity;
  const weighIns = weighInsBetween(history, start, last);
  const warmUp = recentDailyWeights(history, start - 1);
  const weights = dailyWeights(weighIns);
  const line = trendLine(warmUp.concat(weights)).slice(warmUp.length);
  return {
    weighIns,
    dots: seriesOfWeighIns(weighIns),
    trend: {
      times: weights.map(({time}) => time),
      values: line.map(({kg}) => kg),
    },
  };
};

/**
 * A day at or before the start of `span` to work the series out from. It goes
 * back in doubling steps, so that most frames of a drag reuse the last series.
 */
export const seriesStart = (span: Span, extent: Span): Day =>
  extent.to - 2 ** Math.ceil(Math.log2(Math.max(extent.to - span.from, 1)));

/** How far the weight moved from a span's first logged day to its last. Null with fewer than two. */
export const changeOver = (
  {dots, trend}: WeightSeries,
  span: Span,
  unit: Unit,
): number | null => {
  const start = countBefore(trend, span.from);
  const end = countBefore(trend, span.to);
  const loggedDays = end - start;
  if (loggedDays < 2) {
    return null;
  }
  const series =
    start === 0 && loggedDays < FEWEST_DAYS_FOR_TREND ? dots : trend;
  const firstKgOfDay = (time: number): number =>
    series.values[countBefore(series, Math.floor(time))];
  return shownChangeKg(
    firstKgOfDay(trend.times[start]),
    firstKgOfDay(trend.times[end - 1]),
    unit,
  );
};
