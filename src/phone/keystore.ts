import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keystore, KeystoreEntry} from '../device/Keystore';

const SERVICES: Record<KeystoreEntry, string> = {
  secret: 'app.weighstone.lock',
  tries: 'app.weighstone.tries',
};

const read = async (entry: KeystoreEntry): Promise<string | null> => {
  const found = await getGenericPassword({service: SERVICES[entry]});
  return found ? found.password : null;
};

const write = async (entry: KeystoreEntry, text: string): Promise<void> => {
  const written = await setGenericPassword('lock', text, {
    service: SERVICES[entry],
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    // The PIN is the way in when biometrics fail, so its hash can't need them.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!written) {
    throw new Error('The keystore entry could not be written.');
  }
};

const clear = async (entry: KeystoreEntry): Promise<void> => {
  if (!(await resetGenericPassword({service: SERVICES[entry]}))) {
    throw new Error('The keystore entry could not be cleared.');
  }
};

export const keystore: Keystore = {read, write, clear};
