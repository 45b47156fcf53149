import type {Keystore} from '../../device/Keystore';
import {isTries, NO_WRONG_TRIES, type Tries} from '../../rules/locks/tries';
import type {Task} from '../../store/createAppStore';
import {locksChanged} from '../../store/slices/locks';
import {settingsChanged} from '../../store/slices/settings';
import {bestEffort} from '../bestEffort';
import {saveQuietly} from '../save';

// Wrong tries are kept in the settings, with a copy in the keystore for when
// the disk is full or the data is unreadable.

export const readTriesCopy = async (keystore: Keystore): Promise<Tries> => {
  try {
    const tries: unknown = JSON.parse((await keystore.read('tries')) ?? 'null');
    return isTries(tries) ? tries : NO_WRONG_TRIES;
  } catch {
    return NO_WRONG_TRIES;
  }
};

export const writeTriesCopy = (
  keystore: Keystore,
  {failedAttempts, lockoutUntil}: Tries,
): Promise<unknown> =>
  bestEffort(
    failedAttempts === 0 && lockoutUntil === null
      ? keystore.clear('tries')
      : keystore.write('tries', JSON.stringify({failedAttempts, lockoutUntil})),
  );

/** For tries that the keystore already has. */
export const saveTries =
  (tries: Tries): Task =>
  dispatch => {
    dispatch(saveQuietly(settingsChanged(tries)));
    dispatch(locksChanged({triesCopy: tries}));
  };

/** Takes effect at once. The keystore catches up in its own time. */
export const recordTries =
  (tries: Tries): Task =>
  (dispatch, _getState, {device}) => {
    dispatch(saveTries(tries));
    writeTriesCopy(device.keystore, tries);
  };
