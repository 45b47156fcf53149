import type {GoalReport} from '../goals/goalReport';
import {meetsTarget, towardsGoal} from '../goals/plan';
import {latestTargetDate, roundUpToCheckpoint} from '../goals/schedule';
import {lastOf} from '../lists';
import type {Plan} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {recentKgPerDay} from './recentRate';
import type {DailyWeight} from './trend';

/** The day that the target is reached if the recent rate holds, or why there is none. */
export type Arrival =
  Day | 'there' | 'too-soon' | 'wrong-way' | 'level' | 'unsettled' | 'too-far';

const FARTHEST_DAYS = 730;
/** The trend line wanders about this much by chance. */
const LEVEL_KG = 0.4;
const LEVEL_KG_A_WEEK = 0.3;

const whyStalled = (
  {goal, figures}: GoalReport,
  weights: DailyWeight[],
): Arrival | null => {
  const progressKgOver = (weeks: number): number =>
    towardsGoal(goal, recentKgPerDay(weights, weeks * WEEK_DAYS)) *
    weeks *
    WEEK_DAYS;
  const twoWeeksKg = progressKgOver(2);
  const paceKg = towardsGoal(goal, figures.weeklyKg ?? 0);
  // Down and then up again can end level over three weeks, but is no plateau.
  if (
    lastOf(weights).day - weights[0].day >= 3 * WEEK_DAYS &&
    Math.max(Math.abs(progressKgOver(3)), Math.abs(twoWeeksKg)) < LEVEL_KG &&
    Math.abs(paceKg) < LEVEL_KG_A_WEEK
  ) {
    return 'level';
  }
  // The drawn line and the Pace tile are both on screen, so nothing is claimed unless they agree.
  if (twoWeeksKg * paceKg < 0) {
    return 'unsettled';
  }
  return twoWeeksKg < 0 ? 'wrong-way' : null;
};

export const arrivalOf = (
  report: GoalReport,
  weights: DailyWeight[],
  trend: DailyWeight,
): Arrival => {
  const {goal, asOf} = report;
  if (meetsTarget(goal, trend.kg, goal.targetWeightKg)) {
    return 'there';
  }
  const days = Math.round(
    (goal.targetWeightKg - trend.kg) / recentKgPerDay(weights),
  );
  const isInSight = days >= 0 && days <= FARTHEST_DAYS;
  return (
    whyStalled(report, weights) ??
    (isInSight ? Math.max(trend.day + days, asOf) : 'too-far')
  );
};

/** A later checkpoint day that the trend would meet. */
export const dateThatFits = (
  plan: Plan,
  arrival: Arrival,
  today: Day,
): Day | null => {
  if (typeof arrival !== 'number' || arrival <= plan.targetDate) {
    return null;
  }
  const date = roundUpToCheckpoint(plan, today, arrival);
  return date <= latestTargetDate(plan.startDate) ? date : null;
};
