import {photoFileName} from '../../src/rules/photos/photos';
import type {Photo, WeighIn} from '../../src/rules/records/records';
import {RecordStorage} from '../../src/store/persistence/RecordStorage';
import {vaultPath} from '../../src/tasks/files';
import {filesAreKept, forgetEverything} from '../browser/persistence';
import {drawnPicture} from '../browser/pictures';
import {sampleRecords} from '../sampleData';
import type {ControlsProps} from './ControlsProps';

/** How many weigh-ins back each sample photo was taken. */
const PHOTO_AGES = [60, 45, 33, 21, 10, 1];

const DataControls = ({device}: ControlsProps) => {
  const {files, random, storage} = device;

  const samplePhoto = (weighIn: WeighIn, build: number): Photo => {
    const {bytes, width, height} = drawnPicture(build);
    const {id, takenAt, utcOffsetMinutes} = weighIn;
    const filePath = photoFileName(id);
    files.contents.set(vaultPath(files, {filePath}), bytes);
    return {
      id,
      filePath,
      takenAt,
      utcOffsetMinutes,
      weighInId: id,
      width,
      height,
      enteredAt: takenAt,
    };
  };

  const load = async (weighInCount: number): Promise<void> => {
    const records = sampleRecords(device, weighInCount);
    const photos = PHOTO_AGES.map(age =>
      samplePhoto(records.weighIns[weighInCount - age], age / PHOTO_AGES[0]),
    );
    await filesAreKept();
    new RecordStorage(storage, random.uuid).overwrite({...records, photos});
    // The running app holds the old records, and must not write them back.
    device.disk.changesUntilKill = 0;
    location.reload();
  };

  return (
    <fieldset>
      <legend>Data</legend>
      <button onClick={() => load(400)}>Load sample data</button>
      <button onClick={() => load(3650)}>Load ten years</button>
      <button onClick={() => forgetEverything().then(() => location.reload())}>
        Fresh install
      </button>
    </fieldset>
  );
};

export default DataControls;
