import {FakeClock} from '../../dev/fakes/FakeClock';
import {fakeDevice} from '../../dev/fakes/fakeDevice';
import {createAppStore} from '../../src/store/createAppStore';
import {RecordStorage} from '../../src/store/persistence/RecordStorage';
import {aMoment, jpegBytes, someRecords, UTC} from './builders';
import {blockingCrypto} from './crypto';

export const storageOf = phone =>
  new RecordStorage(phone.storage, phone.random.uuid);

/** A phone at noon on `day`. It holds any records given, or else is a fresh install. */
export const aPhone = ({day = 0, ...records} = {}) => {
  const phone = fakeDevice(new FakeClock(() => aMoment(day, 12).takenAt, UTC));
  phone.crypto = {...blockingCrypto};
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

export const damage = ({storage}, collection) =>
  storage.texts.set(
    storage.keys().find(key => key.startsWith(collection)),
    '[{"id":',
  );

export const damageWeighIns = phone => damage(phone, 'weighIns');

/** Makes a fake's method slow: its calls wait until the function that this gives is called. */
export const holdUp = (fake, method) => {
  const original = fake[method].bind(fake);
  let release;
  const released = new Promise(resolve => (release = resolve));
  fake[method] = (...args) => released.then(() => original(...args));
  return release;
};

const {setImmediate} = jest.requireActual('timers');

/** Lets everything that waits only on the fakes finish. */
export const settled = () => new Promise(resolve => setImmediate(resolve));

/** Launches the app's store, with no screens. */
export const openStore = async phone => {
  const store = createAppStore(phone);
  await settled();
  return store;
};
