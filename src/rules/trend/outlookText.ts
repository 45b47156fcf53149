import type {GoalReport} from '../goals/goalReport';
import {shortDate} from '../time/dateText';
import type {Day} from '../time/days';
import {weightPairText, weightText, type Notation} from '../weights/weightText';
import type {Arrival} from './arrival';
import type {Forecast} from './forecast';
import type {Outlook} from './outlook';

const NO_FORECAST = {
  'too-little': {
    title: 'No forecast yet',
    lines: ['A few more weigh-ins will show your trend and where it leads.'],
  },
  stale: {
    title: 'Your forecast is out of date',
    lines: ['Log a weight to bring it back.'],
  },
  unconfirmed: {
    title: 'That reading was a surprise',
    lines: ['Your next weigh-in will tell whether the trend has changed.'],
  },
};

const NO_ARRIVAL = {
  there: 'Your trend has reached the target.',
  'too-soon': 'A fortnight of this goal’s weigh-ins will give an arrival date.',
  'wrong-way': 'Your trend isn’t heading towards the target just now.',
  'too-far': 'At this rate, the target is too far off to put a date on.',
};

const likelyText = (
  likely: Forecast | null,
  date: string,
  notation: Notation,
): string =>
  likely
    ? `Likely ${weightPairText(likely.lowKg, 'to', likely.highKg, notation)} on ${date} (80% chance).`
    : `${date} is too far off to give a likely weight.`;

const arrivalText = (arrival: Arrival, today: Day): string =>
  typeof arrival === 'number'
    ? `Most trends slow, but if this one holds you reach your target around ${shortDate(arrival, today)}.`
    : NO_ARRIVAL[arrival];

export const outlookText = (
  outlook: Outlook,
  {goal, figures}: GoalReport,
  today: Day,
  notation: Notation,
): {title: string; lines: string[]} =>
  outlook.kind === 'known'
    ? {
        title: `Trend ${weightText(outlook.trend.kg, notation)}`,
        lines: [
          likelyText(
            outlook.likely,
            shortDate(goal.targetDate, today),
            notation,
          ),
          figures.reachedOn !== null ? '' : arrivalText(outlook.arrival, today),
        ],
      }
    : NO_FORECAST[outlook.kind];
