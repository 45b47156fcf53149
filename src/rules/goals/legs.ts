import {lastOf, partitionPoint} from '../lists';
import type {Goal, Plan, PlanChange, Terms, WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Day} from '../time/days';
import type {DailyWeight} from '../trend/trendFilter';
import {lineToTarget} from './plan';
import {scheduleDates} from './schedule';

/** A stretch of a plan, with its own terms and one straight line to their target. */
export type Leg = Plan & {
  /** Where its line starts. */
  origin: DailyWeight;
  /** Its checkpoints come after this day, up to and including `through`. */
  after: Day;
  through: Day;
};

/**
 * A re-plan starts at the weigh-in that the user saw when they made it. So the
 * line follows a correction to that one, and no later entry moves it.
 */
const restartPoint = (
  goal: Goal,
  change: PlanChange,
  weighIns: WeighIn[],
): DailyWeight => {
  const enteredBy = change.kind === 'break' ? Infinity : change.madeAt;
  let index =
    partitionPoint(weighIns, weighIn => dayOf(weighIn) <= change.resumeDay) - 1;
  while (index >= 0 && weighIns[index].enteredAt > enteredBy) {
    index--;
  }
  const isInGoal = index >= 0 && dayOf(weighIns[index]) >= goal.startDate;
  return {
    day: change.resumeDay,
    kg: isInGoal ? weighIns[index].weightKg : goal.startWeightKg,
  };
};

/** One leg more than the goal has changes. The last is the current one. */
export const legsOf = (goal: Goal, weighIns: WeighIn[]): Leg[] => {
  const {startWeightKg, startDate, changes} = goal;
  const legs: Leg[] = [];
  let origin = {day: startDate, kg: startWeightKg};
  let after = startDate;
  const addLeg = (terms: Terms, lastDay: Day): void => {
    const through = Math.min(lastDay, terms.targetDate);
    legs.push({...terms, startWeightKg, startDate, origin, after, through});
  };

  for (const change of changes) {
    addLeg(change.before, change.day);
    after = change.resumeDay;
    if (change.kind !== 'switch') {
      origin = restartPoint(goal, change, weighIns);
    }
  }
  addLeg(goal, goal.targetDate);
  return legs;
};

export const legOn = (legs: Leg[], day: Day): Leg =>
  legs.find(({through}) => day <= through) ?? lastOf(legs);

export const plannedKgOn = (leg: Leg, day: Day): number =>
  lineToTarget(leg, leg.origin, day);

export const plannedWeeklyKg = (leg: Leg): number =>
  plannedKgOn(leg, leg.origin.day + WEEK_DAYS) -
  plannedKgOn(leg, leg.origin.day);

export const legDates = (leg: Leg): Day[] =>
  scheduleDates(leg, leg.origin.day, leg.targetDate).filter(
    date => date > leg.after && date <= leg.through,
  );

export const checkpointDates = (goal: Goal): Day[] =>
  legsOf(goal, []).flatMap(legDates);
