import type {Day} from '../../rules/days';
import type {WeighIn} from '../../rules/records';
import {nearestTo} from '../../rules/weighIns';
import type {Task} from '../../store/createAppStore';
import {readFromHealth} from './reading';

/** The weigh-in nearest to a day, of those that the health store holds. */
export const nearestInHealth =
  (day: Day): Task<Promise<WeighIn | undefined>> =>
  async (dispatch, getState) => {
    await dispatch(readFromHealth('everything'));
    const inHealth = getState().weighIns.filter(
      weighIn => weighIn.healthSampleId !== null,
    );
    return nearestTo(inHealth, day);
  };
