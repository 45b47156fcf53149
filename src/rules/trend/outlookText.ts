import type {GoalReport} from '../goals/goalReport';
import {isLoss} from '../goals/plan';
import {shortDate} from '../time/dateText';
import {WEEK_DAYS, type Day} from '../time/days';
import {weightPairText, weightText, type Notation} from '../weights/weightText';
import type {Outlook} from './outlook';

const NO_FORECAST = {
  'too-little': 'A few more weigh-ins will show your trend and where it leads.',
  stale: 'Log a weight to bring your forecast up to date.',
  unconfirmed:
    'That weight was a surprise. Your next one will tell whether the trend has changed.',
};

const WEEK_WORDS = ['no', 'one', 'two', 'three', 'four'];

/** An arrival this little after the target date is as good as on time. */
const ON_TIME_DAYS = WEEK_DAYS;

/** Later than this, an arrival and an On track badge can't both be believed. */
const FAR_TOO_LATE_DAYS = 3 * WEEK_DAYS;

/** Where the date and the badge would seem to differ, it says how both are true. */
const arrivalSentence = (
  day: Day,
  rate: string,
  {goal, standing, asOf}: GoalReport,
  notation: Notation,
): string => {
  const sentence = `At ${rate}, you reach ${weightText(goal.targetWeightKg, notation)} around ${shortDate(day, asOf)}.`;
  if (standing.kind === 'on-track' && day > goal.targetDate + ON_TIME_DAYS) {
    if (standing.by === 'pace') {
      return `You have sped up. Your last two weeks were quicker than ${rate}.`;
    }
    return day > goal.targetDate + FAR_TOO_LATE_DAYS
      ? `You are on track for now. The weeks ahead ask for more than ${rate}.`
      : `${sentence} Staying on track will take a little more.`;
  }
  return standing.kind === 'behind' && day <= goal.targetDate
    ? `You are catching up. ${sentence}`
    : sentence;
};

/** The sentence about the future. */
export const outlookSentence = (
  outlook: Outlook,
  report: GoalReport,
  notation: Notation,
): string => {
  if (outlook.kind !== 'known') {
    return NO_FORECAST[outlook.kind];
  }
  const rate = `your rate over the last ${WEEK_WORDS[outlook.weeks]} weeks`;
  switch (outlook.arrival) {
    case 'there':
      return 'Your trend has reached the target.';
    case 'too-soon':
      return 'A fortnight of weigh-ins will give an arrival date.';
    case 'wrong-way':
      return `Your weight has gone ${isLoss(report.goal) ? 'up' : 'down'} over the last two weeks. That happens, and a date will show again when it turns.`;
    case 'unsettled':
      return 'Your weight has been up and down over the last two weeks. A date will show again when it settles.';
    case 'level':
      return 'Your trend has been level for the last three weeks. A plateau is normal, and a date will show again when it moves.';
    case 'too-far':
      return `At ${rate}, the target is too far off to put a date on.`;
    default:
      return arrivalSentence(outlook.arrival, rate, report, notation);
  }
};

/** "Trend 85.4 kg. Likely 79.6 to 83.0 kg on 15 Mar." */
export const outlookDetail = (
  outlook: Outlook,
  today: Day,
  notation: Notation,
): string => {
  if (outlook.kind !== 'known') {
    return '';
  }
  const {trend, likely} = outlook;
  const range = likely
    ? ` Likely ${weightPairText(likely.lowKg, 'to', likely.highKg, notation)} on ${shortDate(likely.day, today)}.`
    : '';
  return `Trend ${weightText(trend.kg, notation)}.${range}`;
};
