import {COLLECTION_NAMES} from '../records/collections';
import {VERSION_LINE} from './age/header';

export type BackupKind = 'plain' | 'protected';

/** How much of a file `backupKindOf` looks at. */
export const FIRST_BYTES = 1024;

const FIRST_KEY = /^(?:\xEF\xBB\xBF)?\s*\{\s*"([^"]*)"/;
const BACKUP_KEYS = ['formatVersion', 'exportedAt', ...COLLECTION_NAMES];
const TELLTALE_FIELD =
  /"(photoLock|originalTargetKg|writtenToHealth|weighInId)"/;

/** Whether JSON names a field of our records that other apps' files don't have. Every backup does. */
export const hasTelltaleField = (json: string): boolean =>
  TELLTALE_FIELD.test(json);

/**
 * The kind of backup that a file starts like, or null for any other file. It
 * takes a binary string, and a backup's keys may come in any order.
 */
export const backupKindOf = (bytes: string): BackupKind | null => {
  const start = bytes.slice(0, FIRST_BYTES);
  if (start.startsWith(VERSION_LINE)) {
    return 'protected';
  }
  const firstKey = FIRST_KEY.exec(start)?.[1];
  const isPlain =
    firstKey !== undefined &&
    (BACKUP_KEYS.includes(firstKey) || hasTelltaleField(start));
  return isPlain ? 'plain' : null;
};
