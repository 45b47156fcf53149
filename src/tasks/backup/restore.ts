import {restoredSettings, type Backup} from '../../rules/backup/restoring';
import type {Settings} from '../../rules/records';
import type {Task} from '../../store/createAppStore';
import {selectSecretShape} from '../../store/lockSelectors';
import type {RootState} from '../../store/rootReducer';
import {bestEffort} from '../bestEffort';
import {removePhotoFilesExcept, scratchPath, vaultPath} from '../files';
import {carryOn, type Job} from '../Job';
import {replaceRecords} from '../recovery';
import {discardStaged} from './readBackup';

/** If the settings were lost but a secret wasn't, it may have guarded either lock, so it keeps both. */
const phoneSettings = (state: RootState): Settings => {
  const secret = selectSecretShape(state);
  return state.session.data === 'unreadable' && secret
    ? {...state.settings, lockMode: secret.kind, photoLock: true}
    : state.settings;
};

/** New photos go in first and old ones go last, so the records on disk always have theirs. */
export const restore =
  (backup: Backup, job: Job): Task<Promise<void>> =>
  async (dispatch, getState, {device: {files}}) => {
    const {photos} = backup.records;
    try {
      for (const [index, photo] of photos.entries()) {
        await files.move(
          scratchPath(files, photo.filePath),
          vaultPath(files, photo),
        );
        carryOn(job, (index + 1) / photos.length);
      }
      const settings = restoredSettings(backup, phoneSettings(getState()));
      dispatch(replaceRecords({...backup.records, settings}));
    } catch (error) {
      await bestEffort(
        Promise.all(photos.map(photo => files.remove(vaultPath(files, photo)))),
      );
      throw error;
    } finally {
      await dispatch(discardStaged());
    }
    await bestEffort(removePhotoFilesExcept(files, photos));
  };
