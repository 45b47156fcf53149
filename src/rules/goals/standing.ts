import {mean} from '../numbers';
import type {Goal, WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Day} from '../time/days';
import {weighInsBetween} from '../weighIns/weighIns';
import type {GoalFigures} from './goalFigures';
import {
  hasEnded,
  intervalsAfter,
  marginKg,
  plannedKgOn,
  towardsGoal,
} from './plan';

/** How a goal is going, with what is needed to say why. */
export type Standing =
  | {kind: 'waiting'; days: number}
  | {kind: 'weigh-in'; daysSinceLast: number | null}
  | {kind: 'on-track'; by: 'latest' | 'week' | 'pace'; marginKg: number}
  | {kind: 'behind'; marginKg: number}
  | {kind: 'reached'}
  | {kind: 'ended'};

/** Weight swings about this much overnight, so one reading can't mean Behind. */
const WEEK_TOLERANCE_KG = 0.5;
const FLOAT_SLACK_KG = 1e-9;

const isStale = (goal: Goal, lastDay: Day, today: Day): boolean =>
  today > lastDay + WEEK_DAYS &&
  today > intervalsAfter(lastDay, goal.frequency, 1);

const weekIsNearPlan = (
  goal: Goal,
  weighIns: WeighIn[],
  lastDay: Day,
): boolean => {
  const firstDay = Math.max(goal.startDate, lastDay - WEEK_DAYS + 1);
  const misses = weighInsBetween(weighIns, firstDay, lastDay).map(weighIn =>
    towardsGoal(goal, plannedKgOn(goal, dayOf(weighIn)) - weighIn.weightKg),
  );
  return mean(misses) <= WEEK_TOLERANCE_KG + FLOAT_SLACK_KG;
};

const paceIsEnough = (
  goal: Goal,
  {weeklyKg, requiredWeeklyKg}: GoalFigures,
): boolean =>
  weeklyKg !== null &&
  requiredWeeklyKg !== null &&
  towardsGoal(goal, requiredWeeklyKg - weeklyKg) <= FLOAT_SLACK_KG;

const standingAgainstPlan = (
  goal: Goal,
  figures: GoalFigures,
  weighIns: WeighIn[],
  lastDay: Day,
): Standing => {
  const margin = marginKg(goal, figures.currentKg, plannedKgOn(goal, lastDay));
  if (margin >= 0) {
    return {kind: 'on-track', by: 'latest', marginKg: margin};
  }
  if (weekIsNearPlan(goal, weighIns, lastDay)) {
    return {kind: 'on-track', by: 'week', marginKg: margin};
  }
  return goal.adaptive && paceIsEnough(goal, figures)
    ? {kind: 'on-track', by: 'pace', marginKg: margin}
    : {kind: 'behind', marginKg: margin};
};

export const standingOf = (
  goal: Goal,
  figures: GoalFigures,
  weighIns: WeighIn[],
  today: Day,
): Standing => {
  if (hasEnded(goal, today)) {
    return {kind: 'ended'};
  }
  if (today < goal.startDate) {
    return {kind: 'waiting', days: goal.startDate - today};
  }
  if (!figures.latest) {
    return {kind: 'weigh-in', daysSinceLast: null};
  }
  if (figures.isReached) {
    return {kind: 'reached'};
  }
  const lastDay = dayOf(figures.latest);
  return isStale(goal, lastDay, today)
    ? {kind: 'weigh-in', daysSinceLast: today - lastDay}
    : standingAgainstPlan(goal, figures, weighIns, lastDay);
};
