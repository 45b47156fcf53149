import type {Frequency, Plan} from '../records/records';
import {monthsAfter, WEEK_DAYS, type Day} from '../time/days';
import {shownChangeKg} from '../weights/weights';

const INTERVAL_DAYS = {daily: 1, '3d': 3, weekly: 7, '2w': 14};

/** Months count from `day` each time, so 31 January gives 28 February, then 31 March. */
export const intervalsAfter = (
  day: Day,
  frequency: Frequency,
  count: number,
): Day =>
  frequency === 'monthly'
    ? monthsAfter(day, count)
    : day + INTERVAL_DAYS[frequency] * count;

export const checkpointDates = (plan: Plan): Day[] => {
  const dates: Day[] = [];
  let next = intervalsAfter(plan.startDate, plan.frequency, 1);
  while (next < plan.targetDate) {
    dates.push(next);
    next = intervalsAfter(plan.startDate, plan.frequency, dates.length + 1);
  }
  return [...dates, plan.targetDate];
};

export const isLoss = (plan: Plan): boolean =>
  plan.targetWeightKg < plan.startWeightKg;

/** A change of weight, signed so that positive is the way the goal wants. */
export const towardsGoal = (plan: Plan, changeKg: number): number =>
  isLoss(plan) ? 0 - changeKg : changeKg;

/** How far past a target a weight is, as the user sees them. Negative if short of it. */
export const marginKg = (plan: Plan, kg: number, targetKg: number): number =>
  towardsGoal(plan, shownChangeKg(targetKg, kg, plan.unit));

export const meetsTarget = (
  plan: Plan,
  kg: number,
  targetKg: number,
): boolean => marginKg(plan, kg, targetKg) >= 0;

/** 0 at the start weight and 1 at the target. */
export const shareOfTheWay = (plan: Plan, kg: number): number =>
  (plan.startWeightKg - kg) / (plan.startWeightKg - plan.targetWeightKg);

/** The straight line from a day and weight to the goal's end, read at `day`. */
export const lineToTarget = (
  plan: Plan,
  from: {day: Day; kg: number},
  day: Day,
): number =>
  plan.targetWeightKg +
  ((from.kg - plan.targetWeightKg) * (plan.targetDate - day)) /
    (plan.targetDate - from.day);

export const plannedKgOn = (plan: Plan, day: Day): number =>
  lineToTarget(plan, {day: plan.startDate, kg: plan.startWeightKg}, day);

export const plannedWeeklyKg = (plan: Plan): number =>
  plannedKgOn(plan, plan.startDate + WEEK_DAYS) - plan.startWeightKg;

export const hasEnded = (plan: Plan, today: Day): boolean =>
  today > plan.targetDate;

const LONGEST_GOAL_MONTHS = 120;

export const earliestTargetDate = (startDate: Day, frequency: Frequency): Day =>
  intervalsAfter(startDate, frequency, 1);

export const latestTargetDate = (startDate: Day): Day =>
  monthsAfter(startDate, LONGEST_GOAL_MONTHS);

export const isValidPlan = (plan: Plan): boolean =>
  !meetsTarget(plan, plan.startWeightKg, plan.targetWeightKg) &&
  plan.targetDate >= earliestTargetDate(plan.startDate, plan.frequency) &&
  plan.targetDate <= latestTargetDate(plan.startDate);
