import {
  binaryLikeToArrayBuffer,
  Buffer,
  bufferToString,
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  scrypt,
  toArrayBuffer,
} from 'react-native-quick-crypto';
import {
  KEY_BYTES,
  scryptOptions,
  TAG_BYTES,
  type CryptoPrimitives,
} from '../rules/backup/age/CryptoPrimitives';

const CIPHER = 'chacha20-poly1305';

// These two convert natively. Buffer's own "latin1" loops over each byte in JavaScript.

const bufferOf = (bytes: string): Buffer =>
  Buffer.from(binaryLikeToArrayBuffer(bytes, 'latin1'));

const bytesOf = (buffer: Buffer): string =>
  bufferToString(toArrayBuffer(buffer), 'latin1');

export const crypto: CryptoPrimitives = {
  scrypt: (password, salt, cost) =>
    new Promise((resolve, reject) =>
      scrypt(
        bufferOf(password),
        bufferOf(salt),
        KEY_BYTES,
        scryptOptions(cost),
        (error, key) => (key ? resolve(bytesOf(key)) : reject(error)),
      ),
    ),

  hkdf: (key, salt, info) =>
    bytesOf(
      hkdfSync(
        'sha256',
        bufferOf(key),
        bufferOf(salt),
        bufferOf(info),
        KEY_BYTES,
      ),
    ),

  hmac: (key, bytes) =>
    bytesOf(
      createHmac('sha256', bufferOf(key)).update(bufferOf(bytes)).digest(),
    ),

  encrypt: (key, nonce, bytes) => {
    const cipher = createCipheriv(CIPHER, bufferOf(key), bufferOf(nonce));
    const ciphertext = cipher.update(bufferOf(bytes));
    cipher.final();
    return bytesOf(ciphertext) + bytesOf(cipher.getAuthTag());
  },

  decrypt: (key, nonce, bytes) => {
    const decipher = createDecipheriv(CIPHER, bufferOf(key), bufferOf(nonce));
    decipher.setAuthTag(bufferOf(bytes.slice(-TAG_BYTES)));
    const plaintext = decipher.update(bufferOf(bytes.slice(0, -TAG_BYTES)));
    try {
      decipher.final();
    } catch {
      // This is the step that checks the tag.
      return null;
    }
    return bytesOf(plaintext);
  },
};
