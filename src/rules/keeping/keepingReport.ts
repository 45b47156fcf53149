import {partitionPoint} from '../lists';
import {dayFor, weighInsFor} from '../records/archiving';
import type {KeptWeight, WeighIn} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {judgedWeight, judgedWeights, type JudgedWeight} from './judgedWeights';
import {positionIn, rangeOn, weekStartOf, type Position} from './range';

/** A week that has a weigh-in, judged by its last. */
export type KeptWeek = JudgedWeight & {start: Day; position: Position};

export type KeepingStatus = Position | 'weigh-in';

/** A kept weight with everything that the screens say about it. */
export type KeepingReport = {
  kept: KeptWeight;
  /** Today, or the day on which it was archived. */
  asOf: Day;
  weighIns: WeighIn[];
  current: JudgedWeight | undefined;
  status: KeepingStatus;
  /** The weeks from `firstDay`, newest first. */
  firstDay: Day;
  weeks: KeptWeek[];
  needsGoalBack: boolean;
};

/** The tally is of the last year, so that it says how things are now. */
const TALLIED_WEEKS = 52;
const STALE_AFTER_DAYS = 2 * WEEK_DAYS;

/** Newest first. */
export const weeksOf = (kept: KeptWeight, days: JudgedWeight[]): KeptWeek[] => {
  const weeks: KeptWeek[] = [];
  let start = Infinity;
  for (let index = days.length - 1; index >= 0; index--) {
    const {day, kg} = days[index];
    if (day < start) {
      start = weekStartOf(kept, day);
      weeks.push({
        ...days[index],
        start,
        position: positionIn(rangeOn(kept, day), kg),
      });
    }
  }
  return weeks;
};

const isOutsideSince = (
  kept: KeptWeight,
  days: JudgedWeight[],
  since: Day,
): boolean => {
  const first = partitionPoint(days, ({day}) => day <= since) - 1;
  return (
    first >= 0 &&
    days
      .slice(first)
      .every(({day, kg}) => positionIn(rangeOn(kept, day), kg) !== 'in-range')
  );
};

export const keepingReport = (
  kept: KeptWeight,
  allWeighIns: WeighIn[],
  today: Day,
): KeepingReport => {
  const asOf = dayFor(kept, today);
  const weighIns = weighInsFor(kept, allWeighIns);
  const firstDay = Math.max(
    kept.startDate,
    weekStartOf(kept, asOf) - (TALLIED_WEEKS - 1) * WEEK_DAYS,
  );
  const days = judgedWeights(weighIns, firstDay, asOf);
  const current = judgedWeight(weighIns, asOf);
  const status =
    current && asOf - current.day < STALE_AFTER_DAYS
      ? positionIn(kept, current.kg)
      : 'weigh-in';
  const isOutside = status === 'above' || status === 'below';
  return {
    kept,
    asOf,
    weighIns,
    current,
    status,
    firstDay,
    weeks: weeksOf(kept, days),
    needsGoalBack: isOutside && isOutsideSince(kept, days, asOf - WEEK_DAYS),
  };
};

export const countInRange = (weeks: KeptWeek[]): number =>
  weeks.filter(({position}) => position === 'in-range').length;
