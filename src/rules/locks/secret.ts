import {PBKDF2} from 'crypto-es';
import {isObject} from '../records/checks';

export type SecretKind = 'pin' | 'password';

/** What a prompt may know. A PIN's length lets it submit on the last digit. */
export type SecretShape = {kind: SecretKind; pinLength: number | null};

/** What the keystore holds. */
export type HashedSecret = SecretShape & {
  salt: string;
  rounds: number;
  pinHash: string;
};

export const SECRET_NAMES: Record<SecretKind, string> = {
  pin: 'PIN',
  password: 'password',
};

export const SECRET_RULES: Record<SecretKind, string> = {
  pin: 'Use 4 to 6 digits',
  password: 'Use 6 characters or more',
};

export const SHORTEST_PIN = 4;
export const LONGEST_PIN = 6;
export const SALT_BYTES = 16;
const SHORTEST_PASSWORD = 6;

/** As many as Hermes can do without a noticeable pause. The keystore and the wait are the real guard. */
const ROUNDS = 2500;

export const isValidSecret = (kind: SecretKind, text: string): boolean =>
  kind === 'pin'
    ? /^\d+$/.test(text) &&
      text.length >= SHORTEST_PIN &&
      text.length <= LONGEST_PIN
    : [...text].length >= SHORTEST_PASSWORD;

/** Normalised, since keyboards differ in how they encode an accented letter. */
const hashOf = (text: string, salt: string, rounds: number): string =>
  PBKDF2(text.normalize(), salt, {
    keySize: 256 / 32,
    iterations: rounds,
  }).toString();

export const hashSecret = (
  kind: SecretKind,
  text: string,
  saltBytes: Uint8Array,
): HashedSecret => {
  const salt = Array.from(saltBytes, byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return {
    kind,
    pinLength: kind === 'pin' ? text.length : null,
    salt,
    rounds: ROUNDS,
    pinHash: hashOf(text, salt, ROUNDS),
  };
};

export const matchesSecret = (secret: HashedSecret, text: string): boolean =>
  hashOf(text, secret.salt, secret.rounds) === secret.pinHash;

export const isHashedSecret = (value: unknown): value is HashedSecret =>
  isObject(value) &&
  (value.kind === 'pin' || value.kind === 'password') &&
  typeof value.salt === 'string' &&
  typeof value.rounds === 'number' &&
  typeof value.pinHash === 'string';
