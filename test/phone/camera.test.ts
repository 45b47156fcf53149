import {Platform} from 'react-native';
import {read} from 'react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {camera} from '../../src/phone/camera';

jest.mock('react-native-fs', () => require('./support/fsMock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {uri: 'file:///tmp/a%20b.jpg', width: 1536, height: 2048};
const SMALL_JPEG = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
};

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  read.mockResolvedValue(btoa('\xFF\xD8\xFF'));
  launchCamera.mockResolvedValue({assets: [ASSET]});
  launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET]});
});

test('a photo comes back as a path and a size', async () => {
  expect(await camera.takePhoto()).toEqual({
    outcome: 'picked',
    images: [{path: '/tmp/a b.jpg', width: 1536, height: 2048, exifDate: null}],
    unreadableCount: 0,
  });
});

test('a new photo is encoded afresh and kept out of the camera roll', async () => {
  await camera.takePhoto();

  expect(launchCamera.mock.calls[0][0]).toMatchObject({
    ...SMALL_JPEG,
    saveToPhotos: false,
  });
});

test('the library offers ten photos at once, with no permission asked', async () => {
  expect((await camera.pickFromLibrary()).images).toHaveLength(2);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    ...SMALL_JPEG,
    selectionLimit: 10,
  });
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'no-camera'],
])(
  'on iOS a camera that is %s is not opened, and gives %s',
  async (status, outcome) => {
    request.mockResolvedValue(status);

    expect(await camera.takePhoto()).toEqual({outcome});
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test("Android's camera needs no permission", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect((await camera.takePhoto()).outcome).toBe('picked');
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'no-camera'],
  [{errorCode: 'others'}, 'unreadable'],
  [{assets: []}, 'unreadable'],
])('the answer %j is %s', async (response, outcome) => {
  launchCamera.mockResolvedValue(response);

  expect(await camera.takePhoto()).toEqual({outcome});
});

test("a photo that iOS couldn't load is not silently left out", async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [ASSET, {...ASSET, width: 0, height: 0}],
  });

  expect(await camera.pickFromLibrary()).toMatchObject({
    images: [{width: 1536}],
    unreadableCount: 1,
  });
});

test.each(['takePhoto', 'pickFromLibrary'])('%s never rejects', async call => {
  request.mockRejectedValue(new Error('No handler'));
  launchImageLibrary.mockRejectedValue(new Error('No activity'));

  expect(await camera[call]()).toEqual({outcome: 'unreadable'});
});

test('a GIF is unreadable, whatever its label says', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{...ASSET, type: 'image/jpeg'}],
  });
  read.mockResolvedValue(btoa('GIF'));

  expect(await camera.pickFromLibrary()).toMatchObject({
    images: [],
    unreadableCount: 1,
  });
});
