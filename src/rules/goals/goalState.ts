import type {Goal, WeighIn} from '../records/records';
import type {Day} from '../time/days';
import {weighInsBetween} from '../weighIns/weighIns';
import {legsOf, type Leg} from './legs';

/** A goal with all that counts for it. Every result and figure comes from this. */
export type GoalState = {
  goal: Goal;
  /** Today, or the day on which the goal was archived. */
  asOf: Day;
  /** Those within the goal's dates, and none dated after `asOf`. */
  weighIns: WeighIn[];
  legs: Leg[];
};

export const goalStateOf = (
  goal: Goal,
  allWeighIns: WeighIn[],
  today: Day,
): GoalState => {
  const asOf = Math.min(today, goal.archivedOn ?? today);
  const inDates = weighInsBetween(
    allWeighIns,
    goal.startDate,
    Math.min(asOf, goal.targetDate),
  );
  const weighIns = goal.archived
    ? inDates.filter(({enteredAt}) => enteredAt <= goal.updatedAt)
    : inDates;
  return {goal, asOf, weighIns, legs: legsOf(goal, weighIns)};
};
