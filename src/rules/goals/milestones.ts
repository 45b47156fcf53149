import {lastOf} from '../lists';
import type {Day} from '../time/days';
import {kgOf, shownTenths, type Unit} from '../weights/weights';
import type {GoalState} from './goalState';
import {towardsGoal} from './plan';
import {firstDaysMeeting} from './reaching';

/** An amount to lose or gain, and the day on which that first happened. */
export type Milestone = {amountKg: number; earnedOn: Day | null};

/** In kilograms or pounds. */
const STEPS: Record<Unit, number[]> = {
  kg: [1, 2, 5, 10, 20],
  lb: [2, 5, 10, 20, 50],
  st: [7, 14, 28, 56],
};
const MOST_MILESTONES = 7;

/** Round amounts, and then the target. They are worked out afresh, never stored. */
export const milestonesOf = (
  {goal, weighIns}: GoalState,
  reachedOn: Day | null,
): Milestone[] => {
  const {startWeightKg, targetWeightKg, unit} = goal;
  const total =
    Math.abs(
      shownTenths(targetWeightKg, unit) - shownTenths(startWeightKg, unit),
    ) / 10;
  const step =
    STEPS[unit].find(size => total <= size * MOST_MILESTONES) ??
    lastOf(STEPS[unit]);
  const count = Math.min(Math.ceil(total / step), MOST_MILESTONES);
  const amountsKg = Array.from({length: count - 1}, (_, index) =>
    kgOf((index + 1) * step, unit),
  );
  const days = firstDaysMeeting(
    goal,
    amountsKg.map(kg => startWeightKg + towardsGoal(goal, kg)),
    weighIns,
  );
  return [
    ...amountsKg.map((amountKg, index) => ({
      amountKg,
      earnedOn: days.at(index) ?? null,
    })),
    {amountKg: kgOf(total, unit), earnedOn: reachedOn},
  ];
};

export const countEarned = (milestones: Milestone[]): number =>
  milestones.filter(({earnedOn}) => earnedOn !== null).length;
