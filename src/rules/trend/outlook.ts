import {forecastBand} from '../chart/forecastBand';
import type {Series} from '../chart/series';
import {meetsTarget, towardsGoal} from '../goals/plan';
import {intervalsAfter} from '../goals/schedule';
import type {Checkpoint, Goal, WeighIn} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {arrivalOf, type Arrival} from './arrival';
import {forecastWeight, type Forecast} from './forecast';
import {
  currentTrend,
  recentDailyWeights,
  type DailyWeight,
  type Trend,
} from './trend';

type LikelyRange = Forecast & {band: Series};

export type Outlook =
  | {kind: 'too-little' | 'stale' | 'unconfirmed'}
  | {
      kind: 'known';
      trend: Trend;
      /** Null when it would be too wide to mean anything. */
      likely: LikelyRange | null;
      arrival: Arrival;
    };

const FORTNIGHT_DAYS = 2 * WEEK_DAYS;
const WIDEST_RANGE_SHARE = 0.2;
const NEW_PACE_SHARE_A_WEEK = 0.003;

const hasPickedUp = (goal: Goal, before: Trend, since: Trend): boolean =>
  towardsGoal(goal, since.kgPerDay - before.kgPerDay) * WEEK_DAYS >
  since.kg * NEW_PACE_SHARE_A_WEEK;

const isTooOldToForecast = (goal: Goal, lastDay: Day, today: Day): boolean =>
  today > lastDay + FORTNIGHT_DAYS &&
  today > intervalsAfter(lastDay, goal.frequency, 1) + WEEK_DAYS;

/**
 * The whole log usually forecasts best, but months of steady weight would hide
 * a new diet. So if the pace has clearly picked up since the goal began, its
 * own weights take over after a fortnight. Until then the rate is unsettled.
 */
const basisFor = (
  goal: Goal,
  weights: DailyWeight[],
  overall: Trend,
): {weights: DailyWeight[]; kgPerDay: number | null} => {
  const own = weights.filter(({day}) => day >= goal.startDate);
  const before = currentTrend(weights.slice(0, weights.length - own.length));
  const ownTrend = before && currentTrend(own);
  if (!ownTrend || !hasPickedUp(goal, before, ownTrend)) {
    return {weights, kgPerDay: overall.kgPerDay};
  }
  return ownTrend.day - own[0].day >= FORTNIGHT_DAYS
    ? {weights: own, kgPerDay: ownTrend.kgPerDay}
    : {weights, kgPerDay: null};
};

const likelyRangeOn = (
  day: Day,
  weights: DailyWeight[],
  trend: Trend,
): LikelyRange | null => {
  const forecast = forecastWeight(weights, day - trend.day);
  return forecast &&
    forecast.highKg - forecast.lowKg <= trend.kg * WIDEST_RANGE_SHARE
    ? {...forecast, band: forecastBand(weights, trend, day)}
    : null;
};

export const outlookOf = (
  goal: Goal,
  weighIns: WeighIn[],
  today: Day,
): Outlook => {
  const recent = recentDailyWeights(weighIns, today);
  const trend = currentTrend(recent);
  if (!trend) {
    return {kind: 'too-little'};
  }
  if (isTooOldToForecast(goal, trend.day, today)) {
    return {kind: 'stale'};
  }
  if (trend.isInDoubt) {
    return {kind: 'unconfirmed'};
  }
  const {weights, kgPerDay} = basisFor(goal, recent, trend);
  return {
    kind: 'known',
    trend,
    likely: likelyRangeOn(goal.targetDate, weights, trend),
    arrival: arrivalOf(goal, trend, kgPerDay, today),
  };
};

/** Whether a reading missed on a day when the trend met the target. */
export const onlyTheWeighInMissed = (
  {status, actualKg, date, targetKg}: Checkpoint,
  goal: Goal,
  weighIns: WeighIn[],
): boolean => {
  if (status !== 'missed' || actualKg === null) {
    return false;
  }
  const trend = currentTrend(recentDailyWeights(weighIns, date));
  return (
    trend !== null && !trend.isInDoubt && meetsTarget(goal, trend.kg, targetKg)
  );
};
