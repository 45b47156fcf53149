import {screen} from '@testing-library/react-native';
import {read} from 'react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {camera} from '../../../src/phone/camera';
import {button, launch, openTab, tap} from '../../support/app';
import {aPhoto, jpegBytes, weighInsOf} from '../../support/builders';
import {aPhone, storedOn} from '../../support/phone';

// The whole app with the phone's own camera adapter, over what the patched picker answers.

jest.mock('react-native-fs', () => require('../../phone/support/fsMock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

let phone;

beforeEach(async () => {
  phone = aPhone({
    day: 35,
    photos: [aPhoto({day: 20})],
    weighIns: weighInsOf({0: 90, 35: 84.8}),
  });
  read.mockImplementation((path, length, start) =>
    phone.files.readBase64(path, start, length),
  );
  await launch({...phone, camera});
  await openTab('Photos');
});

const anAsset = ({bytes = jpegBytes(), ...fields} = {}) => ({
  uri: `file://${phone.files.addPickerCopy(bytes)}`,
  width: 1536,
  height: 2048,
  dateTimeOriginal: '2027:01:04 07:30:00',
  ...fields,
});

const importing = async (...assets) => {
  launchImageLibrary.mockResolvedValue({assets});
  await tap('Import');
};

test('an old photo takes its own date, and that day’s weight', async () => {
  await importing(anAsset());

  expect(
    button('Progress photo, 4 Jan 2027, 90.0 kilograms'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Added 1 photo, dated 4 Jan')).toBeOnTheScreen();
});

test('a new photo is dated now, whatever the camera wrote', async () => {
  launchCamera.mockResolvedValue({assets: [anAsset()]});

  await tap('Take photo');

  expect(screen.getByText('Added 1 photo, dated today')).toBeOnTheScreen();
});

test.each([
  ['missing, as iOS has it', undefined],
  ['null, as Android has it', null],
  ['impossible', '0000:00:00 00:00:00'],
  ['tomorrow', '2027:02:09 07:30:00'],
])('the app asks about a date that is %s', async (_, dateTimeOriginal) => {
  await importing(anAsset({dateTimeOriginal}));

  expect(screen.getByText('When was this taken?')).toBeOnTheScreen();
});

test.each([
  ['an empty asset', () => ({})],
  ['one with no size', () => anAsset({width: 0, height: 0})],
  [
    'one whose file was never written',
    () => anAsset({uri: 'file:///gone.jpg'}),
  ],
  ['one that is no JPEG', () => anAsset({bytes: 'GIF89a'})],
])('%s in the middle of a batch is left out alone', async (_, aBadAsset) => {
  await importing(
    anAsset(),
    aBadAsset(),
    anAsset({dateTimeOriginal: '2027:01:11 07:30:00'}),
  );

  expect(
    screen.getByText('Added 2 photos, dated 4 to 11 Jan'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Left out 1 image that could not be read.'),
  ).toBeOnTheScreen();
  expect(await phone.files.list('/picker')).toEqual([]);
});

test('a batch with nothing readable says how many there were', async () => {
  await importing({}, {}, {});

  expect(
    screen.getByText('Those 3 images could not be read'),
  ).toBeOnTheScreen();
});

test('nothing else that the picker knows of the original is stored', async () => {
  await importing(
    anAsset({fileName: 'home.jpg', originalPath: '/DCIM/home.jpg'}),
  );

  const [, imported] = (await storedOn(phone)).photos;
  expect(Object.keys(imported).sort()).toEqual(Object.keys(aPhoto()).sort());
});
