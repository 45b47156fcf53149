import {mean, sum} from '../numbers';
import type {Plan, WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Day} from '../time/days';
import {weighInsBetween} from '../weighIns/weighIns';
import {meetsTarget} from './plan';

const PACE_WINDOW_DAYS = 14;

/** Kilograms a week, from a straight-line fit. Null without readings on two days. */
export const actualPace = (
  plan: Plan,
  weighIns: WeighIn[],
  today: Day,
): number | null => {
  const recent = weighInsBetween(
    weighIns,
    Math.max(plan.startDate, today - PACE_WINDOW_DAYS),
    Math.min(plan.targetDate, today),
  );
  const days = recent.map(dayOf);
  if (new Set(days).size < 2) {
    return null;
  }
  const meanDay = mean(days);
  const offsets = days.map(day => day - meanDay);
  const rise = sum(recent.map(({weightKg}, i) => offsets[i] * weightKg));
  return (rise / sum(offsets.map(offset => offset ** 2))) * WEEK_DAYS;
};

/** Kilograms a week that would reach the target on time. */
export const requiredPace = (
  plan: Plan,
  currentKg: number,
  today: Day,
): number | null => {
  const days = plan.targetDate - Math.max(today, plan.startDate);
  return days <= 0 || meetsTarget(plan, currentKg, plan.targetWeightKg)
    ? null
    : ((plan.targetWeightKg - currentKg) / days) * WEEK_DAYS;
};
