import {canRead, canWrite} from '../../rules/health/access';
import type {HealthAccess} from '../../rules/health/types';
import type {Task} from '../../store/createAppStore';
import {healthQueueEmptied} from '../../store/slices/healthRecords';
import {
  healthStatusChanged,
  UNKNOWN_HEALTH_STATUS,
} from '../../store/slices/healthStatus';
import {settingsChanged} from '../../store/slices/settings';
import {save, saveSettings} from '../save';
import {readFromHealth} from './reading';

const askFor =
  (wants: {read: boolean; write: boolean}): Task<Promise<HealthAccess>> =>
  async (dispatch, _getState, {device: {health}}) => {
    const access = await health
      .connect(wants.read, wants.write)
      .catch((): HealthAccess => 'denied');
    dispatch(healthStatusChanged({access}));
    return access;
  };

/** Switches on whichever directions the user allows. */
export const connectHealth =
  (): Task<Promise<HealthAccess>> => async dispatch => {
    const access = await dispatch(askFor({read: true, write: true}));
    const healthRead = canRead(access);
    const healthWrite = canWrite(access);
    const healthConnected = healthRead || healthWrite;
    dispatch(saveSettings({healthConnected, healthRead, healthWrite}));
    return access;
  };

export const disconnectHealth = (): Task => dispatch => {
  const disconnected = settingsChanged({
    healthConnected: false,
    healthRead: false,
    healthWrite: false,
    lastHealthSyncAt: null,
  });
  if (dispatch(save(disconnected, healthQueueEmptied()))) {
    dispatch(healthStatusChanged(UNKNOWN_HEALTH_STATUS));
  }
};

export const setHealthRead =
  (isOn: boolean): Task<Promise<void>> =>
  async dispatch => {
    const healthRead =
      isOn && canRead(await dispatch(askFor({read: true, write: false})));
    dispatch(saveSettings({healthRead}));
    await dispatch(readFromHealth('everything'));
  };

export const setHealthWrite =
  (isOn: boolean): Task<Promise<void>> =>
  async dispatch => {
    const healthWrite =
      isOn && canWrite(await dispatch(askFor({read: false, write: true})));
    dispatch(save(settingsChanged({healthWrite}), healthQueueEmptied()));
  };
