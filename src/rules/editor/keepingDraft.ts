import {startDateProblem} from '../goals/planProblems';
import {judgedWeight} from '../keeping/judgedWeights';
import {DEFAULT_MARGIN, marginsIn, type KeepingChoices} from '../keeping/range';
import type {KeptWeight, WeighIn} from '../records/records';
import type {Day} from '../time/days';
import {
  EMPTY_ENTRY,
  entryOf,
  parseEntry,
  type WeightEntry,
} from '../weights/weightEntry';
import {kgOf, shownTenths} from '../weights/weights';
import type {Notation} from '../weights/weightText';

/** The editor's form for a kept weight. */
export type KeepingDraft = Notation & {
  weight: WeightEntry;
  /** A place among the margins on offer, so that it carries over to another unit. */
  margin: number;
  startDate: Day;
};

export const newKeepingDraft = (
  notation: Notation,
  today: Day,
  weighIns: WeighIn[],
): KeepingDraft => {
  const current = judgedWeight(weighIns, today);
  return {
    ...notation,
    weight: current ? entryOf(current.kg, notation) : EMPTY_ENTRY,
    margin: DEFAULT_MARGIN,
    startDate: today,
  };
};

export const keepingDraftOf = (
  {weightKg, marginKg, unit, startDate}: KeptWeight,
  decimalMark: string,
): KeepingDraft => ({
  unit,
  decimalMark,
  weight: entryOf(weightKg, {unit, decimalMark}),
  margin: Math.max(
    0,
    marginsIn(unit).indexOf(shownTenths(marginKg, unit) / 10),
  ),
  startDate,
});

/** Null until the form is valid. */
export const keepingChoicesOf = (
  draft: KeepingDraft,
): KeepingChoices | null => {
  const {unit, margin, startDate} = draft;
  const weightKg = parseEntry(draft.weight, draft).kg;
  return weightKg === null || startDateProblem(startDate)
    ? null
    : {
        weightKg,
        marginKg: kgOf(marginsIn(unit)[margin], unit),
        unit,
        startDate,
      };
};
