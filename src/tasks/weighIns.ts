import type {Moment} from '../rules/days';
import type {WeighIn} from '../rules/records';
import type {Task} from '../store/createAppStore';
import {weighInEdited, weighInsAdded, weighInsDeleted} from '../store/weighIns';
import {save} from './save';

/** What the user enters for a weigh-in. */
export type WeighInDetails = Moment & Pick<WeighIn, 'weightKg' | 'note'>;

/** A task that gives the task that undoes it, or null if it couldn't be saved. */
export type Undoable = Task<Task<unknown> | null>;

export const logWeighIn =
  (details: WeighInDetails): Undoable =>
  (dispatch, _getState, {device}) => {
    const weighIn: WeighIn = {
      ...details,
      id: device.random.uuid(),
      source: 'manual',
      healthSampleId: null,
      writtenToHealth: false,
      enteredAt: device.clock.now(),
    };
    return dispatch(save(weighInsAdded([weighIn])))
      ? deleteWeighIn(weighIn)
      : null;
  };

export const editWeighIn =
  (weighIn: WeighIn, details: WeighInDetails): Undoable =>
  dispatch =>
    dispatch(save(weighInEdited({...weighIn, ...details})))
      ? save(weighInEdited(weighIn))
      : null;

export const deleteWeighIn =
  (weighIn: WeighIn): Undoable =>
  dispatch =>
    dispatch(save(weighInsDeleted([weighIn.id])))
      ? save(weighInsAdded([weighIn]))
      : null;
