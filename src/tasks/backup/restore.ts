import {
  restoredSettings,
  type Backup,
  type PhoneLocks,
} from '../../rules/backup/restoring';
import {withUnsentQueued} from '../../rules/health/ownSamples';
import {isLockChoices, pickLockChoices} from '../../rules/locks/lockChoices';
import {isObject} from '../../rules/records/checks';
import type {Settings} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {locksChanged, selectSecretShape} from '../../store/slices/locks';
import {bestEffort} from '../bestEffort';
import {removePhotoFilesExcept, scratchPath, vaultPath} from '../files';
import {throwIfAborted, type Job} from '../Job';
import {replaceRecords} from '../recovery';
import {setReminderMode} from '../reminders';
import {discardStaged} from './readBackup';

/** Unreadable data often still has its settings. Without them, a secret may have guarded either lock. */
export const findPhoneLocks =
  (): Task<PhoneLocks> =>
  (_dispatch, getState, {recordStorage}) => {
    const state = getState();
    const secret = selectSecretShape(state);
    if (state.session.data !== 'unreadable' || !secret) {
      return {choices: pickLockChoices(state.settings), isGuess: false};
    }
    const salvaged = recordStorage.salvage('settings');
    const both = {
      lockMode: secret.kind,
      photoLock: true,
      biometricEnabled: false,
    };
    return isLockChoices(salvaged)
      ? {choices: pickLockChoices(salvaged), isGuess: false}
      : {choices: both, isGuess: true};
  };

const salvageHealthSwitches =
  (): Task<Partial<Settings>> =>
  (_dispatch, getState, {recordStorage}) => {
    const salvaged =
      getState().session.data === 'unreadable' &&
      recordStorage.salvage('settings');
    return isObject(salvaged)
      ? {
          healthConnected: salvaged.healthConnected === true,
          healthRead: salvaged.healthRead === true,
          healthWrite: salvaged.healthWrite === true,
        }
      : {};
  };

const switchRecords =
  (backup: Backup): Task =>
  (dispatch, getState, {device: {clock}}) => {
    const before = getState().settings;
    const phone = {
      ...before,
      ...dispatch(findPhoneLocks()).choices,
      ...dispatch(salvageHealthSwitches()),
    };
    const settings = restoredSettings(backup, phone, clock.now());
    dispatch(
      replaceRecords(
        withUnsentQueued({...backup.records, settings}, getState()),
      ),
    );
    // A photo lock that has just come on shouldn't hide the restore's own result.
    if (!before.photoLock) {
      dispatch(locksChanged({isVaultOpen: true}));
    }
  };

/** New photos go in first and old ones go last, so the records on disk always have theirs. */
export const restore =
  (backup: Backup, job: Job): Task<Promise<void>> =>
  async (dispatch, _getState, {device: {files}}) => {
    const {photos} = backup.records;
    try {
      for (const [index, photo] of photos.entries()) {
        await files.move(
          scratchPath(files, photo.filePath),
          vaultPath(files, photo),
        );
        throwIfAborted(job.signal);
        job.onProgress((index + 1) / photos.length);
      }
      dispatch(switchRecords(backup));
    } catch (error) {
      await bestEffort(
        Promise.all(photos.map(photo => files.remove(vaultPath(files, photo)))),
      );
      throw error;
    } finally {
      await dispatch(discardStaged(backup));
    }
    await bestEffort(removePhotoFilesExcept(files, photos));
    // A new phone has yet to be asked about notifications.
    dispatch(setReminderMode(backup.records.settings.reminderMode));
  };
