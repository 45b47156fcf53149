import type {GoalReport} from '../goals/goalReport';
import {towardsGoal} from '../goals/plan';
import type {KeptWeight, WeightRange} from '../records/records';
import {WEEK_DAYS, type Day} from '../time/days';
import {kgOf, kgOfTenths, shownTenths, type Unit} from '../weights/weights';

export type Position = 'in-range' | 'above' | 'below';

/** What the user decides about a kept weight. */
export type KeepingChoices = WeightRange & Pick<KeptWeight, 'startDate'>;

/** The margins on offer, in kilograms or pounds. */
export const marginsIn = (unit: Unit): number[] =>
  unit === 'kg' ? [1, 1.5, 2, 3] : [2, 3, 4, 6];

/** A place among those. */
export const DEFAULT_MARGIN = 1;

export const positionIn = (
  {weightKg, marginKg, unit}: WeightRange,
  kg: number,
): Position => {
  const tenthsOver = shownTenths(kg, unit) - shownTenths(weightKg, unit);
  if (Math.abs(tenthsOver) <= shownTenths(marginKg, unit)) {
    return 'in-range';
  }
  return tenthsOver > 0 ? 'above' : 'below';
};

export const rangeOn = (kept: KeptWeight, day: Day): WeightRange =>
  kept.earlierRanges.find(({through}) => day <= through) ?? kept;

/** A kept weight's weeks count from its start date. */
export const weekStartOf = ({startDate}: KeepingChoices, day: Day): Day =>
  startDate + Math.floor((day - startDate) / WEEK_DAYS) * WEEK_DAYS;

/** A new range applies from this week. Past weeks keep the one that they had. */
export const editKeptWeight = (
  kept: KeptWeight,
  choices: KeepingChoices,
  today: Day,
): KeptWeight => {
  const through = weekStartOf(choices, today) - 1;
  const {weightKg, marginKg, unit} = rangeOn(kept, through);
  const older = kept.earlierRanges.filter(range => range.through < through);
  const isSame = weightKg === choices.weightKg && marginKg === choices.marginKg;
  const hasPast = through >= Math.max(kept.startDate, choices.startDate);
  return {
    ...kept,
    ...choices,
    earlierRanges:
      hasPast && !isSame
        ? [...older, {weightKg, marginKg, unit, through}]
        : older,
  };
};

/** What to keep after a goal: a target that was reached, unless the weight has gone well past it. */
export const rangeAfterGoal = (
  {goal, figures}: GoalReport,
  currentKg: number,
): WeightRange => {
  const {unit, targetWeightKg} = goal;
  const marginKg = kgOf(marginsIn(unit)[DEFAULT_MARGIN], unit);
  const keepsTarget =
    figures.reachedOn !== null &&
    towardsGoal(goal, currentKg - targetWeightKg) <= marginKg;
  return {
    weightKg: keepsTarget
      ? targetWeightKg
      : kgOfTenths(shownTenths(currentKg, unit), unit),
    marginKg,
    unit,
  };
};
