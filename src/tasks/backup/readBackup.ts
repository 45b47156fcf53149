import type {PickedDocument} from '../../device/Documents';
import type {Files} from '../../device/Files';
import {consistentRecords} from '../../rules/backup/consistency';
import {checkNotes, withoutUnknownFields} from '../../rules/backup/handEdits';
import {
  checkFirstBytes,
  checkHeld,
  checkSize,
  exportTime,
  parseRemainder,
  photoBase64,
  recogniseRecords,
} from '../../rules/backup/parsing';
import {PhotoExtractor} from '../../rules/backup/PhotoExtractor';
import {backupKindOf, FIRST_BYTES} from '../../rules/backup/recognition';
import type {Backup} from '../../rules/backup/restoring';
import {photoFileName} from '../../rules/photos/photos';
import type {Unchecked} from '../../rules/records/checks';
import type {Task} from '../../store/createAppStore';
import {migrateRecords} from '../../store/persistence/migrations';
import {bestEffort} from '../bestEffort';
import {scratchPath} from '../files';
import {throwIfAborted, type Job} from '../Job';
import {readDocument, type OpenDocument} from '../pickDocument';
import {unlockBackup, type AskPassword, type Decoding} from './encryption';

const CHUNK_BYTES = 512 * 1024;

const PLAIN: Decoding = {
  start: 0,
  transform: {update: bytes => bytes, final: () => ''},
};

/** Passes each photo to `stage` in turn, and gives the rest of the JSON. */
const extractPhotos = async (
  {size, bytesAt}: OpenDocument,
  {start, transform}: Decoding,
  stage: (base64: string) => Promise<void>,
  job: Job,
): Promise<string> => {
  const extractor = new PhotoExtractor();
  let isRecognised = false;
  const readJson = async (json: string): Promise<void> => {
    for (const photo of extractor.read(json)) {
      await stage(photoBase64(photo));
    }
    isRecognised ||= recogniseRecords(extractor.remainder);
    checkHeld(extractor.held);
    throwIfAborted(job.signal);
  };
  for (let position = start; position < size; position += CHUNK_BYTES) {
    await readJson(transform.update(await bytesAt(position, CHUNK_BYTES)));
    job.onProgress(position / size);
  }
  await readJson(transform.final());
  return extractor.remainder;
};

const backupFrom = (contents: Unchecked): Backup => {
  const records = migrateRecords(contents, contents.formatVersion);
  checkNotes(records);
  return {
    records: consistentRecords(withoutUnknownFields(records)),
    exportedAt: exportTime(contents),
  };
};

const removeStaged = (files: Files, names: string[]): Promise<unknown> =>
  bestEffort(
    Promise.all(names.map(name => files.remove(scratchPath(files, name)))),
  );

/** Checks a whole file and stages its photos. It changes none of the user's data. */
export const readBackup =
  (
    document: PickedDocument,
    job: Job,
    askPassword: AskPassword,
  ): Task<Promise<Backup>> =>
  async (_dispatch, _getState, {device: {crypto, files, random}}) => {
    const staged: string[] = [];
    const stage = (base64: string): Promise<void> => {
      const name = photoFileName(random.uuid());
      staged.push(name);
      return files.appendBase64(scratchPath(files, name), base64);
    };
    const read = async (open: OpenDocument): Promise<string> => {
      const firstBytes = await open.bytesAt(0, FIRST_BYTES);
      checkFirstBytes(firstBytes);
      const decoding =
        backupKindOf(firstBytes) === 'protected'
          ? await unlockBackup(crypto, firstBytes, askPassword, job)
          : PLAIN;
      return extractPhotos(open, decoding, stage, job);
    };
    try {
      const remainder = await readDocument(files, document, checkSize, read);
      throwIfAborted(job.signal);
      job.onProgress(1);
      return backupFrom(parseRemainder(remainder, staged));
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
