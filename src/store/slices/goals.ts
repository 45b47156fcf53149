import {createAction, createSelector, type Reducer} from '@reduxjs/toolkit';
import {goalReport, type GoalReport} from '../../rules/goals/goalReport';
import {upsert} from '../../rules/lists';
import type {Checkpoint, Goal} from '../../rules/records/records';
import type {RootState} from '../rootReducer';
import {selectToday} from './session';
import {selectWeighIns} from './weighIns';

export const goalSaved = createAction<{goal: Goal; checkpoints: Checkpoint[]}>(
  'goals/saved',
);
export const goalDeleted = createAction<string>('goals/deleted');

export const goalsReducer: Reducer<Goal[]> = (goals = [], action) => {
  if (goalSaved.match(action)) {
    return upsert(goals, action.payload.goal);
  }
  if (goalDeleted.match(action)) {
    return goals.filter(({id}) => id !== action.payload);
  }
  return goals;
};

export const checkpointsReducer: Reducer<Checkpoint[]> = (
  checkpoints = [],
  action,
) => {
  if (goalSaved.match(action)) {
    return checkpoints
      .filter(({goalId}) => goalId !== action.payload.goal.id)
      .concat(action.payload.checkpoints);
  }
  if (goalDeleted.match(action)) {
    return checkpoints.filter(({goalId}) => goalId !== action.payload);
  }
  return checkpoints;
};

export const selectGoals = (state: RootState): Goal[] => state.goals;
const selectCheckpoints = (state: RootState): Checkpoint[] => state.checkpoints;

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
