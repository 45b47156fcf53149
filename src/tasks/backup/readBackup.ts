import type {Device} from '../../device/Device';
import type {PickedDocument} from '../../device/Documents';
import {consistentRecords} from '../../rules/backup/consistency';
import {
  checkFirstBytes,
  checkHeld,
  checkSize,
  exportTime,
  parseRemainder,
  photoBase64,
} from '../../rules/backup/parsing';
import {PhotoLifter} from '../../rules/backup/PhotoLifter';
import type {Backup} from '../../rules/backup/restoring';
import {photoFileName} from '../../rules/photos';
import type {Unchecked} from '../../rules/soundRecords';
import type {Task} from '../../store/createAppStore';
import {upToDateRecords} from '../../store/migrations';
import {bestEffort} from '../bestEffort';
import {removeTemporaryFiles, scratchPath} from '../files';
import {carryOn, type Job} from '../Job';

const CHUNK_BYTES = 512 * 1024;
const FIRST_BYTES = 1024;

/** Writes a photo to the scratch folder under a name of the app's own, and gives that name. */
const stage = async (
  {files, random}: Device,
  jsonString: string,
): Promise<string> => {
  const name = photoFileName(random.uuid());
  await files.appendBase64(scratchPath(files, name), photoBase64(jsonString));
  return name;
};

const readAndStage = async (
  device: Device,
  path: string,
  job: Job,
): Promise<Unchecked> => {
  const size = await device.files.sizeOf(path);
  const bytesAt = async (start: number, most: number): Promise<string> =>
    atob(
      await device.files.readBase64(path, start, Math.min(most, size - start)),
    );
  checkSize(size);
  checkFirstBytes(await bytesAt(0, FIRST_BYTES));

  const lifter = new PhotoLifter();
  const photoFiles: string[] = [];
  for (let start = 0; start < size; start += CHUNK_BYTES) {
    carryOn(job, start / size);
    for (const photo of lifter.read(await bytesAt(start, CHUNK_BYTES))) {
      photoFiles.push(await stage(device, photo));
    }
    checkHeld(lifter.held);
  }
  carryOn(job, 1);
  return parseRemainder(lifter.remainder, photoFiles);
};

/** Checks a whole file and stages its photos. It changes none of the user's data. */
export const readBackup =
  (document: PickedDocument, job: Job): Task<Promise<Backup>> =>
  async (dispatch, _getState, {device}) => {
    try {
      checkSize(document.size ?? 0);
      const contents = await readAndStage(device, await document.copyIn(), job);
      const records = consistentRecords(
        upToDateRecords(contents, contents.formatVersion),
      );
      await bestEffort(device.files.sweepPickerCopies());
      return {records, exportedAt: exportTime(contents)};
    } catch (error) {
      await dispatch(discardStaged());
      throw error;
    }
  };

export const discardStaged =
  (): Task<Promise<unknown>> =>
  (_dispatch, _getState, {device}) =>
    bestEffort(removeTemporaryFiles(device.files));
