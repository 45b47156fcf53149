import type {Device} from '../../src/device/Device';
import type {Random} from '../../src/device/Random';
import {FakeBiometrics} from './FakeBiometrics';
import {FakeCamera} from './FakeCamera';
import type {FakeClock} from './FakeClock';
import {FakeDisk} from './FakeDisk';
import {FakeDocuments} from './FakeDocuments';
import {FakeFiles} from './FakeFiles';
import {FakeHealthStore} from './FakeHealthStore';
import {FakeKeystore} from './FakeKeystore';
import {FakeLifecycle} from './FakeLifecycle';
import {FakeNotifications} from './FakeNotifications';
import {FakeStorage} from './FakeStorage';

/** A `Device` whose parts can be inspected and made to misbehave. */
export type FakeDevice = Device & {
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  clock: FakeClock;
  disk: FakeDisk;
  documents: FakeDocuments;
  files: FakeFiles;
  health: FakeHealthStore;
  keystore: FakeKeystore;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
  storage: FakeStorage;
};

let draws = 0;

const countingRandom: Random = {
  uuid: () => `00000000-0000-4000-8000-${String(++draws).padStart(12, '0')}`,
  bytes: count => Uint8Array.from({length: count}, () => ++draws % 256),
};

const noCrypto = (): never => {
  throw new Error('Hand in nodeCrypto or browserCrypto');
};

/**
 * Its two views draw nothing, and it has no ciphers, since no library runs on
 * every engine that this does. The preview and the tests hand in their own.
 */
export const fakeDevice = (clock: FakeClock): FakeDevice => {
  const disk = new FakeDisk();
  const files = new FakeFiles(disk);
  return {
    biometrics: new FakeBiometrics(),
    camera: new FakeCamera(files),
    clock,
    crypto: {
      scrypt: noCrypto,
      hkdf: noCrypto,
      hmac: noCrypto,
      encrypt: noCrypto,
      decrypt: noCrypto,
    },
    disk,
    documents: new FakeDocuments(files),
    files,
    health: new FakeHealthStore(),
    keystore: new FakeKeystore(),
    lifecycle: new FakeLifecycle(),
    notifications: new FakeNotifications(),
    random: countingRandom,
    region: {country: 'NZ', decimalMark: '.', uses24Hours: true},
    storage: new FakeStorage(disk),
    hapticTick: () => {},
    log: text => console.error(text),
    openSettings: () => {},
    matchSystemViewsTo: () => {},
    DatePicker: () => null,
    Gradient: () => null,
  };
};
