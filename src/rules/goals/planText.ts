import {formatDay, fullDate} from '../time/dateText';
import {weekdayOnOrAfter} from '../time/days';
import {kgOfTenths, shownTenths} from '../weights/weights';
import {
  smallWeightText,
  weightText,
  type Notation,
} from '../weights/weightText';
import {counted} from '../words';
import {plannedKgOn, plannedWeeklyKg, type Leg} from './legs';
import {isLoss} from './plan';
import {scheduleDates} from './schedule';

const rhythmText = ({frequency, weighInDay}: Leg): string => {
  const weekday = formatDay(weekdayOnOrAfter(0, weighInDay), 'EEEE');
  return {
    daily: 'one a day',
    '3d': 'every 3 days',
    weekly: `on ${weekday}s`,
    '2w': `every other ${weekday}`,
    monthly: 'one a month',
  }[frequency];
};

const weeklyChangeText = (leg: Leg, notation: Notation): string => {
  const weeklyKg = Math.abs(plannedWeeklyKg(leg));
  return shownTenths(weeklyKg, leg.unit) === 0
    ? `under ${smallWeightText(kgOfTenths(1, leg.unit), notation)}`
    : smallWeightText(weeklyKg, notation);
};

/** "Lose 1.0 kg a week". A chosen pace is quoted, since 0.25 would round to 0.3. */
export const planHeadline = (
  leg: Leg,
  notation: Notation,
  chosenPace?: string,
): string =>
  `${isLoss(leg) ? 'Lose' : 'Gain'} ${chosenPace ?? weeklyChangeText(leg, notation)} a week`;

/** "10 checkpoints, on Mondays. First: 89.0 kg" */
export const planDetail = (leg: Leg, notation: Notation): string => {
  const dates = scheduleDates(leg, leg.origin.day, leg.targetDate);
  const first = weightText(plannedKgOn(leg, dates[0]), notation);
  const restart =
    leg.origin.day > leg.startDate
      ? `From ${weightText(leg.origin.kg, notation)} on ${fullDate(leg.origin.day)}: `
      : '';
  return `${restart}${counted(dates.length, 'checkpoint')}, ${rhythmText(leg)}. First: ${first}`;
};
