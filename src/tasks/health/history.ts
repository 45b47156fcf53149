import type {Day} from '../../rules/days';
import type {WeighIn} from '../../rules/records';
import {nearestTo} from '../../rules/weighIns';
import type {Task} from '../../store/createAppStore';
import {readFromHealth} from './reading';

/** The health store's weigh-in nearest to a day. Imported ones count, since a sample that repeats one is skipped. */
export const nearestInHealth =
  (day: Day): Task<Promise<WeighIn | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(readFromHealth('everything'));
    const inHealth = getState().weighIns.filter(
      ({source, healthSampleId}) =>
        healthSampleId !== null || source === 'import',
    );
    return nearestTo(inHealth, day);
  };
