import {mean} from '../numbers';
import type {WeighIn} from '../records/records';
import {firstOfMonth, firstOfWeek} from '../time/calendar';
import {dayOf, monthsAfter, WEEK_DAYS, type Day} from '../time/days';
import {dailyWeights} from '../trend/trend';
import {latestBetween, weighInsBetween} from './weighIns';

export type PeriodKind = 'week' | 'month';

type Days = {first: Day; last: Day};

/** A week or a month that has weigh-ins. */
export type Period = Days & {
  id: string;
  kind: PeriodKind;
  /** The mean of its days' first weigh-ins. */
  averageKg: number;
  /** The average of the last period before it that has one. */
  previousKg: number | null;
  loggedDays: number;
};

type PeriodOptions = {kind: PeriodKind; country: string; today: Day};

const daysAround = (day: Day, {kind, country}: PeriodOptions): Days => {
  if (kind === 'week') {
    const first = firstOfWeek(day, country);
    return {first, last: first + WEEK_DAYS - 1};
  }
  const first = firstOfMonth(day);
  return {first, last: monthsAfter(first, 1) - 1};
};

/** The period of the latest weigh-in through a day. */
const latestPeriod = (
  weighIns: WeighIn[],
  through: Day,
  options: PeriodOptions,
): Omit<Period, 'previousKg'> | undefined => {
  const {kind, today} = options;
  const latest = latestBetween(weighIns, -Infinity, Math.min(through, today));
  if (!latest) {
    return undefined;
  }
  const {first, last} = daysAround(dayOf(latest), options);
  const weights = dailyWeights(
    weighInsBetween(weighIns, first, Math.min(last, today)),
  );
  return {
    id: `${kind}-${first}`,
    kind,
    first,
    last,
    averageKg: mean(weights.map(({kg}) => kg)),
    loggedDays: weights.length,
  };
};

/**
 * The periods that touch some days, newest first. Each is averaged whole, up to
 * today, so that its figures are the same whichever days are asked for.
 */
export const periodsTouching = (
  weighIns: WeighIn[],
  days: Days,
  options: PeriodOptions,
): Period[] => {
  const periods: Period[] = [];
  let period = latestPeriod(weighIns, days.last, options);
  while (period && period.last >= days.first) {
    const previous = latestPeriod(weighIns, period.first - 1, options);
    periods.push({...period, previousKg: previous?.averageKg ?? null});
    period = previous;
  }
  return periods;
};
