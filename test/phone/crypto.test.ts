import {crypto} from '../../src/phone/crypto';
import {ageDecrypt, ageEncrypt} from '../support/ageLibrary';
import {
  aUsedPhone,
  backupOf,
  dataOn,
  protectedBackupOf,
  restoreOn,
} from '../support/backups';
import {aPhone} from '../support/phone';

jest.mock('react-native-nitro-modules', () =>
  require('./support/quickCryptoNative'),
);
jest.mock('react-native-quick-base64', () => ({}));

const withAdapter = phone => Object.assign(phone, {crypto});

test('a backup made through it is the plain one, inside a file that age-encryption opens', async () => {
  const phone = withAdapter(aUsedPhone());
  // The first backup sets "Last backup", which the later ones then hold.
  await backupOf(phone);

  const file = await protectedBackupOf(phone);

  expect(await ageDecrypt(file)).toBe(await backupOf(phone));
});

test('a file from age-encryption restores through it', async () => {
  const source = aUsedPhone();
  const file = await ageEncrypt(await backupOf(source));

  const phone = await restoreOn(withAdapter(aPhone()), file);

  expect(await dataOn(phone)).toEqual(await dataOn(source));
});

test('a wrong password is told from a damaged file', async () => {
  const withOtherPassword = await backupOf(aUsedPhone(), 'x'.repeat(8));
  const cut = (await protectedBackupOf(aUsedPhone())).slice(0, -1);
  const phone = withAdapter(aPhone());

  await expect(restoreOn(phone, withOtherPassword)).rejects.toThrow(
    'Wrong password',
  );
  await expect(restoreOn(phone, cut)).rejects.toThrow('cut short');
});

test('it allows scrypt the memory for the age tool’s own cost', async () => {
  expect(await crypto.scrypt('a', 'b', 2 ** 18)).toHaveLength(32);
});

test('a key that can’t be made rejects', async () => {
  await expect(crypto.scrypt('a', 'b', 3)).rejects.toThrow('power of 2');
});
