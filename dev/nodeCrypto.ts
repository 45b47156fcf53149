import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  scrypt,
} from 'node:crypto';
import {
  KEY_BYTES,
  scryptOptions,
  TAG_BYTES,
  type CryptoPrimitives,
} from '../src/rules/backup/age/CryptoPrimitives';

const CIPHER = 'chacha20-poly1305';
const TAG = {authTagLength: TAG_BYTES};

const raw = (bytes: string): Buffer => Buffer.from(bytes, 'latin1');

/** The same OpenSSL calls as the phone makes, for tests and the benchmark. */
export const nodeCrypto: CryptoPrimitives = {
  scrypt: (password, salt, cost) =>
    new Promise((resolve, reject) =>
      scrypt(
        raw(password),
        raw(salt),
        KEY_BYTES,
        scryptOptions(cost),
        (error, key) =>
          error ? reject(error) : resolve(key.toString('latin1')),
      ),
    ),

  hkdf: (key, salt, info) =>
    Buffer.from(
      hkdfSync('sha256', raw(key), raw(salt), raw(info), KEY_BYTES),
    ).toString('latin1'),

  hmac: (key, bytes) =>
    createHmac('sha256', raw(key)).update(bytes, 'latin1').digest('binary'),

  encrypt: (key, nonce, bytes) => {
    const cipher = createCipheriv(CIPHER, raw(key), raw(nonce), TAG);
    return (
      cipher.update(bytes, 'latin1', 'latin1') +
      cipher.final('latin1') +
      cipher.getAuthTag().toString('latin1')
    );
  },

  decrypt: (key, nonce, bytes) => {
    const decipher = createDecipheriv(CIPHER, raw(key), raw(nonce), TAG);
    decipher.setAuthTag(raw(bytes.slice(-TAG_BYTES)));
    try {
      return (
        decipher.update(bytes.slice(0, -TAG_BYTES), 'latin1', 'latin1') +
        decipher.final('latin1')
      );
    } catch {
      return null;
    }
  },
};
