import {forecastBand} from '../chart/forecastBand';
import type {Series} from '../chart/series';
import type {GoalReport} from '../goals/goalReport';
import {meetsTarget, towardsGoal} from '../goals/plan';
import {intervalsAfter} from '../goals/schedule';
import {partitionPoint} from '../lists';
import type {Checkpoint, Goal, WeighIn} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {arrivalOf, type Arrival} from './arrival';
import {forecastWeight, type Forecast} from './forecast';
import {RECENT_DAYS} from './recentRate';
import {
  currentTrend,
  recentDailyWeights,
  type DailyWeight,
  type Trend,
} from './trend';
import {sinceFreshStart} from './trendFilter';

type LikelyRange = Forecast & {day: Day; band: Series};

export type Outlook =
  | {kind: 'too-little' | 'stale' | 'unconfirmed'}
  | {
      kind: 'known';
      trend: Trend;
      /** Null when it would be too wide to mean anything. */
      likely: LikelyRange | null;
      arrival: Arrival;
      /** How many weeks its rate comes from: four, once there are that many. */
      weeks: number;
    };

const FORTNIGHT_DAYS = 2 * WEEK_DAYS;
/** The two horizons at which the range has been back-tested. */
const NEAR_DAYS = 4 * WEEK_DAYS;
const FAR_DAYS = 12 * WEEK_DAYS;
const WIDEST_RANGE_SHARE = 0.2;
const NEW_PACE_SHARE_A_WEEK = 0.003;

const hasPickedUp = (goal: Goal, before: Trend, since: Trend): boolean =>
  towardsGoal(goal, since.kgPerDay - before.kgPerDay) * WEEK_DAYS >
  since.kg * NEW_PACE_SHARE_A_WEEK;

const isTooOldToForecast = (goal: Goal, lastDay: Day, today: Day): boolean =>
  today > lastDay + FORTNIGHT_DAYS &&
  today > intervalsAfter(lastDay, goal.frequency, 1) + WEEK_DAYS;

/** The start of the goal, or the end of its latest break. */
const effortBegan = ({changes, startDate}: Goal): Day =>
  changes.filter(({kind}) => kind === 'break').at(-1)?.resumeDay ?? startDate;

/**
 * The whole log usually forecasts best, but what came before a new diet would
 * hide it. So after a fortnight the goal's own weights take over, until they
 * fill the four weeks of a rate, and for good if the pace has clearly picked up.
 */
const basisFor = (goal: Goal, weights: DailyWeight[]): DailyWeight[] => {
  const first = partitionPoint(weights, ({day}) => day < effortBegan(goal));
  const own = weights.slice(first);
  const ownTrend = first > 0 && currentTrend(own);
  if (!ownTrend || ownTrend.day - own[0].day < FORTNIGHT_DAYS) {
    return weights;
  }
  const before = currentTrend(weights.slice(0, first));
  const isNew =
    ownTrend.day - own[0].day < RECENT_DAYS ||
    (before && hasPickedUp(goal, before, ownTrend));
  return isNew ? own : weights;
};

const likelyRangeOn = (
  day: Day,
  weights: DailyWeight[],
  trend: Trend,
): LikelyRange | null => {
  const forecast = forecastWeight(weights, day - trend.day);
  return forecast &&
    forecast.highKg - forecast.lowKg <= trend.kg * WIDEST_RANGE_SHARE
    ? {...forecast, day, band: forecastBand(weights, trend, day)}
    : null;
};

const knownOutlook = (
  report: GoalReport,
  weights: DailyWeight[],
  trend: Trend,
): Outlook => {
  const {goal, asOf} = report;
  const onTargetDate =
    goal.targetDate <= asOf + FAR_DAYS
      ? likelyRangeOn(goal.targetDate, weights, trend)
      : null;
  const days = Math.min(
    trend.day - sinceFreshStart(weights)[0].day,
    RECENT_DAYS,
  );
  const arrival = arrivalOf(report, weights, trend);
  // In a first fortnight, a poor rate belongs to the time before it.
  const isOnTime =
    arrival === 'there' ||
    (typeof arrival === 'number' && arrival <= goal.targetDate);
  const isTooSoon =
    days < FORTNIGHT_DAYS ||
    (trend.day - effortBegan(goal) < FORTNIGHT_DAYS && !isOnTime);
  return {
    kind: 'known',
    trend,
    likely:
      onTargetDate ??
      likelyRangeOn(
        Math.min(asOf + NEAR_DAYS, goal.targetDate),
        weights,
        trend,
      ),
    arrival: isTooSoon ? 'too-soon' : arrival,
    weeks: Math.round(days / WEEK_DAYS),
  };
};

/** Null for a goal that isn't heading anywhere just now. */
export const outlookOf = (
  report: GoalReport,
  weighIns: WeighIn[],
): Outlook | null => {
  const {goal, standing, asOf: today} = report;
  if (
    goal.archived ||
    !['weigh-in', 'on-track', 'behind'].includes(standing.kind)
  ) {
    return null;
  }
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
  return knownOutlook(report, basisFor(goal, recent), trend);
};

/** Whether a weigh-in missed on a day when the trend met the target. */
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
