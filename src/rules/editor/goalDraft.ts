import {isDecided} from '../goals/checkpoints';
import type {GoalReport} from '../goals/goalReport';
import {breakOn} from '../goals/planChanges';
import {
  hasWeighInDay,
  roundUpToCheckpoint,
  type Rhythm,
} from '../goals/schedule';
import type {Frequency, Goal, WeighIn} from '../records/records';
import {WEEK_DAYS, weekdayOf, type Day, type Weekday} from '../time/days';
import type {DailyWeight} from '../trend/trendFilter';
import {latestBetween, nearestTo} from '../weighIns/weighIns';
import {
  EMPTY_ENTRY,
  entryInUnit,
  entryOf,
  parseEntry,
  type WeightEntry,
} from '../weights/weightEntry';
import type {Unit} from '../weights/weights';
import {roundWeightText, type Notation} from '../weights/weightText';
import {dateAtPace, DEFAULT_PACE, type PaceChoice} from './paces';

/** The goal editor's form. */
export type GoalDraft = Notation & {
  name: string;
  startWeight: WeightEntry;
  startDate: Day;
  targetWeight: WeightEntry;
  /** A pace sets the target date, until the user picks a date. */
  end: {pace: PaceChoice} | {date: Day};
  frequency: Frequency;
  /** Null follows the start date. */
  weighInDay: Weekday | null;
  adaptive: boolean;
  countsNearbyDays: boolean;
  /** Where a pace counts from, for a goal with a past to keep. */
  restart: DailyWeight | null;
};

/** Shown until there are two weights to work a date out from. */
const PLACEHOLDER_DAYS = 12 * WEEK_DAYS;

const suggestedStart = (
  weighIns: WeighIn[],
  startDate: Day,
  notation: Notation,
): WeightEntry => {
  const nearest = nearestTo(weighIns, startDate);
  return nearest ? entryOf(nearest.weightKg, notation) : EMPTY_ENTRY;
};

/** The weigh-in that the start weight was filled in from, until the user types over it. */
export const startWeightSource = (
  draft: GoalDraft,
  weighIns: WeighIn[],
): WeighIn | undefined => {
  const nearest = nearestTo(weighIns, draft.startDate);
  return nearest?.weightKg === draft.startWeight.exactKg ? nearest : undefined;
};

/** A start weight that was only suggested follows the start date. */
export const withStartDate = (
  draft: GoalDraft,
  startDate: Day,
  weighIns: WeighIn[],
): GoalDraft => ({
  ...draft,
  startDate,
  startWeight: startWeightSource(draft, weighIns)
    ? suggestedStart(weighIns, startDate, draft)
    : draft.startWeight,
});

export const newDraft = (
  notation: Notation,
  today: Day,
  weighIns: WeighIn[],
): GoalDraft => ({
  ...notation,
  name: '',
  startWeight: suggestedStart(weighIns, today, notation),
  startDate: today,
  targetWeight: EMPTY_ENTRY,
  end: {pace: DEFAULT_PACE},
  frequency: 'weekly',
  weighInDay: null,
  adaptive: false,
  countsNearbyDays: false,
  restart: null,
});

export const defaultGoalName = (targetKg: number, notation: Notation): string =>
  `To ${roundWeightText(targetKg, notation)}`;

export const draftOf = (goal: Goal, decimalMark: string): GoalDraft => {
  const {
    name,
    unit,
    startDate,
    frequency,
    weighInDay,
    adaptive,
    countsNearbyDays,
  } = goal;
  const notation = {unit, decimalMark};
  return {
    ...notation,
    // A name that the app made follows the target.
    name: name === defaultGoalName(goal.targetWeightKg, notation) ? '' : name,
    startWeight: entryOf(goal.startWeightKg, notation),
    startDate,
    targetWeight: entryOf(goal.targetWeightKg, notation),
    end: {date: goal.targetDate},
    frequency,
    weighInDay,
    adaptive,
    countsNearbyDays,
    restart: null,
  };
};

/** Today or the end of a break, at the newest weigh-in, even one after the goal's end. */
export const restartOf = (
  {goal, checkpoints, asOf}: GoalReport,
  weighIns: WeighIn[],
): DailyWeight | null =>
  checkpoints.some(isDecided) || breakOn(goal, asOf)
    ? {
        day: breakOn(goal, asOf)?.resumeDay ?? asOf,
        kg:
          latestBetween(weighIns, goal.startDate, asOf)?.weightKg ??
          goal.startWeightKg,
      }
    : null;

/**
 * Converts the weights. In a new goal, a number that was typed before its unit
 * was chosen stays as it is, if it makes sense in that unit.
 */
export const draftInUnit = (
  draft: GoalDraft,
  unit: Unit,
  isNew: boolean,
): GoalDraft => ({
  ...draft,
  unit,
  startWeight: entryInUnit(draft.startWeight, draft, unit, isNew),
  targetWeight: entryInUnit(draft.targetWeight, draft, unit, isNew),
});

export const rhythmOf = (draft: GoalDraft): Rhythm => ({
  frequency: draft.frequency,
  weighInDay: draft.weighInDay ?? weekdayOf(draft.startDate),
});

export const targetDateOf = (draft: GoalDraft): Day => {
  if ('date' in draft.end) {
    return draft.end.date;
  }
  const day = draft.restart?.day ?? draft.startDate;
  const kg = draft.restart?.kg ?? parseEntry(draft.startWeight, draft).kg;
  const targetWeightKg = parseEntry(draft.targetWeight, draft).kg;
  return kg === null || targetWeightKg === null
    ? day + PLACEHOLDER_DAYS
    : dateAtPace(
        {...rhythmOf(draft), unit: draft.unit, targetWeightKg},
        {day, kg},
        draft.end.pace,
      );
};

/** The weigh-in day after a picked date that isn't one. */
export const weighInDayToOffer = (draft: GoalDraft): Day | null => {
  const {frequency, weighInDay} = rhythmOf(draft);
  return 'date' in draft.end &&
    hasWeighInDay(frequency) &&
    weekdayOf(draft.end.date) !== weighInDay
    ? roundUpToCheckpoint(
        {frequency, weighInDay},
        draft.restart?.day ?? draft.startDate,
        draft.end.date,
      )
    : null;
};
