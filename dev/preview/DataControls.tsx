import {photoFileName} from '../../src/rules/photos/photos';
import type {Photo, WeighIn} from '../../src/rules/records/records';
import {RecordStorage} from '../../src/store/persistence/RecordStorage';
import {vaultPath} from '../../src/tasks/files';
import {filesAreKept, forgetEverything} from '../browser/persistence';
import {drawnPicture, type Pose} from '../browser/pictures';
import {sampleRecords} from '../sampleData';
import type {ControlsProps} from './ControlsProps';

/** `age` is how many weigh-ins back it was taken. */
const SAMPLE_PHOTOS: {age: number; pose: Pose}[] = [
  {age: 60, pose: 'front'},
  {age: 60, pose: 'side'},
  {age: 40, pose: 'front'},
  {age: 21, pose: 'front'},
  {age: 1, pose: 'front'},
  {age: 1, pose: 'side'},
];

const DataControls = ({device}: ControlsProps) => {
  const {files, random, storage} = device;

  const samplePhoto = (weighIn: WeighIn, build: number, pose: Pose): Photo => {
    const {bytes, width, height} = drawnPicture(build, pose);
    const {takenAt, utcOffsetMinutes} = weighIn;
    const id = random.uuid();
    const filePath = photoFileName(id);
    files.contents.set(vaultPath(files, {filePath}), bytes);
    return {
      id,
      filePath,
      takenAt,
      utcOffsetMinutes,
      weighInId: weighIn.id,
      width,
      height,
      enteredAt: takenAt,
    };
  };

  const load = async (weighInCount: number): Promise<void> => {
    const records = sampleRecords(device, weighInCount);
    const photos = SAMPLE_PHOTOS.map(({age, pose}) =>
      samplePhoto(
        records.weighIns[weighInCount - age],
        age / SAMPLE_PHOTOS[0].age,
        pose,
      ),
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
