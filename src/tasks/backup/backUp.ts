import type {Files} from '../../device/Files';
import {
  BACKUP_CLOSING,
  backupFile,
  backupOpening,
  backupSize,
  base64Length,
  LARGEST_BACKUP_BYTES,
  MOST_RECORD_BYTES,
  photoPiece,
} from '../../rules/backup/format';
import type {BackupKind} from '../../rules/backup/recognition';
import {UserFacingError} from '../../rules/errors';
import {sum} from '../../rules/numbers';
import {isJpeg} from '../../rules/photos/photos';
import type {Photo} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {FORMAT_VERSION} from '../../store/persistence/migrations';
import {selectToday} from '../../store/slices/session';
import {
  exportFile,
  type Append,
  type Destination,
  type Write,
} from '../exportFile';
import {vaultPath} from '../files';
import {throwIfAborted, type Job} from '../Job';
import {saveSettings} from '../save';
import {encryptedWrite} from './encryption';

type PhotoFile = {photo: Photo; size: number};

const photosWithFiles = async (
  files: Files,
  photos: Photo[],
): Promise<PhotoFile[]> => {
  const entries = await files.list(files.vaultFolder);
  const sizes = new Map(entries.map(({name, size}) => [name, size]));
  return photos
    .map(photo => ({photo, size: sizes.get(photo.filePath) ?? 0}))
    .filter(({size}) => size > 0);
};

const checkFits = (
  kind: BackupKind,
  opening: string,
  photoFiles: PhotoFile[],
): void => {
  if (opening.length > MOST_RECORD_BYTES) {
    throw new UserFacingError(
      'It would have over 50 MB of records, which is too many to restore. Export your weights instead.',
    );
  }
  const pieces = photoFiles.map(
    ({photo, size}, index) =>
      photoPiece(photo, '', index).length + base64Length(size),
  );
  const jsonBytes = opening.length + sum(pieces) + BACKUP_CLOSING.length;
  if (backupSize(kind, jsonBytes) > LARGEST_BACKUP_BYTES) {
    throw new UserFacingError(
      'It would be over 2 GB, which is too large to restore. Delete some photos and try again.',
    );
  }
};

/** Gives how many it wrote. A damaged or unreadable one is left out, so that the rest are still saved. */
const writePhotos = async (
  files: Files,
  photoFiles: PhotoFile[],
  append: Append,
  job: Job,
): Promise<number> => {
  let written = 0;
  for (const {photo, size} of photoFiles) {
    throwIfAborted(job.signal);
    job.onProgress(written / photoFiles.length);
    const base64 = await files
      .readBase64(vaultPath(files, photo), 0, size)
      .catch(() => '');
    if (isJpeg(base64)) {
      await append(photoPiece(photo, base64, written++));
    }
  }
  return written;
};

/**
 * Protects the file if there is a password. Null if the user doesn't keep the
 * file, which then isn't counted as a backup.
 */
export const backUp =
  (
    destination: Destination,
    job: Job,
    password?: string,
  ): Task<Promise<{photosLeftOut: number} | null>> =>
  async (dispatch, getState, {device}) => {
    const {clock, files} = device;
    const state = getState();
    const now = clock.now();
    const kind = password === undefined ? 'plain' : 'protected';
    const opening = backupOpening(state, FORMAT_VERSION, now);
    const photoFiles = await photosWithFiles(files, state.photos);
    checkFits(kind, opening, photoFiles);

    let photosLeftOut = state.photos.length;
    const writeJson: Write = async append => {
      await append(opening);
      photosLeftOut -= await writePhotos(files, photoFiles, append, job);
      await append(BACKUP_CLOSING);
    };
    const write =
      password === undefined
        ? writeJson
        : await encryptedWrite(device, password, writeJson);
    // A job that was cancelled meanwhile must not touch the file of the one after it.
    throwIfAborted(job.signal);
    const file = {...backupFile(kind, selectToday(state)), write};
    if (!(await dispatch(exportFile(file, destination, job)))) {
      return null;
    }
    dispatch(saveSettings({lastBackupAt: now}));
    return {photosLeftOut};
  };
