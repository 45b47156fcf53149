import type {Unsubscribe} from '../../device/Unsubscribe';
import type {HealthAccess} from '../../rules/health/types';
import type {Task} from '../../store/createAppStore';
import {healthStatusChanged} from '../../store/slices/healthStatus';
import {bestEffort} from '../bestEffort';

/** Access can be taken away at any time, so it is checked before each use. */
export const checkAccess =
  (): Task<Promise<HealthAccess>> =>
  async (dispatch, _getState, {device}) => {
    const access = await device.health.access();
    dispatch(healthStatusChanged({access}));
    return access;
  };

/** Notices a change made in the system's settings, but only once the store has been asked at all. */
export const watchHealthAccess =
  (): Task<Unsubscribe> =>
  (dispatch, getState, {device}) =>
    device.lifecycle.onChange(phase => {
      if (phase === 'foreground' && getState().healthStatus.access !== null) {
        bestEffort(dispatch(checkAccess()));
      }
    });
