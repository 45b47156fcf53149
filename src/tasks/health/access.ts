import type {HealthAccess} from '../../rules/health/types';
import type {Task} from '../../store/createAppStore';
import {healthStatusChanged} from '../../store/slices/healthStatus';

/** Access can be taken away at any time, so it is checked before each use. */
export const checkAccess =
  (): Task<Promise<HealthAccess>> =>
  async (dispatch, _getState, {device}) => {
    const access = await device.health.access();
    dispatch(healthStatusChanged({access}));
    return access;
  };
