import {backupKindOf} from '../../../src/rules/backup/recognition';

test.each([
  ['{"formatVersion":5,"exportedAt":', 'plain'],
  ['\xEF\xBB\xBF{\r\n  "checkpoints": [', 'plain'],
  ['{"comment":"mine","settings":{"photoLock":', 'plain'],
  ['age-encryption.org/v1\n-> scrypt', 'protected'],
  ['Date,Weight,"formatVersion"', null],
  ['{"locations":[', null],
  ['[{"weight":80}]', null],
  ['{\\rtf1', null],
  ['', null],
])('a file that starts %j is %s', (bytes, kind) => {
  expect(backupKindOf(bytes)).toBe(kind);
});
