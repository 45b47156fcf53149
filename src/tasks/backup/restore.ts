import {restoredSettings, type Backup} from '../../rules/backup/restoring';
import type {Task} from '../../store/createAppStore';
import {locksChanged, selectSecretShape} from '../../store/slices/locks';
import {settingsChanged} from '../../store/slices/settings';
import {bestEffort} from '../bestEffort';
import {removePhotoFilesExcept, scratchPath, vaultPath} from '../files';
import {throwIfAborted, type Job} from '../Job';
import {replaceRecords} from '../recovery';
import {setReminderMode} from '../reminders';
import {discardStaged} from './readBackup';

/** If the settings were lost but a secret wasn't, it may have guarded either lock, so both go on. */
const recoverLocks = (): Task => (dispatch, getState) => {
  const secret = selectSecretShape(getState());
  if (secret && getState().session.data === 'unreadable') {
    dispatch(locksChanged({isVaultOpen: true}));
    dispatch(settingsChanged({lockMode: secret.kind, photoLock: true}));
  }
};

/** New photos go in first and old ones go last, so the records on disk always have theirs. */
export const restore =
  (backup: Backup, job: Job): Task<Promise<void>> =>
  async (dispatch, getState, {device: {clock, files}}) => {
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
      dispatch(recoverLocks());
      const settings = restoredSettings(
        backup,
        getState().settings,
        clock.now(),
      );
      dispatch(replaceRecords({...backup.records, settings}));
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
