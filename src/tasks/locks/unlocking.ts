import {matchesSecret} from '../../rules/locks/secret';
import {
  afterWrongTry,
  endOfWait,
  NO_WRONG_TRIES,
} from '../../rules/locks/tries';
import type {Task} from '../../store/createAppStore';
import {locksChanged, selectTries} from '../../store/slices/locks';
import {readSecret} from './secret';
import {recordTries, saveTries, writeTriesCopy} from './tries';

/** Brings the wait up to date with the clock, and gives the seconds that are left of it. */
export const checkWait =
  (): Task<number> =>
  (dispatch, getState, {device}) => {
    const now = device.clock.now();
    const tries = selectTries(getState());
    const lockoutUntil = endOfWait(tries, now);
    if (lockoutUntil !== tries.lockoutUntil) {
      dispatch(
        recordTries({failedAttempts: tries.failedAttempts, lockoutUntil}),
      );
    }
    return Math.ceil(((lockoutUntil ?? now) - now) / 1000);
  };

/** Whether the text is the secret. Null if it wasn't checked: the keystore failed, or a wait is on. */
export const trySecret =
  (text: string): Task<Promise<boolean | null>> =>
  async (dispatch, getState, {device: {clock, keystore}}) => {
    const secret = await readSecret(keystore);
    if (typeof secret === 'string') {
      dispatch(locksChanged({secret}));
      return null;
    }
    if (dispatch(checkWait()) > 0) {
      return null;
    }
    // Counted first, so that closing the app during the check doesn't save a try.
    const tries = afterWrongTry(selectTries(getState()), clock.now());
    await writeTriesCopy(keystore, tries);
    dispatch(saveTries(tries));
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
