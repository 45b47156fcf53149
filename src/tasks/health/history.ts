import type {Day} from '../../rules/days';
import {weighInOfSample} from '../../rules/health/samples';
import {quickZone} from '../../rules/quickZone';
import type {WeighIn} from '../../rules/records';
import {compareWeighIns, nearestTo} from '../../rules/weighIns';
import {isValidWeight} from '../../rules/weights';
import type {Task} from '../../store/createAppStore';
import {readFromHealth} from './reading';

/** The store's sample nearest to a day. The same read backfills the checkpoints. */
export const nearestInHealth =
  (day: Day): Task<Promise<WeighIn | undefined>> =>
  async (dispatch, getState, {device: {clock}}) => {
    const samples = await dispatch(readFromHealth('everything'));
    const {overruledSamples} = getState();
    const overruledIds = new Set(overruledSamples.map(({id}) => id));
    const zone = quickZone(clock.zone);
    const usable = samples
      .filter(
        ({id, weightKg}) => isValidWeight(weightKg) && !overruledIds.has(id),
      )
      .map(sample => weighInOfSample(sample, sample.id, clock.now(), zone));
    return nearestTo(usable.sort(compareWeighIns), day);
  };
