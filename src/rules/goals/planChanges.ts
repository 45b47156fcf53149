import {sum} from '../numbers';
import {newArchivable} from '../records/archiving';
import type {Goal, Plan, PlanChange, Terms} from '../records/records';
import {dayOf, type Day, type Moment} from '../time/days';

/** What the user decides about a goal. */
export type GoalChoices = Plan & Pick<Goal, 'name'>;

/** Changing one of these draws a new line. */
const LINE_TERMS = [
  'targetWeightKg',
  'targetDate',
  'frequency',
  'weighInDay',
] as const;
const SWITCHES = ['unit', 'adaptive', 'countsNearbyDays'] as const;

const termsOf = (terms: Terms): Terms => ({
  targetWeightKg: terms.targetWeightKg,
  targetDate: terms.targetDate,
  frequency: terms.frequency,
  weighInDay: terms.weighInDay,
  unit: terms.unit,
  adaptive: terms.adaptive,
  countsNearbyDays: terms.countsNearbyDays,
});

export const needsNewLine = (old: Terms, edited: Terms): boolean =>
  LINE_TERMS.some(term => old[term] !== edited[term]);

export const haveTermsChanged = (old: Terms, edited: Terms): boolean =>
  needsNewLine(old, edited) ||
  SWITCHES.some(term => old[term] !== edited[term]);

export const newGoal = (
  id: string,
  choices: GoalChoices,
  now: number,
): Goal => ({
  ...choices,
  ...newArchivable(id, now),
  changes: [],
  nearbyDaysOffered: choices.countsNearbyDays,
});

const withChoices = (goal: Goal, choices: Partial<GoalChoices>): Goal => {
  const edited = {...goal, ...choices};
  return {
    ...edited,
    changes: goal.changes.filter(
      ({day, before}) =>
        day >= edited.startDate && before.targetDate > edited.startDate,
    ),
    nearbyDaysOffered: goal.nearbyDaysOffered || edited.countsNearbyDays,
  };
};

/** The goal's changes, with one more that ends its current leg now. */
export const changesEndingLeg = (
  goal: Goal,
  kind: PlanChange['kind'],
  now: Moment,
  resumeDay = dayOf(now),
): PlanChange[] => {
  const day = dayOf(now);
  // A clock that was once ahead can leave changes dated after today.
  const inOrder = goal.changes.map(change =>
    change.day > day ? {...change, day, resumeDay: day} : change,
  );
  return [
    ...inOrder,
    {kind, day, before: termsOf(goal), resumeDay, madeAt: now.takenAt},
  ];
};

/** Checkpoints up to today keep the terms that they had. */
export const changeFromToday = (
  goal: Goal,
  choices: Partial<GoalChoices>,
  now: Moment,
): Goal => {
  const edited = {...goal, ...choices};
  const hasLegBegun = dayOf(now) > goal.startDate && !breakOn(goal, dayOf(now));
  if (!hasLegBegun || !haveTermsChanged(goal, edited)) {
    return withChoices(goal, choices);
  }
  const kind = needsNewLine(goal, edited) ? 'replan' : 'switch';
  return withChoices(
    {...goal, changes: changesEndingLeg(goal, kind, now)},
    choices,
  );
};

/** One set of terms throughout. Before each break, the end was sooner by the breaks still to come. */
const breaksAlone = (goal: Goal): PlanChange[] =>
  goal.changes
    .filter(
      ({kind, resumeDay}) => kind === 'break' && resumeDay < goal.targetDate,
    )
    .map((change, index, breaks) => {
      const daysOff = sum(
        breaks.slice(index).map(({day, resumeDay}) => resumeDay - day),
      );
      return {
        ...change,
        before: {...termsOf(goal), targetDate: goal.targetDate - daysOff},
      };
    });

const withSwitchesOnEveryLeg = (old: Terms, edited: Goal): PlanChange[] => {
  const switched = Object.fromEntries(
    SWITCHES.filter(term => old[term] !== edited[term]).map(term => [
      term,
      edited[term],
    ]),
  );
  return edited.changes.map(change => ({
    ...change,
    before: {...change.before, ...switched},
  }));
};

/** As if the goal had been made this way. */
export const changeFromStart = (
  goal: Goal,
  choices: Partial<GoalChoices>,
): Goal => {
  const edited = withChoices(goal, choices);
  return {
    ...edited,
    changes: needsNewLine(goal, edited)
      ? breaksAlone(edited)
      : withSwitchesOnEveryLeg(goal, edited),
  };
};

export const breakOn = (goal: Goal, today: Day): PlanChange | undefined =>
  goal.changes.find(({day, resumeDay}) => day <= today && today < resumeDay);
