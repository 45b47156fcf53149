import {checkKindAndSize} from '../../../src/rules/csv/checkFile';
import {open} from '../../support/csv';

const FILE = 'Date,kg,Note\n2026-03-14,82.4,';

test.each([
  ['JSON', '{\n  "weights": []'],
  ['JSON', '\xEF\xBB\xBF[{"kg": 82.4}]'],
  ['XML', '<?xml version="1.0"?>'],
  ['backup', '{"formatVersion":5'],
])('%s is named as such at any size: %j', (kind, start) => {
  expect(() => checkKindAndSize(start, 900_000_000)).toThrow(kind);
});

test('the size limit is 5 MB', () => {
  expect(() => checkKindAndSize(FILE, 5 * 1024 * 1024)).not.toThrow();
  expect(() => checkKindAndSize(FILE, 5 * 1024 * 1024 + 1)).toThrow(/5 MB/);
});

test.each([
  ['100,000 rows', '\n2026-03-14,82', 99_999],
  ['100,000 empty lines', '\n', 100_001],
  ['500 columns', ',', 497],
  ['10 KB', 'a', 10_224],
])('there is a limit of %s', (limit, filler, most) => {
  expect(() => open(FILE + filler.repeat(most))).not.toThrow();
  expect(() => open(FILE + filler.repeat(most + 1))).toThrow(limit);
});

test('a file of over two million cells is refused', () => {
  const emptyRows = `\n${','.repeat(400)}`.repeat(5000);

  expect(() => open(FILE + emptyRows)).toThrow('two million cells');
});
