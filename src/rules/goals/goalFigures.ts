import {lastOf} from '../lists';
import {clamp} from '../numbers';
import type {WeighIn} from '../records/records';
import type {Day} from '../time/days';
import {shownChangeKg} from '../weights/weights';
import type {GoalState} from './goalState';
import {actualPace, requiredPace} from './pace';
import {marginKg, shareOfTheWay} from './plan';
import {dayReached} from './reaching';

export type GoalFigures = {
  /** The last weigh-in that counts for the goal. */
  latest: WeighIn | undefined;
  /** Its weight, or else the start weight. */
  currentKg: number;
  /** From the start weight, so negative for a loss. */
  changeKg: number;
  percent: number;
  /** It stays, even if the weight drifts back. */
  reachedOn: Day | null;
  /** Negative once past the target. */
  toGoKg: number;
  daysLeft: number;
  weeklyKg: number | null;
  requiredWeeklyKg: number | null;
};

export const goalFigures = (state: GoalState): GoalFigures => {
  const {goal, weighIns, legs, asOf} = state;
  const latest = weighIns.at(-1);
  const currentKg = latest?.weightKg ?? goal.startWeightKg;
  const toGoKg = 0 - marginKg(goal, currentKg, goal.targetWeightKg);
  return {
    latest,
    currentKg,
    changeKg: shownChangeKg(goal.startWeightKg, currentKg, goal.unit),
    percent:
      toGoKg <= 0
        ? 100
        : clamp(Math.round(shareOfTheWay(goal, currentKg) * 100), 0, 99),
    reachedOn: dayReached(state),
    toGoKg,
    daysLeft: Math.max(0, goal.targetDate - asOf),
    weeklyKg: actualPace(weighIns, asOf),
    requiredWeeklyKg: requiredPace(lastOf(legs), currentKg, asOf),
  };
};
