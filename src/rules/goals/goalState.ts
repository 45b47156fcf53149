import {dayFor, weighInsFor} from '../records/archiving';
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
  const asOf = dayFor(goal, today);
  const inDates = weighInsBetween(
    allWeighIns,
    goal.startDate,
    Math.min(asOf, goal.targetDate),
  );
  const weighIns = weighInsFor(goal, inDates);
  return {goal, asOf, weighIns, legs: legsOf(goal, weighIns)};
};
