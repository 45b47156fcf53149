import type {Unsubscribe} from '../../device/Unsubscribe';
import {allows} from '../../rules/health/access';
import {ALL_TIME, type HealthAccess} from '../../rules/health/types';
import type {HealthDirection} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {
  healthSyncChanged,
  recoverableChanged,
  rereadRequested,
} from '../../store/slices/healthRecords';
import {
  healthStatusChanged,
  UNKNOWN_HEALTH_STATUS,
} from '../../store/slices/healthStatus';
import {settingsChanged} from '../../store/slices/settings';
import {bestEffort} from '../bestEffort';
import {save} from '../save';
import {checkAccess} from './access';
import {syncHealth} from './sync';

const SWITCHED_ON = {
  read: [
    settingsChanged({healthConnected: true, healthRead: true}),
    rereadRequested(ALL_TIME),
    healthSyncChanged({isRecoveryDeclined: false}),
  ],
  write: [settingsChanged({healthConnected: true, healthWrite: true})],
};

const SWITCHED_OFF = {
  read: settingsChanged({healthRead: false}),
  write: settingsChanged({healthWrite: false}),
};

/** Switches on the wanted directions that are allowed, and remembers the rest until they are. */
const switchOn =
  (directions: HealthDirection[], access: HealthAccess): Task<Promise<void>> =>
  async (dispatch, getState) => {
    const wanted = [
      ...new Set([...getState().healthSync.refused, ...directions]),
    ];
    const allowed = wanted.filter(direction => allows(access, direction));
    const refused = wanted.filter(direction => !allows(access, direction));
    const changes = allowed.flatMap(direction => SWITCHED_ON[direction]);
    const isSaved = dispatch(save(...changes, healthSyncChanged({refused})));
    if (isSaved && allowed.length > 0) {
      await dispatch(syncHealth());
    }
  };

const askFor =
  (...directions: HealthDirection[]): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {health}}) => {
    const access = await health
      .connect(directions.includes('read'), directions.includes('write'))
      .catch((): HealthAccess => 'denied');
    dispatch(healthStatusChanged({access}));
    await dispatch(switchOn(directions, access));
  };

/** Asks for both directions, and syncs in those that the user allows. */
export const connectHealth = (): Task<Promise<void>> => askFor('read', 'write');

/** The marker and any waiting writes are kept for the next Connect. */
export const disconnectHealth = (): Task => dispatch => {
  const changes = [
    settingsChanged({healthConnected: false, lastHealthSyncAt: null}),
    SWITCHED_OFF.read,
    SWITCHED_OFF.write,
    healthSyncChanged({refused: []}),
    recoverableChanged([]),
  ];
  if (dispatch(save(...changes))) {
    dispatch(healthStatusChanged(UNKNOWN_HEALTH_STATUS));
  }
};

const setDirection =
  (direction: HealthDirection, isOn: boolean): Task<Promise<void>> =>
  async (dispatch, getState) => {
    if (isOn) {
      return dispatch(askFor(direction));
    }
    const refused = getState().healthSync.refused.filter(
      other => other !== direction,
    );
    dispatch(save(SWITCHED_OFF[direction], healthSyncChanged({refused})));
  };

export const setHealthRead = (isOn: boolean): Task<Promise<void>> =>
  setDirection('read', isOn);

export const setHealthWrite = (isOn: boolean): Task<Promise<void>> =>
  setDirection('write', isOn);

/** It leaves the store alone until the user has asked for it. */
const followAccess = (): Task<Promise<void>> => async (dispatch, getState) => {
  const {healthStatus, healthSync} = getState();
  if (healthSync.refused.length > 0) {
    const access = await dispatch(checkAccess());
    if (healthSync.refused.some(direction => allows(access, direction))) {
      await dispatch(switchOn([], access));
    }
  } else if (healthStatus.access !== null) {
    await dispatch(checkAccess());
  }
};

/** Notices a change made in the system's settings, at launch and on each return. */
export const watchHealthAccess =
  (): Task<Unsubscribe> =>
  (dispatch, _getState, {device}) => {
    bestEffort(dispatch(followAccess()));
    return device.lifecycle.onChange(
      phase => phase === 'foreground' && bestEffort(dispatch(followAccess())),
    );
  };
