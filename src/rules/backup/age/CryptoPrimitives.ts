/** What age's passphrase mode needs of a crypto library. All bytes are binary strings. */
export type CryptoPrimitives = {
  /** A 32-byte key by scrypt with N = `cost`, r = 8 and p = 1. It doesn't block the screen. */
  scrypt: (password: string, salt: string, cost: number) => Promise<string>;
  /** A 32-byte key by HKDF-SHA-256. */
  hkdf: (key: string, salt: string, info: string) => string;
  /** HMAC-SHA-256. */
  hmac: (key: string, bytes: string) => string;
  /** ChaCha20-Poly1305: the ciphertext, then its tag. */
  encrypt: (key: string, nonce: string, bytes: string) => string;
  /** Takes at least a tag's length. Null if the tag doesn't match. */
  decrypt: (key: string, nonce: string, bytes: string) => string | null;
};

export const KEY_BYTES = 32;
export const TAG_BYTES = 16;

type ScryptOptions = {N: number; r: number; p: number; maxmem: number};

/** scrypt takes just over a KiB for each unit of cost, and libraries refuse to pass `maxmem`. */
export const scryptOptions = (cost: number): ScryptOptions => ({
  N: cost,
  r: 8,
  p: 1,
  maxmem: (cost + 1024) * 1024,
});
