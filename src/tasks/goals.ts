import type {UnknownAction} from '@reduxjs/toolkit';
import {momentNow} from '../device/Clock';
import {createCheckpoints} from '../rules/goals/checkpoints';
import {newGoal, type GoalChoices} from '../rules/goals/planChanges';
import {hasValidPlan} from '../rules/goals/planProblems';
import {isEditable, withArchived} from '../rules/records/archiving';
import {hasEntries} from '../rules/records/collections';
import type {Goal, Records} from '../rules/records/records';
import type {Unit} from '../rules/weights/weights';
import type {Task} from '../store/createAppStore';
import {goalDeleted, goalSaved} from '../store/slices/goals';
import {problemReported} from '../store/slices/session';
import {settingsChanged} from '../store/slices/settings';
import {save, type Undoable} from './save';

const saveWithCheckpoints =
  (goal: Goal, ...more: UnknownAction[]): Task<boolean> =>
  (dispatch, _getState, {device}) => {
    // Storage would refuse to read it back.
    if (!hasValidPlan(goal)) {
      dispatch(
        problemReported({
          title: 'Could not save',
          message:
            'Those dates don’t make a plan. Check them, and your phone’s clock.',
        }),
      );
      return false;
    }
    const checkpoints = createCheckpoints(goal, device.random.uuid);
    return dispatch(save(goalSaved({goal, checkpoints}), ...more));
  };

/** The region only guessed the unit, and a newcomer's first goal settles it. */
export const adoptUnitIfFirst = (
  unit: Unit,
  records: Records,
): UnknownAction[] =>
  records.settings.isUnitChosen || hasEntries(records)
    ? []
    : [settingsChanged({defaultUnit: unit})];

export const createGoal =
  (id: string, choices: GoalChoices): Task<boolean> =>
  (dispatch, getState, {device}) =>
    dispatch(
      saveWithCheckpoints(
        newGoal(id, choices, device.clock.now()),
        ...adoptUnitIfFirst(choices.unit, getState()),
      ),
    );

/** Every edit comes through here, so none can touch an archived goal. */
export const updateGoal =
  (goal: Goal): Task<boolean> =>
  (dispatch, getState, {device}) =>
    isEditable(getState().goals, goal.id) &&
    dispatch(saveWithCheckpoints({...goal, updatedAt: device.clock.now()}));

export const changeGoal =
  (old: Goal, changed: Goal): Undoable =>
  dispatch => ({
    isSaved: dispatch(updateGoal(changed)),
    undo: updateGoal(old),
  });

export const setArchived =
  (goal: Goal, archived: boolean, ...more: UnknownAction[]): Task<boolean> =>
  (dispatch, getState, {device}) =>
    dispatch(
      saveWithCheckpoints(
        withArchived(
          goal,
          archived,
          momentNow(device.clock),
          getState().weighIns,
        ),
        ...more,
      ),
    );

export const deleteGoal =
  (goal: Goal): Undoable =>
  dispatch => ({
    isSaved: dispatch(save(goalDeleted(goal.id))),
    undo: saveWithCheckpoints(goal),
  });
