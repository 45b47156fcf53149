import {canWrite} from '../../rules/health/access';
import type {Task} from '../../store/createAppStore';
import {sentToHealth} from '../../store/slices/healthRecords';
import {healthStatusChanged} from '../../store/slices/healthStatus';
import {selectWeighIn, weighInEdited} from '../../store/slices/weighIns';
import {save} from '../save';
import {checkAccess} from './access';

/** Makes the store agree with the app about one weigh-in. Doing it twice does no harm. */
const send =
  (id: string): Task<Promise<void>> =>
  async (dispatch, getState, {device: {health}}) => {
    const weighIn = selectWeighIn(getState(), id);
    const changes = [];
    if (weighIn) {
      const healthSampleId = await health.writeWeight(
        weighIn.weightKg,
        weighIn,
        id,
      );
      changes.push(
        weighInEdited({...weighIn, healthSampleId, writtenToHealth: true}),
      );
    } else {
      await health.deleteSample(id);
    }
    // If the user changed it meanwhile, it stays queued for the turn that follows.
    if (selectWeighIn(getState(), id) === weighIn) {
      dispatch(save(...changes, sentToHealth(id)));
    }
  };

/** Tells whether all went through. One that fails doesn't hold up the rest. */
const sendQueue = (): Task<Promise<boolean>> => async (dispatch, getState) => {
  if (getState().healthQueue.length === 0) {
    return true;
  }
  if (!canWrite(await dispatch(checkAccess()))) {
    return false;
  }
  let failures = 0;
  for (const id of getState().healthQueue) {
    // A disconnect or a restore can empty the queue part way through.
    if (getState().healthQueue.includes(id)) {
      await dispatch(send(id)).catch(() => failures++);
    }
  }
  return failures === 0;
};

export const writeToHealth =
  (): Task<Promise<void>> =>
  (dispatch, _getState, {queues}) =>
    queues.healthWrites(async () => {
      const isSent = await dispatch(sendQueue()).catch(() => false);
      dispatch(healthStatusChanged({writeFailed: !isSent}));
    });
