import type {WeighIn} from '../records/records';
import {dayOf, type Day} from '../time/days';
import {currentTrend, dailyWeights, recentDailyWeights} from '../trend/trend';
import {dailyTrendKgs, type DailyWeight} from '../trend/trendFilter';
import {latestBetween, latestOn, weighInsBetween} from '../weighIns/weighIns';

/** The weight that a day is judged by: the trend, or the latest weigh-in until there is one. */
export type JudgedWeight = DailyWeight & {isTrend: boolean};

/** At the last weigh-in through that day. */
export const judgedWeight = (
  weighIns: WeighIn[],
  through: Day,
): JudgedWeight | undefined => {
  const latest = latestBetween(weighIns, -Infinity, through);
  const trend = currentTrend(recentDailyWeights(weighIns, through));
  return (
    latest && {
      day: dayOf(latest),
      kg: trend?.kg ?? latest.weightKg,
      isTrend: trend !== null,
    }
  );
};

/** The same for each logged day from `first` through `last`, in one pass. */
export const judgedWeights = (
  weighIns: WeighIn[],
  first: Day,
  last: Day,
): JudgedWeight[] => {
  const warmUp = recentDailyWeights(weighIns, first - 1);
  const weights = dailyWeights(weighInsBetween(weighIns, first, last));
  const trendKgs = dailyTrendKgs(warmUp.concat(weights)).slice(warmUp.length);
  return weights.map(({day, kg}, index) => ({
    day,
    kg: trendKgs[index] ?? latestOn(weighIns, day)?.weightKg ?? kg,
    isTrend: trendKgs[index] !== null,
  }));
};
