import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {hmac} from '@noble/hashes/hmac.js';
import {scryptAsync} from '@noble/hashes/scrypt.js';
import {sha256} from '@noble/hashes/sha2.js';
import {
  KEY_BYTES,
  scryptOptions,
  type CryptoPrimitives,
} from '../../src/rules/backup/age/CryptoPrimitives';
import {bytesOf, codesOf} from './binaryStrings';

/** A browser has neither scrypt nor ChaCha20-Poly1305 of its own. */
export const browserCrypto: CryptoPrimitives = {
  scrypt: (password, salt, cost) =>
    scryptAsync(codesOf(password), codesOf(salt), {
      ...scryptOptions(cost),
      dkLen: KEY_BYTES,
    }).then(bytesOf),

  hkdf: (key, salt, info) =>
    bytesOf(
      hkdf(sha256, codesOf(key), codesOf(salt), codesOf(info), KEY_BYTES),
    ),

  hmac: (key, bytes) => bytesOf(hmac(sha256, codesOf(key), codesOf(bytes))),

  encrypt: (key, nonce, bytes) =>
    bytesOf(
      chacha20poly1305(codesOf(key), codesOf(nonce)).encrypt(codesOf(bytes)),
    ),

  decrypt: (key, nonce, bytes) => {
    const cipher = chacha20poly1305(codesOf(key), codesOf(nonce));
    try {
      return bytesOf(cipher.decrypt(codesOf(bytes)));
    } catch {
      return null;
    }
  },
};
