import fc from 'fast-check';
import {PhotoExtractor} from '../../../src/rules/backup/PhotoExtractor';

const awkwardText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.constantFrom('base64', '"base64":"', '\\"base64": "x', 'x"base64', '\\'),
);

const backups = fc.record({
  notes: fc.array(awkwardText),
  'x"base64': awkwardText,
  photos: fc.array(
    fc.record({
      note: awkwardText,
      base64: fc.base64String({maxLength: 900, size: 'max'}),
    }),
  ),
  other: fc.jsonValue({maxDepth: 2}),
});

const readInChunks = (json, size) => {
  const extractor = new PhotoExtractor();
  const photos = [];
  for (let start = 0; start < json.length; start += size) {
    photos.push(...extractor.read(json.slice(start, start + size)));
  }
  return JSON.parse(extractor.remainder, (key, value) =>
    key === 'base64' ? JSON.parse(photos[value]) : value,
  );
};

test('it agrees with JSON.parse, however the text is indented and cut into chunks', () => {
  fc.assert(
    fc.property(
      backups,
      fc.nat(8),
      fc.integer({min: 1, max: 700}),
      (backup, indent, size) => {
        const json = JSON.stringify(backup, null, indent);

        expect(readInChunks(json, size)).toEqual(JSON.parse(json));
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('a finished photo is no longer held', () => {
  const extractor = new PhotoExtractor();

  extractor.read(`[{"base64":"${'A'.repeat(100_000)}"},`);

  expect(extractor.held).toBeLessThan(20);
});
