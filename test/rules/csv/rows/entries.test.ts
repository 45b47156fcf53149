import {csv, dates, faults} from '../../../support/csv';

test('in a sheet that makes a habit of it, a blank date repeats the one above', () => {
  const text = csv('Date,kg', '2026-03-14,82', ',83', '2026-03-15,82', ',83');

  expect(dates(text)).toEqual([
    '2026-03-14',
    '2026-03-14',
    '2026-03-15',
    '2026-03-15',
  ]);
});

test('a person’s row takes the date on someone else’s above it', () => {
  const text = csv('Date,Name,kg', '2026-03-14,A,82', ',B,80');

  expect(dates(text, {person: 'B'})).toEqual(['2026-03-14']);
});

test('an average does not take the date above it', () => {
  const text = csv(
    'Date,kg,Note',
    '2026-03-14,82,',
    ',82,Average',
    '2026-03-21,81,',
  );

  expect(faults(text)).toEqual(['3 noDate']);
});

test.each([
  ['is_deleted', '0', '1'],
  ['Deleted at', '', '2026-03-20'],
  ['Status', 'ok', 'Deleted'],
])('a column "%s" can mark a row as deleted', (heading, kept, gone) => {
  const text = csv(
    `Date,kg,${heading}`,
    `2026-03-14,82,${kept}`,
    `2026-03-15,81,${gone}`,
  );

  expect(faults(text)).toEqual(['3 deleted']);
});

test('a weight that has slipped into the note’s column is listed', () => {
  const text = csv('Date,kg,Note', '2026-03-14,82,tea', '2026-03-15,,82.1');

  expect(faults(text)).toEqual(['3 unsplit']);
});
