import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {Checkpoint, Goal} from '../rules/records';

export const goalSaved = createAction<{goal: Goal; checkpoints: Checkpoint[]}>(
  'goals/saved',
);
export const goalDeleted = createAction<string>('goals/deleted');

export const goalsReducer: Reducer<Goal[]> = (goals = [], action) => {
  if (goalSaved.match(action)) {
    const saved = action.payload.goal;
    return goals.some(({id}) => id === saved.id)
      ? goals.map(goal => (goal.id === saved.id ? saved : goal))
      : [...goals, saved];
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
