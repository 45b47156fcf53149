import {
  LONGEST_NAME,
  type Frequency,
  type Goal,
  type Plan,
  type WeighIn,
} from '../records/records';
import {fullDate} from '../time/dateText';
import {WEEK_DAYS, type Day} from '../time/days';
import {nearestTo} from '../weighIns/weighIns';
import {
  EMPTY_ENTRY,
  entryOf,
  parseEntry,
  type WeightEntry,
} from '../weights/weightEntry';
import {shownChangeKg, type Unit} from '../weights/weights';
import type {Notation} from '../weights/weightText';
import {earliestTargetDate, latestTargetDate} from './plan';

/** The goal editor's form. */
export type GoalDraft = Notation & {
  name: string;
  startWeight: WeightEntry;
  startDate: Day;
  targetWeight: WeightEntry;
  targetDate: Day;
  frequency: Frequency;
  adaptive: boolean;
};

/** What the user decides about a goal. */
export type GoalChoices = Plan & Pick<Goal, 'name' | 'adaptive'>;

export type DraftProblems = Record<
  'name' | 'startWeight' | 'targetWeight' | 'targetDate',
  string | null
>;

const SUGGESTED_DAYS = 12 * WEEK_DAYS;

const suggestedStart = (
  weighIns: WeighIn[],
  startDate: Day,
  notation: Notation,
): WeightEntry => {
  const nearest = nearestTo(weighIns, startDate);
  return nearest ? entryOf(nearest.weightKg, notation) : EMPTY_ENTRY;
};

/** A start weight that was only suggested follows the start date. */
export const withStartDate = (
  draft: GoalDraft,
  startDate: Day,
  weighIns: WeighIn[],
): GoalDraft => {
  const {exactKg} = draft.startWeight;
  const wasSuggested =
    exactKg !== null &&
    exactKg === suggestedStart(weighIns, draft.startDate, draft).exactKg;
  const startWeight = wasSuggested
    ? suggestedStart(weighIns, startDate, draft)
    : draft.startWeight;
  return {...draft, startDate, startWeight};
};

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
  targetDate: today + SUGGESTED_DAYS,
  frequency: 'weekly',
  adaptive: false,
});

export const draftOf = (goal: Goal, decimalMark: string): GoalDraft => {
  const {name, unit, startDate, targetDate, frequency, adaptive} = goal;
  return {
    name,
    unit,
    decimalMark,
    startWeight: entryOf(goal.startWeightKg, {unit, decimalMark}),
    startDate,
    targetWeight: entryOf(goal.targetWeightKg, {unit, decimalMark}),
    targetDate,
    frequency,
    adaptive,
  };
};

/** Converts the weights that are valid, and leaves any other text as typed. */
export const draftInUnit = (draft: GoalDraft, unit: Unit): GoalDraft => {
  const convert = (entry: WeightEntry): WeightEntry => {
    const {kg} = parseEntry(entry, draft);
    return kg === null ? entry : entryOf(kg, {...draft, unit});
  };
  return {
    ...draft,
    unit,
    startWeight: convert(draft.startWeight),
    targetWeight: convert(draft.targetWeight),
  };
};

const targetWeightProblem = (draft: GoalDraft): string | null => {
  const start = parseEntry(draft.startWeight, draft);
  const target = parseEntry(draft.targetWeight, draft);
  const isSame =
    start.kg !== null &&
    target.kg !== null &&
    shownChangeKg(start.kg, target.kg, draft.unit) === 0;
  return isSame ? 'The target must differ from the start' : target.problem;
};

const targetDateProblem = (draft: GoalDraft): string | null => {
  const earliest = earliestTargetDate(draft.startDate, draft.frequency);
  if (draft.targetDate < earliest) {
    return `Pick ${fullDate(earliest)} or later, to fit one checkpoint`;
  }
  return draft.targetDate > latestTargetDate(draft.startDate)
    ? 'A goal lasts ten years at most'
    : null;
};

export const draftProblems = (draft: GoalDraft): DraftProblems => ({
  name: draft.name.trim() === '' ? 'Give this goal a name' : null,
  startWeight: parseEntry(draft.startWeight, draft).problem,
  targetWeight: targetWeightProblem(draft),
  targetDate: targetDateProblem(draft),
});

const FIELD_NAMES = [
  ['name', 'Name'],
  ['startWeight', 'Start weight'],
  ['targetWeight', 'Target weight'],
  ['targetDate', 'Target date'],
] as const;

/** Every problem with its field's name, for a screen reader. */
export const problemSummary = (draft: GoalDraft): string => {
  const problems = draftProblems(draft);
  const sentences = FIELD_NAMES.filter(([field]) => problems[field]).map(
    ([field, name]) => `${name}: ${problems[field]}.`,
  );
  return sentences.join(' ');
};

/** Null until the weights and dates are valid. The name isn't needed yet. */
export const planOf = (draft: GoalDraft): Plan | null => {
  const startWeightKg = parseEntry(draft.startWeight, draft).kg;
  const targetWeightKg = parseEntry(draft.targetWeight, draft).kg;
  const problem = targetWeightProblem(draft) ?? targetDateProblem(draft);
  if (startWeightKg === null || targetWeightKg === null || problem) {
    return null;
  }
  const {startDate, targetDate, frequency, unit} = draft;
  return {
    startWeightKg,
    startDate,
    targetWeightKg,
    targetDate,
    frequency,
    unit,
  };
};

export const choicesOf = (draft: GoalDraft): GoalChoices | null => {
  const plan = planOf(draft);
  const name = draft.name.trim().slice(0, LONGEST_NAME);
  return plan && name ? {...plan, name, adaptive: draft.adaptive} : null;
};

/** Turning adaptive mode on notes the day, so that earlier checkpoints keep their targets. */
export const editedGoal = (
  goal: Goal,
  changes: Partial<GoalChoices>,
  today: Day,
): Goal => {
  const edited = {...goal, ...changes};
  return edited.adaptive === goal.adaptive
    ? edited
    : {...edited, adaptiveSince: edited.adaptive ? today : null};
};
