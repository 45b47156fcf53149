import {FakeClock} from '../../dev/fakes/FakeClock';
import {fakeDevice} from '../../dev/fakes/fakeDevice';
import {createAppStore} from '../../src/store/createAppStore';
import {RecordStorage} from '../../src/store/persistence/RecordStorage';
import {aMoment, jpegBytes, someRecords, UTC} from './builders';

export const storageOf = phone =>
  new RecordStorage(phone.storage, phone.random.uuid);

/** A phone at noon on `day`. It holds any records given, or else is a fresh install. */
export const aPhone = ({day = 0, ...records} = {}) => {
  const phone = fakeDevice(new FakeClock(() => aMoment(day, 12).takenAt, UTC));
  if (Object.keys(records).length > 0) {
    storageOf(phone).overwrite(someRecords(records));
  }
  records.photos?.forEach(({id, filePath}) =>
    phone.files.contents.set(`/vault/${filePath}`, jpegBytes(id)),
  );
  return phone;
};

/** What the next launch would read. */
export const storedOn = phone => storageOf(phone).read();

export const damageWeighIns = ({storage}) =>
  storage.texts.set(
    storage.keys().find(key => key.startsWith('weighIns')),
    '[{"id":',
  );

const {setImmediate} = jest.requireActual('timers');

/** Lets everything that waits only on the fakes finish. */
export const settled = () => new Promise(resolve => setImmediate(resolve));

/** Launches the app's store, with no screens. */
export const openStore = async phone => {
  const store = createAppStore(phone);
  await settled();
  return store;
};
