import {lastOf} from '../lists';
import {mean} from '../numbers';
import type {Checkpoint, Goal, WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Day} from '../time/days';
import {weighInsBetween} from '../weighIns/weighIns';
import {isDecided} from './checkpoints';
import type {GoalFigures} from './goalFigures';
import type {GoalState} from './goalState';
import {plannedKgOn, type Leg} from './legs';
import {hasEnded, marginKg, towardsGoal} from './plan';
import {breakOn} from './planChanges';
import {intervalsAfter} from './schedule';

/** How a goal is going, with what is needed to say why. */
export type Standing =
  | {kind: 'waiting'; days: number}
  | {kind: 'weigh-in'; daysSinceLast: number | null}
  | {
      kind: 'on-track';
      by: 'latest' | 'week' | 'pace' | 'checkpoint';
      marginKg: number;
    }
  | {kind: 'behind'; marginKg: number}
  | {kind: 'on-break'; returnDay: Day}
  | {kind: 'reached'; day: Day}
  | {kind: 'ended'};

/** Weight swings about this much overnight, so one weigh-in can't mean Behind. */
const WEEK_TOLERANCE_KG = 0.5;
const FLOAT_SLACK_KG = 1e-9;

const isStale = (goal: Goal, lastDay: Day, today: Day): boolean =>
  today > lastDay + WEEK_DAYS &&
  today > intervalsAfter(lastDay, goal.frequency, 1);

const weekIsNearPlan = (
  leg: Leg,
  weighIns: WeighIn[],
  lastDay: Day,
): boolean => {
  const firstDay = Math.max(leg.origin.day, lastDay - WEEK_DAYS + 1);
  const misses = weighInsBetween(weighIns, firstDay, lastDay).map(weighIn =>
    towardsGoal(leg, plannedKgOn(leg, dayOf(weighIn)) - weighIn.weightKg),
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

const hitLatestCheckpoint = (leg: Leg, checkpoints: Checkpoint[]): boolean => {
  const latest = checkpoints.filter(isDecided).at(-1);
  return latest?.status === 'hit' && latest.date > leg.origin.day;
};

const standingAgainstLine = (
  {goal, legs, weighIns}: GoalState,
  figures: GoalFigures,
  checkpoints: Checkpoint[],
): Standing => {
  const leg = lastOf(legs);
  // A line can start from a weigh-in of some days before.
  const day = Math.max(dayOf(lastOf(weighIns)), leg.origin.day);
  const margin = marginKg(leg, figures.currentKg, plannedKgOn(leg, day));
  if (margin >= 0) {
    return {kind: 'on-track', by: 'latest', marginKg: margin};
  }
  if (weekIsNearPlan(leg, weighIns, day)) {
    return {kind: 'on-track', by: 'week', marginKg: margin};
  }
  if (goal.adaptive && paceIsEnough(goal, figures)) {
    return {kind: 'on-track', by: 'pace', marginKg: margin};
  }
  return goal.adaptive && hitLatestCheckpoint(leg, checkpoints)
    ? {kind: 'on-track', by: 'checkpoint', marginKg: margin}
    : {kind: 'behind', marginKg: margin};
};

export const standingOf = (
  state: GoalState,
  figures: GoalFigures,
  checkpoints: Checkpoint[],
): Standing => {
  const {goal, asOf} = state;
  if (hasEnded(goal, asOf)) {
    return {kind: 'ended'};
  }
  if (asOf < goal.startDate) {
    return {kind: 'waiting', days: goal.startDate - asOf};
  }
  if (figures.reachedOn !== null) {
    return {kind: 'reached', day: figures.reachedOn};
  }
  const currentBreak = breakOn(goal, asOf);
  if (currentBreak) {
    return {kind: 'on-break', returnDay: currentBreak.resumeDay};
  }
  if (!figures.latest) {
    return {kind: 'weigh-in', daysSinceLast: null};
  }
  const lastDay = dayOf(figures.latest);
  return isStale(goal, lastDay, asOf)
    ? {kind: 'weigh-in', daysSinceLast: asOf - lastDay}
    : standingAgainstLine(state, figures, checkpoints);
};
