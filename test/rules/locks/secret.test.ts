import {pbkdf2Sync} from 'node:crypto';
import {
  hashSecret,
  isValidSecret,
  matchesSecret,
} from '../../../src/rules/locks/secret';

test.each([
  ['pin', '123', false],
  ['pin', '1234', true],
  ['pin', '123456', true],
  ['pin', '1234567', false],
  ['password', 'five5', false],
  ['password', 'sixsix', true],
])('as a %s, "%s" is valid: %s', (kind, text, isValid) => {
  expect(isValidSecret(kind, text)).toBe(isValid);
});

test('the hash is salted PBKDF2 with SHA-256', () => {
  const {pinHash, rounds} = hashSecret('pin', '1234', Uint8Array.of(1, 255));

  expect(pinHash).toBe(
    pbkdf2Sync('1234', '01ff', rounds, 32, 'sha256').toString('hex'),
  );
});

test('an accent matches however the keyboard encodes it', () => {
  const secret = hashSecret('password', 'caf\u00e9 noir', Uint8Array.of(1));

  expect(matchesSecret(secret, 'cafe\u0301 noir')).toBe(true);
});
