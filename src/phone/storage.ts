import {createMMKV, type MMKV} from 'react-native-mmkv';
import type {KeyValueStore} from '../device/KeyValueStore';
import {makePrivateFolder, RECORDS_FOLDER, VAULT_FOLDER} from './folders';

const FILLER_KEY = 'compaction-filler';

/** MMKV's file is never smaller than a memory page, which is this at most. */
const PAGE_BYTES = 16_384;

let instance: MMKV | undefined;

const opened = (): MMKV => {
  if (!instance) {
    throw new Error('The storage is not open yet.');
  }
  return instance;
};

const open = async (): Promise<void> => {
  // iOS can drop a folder's exclusion from backups, so each launch renews both.
  await makePrivateFolder(RECORDS_FOLDER);
  await makePrivateFolder(VAULT_FOLDER);
  instance ??= createMMKV({
    id: 'records',
    path: RECORDS_FOLDER,
    // The default answer to a bad checksum is to drop every record.
    recoveryStrategy: 'recover-on-error',
  });
};

const remove = (key: string): void => {
  // False stands both for a key that isn't there and for a full disk.
  if (!opened().remove(key) && opened().contains(key)) {
    throw new Error(`"${key}" could not be removed from the storage.`);
  }
};

/**
 * `trim` moves the live values to the front of the file, but leaves old bytes
 * behind them: as many again, or the rest of a page. A filler longer than that
 * overwrites them. Unlike `clearAll`, this never drops a live value.
 */
const compact = (): void => {
  const mmkv = opened();
  mmkv.trim();
  mmkv.set(FILLER_KEY, ' '.repeat(mmkv.byteSize + PAGE_BYTES));
  remove(FILLER_KEY);
  mmkv.trim();
};

export const storage: KeyValueStore = {
  open,
  keys: () =>
    opened()
      .getAllKeys()
      .filter(key => key !== FILLER_KEY),
  read: key => opened().getString(key),
  write: (key, text) => opened().set(key, text),
  remove,
  compact,
};
