import * as fs from 'react-native-fs';
import {files} from '../../src/phone/files';

jest.mock('react-native-fs', () => require('./support/fsMock'));

const UUID = '0A1B2C3D-0000-4000-8000-ABCDEF012345';
const OUT_OF_BACKUPS = {NSURLIsExcludedFromBackupKey: true};

const sweptFrom = async namesByFolder => {
  fs.exists.mockImplementation(async folder => folder in namesByFolder);
  fs.readDir.mockImplementation(async folder =>
    namesByFolder[folder].map(name => ({name, path: `${folder}/${name}`})),
  );
  await files.sweepPickerCopies();
  return fs.unlink.mock.calls.flat().sort();
};

beforeEach(() => jest.resetAllMocks());

test('the scratch folder is in the cache, where Android can share from', () => {
  expect(files.scratchFolder).toBe('/app/cache/scratch');
});

test('a URI escapes the characters that would cut its path short', () => {
  expect(files.uriOf('/My App/#1?.jpg')).toBe('file:///My%20App/%231%3F.jpg');
});

test("a folder that doesn't exist is empty", async () => {
  fs.exists.mockResolvedValue(false);
  fs.readDir.mockRejectedValue(new Error('Folder does not exist'));

  expect(await files.list('/gone')).toEqual([]);
});

test("a folder that can't be read is not taken for an empty one", async () => {
  fs.exists.mockResolvedValue(true);
  fs.readDir.mockRejectedValue(new Error('EIO'));

  await expect(files.list('/vault')).rejects.toThrow('EIO');
});

test('a listing gives names, and sizes as numbers', async () => {
  fs.exists.mockResolvedValue(true);
  fs.readDir.mockResolvedValue([{name: 'a.jpg', path: '/a.jpg', size: '12'}]);

  expect(await files.list('/')).toEqual([{name: 'a.jpg', size: 12}]);
});

test("a file's size is a number", async () => {
  fs.stat.mockResolvedValue({size: '2048'});

  expect(await files.sizeOf('/a')).toBe(2048);
});

test('a read passes its length before its position', async () => {
  fs.read.mockResolvedValue('YWJj');

  expect(await files.readBase64('/a', 100, 3)).toBe('YWJj');
  expect(fs.read).toHaveBeenCalledWith('/a', 3, 100, 'base64');
});

test('a read of no bytes is not a read of the whole file', async () => {
  fs.read.mockResolvedValue('YWJj');

  expect(await files.readBase64('/a', 0, 0)).toBe('');
});

test('an append makes its folder, outside backups', async () => {
  await files.appendBase64('/vault/a.jpg', 'YWJj');

  expect(fs.mkdir).toHaveBeenCalledWith('/vault', OUT_OF_BACKUPS);
  expect(fs.appendFile).toHaveBeenCalledWith('/vault/a.jpg', 'YWJj', 'base64');
});

test('an append to a full disk rejects', async () => {
  fs.appendFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(files.appendBase64('/a/b', 'YWJj')).rejects.toMatchObject({
    message: expect.stringContaining('storage may be full'),
    cause: {message: expect.stringContaining('ENOSPC')},
  });
});

test('a move makes its folder, outside backups', async () => {
  await files.move('/tmp/a.jpg', '/vault/b.jpg');

  expect(fs.mkdir).toHaveBeenCalledWith('/vault', OUT_OF_BACKUPS);
  expect(fs.moveFile).toHaveBeenCalledWith('/tmp/a.jpg', '/vault/b.jpg');
});

test('a move never overwrites a file', async () => {
  fs.exists.mockResolvedValue(true);

  await expect(files.move('/a', '/b')).rejects.toThrow('already a file');
  expect(fs.moveFile).not.toHaveBeenCalled();
});

test('removing a file that is gone is no failure', async () => {
  fs.unlink.mockRejectedValue(new Error('File does not exist'));
  fs.exists.mockResolvedValue(false);

  await expect(files.remove('/a')).resolves.toBeUndefined();
});

test("a file that can't be removed is a failure", async () => {
  fs.unlink.mockRejectedValue(new Error('EPERM'));
  fs.exists.mockResolvedValue(true);

  await expect(files.remove('/a')).rejects.toThrow('EPERM');
});

test("a sweep removes what iOS's pickers leave", async () => {
  const swept = await sweptFrom({
    '/app/tmp': [`${UUID}.jpg`, `${UUID}.gif`, 'app.weighstone-Inbox'],
    '/app/cache': [UUID],
  });

  expect(swept).toEqual([
    `/app/cache/${UUID}`,
    `/app/tmp/${UUID}.gif`,
    `/app/tmp/${UUID}.jpg`,
    '/app/tmp/app.weighstone-Inbox',
  ]);
});

test("a sweep removes what Android's pickers leave", async () => {
  const names = [UUID.toLowerCase(), 'rn_image_picker_lib_temp_1.heic'];

  expect(await sweptFrom({'/app/cache': names})).toEqual(
    names.map(name => `/app/cache/${name}`),
  );
});

test("a sweep leaves the scratch folder and others' files", async () => {
  const swept = await sweptFrom({
    '/app/cache': ['scratch', 'image_cache', 'app.weighstone', `${UUID}.db`],
    '/app/tmp': ['TemporaryItems', 'photo.jpg'],
  });

  expect(swept).toEqual([]);
});
