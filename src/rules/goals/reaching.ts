import type {Goal, Plan, WeighIn} from '../records/records';
import {dayOf, type Day} from '../time/days';
import {latestOn, weighInsBetween} from '../weighIns/weighIns';
import type {GoalState} from './goalState';
import {hasEnded, meetsTarget, towardsGoal} from './plan';

/** More than rounding can hide. Ruling a weight out by this is far quicker than rounding it. */
const CLEARLY_SHORT_KG = 0.2;

/** For each target in turn, the first day whose last weigh-in met it. Those not yet met are left off. */
export const firstDaysMeeting = (
  plan: Plan,
  targetsKg: number[],
  weighIns: WeighIn[],
): Day[] => {
  const sign = towardsGoal(plan, 1);
  const days: Day[] = [];
  let index = 0;
  while (index < weighIns.length && days.length < targetsKg.length) {
    const weighIn = weighIns[index];
    const targetKg = targetsKg[days.length];
    if (
      sign * (targetKg - weighIn.weightKg) < CLEARLY_SHORT_KG &&
      meetsTarget(plan, weighIn.weightKg, targetKg) &&
      latestOn(weighIns, dayOf(weighIn)) === weighIn
    ) {
      days.push(dayOf(weighIn));
    } else {
      index++;
    }
  }
  return days;
};

/** A new target, or a new try after the end, can't be reached by what came before it. */
const targetSetOn = (goal: Goal): Day =>
  goal.changes
    .filter(
      ({kind, day, before}) =>
        before.targetWeightKg !== goal.targetWeightKg ||
        (kind === 'replan' && hasEnded(before, day)),
    )
    .at(-1)?.day ?? goal.startDate;

export const dayReached = ({goal, weighIns}: GoalState): Day | null => {
  const since = weighInsBetween(weighIns, targetSetOn(goal), goal.targetDate);
  return firstDaysMeeting(goal, [goal.targetWeightKg], since).at(0) ?? null;
};
