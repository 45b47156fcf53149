import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keystore} from '../device/Keystore';

const ENTRY = {service: 'app.weighstone.lock'};

const read = async (): Promise<string | null> => {
  const entry = await getGenericPassword(ENTRY);
  return entry ? entry.password : null;
};

const write = async (text: string): Promise<void> => {
  const written = await setGenericPassword('lock', text, {
    ...ENTRY,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    // The PIN is the way in when biometrics fail, so its hash can't need them.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!written) {
    throw new Error('The keystore entry could not be written.');
  }
};

const clear = async (): Promise<void> => {
  if (!(await resetGenericPassword(ENTRY))) {
    throw new Error('The keystore entry could not be cleared.');
  }
};

export const keystore: Keystore = {read, write, clear};
