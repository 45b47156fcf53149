import type {Goal} from '../records/records';
import {dayOf, type Day, type Moment} from '../time/days';
import {breakOn, changesEndingLeg, haveTermsChanged} from './planChanges';
import {targetDateProblem} from './planProblems';

export const canTakeBreak = (goal: Goal, today: Day): boolean =>
  !goal.archived &&
  today >= goal.startDate &&
  today < goal.targetDate &&
  !breakOn(goal, today);

export const takeBreak = (goal: Goal, returnDay: Day, now: Moment): Goal => ({
  ...goal,
  targetDate: goal.targetDate + returnDay - dayOf(now),
  changes: changesEndingLeg(goal, 'break', now, returnDay),
});

export const returnDayProblem = (
  goal: Goal,
  returnDay: Day,
  now: Moment,
): string | null =>
  returnDay <= dayOf(now)
    ? 'Pick a day after today'
    : targetDateProblem(takeBreak(goal, returnDay, now));

/** The end comes back by the days not taken. A break that ends on the day it began leaves no trace. */
export const endBreak = (goal: Goal, today: Day): Goal => {
  const current = breakOn(goal, today);
  if (!current) {
    return goal;
  }
  const ended = {
    ...goal,
    targetDate: goal.targetDate - (current.resumeDay - today),
  };
  const neverBegan =
    today === current.day && !haveTermsChanged(current.before, ended);
  const shortened = neverBegan ? [] : [{...current, resumeDay: today}];
  return {
    ...ended,
    changes: goal.changes.flatMap(change =>
      change === current ? shortened : change,
    ),
  };
};
