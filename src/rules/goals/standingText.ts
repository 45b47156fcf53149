import {dayName, shortDate} from '../time/dateText';
import type {Day} from '../time/days';
import {differenceText, type Notation} from '../weights/weightText';
import {counted} from '../words';
import type {GoalReport} from './goalReport';
import {isLoss} from './plan';
import type {Standing} from './standing';

const NAMES = {
  'weigh-in': 'Weigh in',
  'on-track': 'On track',
  behind: 'Behind',
  'on-break': 'On a break',
  reached: 'Reached',
  ended: 'Ended',
};

const ON_TRACK_DESPITE_LATEST = {
  week: 'Your week averages close to plan',
  pace: 'Your pace is what you need',
  checkpoint: 'You hit your latest target',
};

export const standingName = (standing: Standing): string =>
  standing.kind === 'waiting'
    ? `Starts in ${counted(standing.days, 'day')}`
    : NAMES[standing.kind];

/** An adaptive goal's chart shows its moved targets, and the margin isn't from those. */
const marginText = (
  marginKg: number,
  {goal}: GoalReport,
  notation: Notation,
): string => {
  const plan = goal.adaptive ? 'original plan' : 'plan';
  return marginKg === 0
    ? `Right on ${plan}`
    : `${differenceText(marginKg, notation)} ${marginKg > 0 ? 'ahead of' : 'behind'} ${plan}`;
};

/** "Reached on 21 Aug", with the distance if the weight has drifted back. */
const reachedText = (
  day: Day,
  {goal, figures}: GoalReport,
  today: Day,
  notation: Notation,
): string => {
  const reached = `Reached on ${shortDate(day, today)}`;
  const side = isLoss(goal) ? 'above' : 'below';
  return figures.toGoKg > 0
    ? `${reached} · now ${differenceText(figures.toGoKg, notation)} ${side}`
    : reached;
};

/** The line beside the badge. */
export const standingReason = (
  report: GoalReport,
  today: Day,
  notation: Notation,
): string => {
  const {standing} = report;
  switch (standing.kind) {
    case 'waiting':
      return 'Weigh-ins count from the start date';
    case 'weigh-in':
      return standing.daysSinceLast === null
        ? 'Log a weight to see where you stand'
        : `Last weighed ${counted(standing.daysSinceLast, 'day')} ago`;
    case 'on-track':
      return standing.by === 'latest'
        ? marginText(standing.marginKg, report, notation)
        : ON_TRACK_DESPITE_LATEST[standing.by];
    case 'behind':
      return marginText(standing.marginKg, report, notation);
    case 'reached':
      return reachedText(standing.day, report, today, notation);
    case 'on-break':
      return `Back on ${dayName(standing.returnDay, today)}`;
    case 'ended':
      return 'The target date has passed';
  }
};
