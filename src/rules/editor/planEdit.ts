import type {GoalReport} from '../goals/goalReport';
import {goalStateOf} from '../goals/goalState';
import type {Leg} from '../goals/legs';
import {pastChanges, type PastChanges} from '../goals/pastChanges';
import {isLoss, meetsTarget} from '../goals/plan';
import {
  changeFromStart,
  changeFromToday,
  needsNewLine,
} from '../goals/planChanges';
import {lastOf} from '../lists';
import type {Goal, WeighIn} from '../records/records';
import {fullDate} from '../time/dateText';
import type {Day, Moment} from '../time/days';
import {weightText, type Notation} from '../weights/weightText';
import {choicesOf, type DraftProblems} from './draftProblems';
import type {GoalDraft} from './goalDraft';

/** The two ways to apply an edit to a goal. */
export type PlanEdit = {
  fromToday: Goal;
  /** What stops it from applying from today. */
  replanProblems: DraftProblems;
  fromStart: Goal;
  /** What applying it from the start would do to the past. */
  lost: PastChanges;
};

export const currentLegOf = (
  goal: Goal,
  weighIns: WeighIn[],
  today: Day,
): Leg => lastOf(goalStateOf(goal, weighIns, today).legs);

/** The target must lie beyond the latest weight and the start weight, the way that the goal was going. */
const targetProblem = (
  goal: Goal,
  leg: Leg,
  notation: Notation,
): string | null => {
  const passed = [
    {name: 'latest', kg: leg.origin.kg},
    {name: 'starting', kg: leg.startWeightKg},
  ].find(({kg}) => meetsTarget(goal, kg, leg.targetWeightKg));
  const side = isLoss(goal) ? 'below' : 'above';
  return passed
    ? `Pick a target ${side} your ${passed.name} ${weightText(passed.kg, notation)}`
    : null;
};

const replanProblems = (
  {goal, standing}: GoalReport,
  leg: Leg,
  notation: Notation,
): DraftProblems => {
  const keepsTarget =
    leg.targetWeightKg === goal.targetWeightKg && standing.kind !== 'ended';
  return {
    targetWeight: keepsTarget ? null : targetProblem(goal, leg, notation),
    targetDate:
      leg.targetDate > leg.origin.day
        ? null
        : `Pick a day after ${fullDate(leg.origin.day)}`,
  };
};

/** Null until the form is valid. */
export const planEditOf = (
  report: GoalReport,
  draft: GoalDraft,
  weighIns: WeighIn[],
  now: Moment,
): PlanEdit | null => {
  const choices = choicesOf(draft);
  if (!choices) {
    return null;
  }
  const fromToday = changeFromToday(report.goal, choices, now);
  const fromStart = changeFromStart(report.goal, choices);
  return {
    fromToday,
    replanProblems: needsNewLine(report.goal, choices)
      ? replanProblems(
          report,
          currentLegOf(fromToday, weighIns, report.asOf),
          draft,
        )
      : {},
    fromStart,
    lost: pastChanges(report, fromStart, weighIns),
  };
};
