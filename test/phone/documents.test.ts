import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {appendFile} from 'react-native-fs';
import Share from 'react-native-share';
import {documents} from '../../src/phone/documents';

jest.mock('react-native-fs', () => require('./support/fsMock'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {allFiles: 'public.item'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const PATH = '/cache/My backup.json';
const URI = 'file:///cache/My%20backup.json';
const JSON_TYPE = 'application/json';

const errorWith = code => Object.assign(new Error(code), {code});

const pickFile = (fields = {}) => {
  pick.mockResolvedValue([
    {uri: 'content://1', name: '100% #1.json', size: 9, ...fields},
  ]);
  return documents.pick();
};

beforeEach(() => jest.resetAllMocks());

test('the picker imports a file of any type', async () => {
  await pickFile();

  expect(pick).toHaveBeenCalledWith({mode: 'import', type: ['public.item']});
});

test('a pick gives the name and size, and copies nothing yet', async () => {
  expect(await pickFile()).toMatchObject({name: '100% #1.json', size: 9});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a provider may give neither name nor size', async () => {
  expect(await pickFile({name: null, size: null})).toMatchObject({
    name: 'Unnamed file',
    size: null,
  });
});

test('a cancelled pick is null', async () => {
  pick.mockRejectedValue(errorWith('OPERATION_CANCELED'));

  expect(await documents.pick()).toBeNull();
});

test('a failed pick rejects', async () => {
  pick.mockRejectedValue(errorWith('NULL_PRESENTER'));

  await expect(documents.pick()).rejects.toThrow('NULL_PRESENTER');
});

test('a copy has a name of ours and a decoded path', async () => {
  keepLocalCopy.mockImplementation(async ({files, destination}) => [
    {
      status: 'success',
      localUri: `file:///${destination}/a%20b/${files[0].fileName}`,
    },
  ]);

  expect(await (await pickFile()).copyIn()).toBe(
    '/cachesDirectory/a b/document',
  );
});

test('a copy that reports an error rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect((await pickFile()).copyIn()).rejects.toThrow('ENOSPC');
});

test("an empty document, which Android won't copy, comes in as an empty file", async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data'}]);

  const path = await (await pickFile({size: 0})).copyIn();

  expect(appendFile).toHaveBeenCalledWith(path, '', 'base64');
});

test('a save copies the file under its own name', async () => {
  saveDocuments.mockResolvedValue([{error: null}]);

  expect(await documents.save(PATH, JSON_TYPE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [URI],
    fileName: 'My backup.json',
    mimeType: JSON_TYPE,
    copy: true,
  });
});

test('a cancelled save is false', async () => {
  saveDocuments.mockRejectedValue(errorWith('OPERATION_CANCELED'));

  expect(await documents.save(PATH, JSON_TYPE)).toBe(false);
});

test('a save that resolves with an error rejects', async () => {
  saveDocuments.mockResolvedValue([{error: 'No output stream'}]);

  await expect(documents.save(PATH, JSON_TYPE)).rejects.toThrow('No output');
});

test.each([true, false])(
  'a share whose success is %s says so',
  async success => {
    Share.open.mockResolvedValue({success});

    expect(await documents.share(PATH, JSON_TYPE)).toBe(success);
    expect(Share.open).toHaveBeenCalledWith({
      url: URI,
      type: JSON_TYPE,
      failOnCancel: false,
    });
  },
);

test('a failed share rejects', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(documents.share(PATH, JSON_TYPE)).rejects.toThrow('activity');
});
