import {createSelector} from '@reduxjs/toolkit';
import type {Milestone} from '../rules/goals/milestones';
import {hasNewMilestone, resultLines} from '../rules/goals/resultLines';
import {keepingLine} from '../rules/keeping/keepingText';
import {dayOf, type Moment} from '../rules/time/days';
import {weightSummary} from '../rules/trend/weightSummary';
import {latestOn, weighInsBetween} from '../rules/weighIns/weighIns';
import {weightText, type Notation} from '../rules/weights/weightText';
import type {RootState} from './rootReducer';
import {selectActiveReports} from './slices/goals';
import {selectKeepingReports} from './slices/keptWeights';
import {selectToday} from './slices/session';
import {selectWeighIns} from './slices/weighIns';

/** A clock that was once wrong can leave weigh-ins dated after today. These leave them out. */
export const selectWeighInsToDate = createSelector(
  [selectWeighIns, selectToday],
  (weighIns, today) => weighInsBetween(weighIns, -Infinity, today),
);

export const selectWeightSummary = createSelector(
  [
    selectWeighIns,
    selectToday,
    (state: RootState) => state.settings.defaultUnit,
  ],
  weightSummary,
);

/** `milestones` are those of a goal that has just earned one. */
type WeighInNews = {lines: string[]; milestones?: Milestone[]};

/** What a weigh-in meant, from the states before and after it was saved. */
export const weighInNews = (
  before: RootState,
  after: RootState,
  moment: Moment,
  notation: Notation,
): WeighInNews => {
  const day = dayOf(moment);
  const counting = latestOn(after.weighIns, day);
  const earlier = selectActiveReports(before);
  const reports = selectActiveReports(after);
  const keepingLines = selectKeepingReports(after)
    .filter(({kept}) => !kept.archived)
    .map(report => keepingLine(report, notation.decimalMark));
  if (counting && counting.takenAt > moment.takenAt && reports.length > 0) {
    return {
      lines: [
        `That day’s later weigh-in, ${weightText(counting.weightKg, notation)}, is the one that counts`,
        ...keepingLines,
      ],
    };
  }
  const saved = {
    day,
    weighIns: after.weighIns,
    decimalMark: notation.decimalMark,
  };
  return {
    lines: reports
      .flatMap((report, index) => resultLines(earlier[index], report, saved))
      .concat(keepingLines),
    milestones: reports.find((report, index) =>
      hasNewMilestone(earlier[index], report),
    )?.milestones,
  };
};
