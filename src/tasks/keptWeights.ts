import {momentNow} from '../device/Clock';
import type {GoalReport} from '../rules/goals/goalReport';
import {judgedWeight} from '../rules/keeping/judgedWeights';
import {
  editKeptWeight,
  rangeAfterGoal,
  type KeepingChoices,
} from '../rules/keeping/range';
import {
  isEditable,
  newArchivable,
  withArchived,
} from '../rules/records/archiving';
import type {KeptWeight} from '../rules/records/records';
import type {Task} from '../store/createAppStore';
import {keptWeightDeleted, keptWeightSaved} from '../store/slices/keptWeights';
import {selectToday} from '../store/slices/session';
import {adoptUnitIfFirst, setArchived} from './goals';
import {save, type Undoable} from './save';

const newKeptWeight = (
  id: string,
  choices: KeepingChoices,
  now: number,
): KeptWeight => ({
  ...choices,
  ...newArchivable(id, now),
  earlierRanges: [],
});

export const createKeptWeight =
  (id: string, choices: KeepingChoices): Task<boolean> =>
  (dispatch, getState, {device}) =>
    dispatch(
      save(
        keptWeightSaved(newKeptWeight(id, choices, device.clock.now())),
        ...adoptUnitIfFirst(choices.unit, getState()),
      ),
    );

export const updateKeptWeight =
  (kept: KeptWeight, choices: KeepingChoices): Task<boolean> =>
  (dispatch, getState, {device}) => {
    const edited = editKeptWeight(kept, choices, selectToday(getState()));
    return (
      isEditable(getState().keptWeights, kept.id) &&
      dispatch(
        save(keptWeightSaved({...edited, updatedAt: device.clock.now()})),
      )
    );
  };

export const setKeptWeightArchived =
  (kept: KeptWeight, archived: boolean): Task<boolean> =>
  (dispatch, getState, {device}) =>
    dispatch(
      save(
        keptWeightSaved(
          withArchived(
            kept,
            archived,
            momentNow(device.clock),
            getState().weighIns,
          ),
        ),
      ),
    );

export const deleteKeptWeight =
  (kept: KeptWeight): Undoable =>
  dispatch => ({
    isSaved: dispatch(save(keptWeightDeleted(kept.id))),
    undo: save(keptWeightSaved(kept)),
  });

/** Archives the goal and starts to keep its weight, in one save. A weight that is kept already takes the new value. */
export const keepWeightOfGoal =
  (id: string, report: GoalReport): Undoable =>
  (dispatch, getState, {device}) => {
    const today = selectToday(getState());
    const currentKg =
      judgedWeight(getState().weighIns, today)?.kg ?? report.figures.currentKg;
    const range = rangeAfterGoal(report, currentKg);
    const old = getState().keptWeights.find(({archived}) => !archived);
    const kept = old
      ? editKeptWeight(old, {...old, weightKg: range.weightKg}, today)
      : newKeptWeight(id, {...range, startDate: today}, device.clock.now());
    return {
      isSaved: dispatch(setArchived(report.goal, true, keptWeightSaved(kept))),
      undo: setArchived(
        report.goal,
        false,
        old ? keptWeightSaved(old) : keptWeightDeleted(id),
      ),
    };
  };
