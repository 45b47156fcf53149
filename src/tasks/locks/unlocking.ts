import {matchesSecret} from '../../rules/locks/secret';
import {
  afterWrongTry,
  endOfWait,
  NO_WRONG_TRIES,
  type Tries,
} from '../../rules/locks/tries';
import type {Task} from '../../store/createAppStore';
import {locksChanged} from '../../store/slices/locks';
import {settingsChanged} from '../../store/slices/settings';
import {saveQuietly} from '../save';
import {readSecret} from './secret';

/** Tries still count when the disk is full. */
const recordTries = (tries: Partial<Tries>): Task =>
  saveQuietly(settingsChanged(tries));

/** Brings the wait up to date with the clock, and gives the seconds that are left of it. */
export const checkWait =
  (): Task<number> =>
  (dispatch, getState, {device}) => {
    const now = device.clock.now();
    const lockoutUntil = endOfWait(getState().settings, now);
    dispatch(recordTries({lockoutUntil}));
    return Math.ceil(((lockoutUntil ?? now) - now) / 1000);
  };

export const trySecret =
  (text: string): Task<Promise<boolean>> =>
  async (dispatch, getState, {device}) => {
    const secret = await readSecret(device.keystore);
    if (typeof secret === 'string') {
      dispatch(locksChanged({secret}));
      return false;
    }
    if (dispatch(checkWait()) > 0) {
      return false;
    }
    // Counted first, so that closing the app during the check doesn't save a try.
    dispatch(
      recordTries(afterWrongTry(getState().settings, device.clock.now())),
    );
    const isRight = matchesSecret(secret, text);
    if (isRight) {
      dispatch(recordTries(NO_WRONG_TRIES));
    }
    return isRight;
  };

export const tryBiometrics =
  (): Task<Promise<boolean>> =>
  async (dispatch, _getState, {device}) => {
    const isRecognised =
      dispatch(checkWait()) === 0 &&
      (await device.biometrics.recognise('Unlock Weighstone'));
    if (isRecognised) {
      dispatch(recordTries(NO_WRONG_TRIES));
    }
    return isRecognised;
  };
