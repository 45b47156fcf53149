jest.mock('react-native-fs', () => require('./support/fsMock'));
jest.mock('react-native-mmkv', () => ({createMMKV: jest.fn()}));

const PAGE = 16_384;

/** Like MMKV, it appends to its file, and a trim leaves old bytes in the tail. */
const anMmkv = () => {
  const values = new Map();
  const append = text => {
    const end = mmkv.byteSize + text.length;
    mmkv.file = mmkv.file.slice(0, mmkv.byteSize) + text + mmkv.file.slice(end);
    mmkv.byteSize = end;
  };
  const mmkv = {
    file: '',
    byteSize: 0,
    getAllKeys: () => [...values.keys()],
    getString: key => values.get(key),
    contains: key => values.has(key),
    remove: key => values.delete(key),
    set: (key, text) => {
      values.set(key, text);
      append(text);
    },
    trim: () => {
      mmkv.byteSize = 0;
      values.forEach(text => append(text));
      mmkv.file = mmkv.file.slice(0, Math.max(PAGE, mmkv.byteSize * 2));
    },
  };
  return mmkv;
};

let storage, mmkv, createMMKV, mkdir;

beforeEach(() => {
  jest.resetModules();
  ({storage} = require('../../src/phone/storage'));
  ({createMMKV} = require('react-native-mmkv'));
  ({mkdir} = require('react-native-fs'));
  mmkv = anMmkv();
  createMMKV.mockReturnValue(mmkv);
});

test('a read before opening throws, and does not look like a fresh install', () => {
  expect(() => storage.read('goals')).toThrow('not open');
});

test("MMKV stays shut if its folder can't be kept out of backups", async () => {
  mkdir.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(storage.open()).rejects.toThrow('ENOSPC');
  expect(createMMKV).not.toHaveBeenCalled();
});

describe('once open', () => {
  beforeEach(() => storage.open());

  test('the records and the vault are out of backups', () => {
    expect(mkdir.mock.calls).toEqual([
      ['/app/documents/mmkv', {NSURLIsExcludedFromBackupKey: true}],
      ['/app/documents/vault', {NSURLIsExcludedFromBackupKey: true}],
    ]);
  });

  test('a damaged file is recovered, not discarded', () => {
    expect(createMMKV).toHaveBeenCalledWith({
      id: 'records',
      path: '/app/documents/mmkv',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('opening again keeps the same instance', async () => {
    await storage.open();

    expect(createMMKV).toHaveBeenCalledTimes(1);
  });

  test('what is written reads back', () => {
    storage.write('goals', '[]');

    expect(storage.read('goals')).toBe('[]');
  });

  test("removing a key that isn't there is no failure", () => {
    expect(() => storage.remove('goals')).not.toThrow();
  });

  test('a removal that MMKV refuses throws', () => {
    storage.write('goals', '[]');
    mmkv.remove = () => false;

    expect(() => storage.remove('goals')).toThrow('could not be removed');
  });

  test.each([1, 20_000])(
    'compacting leaves nothing of a removed value of %i words',
    count => {
      storage.write('new', 'public'.repeat(count));
      storage.write('old', 'secret'.repeat(count));
      storage.remove('old');

      storage.compact();

      expect(mmkv.file.trim()).toBe('public'.repeat(count));
      expect(mmkv.getAllKeys()).toEqual(['new']);
    },
  );

  test('a compaction that stops halfway adds no key', () => {
    storage.write('goals', '[]');
    mmkv.remove = () => false;

    expect(() => storage.compact()).toThrow();
    expect(storage.keys()).toEqual(['goals']);
  });
});
