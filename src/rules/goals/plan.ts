import type {Plan, Terms} from '../records/records';
import type {Day} from '../time/days';
import type {DailyWeight} from '../trend/trendFilter';
import {shownChangeKg} from '../weights/weights';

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
  from: DailyWeight,
  day: Day,
): number => {
  const toGoKg = plan.targetWeightKg - from.kg;
  // From beyond the goal weight, the line would ask for more than the goal does.
  if (towardsGoal(plan, toGoKg) <= 0) {
    return plan.targetWeightKg;
  }
  return (
    plan.targetWeightKg -
    (toGoKg * (plan.targetDate - day)) / (plan.targetDate - from.day)
  );
};

export const hasEnded = (terms: Terms, today: Day): boolean =>
  today > terms.targetDate;
