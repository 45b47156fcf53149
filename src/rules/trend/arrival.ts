import {
  latestTargetDate,
  meetsTarget,
  shareOfTheWay,
  towardsGoal,
} from '../goals/plan';
import type {Plan} from '../records/records';
import type {Day} from '../time/days';
import type {DailyWeight} from './trend';

/** The day that the target is reached if the trend holds, or why there is none. */
export type Arrival = Day | 'there' | 'too-soon' | 'wrong-way' | 'too-far';

const FARTHEST_DAYS = 730;

/** `kgPerDay` is null while the rate is unsettled. */
export const arrivalOf = (
  plan: Plan,
  trend: DailyWeight,
  kgPerDay: number | null,
  today: Day,
): Arrival => {
  if (meetsTarget(plan, trend.kg, plan.targetWeightKg)) {
    return 'there';
  }
  if (kgPerDay === null) {
    return 'too-soon';
  }
  if (towardsGoal(plan, kgPerDay) <= 0) {
    return 'wrong-way';
  }
  const day =
    trend.day + Math.ceil((plan.targetWeightKg - trend.kg) / kgPerDay);
  return day > today + FARTHEST_DAYS ? 'too-far' : Math.max(day, today);
};

/** A later target date that the trend would meet, and whose plan line it is on already. */
export const dateThatFits = (
  plan: Plan,
  trend: DailyWeight,
  arrival: Arrival,
): Day | null => {
  const share = shareOfTheWay(plan, trend.kg);
  if (typeof arrival !== 'number' || share <= 0) {
    return null;
  }
  const onTheLine =
    plan.startDate + Math.ceil((trend.day - plan.startDate) / share);
  const date = Math.max(arrival, onTheLine);
  const latest = Math.min(
    latestTargetDate(plan.startDate),
    trend.day + FARTHEST_DAYS,
  );
  return date > plan.targetDate && date <= latest ? date : null;
};
