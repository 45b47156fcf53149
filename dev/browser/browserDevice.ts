import {v4} from 'uuid';
import type {Region} from '../../src/device/Region';
import {systemZone} from '../../src/rules/time/days';
import {FakeClock} from '../fakes/FakeClock';
import {fakeDevice, type FakeDevice} from '../fakes/fakeDevice';
import {browserCrypto} from './browserCrypto';
import BrowserDatePicker from './BrowserDatePicker';
import BrowserGradient from './BrowserGradient';
import {
  keepAcrossReloads,
  mapInIndexedDb,
  mapInLocalStorage,
} from './persistence';
import {choosePictures, drawnPicture} from './pictures';
import {chooseUserFile, download} from './userFiles';

const CLOCK_CHECK_MS = 10_000;

const browserRegion = (): Region => ({
  country: new Intl.Locale(navigator.language).maximize().region ?? '',
  decimalMark: (0.5).toLocaleString().includes(',') ? ',' : '.',
  uses24Hours: !new Intl.DateTimeFormat([], {hour: 'numeric'}).resolvedOptions()
    .hour12,
});

const explainSettings = (): void =>
  window.alert('On a phone, this opens the system’s settings.');

/** The fakes, kept across reloads and joined to the browser's own pickers. */
export const browserDevice = async (): Promise<FakeDevice> => {
  const device = fakeDevice(new FakeClock(() => Date.now(), systemZone));

  device.storage.texts = mapInLocalStorage('storage');
  device.keystore.entries = mapInLocalStorage('keystore');
  device.files.contents = await mapInIndexedDb();
  keepAcrossReloads('clock', device.clock.state);
  keepAcrossReloads('health', device.health.state);
  setInterval(() => device.clock.advance(0), CLOCK_CHECK_MS);

  device.camera.choose = async source =>
    source === 'camera' ? [drawnPicture(Math.random())] : choosePictures();
  device.documents.choose = chooseUserFile;
  device.documents.keep = download;
  device.biometrics.recognise = async () =>
    window.confirm('Face ID stand-in. Recognise this face?');
  device.health.openSettings = explainSettings;

  return {
    ...device,
    crypto: browserCrypto,
    region: browserRegion(),
    random: {
      uuid: () => v4(),
      bytes: count => crypto.getRandomValues(new Uint8Array(count)),
    },
    openSettings: explainSettings,
    DatePicker: BrowserDatePicker,
    Gradient: BrowserGradient,
  };
};
