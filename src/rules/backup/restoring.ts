import {hasAnyLock, type LockChoices} from '../locks/lockChoices';
import {SECRET_NAMES} from '../locks/secret';
import {entryLists, type CollectionName} from '../records/collections';
import type {Records, Settings} from '../records/records';
import {counted, listed} from '../words';

/** A backup that has been read and checked. */
export type Backup = {records: Records; exportedAt: number};

/** The locks that a restore starts from. `isGuess` means that the settings which told them are lost. */
export type PhoneLocks = {choices: LockChoices; isGuess: boolean};

/** Photos that were locked stay locked, if this phone has a secret to lock them with. */
const gainsPhotoLock = ({records}: Backup, locks: LockChoices): boolean =>
  records.settings.photoLock && !locks.photoLock && hasAnyLock(locks);

/**
 * A backup holds no secret and no permissions, so it turns no lock off, and
 * the health connection stays as this phone has it.
 */
export const restoredSettings = (
  backup: Backup,
  phone: Settings,
  now: number,
): Settings => ({
  ...backup.records.settings,
  lockMode: phone.lockMode,
  photoLock: phone.photoLock || gainsPhotoLock(backup, phone),
  biometricEnabled: phone.biometricEnabled,
  failedAttempts: phone.failedAttempts,
  lockoutUntil: phone.lockoutUntil,
  healthConnected: phone.healthConnected,
  healthRead: phone.healthRead,
  healthWrite: phone.healthWrite,
  lastHealthSyncAt: null,
  lastBackupAt: Math.min(backup.exportedAt, now),
});

/** What to say of any lock that a restore turns on, before and after it. */
export const lockNews = (
  backup: Backup,
  {choices, isGuess}: PhoneLocks,
): string | null => {
  if (choices.lockMode === 'off') {
    return null;
  }
  const secret = `this phone’s ${SECRET_NAMES[choices.lockMode]}`;
  if (isGuess) {
    return `Your lock settings could not be read, so the app lock and the photo lock will both ask for ${secret}.`;
  }
  return gainsPhotoLock(backup, choices)
    ? `The backup’s photos were locked, so the photo lock will ask for ${secret}.`
    : null;
};

const NAMED_EVEN_IF_NONE: CollectionName[] = ['goals', 'weighIns', 'photos'];

/** "2 goals, 310 weigh-ins and 6 photos" */
export const contentsText = (records: Records): string =>
  listed(
    entryLists(records)
      .filter(
        ({name, rows}) => rows.length > 0 || NAMED_EVEN_IF_NONE.includes(name),
      )
      .map(({rows, noun}) => counted(rows.length, noun)),
  );
