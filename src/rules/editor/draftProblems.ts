import type {GoalChoices} from '../goals/planChanges';
import {
  sameWeightProblem,
  startDateProblem,
  targetDateProblem,
} from '../goals/planProblems';
import {LONGEST_NAME} from '../records/records';
import {parseEntry} from '../weights/weightEntry';
import {
  defaultGoalName,
  rhythmOf,
  targetDateOf,
  type GoalDraft,
} from './goalDraft';

const FIELD_NAMES = {
  startWeight: 'Start weight',
  targetWeight: 'Target weight',
  startDate: 'Start date',
  targetDate: 'Target date',
};

type DraftField = keyof typeof FIELD_NAMES;

export type DraftProblems = Partial<Record<DraftField, string | null>>;

export const draftProblems = (draft: GoalDraft): DraftProblems => {
  const start = parseEntry(draft.startWeight, draft);
  const target = parseEntry(draft.targetWeight, draft);
  const startDate = startDateProblem(draft.startDate);
  return {
    startWeight: start.problem,
    targetWeight:
      start.kg === null || target.kg === null
        ? target.problem
        : sameWeightProblem(start.kg, target.kg, draft.unit),
    startDate,
    targetDate: startDate
      ? null
      : targetDateProblem({...draft, targetDate: targetDateOf(draft)}),
  };
};

/** Every problem with its field's name, for a screen reader. Empty if there are none. */
export const problemSummary = (problems: DraftProblems): string =>
  (Object.keys(FIELD_NAMES) as DraftField[])
    .filter(field => problems[field])
    .map(field => `${FIELD_NAMES[field]}: ${problems[field]}.`)
    .join(' ');

/** Null until the weights and dates are valid. */
export const choicesOf = (draft: GoalDraft): GoalChoices | null => {
  const startWeightKg = parseEntry(draft.startWeight, draft).kg;
  const targetWeightKg = parseEntry(draft.targetWeight, draft).kg;
  if (
    startWeightKg === null ||
    targetWeightKg === null ||
    problemSummary(draftProblems(draft))
  ) {
    return null;
  }
  const {startDate, unit, adaptive, countsNearbyDays} = draft;
  return {
    name:
      draft.name.trim().slice(0, LONGEST_NAME) ||
      defaultGoalName(targetWeightKg, draft),
    startWeightKg,
    startDate,
    targetWeightKg,
    targetDate: targetDateOf(draft),
    ...rhythmOf(draft),
    unit,
    adaptive,
    countsNearbyDays,
  };
};
