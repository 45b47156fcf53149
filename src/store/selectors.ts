import {createSelector} from '@reduxjs/toolkit';
import {isBackupOverdue} from '../rules/backup/nudge';
import type {Day} from '../rules/days';
import {goalReport, type GoalReport} from '../rules/goalReport';
import type {
  Checkpoint,
  Goal,
  Photo,
  Settings,
  WeighIn,
} from '../rules/records';
import {resultLine} from '../rules/resultLine';
import type {RootState} from './rootReducer';

export const selectToday = (state: RootState): Day => state.session.today;
export const selectGoals = (state: RootState): Goal[] => state.goals;
export const selectWeighIns = (state: RootState): WeighIn[] => state.weighIns;
export const selectPhotos = (state: RootState): Photo[] => state.photos;
export const selectSettings = (state: RootState): Settings => state.settings;
const selectCheckpoints = (state: RootState): Checkpoint[] => state.checkpoints;

export const selectWeighIn = (
  state: RootState,
  weighInId: string | undefined,
): WeighIn | undefined =>
  weighInId ? state.weighIns.find(({id}) => id === weighInId) : undefined;

export const selectIsBackupOverdue = createSelector(
  [selectWeighIns, selectPhotos, selectSettings, selectToday],
  isBackupOverdue,
);

export const selectGoalReports = createSelector(
  [selectGoals, selectCheckpoints, selectWeighIns, selectToday],
  (goals, checkpoints, weighIns, today) =>
    goals.map(goal => goalReport(goal, checkpoints, weighIns, today)),
);

export const selectActiveReports = createSelector(
  [selectGoalReports],
  reports => reports.filter(({goal}) => !goal.archived),
);

export const selectGoalReport = (
  state: RootState,
  goalId: string | undefined,
): GoalReport | undefined =>
  selectGoalReports(state).find(({goal}) => goal.id === goalId);

/** What a weigh-in on `day` meant for each active goal. */
export const selectResultLines = (
  state: RootState,
  day: Day,
  decimalMark: string,
): string[] =>
  selectActiveReports(state).flatMap(
    report =>
      resultLine(report, day, {
        weighIns: state.weighIns,
        today: selectToday(state),
        decimalMark,
      }) ?? [],
  );
