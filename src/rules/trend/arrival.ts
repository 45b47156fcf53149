import {meetsTarget, towardsGoal} from '../goals/plan';
import {latestTargetDate, roundUpToCheckpoint} from '../goals/schedule';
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

/** A later checkpoint day that the trend would meet. */
export const dateThatFits = (
  plan: Plan,
  arrival: Arrival,
  today: Day,
): Day | null => {
  if (typeof arrival !== 'number' || arrival <= plan.targetDate) {
    return null;
  }
  const date = roundUpToCheckpoint(plan, today, arrival);
  return date <= latestTargetDate(plan.startDate) ? date : null;
};
