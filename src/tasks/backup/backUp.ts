import type {Files} from '../../device/Files';
import {
  BACKUP_CLOSING,
  BACKUP_TYPE,
  backupFileName,
  backupOpening,
  base64Length,
  LARGEST_BACKUP_BYTES,
  photoPiece,
} from '../../rules/backup/format';
import {UserFacingError} from '../../rules/errors';
import {sum} from '../../rules/numbers';
import {isJpeg} from '../../rules/photos/photos';
import type {Photo} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {FORMAT_VERSION} from '../../store/persistence/migrations';
import {selectToday} from '../../store/slices/session';
import {exportFile, type Append, type Destination} from '../exportFile';
import {vaultPath} from '../files';
import {throwIfAborted, type Job} from '../Job';
import {saveSettings} from '../save';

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

const checkFits = (opening: string, photoFiles: PhotoFile[]): void => {
  const pieces = photoFiles.map(
    ({photo, size}, index) =>
      photoPiece(photo, '', index).length + base64Length(size),
  );
  if (
    opening.length + sum(pieces) + BACKUP_CLOSING.length >
    LARGEST_BACKUP_BYTES
  ) {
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

/** Null if the user doesn't keep the file, which then isn't counted as a backup. */
export const backUp =
  (
    destination: Destination,
    job: Job,
  ): Task<Promise<{photosLeftOut: number} | null>> =>
  async (dispatch, getState, {device: {clock, files}}) => {
    const state = getState();
    const now = clock.now();
    const opening = backupOpening(state, FORMAT_VERSION, now);
    const photoFiles = await photosWithFiles(files, state.photos);
    checkFits(opening, photoFiles);

    let photosLeftOut = state.photos.length;
    const write = async (append: Append): Promise<void> => {
      await append(opening);
      photosLeftOut -= await writePhotos(files, photoFiles, append, job);
      await append(BACKUP_CLOSING);
    };
    const name = backupFileName(selectToday(state));
    if (
      !(await dispatch(
        exportFile({name, mimeType: BACKUP_TYPE, write}, destination, job),
      ))
    ) {
      return null;
    }
    dispatch(saveSettings({lastBackupAt: now}));
    return {photosLeftOut};
  };
