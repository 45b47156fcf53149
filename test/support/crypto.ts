import {scryptSync} from 'node:crypto';
import {nodeCrypto} from '../../dev/nodeCrypto';
import {
  KEY_BYTES,
  scryptOptions,
} from '../../src/rules/backup/age/CryptoPrimitives';

export const bufferOf = bytes => Buffer.from(bytes, 'latin1');

export const bytesOf = buffer => Buffer.from(buffer).toString('latin1');

/** Makes its key on the test's own thread, so that `settled` waits for it. */
export const blockingCrypto = {
  ...nodeCrypto,
  scrypt: async (password, salt, cost) =>
    bytesOf(
      scryptSync(
        bufferOf(password),
        bufferOf(salt),
        KEY_BYTES,
        scryptOptions(cost),
      ),
    ),
};
