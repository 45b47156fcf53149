import type {UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../device/Device';
import type {WeighIn} from '../rules/records/records';
import type {Moment} from '../rules/time/days';
import type {Task} from '../store/createAppStore';
import {
  selectWeighIn,
  weighInEdited,
  weighInsAdded,
  weighInsDeleted,
} from '../store/slices/weighIns';
import {bestEffort} from './bestEffort';
import {
  enqueueHealthWrite,
  isSharedWithHealth,
  tombstoneWeighIn,
} from './health/syncActions';
import {writeToHealth} from './health/writing';
import {save, type Undoable} from './save';

/** What the user enters for a weigh-in. */
export type WeighInDetails = Moment & Pick<WeighIn, 'weightKg' | 'note'>;

const detailsIn = (holder: WeighInDetails): WeighInDetails => ({
  weightKg: holder.weightKg,
  takenAt: holder.takenAt,
  utcOffsetMinutes: holder.utcOffsetMinutes,
  note: holder.note,
});

export const newWeighIn = (
  details: WeighInDetails,
  source: WeighIn['source'],
  {clock, random}: Device,
): WeighIn => ({
  id: random.uuid(),
  ...detailsIn(details),
  source,
  healthSampleId: null,
  writtenToHealth: false,
  enteredAt: clock.now(),
});

/** The health store hears of a change only once it is safely stored here. */
const saveAndShare =
  (...changes: UnknownAction[]): Task<boolean> =>
  dispatch => {
    const isSaved = dispatch(save(...changes));
    dispatch(writeToHealth());
    return isSaved;
  };

const add =
  (weighIn: WeighIn, isShared: boolean): Task<boolean> =>
  (dispatch, getState) => {
    const queued = isShared ? enqueueHealthWrite(weighIn, getState()) : [];
    return dispatch(saveAndShare(weighInsAdded([weighIn]), ...queued));
  };

export const logWeighIn =
  (details: WeighInDetails): Undoable =>
  (dispatch, _getState, {device}) => {
    const weighIn = newWeighIn(details, 'manual', device);
    const isSaved = dispatch(add(weighIn, true));
    if (isSaved) {
      bestEffort(device.notifications.dismissShown());
    }
    return {isSaved, undo: () => dispatch(deleteWeighIn(weighIn)).isSaved};
  };

export const editWeighIn =
  (weighIn: WeighIn, details: WeighInDetails): Undoable =>
  (dispatch, getState) => {
    const state = getState();
    const old = selectWeighIn(state, weighIn.id) ?? weighIn;
    const edit = weighInEdited({
      ...old,
      ...detailsIn(details),
      writtenToHealth: false,
    });
    const queued = isSharedWithHealth(old, state)
      ? enqueueHealthWrite(old, state)
      : [];
    return {
      isSaved: dispatch(
        saveAndShare(edit, ...queued, ...tombstoneWeighIn(old, state)),
      ),
      undo: () => dispatch(editWeighIn(old, old)).isSaved,
    };
  };

export const deleteWeighIn =
  (weighIn: WeighIn): Undoable =>
  (dispatch, getState) => {
    const state = getState();
    const old = selectWeighIn(state, weighIn.id) ?? weighIn;
    const knockOn = [
      ...enqueueHealthWrite(old, state),
      ...tombstoneWeighIn(old, state),
    ];
    return {
      isSaved: dispatch(saveAndShare(weighInsDeleted([old.id]), ...knockOn)),
      undo: add(
        {...old, writtenToHealth: false},
        isSharedWithHealth(old, state),
      ),
    };
  };

/** Puts a new weigh-in in place of one that was mistyped, as if that had never been. */
export const replaceWeighIn = (
  mistyped: WeighIn,
  details: WeighInDetails,
): Undoable =>
  editWeighIn(mistyped, {...details, note: details.note || mistyped.note});
