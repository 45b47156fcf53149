import type {HealthStore} from '../../device/HealthStore';
import {canWrite} from '../../rules/health/access';
import type {Records, WeighIn} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {sentToHealth} from '../../store/slices/healthRecords';
import {healthStatusChanged} from '../../store/slices/healthStatus';
import {weighInsUpdated} from '../../store/slices/weighIns';
import {bestEffort} from '../bestEffort';
import {saveQuietly} from '../save';
import {checkAccess} from './access';

/** While writing is off, the queue is paused. */
const idsToSend = ({settings, healthQueue}: Records): string[] =>
  settings.healthWrite ? healthQueue : [];

/** A queued id that has no weigh-in is a deletion. */
const queuedWeighIns = ({
  weighIns,
  healthQueue,
}: Records): Map<string, WeighIn> => {
  const ids = new Set(healthQueue);
  return new Map(
    weighIns.filter(({id}) => ids.has(id)).map(row => [row.id, row]),
  );
};

/**
 * Makes the store agree with the app about one weigh-in, and gives it marked as
 * written, or nothing for a deletion. Doing it twice does no harm.
 */
const send = async (
  health: HealthStore,
  id: string,
  weighIn: WeighIn | undefined,
): Promise<WeighIn | undefined> => {
  if (!weighIn) {
    await health.deleteSample(id);
    return undefined;
  }
  const healthSampleId = await health.writeWeight(
    weighIn.weightKg,
    weighIn,
    id,
  );
  return {...weighIn, healthSampleId, writtenToHealth: true};
};

/** One that fails doesn't hold up the rest, and all that went through are noted in one save. */
const sendQueue =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {device: {health}}) => {
    if (
      idsToSend(getState()).length === 0 ||
      !canWrite(await dispatch(checkAccess()))
    ) {
      return;
    }
    const before = queuedWeighIns(getState());
    const sent = new Map<string, WeighIn | undefined>();
    for (const id of idsToSend(getState())) {
      // Disconnect or a restore can come part way through.
      if (idsToSend(getState()).includes(id)) {
        await bestEffort(
          send(health, id, before.get(id)).then(row => sent.set(id, row)),
        );
      }
    }
    // One that the user changed meanwhile stays queued for the turn that follows.
    const after = queuedWeighIns(getState());
    const doneIds = [...sent.keys()].filter(
      id => after.get(id) === before.get(id),
    );
    if (doneIds.length > 0) {
      const written = doneIds.flatMap(id => sent.get(id) ?? []);
      dispatch(saveQuietly(weighInsUpdated(written), sentToHealth(doneIds)));
    }
  };

/**
 * A write can land and still report failure, so deleting a weigh-in that never
 * seemed to go out is queued as well. That is a precaution, and worth no banner.
 */
const isStoreBehind = (records: Records): boolean =>
  idsToSend(records).some(
    id =>
      records.weighIns.some(weighIn => weighIn.id === id) ||
      records.tombstones.some(
        dead => dead.id === id && dead.healthSampleId !== null,
      ),
  );

export const writeToHealth =
  (): Task<Promise<void>> =>
  (dispatch, getState, {queues}) =>
    queues.healthWrites(async () => {
      await bestEffort(dispatch(sendQueue()));
      dispatch(healthStatusChanged({writeFailed: isStoreBehind(getState())}));
    });
