import {createSelector} from '@reduxjs/toolkit';
import {resultLine} from '../rules/goals/resultLine';
import {dayOf, type Moment} from '../rules/time/days';
import {latestOn, weighInsBetween} from '../rules/weighIns/weighIns';
import {weightText, type Notation} from '../rules/weights/weightText';
import type {RootState} from './rootReducer';
import {selectActiveReports} from './slices/goals';
import {selectToday} from './slices/session';
import {selectWeighIns} from './slices/weighIns';

/** A clock that was once wrong can leave weigh-ins dated after today. These leave them out. */
export const selectWeighInsToDate = createSelector(
  [selectWeighIns, selectToday],
  (weighIns, today) => weighInsBetween(weighIns, -Infinity, today),
);

/** What a weigh-in meant, from the states before and after it was saved. */
export const selectResultLines = (
  before: RootState,
  after: RootState,
  moment: Moment,
  notation: Notation,
): string[] => {
  const day = dayOf(moment);
  const counting = latestOn(after.weighIns, day);
  const reports = selectActiveReports(after);
  if (counting && counting.takenAt > moment.takenAt && reports.length > 0) {
    return [
      `That day’s later weigh-in, ${weightText(counting.weightKg, notation)}, is the one that counts`,
    ];
  }
  const saved = {
    day,
    weighIns: after.weighIns,
    decimalMark: notation.decimalMark,
  };
  const earlier = selectActiveReports(before);
  return reports.flatMap(
    (report, index) => resultLine(earlier[index], report, saved) ?? [],
  );
};
