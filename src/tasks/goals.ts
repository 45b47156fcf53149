import type {UnknownAction} from '@reduxjs/toolkit';
import {checkpointsOfGoal, createCheckpoints} from '../rules/goals/checkpoints';
import {editedGoal, type GoalChoices} from '../rules/goals/goalDraft';
import {hasEntries} from '../rules/records/collections';
import type {Goal} from '../rules/records/records';
import type {Task} from '../store/createAppStore';
import {goalDeleted, goalSaved} from '../store/slices/goals';
import {selectToday} from '../store/slices/session';
import {settingsChanged} from '../store/slices/settings';
import {save, type Undoable} from './save';

const saveWithCheckpoints =
  (goal: Goal, ...more: UnknownAction[]): Task<boolean> =>
  (dispatch, _getState, {device}) => {
    const checkpoints = createCheckpoints(goal, device.random.uuid);
    return dispatch(save(goalSaved({goal, checkpoints}), ...more));
  };

export const createGoal =
  (id: string, choices: GoalChoices): Task<boolean> =>
  (dispatch, getState, {device}) => {
    const goal: Goal = {
      ...choices,
      id,
      adaptiveSince: null,
      archived: false,
      createdAt: device.clock.now(),
      updatedAt: device.clock.now(),
    };
    // The region only guessed the unit, and a newcomer's first goal settles it.
    const state = getState();
    const defaultUnit =
      state.settings.isUnitChosen || hasEntries(state)
        ? state.settings.defaultUnit
        : goal.unit;
    return dispatch(saveWithCheckpoints(goal, settingsChanged({defaultUnit})));
  };

export const editGoal =
  (goal: Goal, changes: Partial<GoalChoices>): Task<boolean> =>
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
  dispatch => ({
    isSaved: dispatch(save(goalDeleted(goal.id))),
    undo: saveWithCheckpoints(goal),
  });
