import {differenceText, weightText, type Notation} from '../weights/weightText';
import {counted} from '../words';
import {tallyText} from './checkpointText';
import type {GoalReport} from './goalReport';
import type {Standing} from './standing';

const NAMES = {
  'weigh-in': 'Weigh in',
  'on-track': 'On track',
  behind: 'Behind',
  reached: 'Reached',
  ended: 'Ended',
};

const ON_TRACK_DESPITE_LATEST = {
  week: 'Your week averages close to plan',
  pace: 'Your pace will get you there',
};

export const standingName = (standing: Standing): string =>
  standing.kind === 'waiting'
    ? `Starts in ${counted(standing.days, 'day')}`
    : NAMES[standing.kind];

const marginText = (marginKg: number, notation: Notation): string =>
  marginKg === 0
    ? 'Right on plan'
    : `${differenceText(marginKg, notation)} ${marginKg > 0 ? 'ahead of' : 'behind'} plan`;

/** The line beside the badge. */
export const standingReason = (
  standing: Standing,
  notation: Notation,
): string => {
  switch (standing.kind) {
    case 'waiting':
      return 'Weigh-ins count from the start date';
    case 'weigh-in':
      return standing.daysSinceLast === null
        ? 'Log a weight to see where you stand'
        : `Last weighed ${counted(standing.daysSinceLast, 'day')} ago`;
    case 'on-track':
      return standing.by === 'latest'
        ? marginText(standing.marginKg, notation)
        : ON_TRACK_DESPITE_LATEST[standing.by];
    case 'behind':
      return marginText(standing.marginKg, notation);
    case 'reached':
      return 'You made it. Well done!';
    case 'ended':
      return 'The target date has passed';
  }
};

/** "8 hit · 2 missed. Last weight 80.4 kg." */
export const endingDetail = (
  {checkpoints, figures}: GoalReport,
  notation: Notation,
): string => {
  const lastWeight = figures.latest
    ? `Last weight ${weightText(figures.currentKg, notation)}.`
    : 'No weigh-ins.';
  const wasOnlyUnweighed =
    figures.isReached && checkpoints.at(-1)?.actualKg === null;
  const comfort = wasOnlyUnweighed
    ? 'You reached your target, but the last day has no weigh-in. '
    : '';
  return `${comfort}${tallyText(checkpoints)}. ${lastWeight}`;
};
