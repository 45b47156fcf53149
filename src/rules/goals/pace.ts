import {mean, sum} from '../numbers';
import type {WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Day} from '../time/days';
import {weighInsBetween} from '../weighIns/weighIns';
import type {Leg} from './legs';
import {meetsTarget} from './plan';

export const PACE_WINDOW_DAYS = 14;
const QUICK_SHARE_A_WEEK = 0.015;

export const QUICK_PACE_TEXT = {
  title: 'That is a quick pace',
  message:
    'It is more than 1.5% of your weight a week. A later date may be easier to keep to.',
};

export const isQuickPace = (weeklyKg: number, bodyKg: number): boolean =>
  Math.abs(weeklyKg) > bodyKg * QUICK_SHARE_A_WEEK;

/** Kilograms a week, from a straight-line fit. Null without readings on two days. */
export const actualPace = (weighIns: WeighIn[], today: Day): number | null => {
  const recent = weighInsBetween(weighIns, today - PACE_WINDOW_DAYS, today);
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
  leg: Leg,
  currentKg: number,
  today: Day,
): number | null => {
  const days = leg.targetDate - Math.max(today, leg.origin.day);
  return days <= 0 || meetsTarget(leg, currentKg, leg.targetWeightKg)
    ? null
    : ((leg.targetWeightKg - currentKg) / days) * WEEK_DAYS;
};
