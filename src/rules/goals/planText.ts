import type {Plan} from '../records/records';
import {formatDay} from '../time/dateText';
import {shownTenths, kgOfTenths} from '../weights/weights';
import {
  smallWeightText,
  weightText,
  type Notation,
} from '../weights/weightText';
import {counted} from '../words';
import {checkpointDates, isLoss, plannedKgOn, plannedWeeklyKg} from './plan';

const FAST_SHARE_A_WEEK = 0.015;

const rhythmText = ({frequency, startDate}: Plan): string => {
  const weekday = formatDay(startDate, 'EEEE');
  return {
    daily: 'one a day',
    '3d': 'every 3 days',
    weekly: `on ${weekday}s`,
    '2w': `every other ${weekday}`,
    monthly: 'one a month',
  }[frequency];
};

const weeklyChangeText = (plan: Plan, notation: Notation): string => {
  const weeklyKg = Math.abs(plannedWeeklyKg(plan));
  return shownTenths(weeklyKg, plan.unit) === 0
    ? `under ${smallWeightText(kgOfTenths(1, plan.unit), notation)}`
    : smallWeightText(weeklyKg, notation);
};

/** "Lose 1.0 kg a week" */
export const planHeadline = (plan: Plan, notation: Notation): string =>
  `${isLoss(plan) ? 'Lose' : 'Gain'} ${weeklyChangeText(plan, notation)} a week`;

/** "10 checkpoints, on Mondays. First: 89.0 kg" */
export const planDetail = (plan: Plan, notation: Notation): string => {
  const dates = checkpointDates(plan);
  const first = weightText(plannedKgOn(plan, dates[0]), notation);
  return `${counted(dates.length, 'checkpoint')}, ${rhythmText(plan)}. First: ${first}`;
};

export const isFastPlan = (plan: Plan): boolean =>
  Math.abs(plannedWeeklyKg(plan)) > plan.startWeightKg * FAST_SHARE_A_WEEK;
