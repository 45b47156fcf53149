import type {Goal, Plan} from '../records/records';
import {fullDate} from '../time/dateText';
import {calendarDay, type Day} from '../time/days';
import {shownChangeKg, type Unit} from '../weights/weights';
import {legsOf} from './legs';
import {earliestTargetDate, latestTargetDate} from './schedule';

// Each gives what is wrong in words for the user, or null if nothing is.

type PlanDates = Pick<Plan, 'startDate' | 'targetDate' | 'frequency'>;

const FIRST_YEAR = 1900;
const LAST_YEAR = 2999;

export const startDateProblem = (startDate: Day): string | null =>
  startDate >= calendarDay(FIRST_YEAR, 1, 1) &&
  startDate <= calendarDay(LAST_YEAR, 12, 31)
    ? null
    : `Pick a year from ${FIRST_YEAR} to ${LAST_YEAR}`;

export const targetDateProblem = ({
  startDate,
  targetDate,
  frequency,
}: PlanDates): string | null => {
  const earliest = earliestTargetDate(startDate, frequency);
  if (targetDate < earliest) {
    return `Pick ${fullDate(earliest)} or later, to fit one checkpoint`;
  }
  return targetDate > latestTargetDate(startDate)
    ? 'A goal lasts ten years at most'
    : null;
};

export const sameWeightProblem = (
  startKg: number,
  targetKg: number,
  unit: Unit,
): string | null =>
  shownChangeKg(startKg, targetKg, unit) === 0
    ? 'The target must differ from the start'
    : null;

/** Every leg follows the one before it, and has a line that runs forwards. */
const areLegsInOrder = (goal: Goal): boolean =>
  goal.changes.every(
    ({day, resumeDay}, index) =>
      day <= resumeDay &&
      (index === 0 || day >= goal.changes[index - 1].resumeDay),
  ) &&
  legsOf(goal, []).every(
    ({origin, targetDate}) =>
      origin.day >= goal.startDate &&
      origin.day < targetDate &&
      targetDate <= latestTargetDate(Math.max(origin.day, goal.targetDate)),
  );

/** Looser than the editor, since ending a break early can leave less than one interval. */
export const hasValidPlan = (goal: Goal): boolean =>
  !sameWeightProblem(goal.startWeightKg, goal.targetWeightKg, goal.unit) &&
  goal.targetDate <= latestTargetDate(goal.startDate) &&
  areLegsInOrder(goal);
