import {randomBytes} from 'node:crypto';
import {TEST_BACKUP_PASSWORD} from '../../../dev/testSecrets';
import {
  encryptedWrite,
  unlockBackup,
} from '../../../src/tasks/backup/encryption';
import {ageDecrypt, ageEncrypt} from '../../support/ageLibrary';
import {aJob, giveTestPassword} from '../../support/backups';
import {blockingCrypto as crypto, bytesOf} from '../../support/crypto';

const CHUNK = 65_536;
const SEALED_CHUNK = CHUNK + 16;
const SIZES = [0, CHUNK - 1, CHUNK, CHUNK + 1, 2 * CHUNK];

/** Cut where no chunk ends. */
const piecesOf = bytes => bytes.match(/[^]{1,50000}/g) ?? [];

const encrypt = async (bytes, password = TEST_BACKUP_PASSWORD) => {
  const device = {crypto, random: {bytes: randomBytes}};
  const write = await encryptedWrite(device, password, async append =>
    piecesOf(bytes).forEach(piece => append(piece)),
  );
  let file = '';
  await write(async piece => (file += piece));
  return file;
};

const decrypt = async (file, ask = giveTestPassword) => {
  const {start, transform} = await unlockBackup(
    crypto,
    file.slice(0, 1024),
    ask,
    aJob(),
  );
  return (
    piecesOf(file.slice(start)).map(transform.update).join('') +
    transform.final()
  );
};

describe.each(SIZES)('with %d bytes', size => {
  const bytes = bytesOf(randomBytes(size));

  test('age-encryption opens our file', async () => {
    expect((await ageDecrypt(await encrypt(bytes))) === bytes).toBe(true);
  });

  test('we open age-encryption’s file', async () => {
    expect((await decrypt(await ageEncrypt(bytes))) === bytes).toBe(true);
  });
});

test('we open a file with more chunks than one byte can count', async () => {
  const bytes = 'a'.repeat(257 * CHUNK);

  expect((await decrypt(await ageEncrypt(bytes))) === bytes).toBe(true);
});

test('an accented password opens the file elsewhere, however the keyboard encoded it', async () => {
  const password = `${TEST_BACKUP_PASSWORD} é 体`;

  const file = await encrypt('{}', password.normalize('NFD'));

  expect(await ageDecrypt(file, password)).toBe('{}');
});

test('no two files share a salt, a wrapped key or a nonce', async () => {
  const secretsOf = file => [
    ...file.split('\n').slice(1, 3),
    file.slice(150, 166),
  ];

  const secrets = [await encrypt('{}'), await encrypt('{}')].flatMap(secretsOf);

  expect(new Set(secrets).size).toBe(6);
});

describe('a file of three chunks', () => {
  let header, a, b, c;

  beforeAll(async () => {
    const file = await ageEncrypt('x'.repeat(3 * CHUNK));
    header = file.slice(0, -3 * SEALED_CHUNK);
    [a, b, c] = [0, 1, 2].map(index =>
      file.substr(header.length + index * SEALED_CHUNK, SEALED_CHUNK),
    );
  });

  test.each([
    ['cut in its header', () => header.slice(0, 60)],
    ['cut after its header', () => header],
    ['cut between chunks', () => header + a + b],
    ['cut just after a chunk', () => header + a + b + c.slice(0, 5)],
    ['cut by one byte', () => header + a + b + c.slice(0, -1)],
    ['reordered', () => header + b + a + c],
    ['without its middle', () => header + a + c],
    ['with a chunk repeated', () => header + a + a + b + c],
    ['with a byte added', () => `${header + a + b + c}\n`],
    [
      'with its line ends changed',
      () => header.replace('\n', '\r\n') + a + b + c,
    ],
    [
      'with another MAC',
      () => header.replace(/--- .{43}/, `--- ${'A'.repeat(43)}`) + a + b + c,
    ],
  ])('is called damaged when %s', async (_, spoilt) => {
    await expect(decrypt(spoilt())).rejects.toThrow('cut short or damaged');
  });

  test.each([
    ['a cost above 2^18', () => header.replace(' 4\n', ' 19\n'), 'more memory'],
    [
      'a key for a password',
      () => header.replace('scrypt', 'X25519'),
      'with a key',
    ],
  ])(
    'with %s is refused before any password is asked for',
    async (_, file, cause) => {
      const ask = jest.fn();

      await expect(decrypt(file(), ask)).rejects.toThrow(cause);

      expect(ask).not.toHaveBeenCalled();
    },
  );

  test('with the age tool’s cost of 2^18 has its password checked', async () => {
    await expect(decrypt(header.replace(' 4\n', ' 18\n'))).rejects.toThrow(
      'Wrong password',
    );
  });
});

test('a file with any one byte altered is refused', async () => {
  const file = await ageEncrypt('{"weightKg":80}');
  const alteredAt = index =>
    file.slice(0, index) +
    String.fromCharCode((file.charCodeAt(index) + 1) % 256) +
    file.slice(index + 1);

  const outcomes = await Promise.allSettled(
    [...file].map((_, index) => decrypt(alteredAt(index))),
  );

  expect(outcomes.filter(({status}) => status === 'fulfilled')).toEqual([]);
});
