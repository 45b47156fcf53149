import type {UnknownAction} from '@reduxjs/toolkit';
import {checkpointsOfGoal, createCheckpoints} from '../rules/goals/checkpoints';
import {editedGoal, type GoalChoices} from '../rules/goals/goalDraft';
import {hasEntries, type Goal} from '../rules/records/records';
import type {Task} from '../store/createAppStore';
import {goalDeleted, goalSaved} from '../store/slices/goals';
import {selectToday} from '../store/slices/session';
import {settingsChanged} from '../store/slices/settings';
import {save, type Undoable} from './save';

const saveWithCheckpoints =
  (goal: Goal, ...more: UnknownAction[]): Task<Goal | null> =>
  (dispatch, _getState, {device}) => {
    const checkpoints = createCheckpoints(goal, device.random.uuid);
    return dispatch(save(goalSaved({goal, checkpoints}), ...more))
      ? goal
      : null;
  };

export const createGoal =
  (choices: GoalChoices): Task<Goal | null> =>
  (dispatch, getState, {device}) => {
    const goal: Goal = {
      ...choices,
      id: device.random.uuid(),
      adaptiveSince: null,
      archived: false,
      createdAt: device.clock.now(),
      updatedAt: device.clock.now(),
    };
    // The region only guessed the unit, and a newcomer's first goal settles it.
    const state = getState();
    const defaultUnit = hasEntries(state)
      ? state.settings.defaultUnit
      : goal.unit;
    return dispatch(saveWithCheckpoints(goal, settingsChanged({defaultUnit})));
  };

export const editGoal =
  (goal: Goal, changes: Partial<GoalChoices>): Task<Goal | null> =>
  (dispatch, getState, {device}) =>
    dispatch(
      saveWithCheckpoints({
        ...editedGoal(goal, changes, selectToday(getState())),
        updatedAt: device.clock.now(),
      }),
    );

export const setArchived =
  (goal: Goal, archived: boolean): Task<boolean> =>
  (dispatch, getState, {device}) =>
    dispatch(
      save(
        goalSaved({
          goal: {...goal, archived, updatedAt: device.clock.now()},
          checkpoints: checkpointsOfGoal(getState().checkpoints, goal.id),
        }),
      ),
    );

export const deleteGoal =
  (goal: Goal): Undoable =>
  dispatch =>
    dispatch(save(goalDeleted(goal.id))) ? saveWithCheckpoints(goal) : null;
