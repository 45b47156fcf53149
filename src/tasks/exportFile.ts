import type {Files} from '../device/Files';
import type {Unsubscribe} from '../device/Unsubscribe';
import {StorageError} from '../rules/errors';
import type {Task} from '../store/createAppStore';
import {selectIsAppLocked, selectIsVaultLocked} from '../store/slices/locks';
import {bestEffort} from './bestEffort';
import {scratchPath} from './files';
import {throwIfAborted, type Job} from './Job';
import {withSystemUi} from './locks/autoLock';

export type Destination = 'save' | 'share';

/** Adds a binary string to the end of a file. */
export type Append = (bytes: string) => Promise<void>;

export type Write = (append: Append) => Promise<void>;

type OutgoingFile = {name: string; mimeType: string; write: Write};

const writeWhole = async (
  files: Files,
  path: string,
  write: Write,
): Promise<void> => {
  let size = 0;
  await files.remove(path);
  await write(bytes => {
    size += bytes.length;
    return files.appendBase64(path, btoa(bytes));
  });
  // A phone that is short of room can empty its caches part way through.
  if ((await files.sizeOf(path)) !== size) {
    throw new StorageError('The file is incomplete');
  }
};

/** The app can't close a sheet that stays above a lock, so it takes the sheet's file away. */
const withdrawIfLocked =
  (path: string): Task<Unsubscribe> =>
  (_dispatch, getState, {device: {documents, files, lifecycle}}) => {
    const wasVaultOpen = !selectIsVaultLocked(getState());
    return lifecycle.onChange(() => {
      const hasLocked =
        selectIsAppLocked(getState()) ||
        (wasVaultOpen && selectIsVaultLocked(getState()));
      if (hasLocked && documents.sheetsStayAboveApp) {
        bestEffort(files.remove(path));
      }
    });
  };

/** Writes a file and gives it to the user. False if they cancel. */
export const exportFile =
  (
    {name, mimeType, write}: OutgoingFile,
    destination: Destination,
    job: Job,
  ): Task<Promise<boolean>> =>
  async (dispatch, _getState, {device: {documents, files}, queues}) => {
    const path = scratchPath(files, name);
    // A job that was cancelled may still be writing to the same path.
    await queues.exports(async () => {
      try {
        await writeWhole(files, path, write);
        throwIfAborted(job.signal);
      } catch (error) {
        await bestEffort(files.remove(path));
        throw error;
      }
    });
    let mayBeReadLater = false;
    try {
      // Or else the share sheet could open over a lock.
      await job.untilInFront();
      throwIfAborted(job.signal);
      job.onProgress(1);
      const stopWatching = dispatch(withdrawIfLocked(path));
      const offer = (): Promise<boolean> =>
        documents[destination](path, mimeType);
      const isKept = await dispatch(withSystemUi(offer)).finally(stopWatching);
      // The app that it is shared with may read it late, so the next launch removes it.
      mayBeReadLater = isKept && destination === 'share';
      return isKept;
    } finally {
      if (!mayBeReadLater) {
        await bestEffort(files.remove(path));
      }
    }
  };
