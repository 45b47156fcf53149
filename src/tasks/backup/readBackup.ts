import type {PickedDocument} from '../../device/Documents';
import type {Files} from '../../device/Files';
import {consistentRecords} from '../../rules/backup/consistency';
import {
  checkFirstBytes,
  checkHeld,
  checkSize,
  exportTime,
  parseRemainder,
  photoBase64,
} from '../../rules/backup/parsing';
import {PhotoExtractor} from '../../rules/backup/PhotoExtractor';
import type {Backup} from '../../rules/backup/restoring';
import {photoFileName} from '../../rules/photos/photos';
import type {Task} from '../../store/createAppStore';
import {migrateRecords} from '../../store/persistence/migrations';
import {bestEffort} from '../bestEffort';
import {scratchPath} from '../files';
import {throwIfAborted, type Job} from '../Job';
import {readDocument, type OpenDocument} from '../pickDocument';

const CHUNK_BYTES = 512 * 1024;
const FIRST_BYTES = 1024;

/** Passes each photo to `stage` in turn, and gives the rest of the file. */
const extractPhotos = async (
  {size, bytesAt}: OpenDocument,
  stage: (base64: string) => Promise<void>,
  job: Job,
): Promise<string> => {
  checkFirstBytes(await bytesAt(0, FIRST_BYTES));
  const extractor = new PhotoExtractor();
  for (let start = 0; start < size; start += CHUNK_BYTES) {
    for (const photo of extractor.read(await bytesAt(start, CHUNK_BYTES))) {
      await stage(photoBase64(photo));
    }
    checkHeld(extractor.held);
    throwIfAborted(job.signal);
    job.onProgress(start / size);
  }
  return extractor.remainder;
};

const removeStaged = (files: Files, names: string[]): Promise<unknown> =>
  bestEffort(
    Promise.all(names.map(name => files.remove(scratchPath(files, name)))),
  );

/** Checks a whole file and stages its photos. It changes none of the user's data. */
export const readBackup =
  (document: PickedDocument, job: Job): Task<Promise<Backup>> =>
  async (_dispatch, _getState, {device: {files, random}}) => {
    const staged: string[] = [];
    const stage = (base64: string): Promise<void> => {
      const name = photoFileName(random.uuid());
      staged.push(name);
      return files.appendBase64(scratchPath(files, name), base64);
    };
    try {
      const remainder = await readDocument(files, document, checkSize, open =>
        extractPhotos(open, stage, job),
      );
      throwIfAborted(job.signal);
      job.onProgress(1);
      const contents = parseRemainder(remainder, staged);
      const records = migrateRecords(contents, contents.formatVersion);
      return {
        records: consistentRecords(records),
        exportedAt: exportTime(contents),
      };
    } catch (error) {
      await removeStaged(files, staged);
      throw error;
    }
  };

export const discardStaged =
  ({records}: Backup): Task<Promise<unknown>> =>
  (_dispatch, _getState, {device}) =>
    removeStaged(
      device.files,
      records.photos.map(({filePath}) => filePath),
    );
