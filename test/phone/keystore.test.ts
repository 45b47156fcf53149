import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {keystore} from '../../src/phone/keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no prompt'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(
    async ({service}) => entries.get(service) ?? false,
  );
  setGenericPassword.mockImplementation(
    async (username, password, {service}) => {
      entries.set(service, {username, password});
      return {service};
    },
  );
  resetGenericPassword.mockImplementation(async ({service}) => {
    entries.delete(service);
    return true;
  });
});

test('what is written reads back', async () => {
  await keystore.write('secret', 'hash');

  expect(await keystore.read('secret')).toBe('hash');
});

test('a cleared entry reads as null', async () => {
  await keystore.write('secret', 'hash');
  await keystore.clear('secret');

  expect(await keystore.read('secret')).toBeNull();
});

test('clearing the wrong tries leaves the secret, under its released name', async () => {
  await keystore.write('secret', 'hash');

  await keystore.clear('tries');

  expect(
    await getGenericPassword({service: 'app.weighstone.lock'}),
  ).toMatchObject({password: 'hash'});
});

test('the entry stays on this phone and needs no prompt', async () => {
  await keystore.write('secret', 'hash');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'this device only',
    storage: 'no prompt',
  });
});

test("a keystore that can't be read is not taken for an empty one", async () => {
  getGenericPassword.mockRejectedValue(new Error('Locked'));

  await expect(keystore.read('secret')).rejects.toThrow('Locked');
});

test('a write that answers false rejects', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keystore.write('secret', 'hash')).rejects.toThrow(
    'could not be written',
  );
});

test('a clear that answers false rejects', async () => {
  resetGenericPassword.mockResolvedValue(false);

  await expect(keystore.clear('secret')).rejects.toThrow(
    'could not be cleared',
  );
});
