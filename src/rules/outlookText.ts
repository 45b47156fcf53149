import {shortDate} from './dateText';
import type {Day} from './days';
import type {Arrival, Outlook} from './outlook';
import type {Goal} from './records';
import {weightPairText, weightText, type Notation} from './weightText';

const NO_FORECAST = {
  'too-little': 'A few more weigh-ins will show your trend and where it leads.',
  stale: 'Your last weigh-in is too old to forecast from. Log one to catch up.',
};

const NO_ARRIVAL = {
  there: 'Your trend has reached the target.',
  'wrong-way': 'Your trend isn’t heading towards the target just now.',
  'too-far': 'At this rate, the target is too far off to put a date on.',
};

const arrivalText = (arrival: Arrival, target: string, today: Day): string =>
  typeof arrival === 'number'
    ? `If this trend holds, you reach ${target} around ${shortDate(arrival, today)}.`
    : NO_ARRIVAL[arrival];

export const outlookText = (
  outlook: Outlook,
  goal: Goal,
  today: Day,
  notation: Notation,
): {title: string; lines: string[]} => {
  if (outlook.kind !== 'known') {
    return {title: 'No forecast yet', lines: [NO_FORECAST[outlook.kind]]};
  }
  const {lowKg, highKg} = outlook.onTargetDate;
  const range = weightPairText(lowKg, 'to', highKg, notation);
  return {
    title: `Trend ${weightText(outlook.trend.kg, notation)}`,
    lines: [
      `Likely ${range} on ${shortDate(goal.targetDate, today)} (80% chance).`,
      arrivalText(
        outlook.arrival,
        weightText(goal.targetWeightKg, notation),
        today,
      ),
    ],
  };
};
