import type {Keystore} from '../../device/Keystore';
import {hasAnyLock, type LockChoices} from '../../rules/locks/lockChoices';
import {
  hashSecret,
  isHashedSecret,
  SALT_BYTES,
  type HashedSecret,
  type SecretKind,
} from '../../rules/locks/secret';
import {NO_WRONG_TRIES} from '../../rules/locks/tries';
import type {Task} from '../../store/createAppStore';
import {locksChanged} from '../../store/slices/locks';
import {bestEffort} from '../bestEffort';
import {saveSettings} from '../save';
import {readTriesCopy, recordTries} from './tries';

export const readSecret = async (
  keystore: Keystore,
): Promise<HashedSecret | 'none' | 'unreadable'> => {
  try {
    const text = await keystore.read('secret');
    if (text === null) {
      return 'none';
    }
    const secret: unknown = JSON.parse(text);
    return isHashedSecret(secret) ? secret : 'unreadable';
  } catch {
    return 'unreadable';
  }
};

/** Finds out what a prompt should offer. The hash stays out of the state. */
export const inspectLocks =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device}) => {
    const [found, triesCopy, biometricMethod] = await Promise.all([
      readSecret(device.keystore),
      readTriesCopy(device.keystore),
      device.biometrics.method(),
    ]);
    const secret =
      typeof found === 'string'
        ? found
        : {kind: found.kind, pinLength: found.pinLength};
    dispatch(locksChanged({secret, triesCopy, biometricMethod}));
  };

/** If the keystore refuses, the next launch tries again. */
export const forgetSecret =
  (): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {keystore}}) => {
    await bestEffort(
      Promise.all([keystore.clear('secret'), keystore.clear('tries')]),
    );
    await dispatch(inspectLocks());
  };

/** For a user who has just proved, or chosen, the secret. */
export const changeLocks =
  (changes: Partial<LockChoices>): Task<boolean> =>
  (dispatch, getState) => {
    dispatch(locksChanged({isAppOpen: true}));
    if (hasAnyLock({...getState().settings, ...changes})) {
      return dispatch(saveSettings(changes));
    }
    const isSaved = dispatch(
      saveSettings({...changes, biometricEnabled: false}),
    );
    if (isSaved) {
      dispatch(forgetSecret());
    }
    return isSaved;
  };

/** The secret goes in first, so that no lock is ever on without one. Rejects if the keystore refuses. */
export const changeLocksAndSecret =
  (
    changes: Partial<LockChoices>,
    kind: SecretKind,
    text: string,
  ): Task<Promise<boolean>> =>
  async (dispatch, getState, {device: {keystore, random}}) => {
    const old =
      hasAnyLock(getState().settings) && (await keystore.read('secret'));
    const secret = hashSecret(kind, text, random.bytes(SALT_BYTES));
    await keystore.write('secret', JSON.stringify(secret));
    dispatch(recordTries(NO_WRONG_TRIES));
    const isSaved = dispatch(changeLocks(changes));
    if (!isSaved) {
      await (old ? keystore.write('secret', old) : keystore.clear('secret'));
    }
    await dispatch(inspectLocks());
    return isSaved;
  };
