import {clamp} from '../numbers';
import type {Plan, WeighIn} from '../records/records';
import type {Day} from '../time/days';
import {latestBetween, weighInsBetween} from '../weighIns/weighIns';
import {actualPace, requiredPace} from './pace';
import {marginKg, meetsTarget, shareOfTheWay} from './plan';

export type GoalFigures = {
  /** The last weigh-in within the goal's dates. */
  latest: WeighIn | undefined;
  /** Its weight, or else the start weight. */
  currentKg: number;
  percent: number;
  isReached: boolean;
  /** Negative once past the target. */
  toGoKg: number;
  daysLeft: number;
  weeklyKg: number | null;
  requiredWeeklyKg: number | null;
};

export const goalFigures = (
  plan: Plan,
  weighIns: WeighIn[],
  today: Day,
): GoalFigures => {
  const latest = latestBetween(weighIns, plan.startDate, plan.targetDate);
  const currentKg = latest?.weightKg ?? plan.startWeightKg;
  const toGoKg = 0 - marginKg(plan, currentKg, plan.targetWeightKg);
  const isReached = toGoKg <= 0;
  return {
    latest,
    currentKg,
    percent: isReached
      ? 100
      : clamp(Math.round(shareOfTheWay(plan, currentKg) * 100), 0, 99),
    isReached,
    toGoKg,
    daysLeft: Math.max(0, plan.targetDate - today),
    weeklyKg: actualPace(plan, weighIns, today),
    requiredWeeklyKg: requiredPace(plan, currentKg, today),
  };
};

/** The first weigh-in within the goal's dates that met its target weight. */
export const firstToReach = (
  plan: Plan,
  weighIns: WeighIn[],
): WeighIn | undefined =>
  weighInsBetween(weighIns, plan.startDate, plan.targetDate).find(
    ({weightKg}) => meetsTarget(plan, weightKg, plan.targetWeightKg),
  );
