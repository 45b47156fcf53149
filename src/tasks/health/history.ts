import {weighInOfSample} from '../../rules/health/samples';
import type {WeighIn} from '../../rules/records/records';
import {cachedZone} from '../../rules/time/cachedZone';
import type {Day} from '../../rules/time/days';
import {compareWeighIns, nearestTo} from '../../rules/weighIns/weighIns';
import {isValidWeight} from '../../rules/weights/weights';
import type {Task} from '../../store/createAppStore';
import {readFromHealth} from './reading';

/** The store's sample nearest to a day. The same read backfills the checkpoints. */
export const nearestInHealth =
  (day: Day): Task<Promise<WeighIn | undefined>> =>
  async (dispatch, getState, {device: {clock}}) => {
    const samples = await dispatch(readFromHealth('everything'));
    const {overruledSamples} = getState();
    const overruledIds = new Set(overruledSamples.map(({id}) => id));
    const zone = cachedZone(clock.zone);
    const usable = samples
      .filter(
        ({id, weightKg}) => isValidWeight(weightKg) && !overruledIds.has(id),
      )
      .map(sample => weighInOfSample(sample, sample.id, clock.now(), zone));
    return nearestTo(usable.sort(compareWeighIns), day);
  };
