import {splitRepeats} from '../../../src/rules/csv/repeats';
import {aWeighIn} from '../../support/builders';
import {csv, read} from '../../support/csv';

const readingsOf = (row, zone) =>
  read(csv('Date,kg', row), {zone, now: Infinity}).weighIns;

const STORED = [90, 82.4, 70].map(weightKg => aWeighIn({weightKg}));

test.each([
  ['the same minute', '2027-01-04 07:00:59,82.4'],
  ['the same day and no time', '2027-01-04,82.4'],
  ['0.05 kg more', '2027-01-04,82.45'],
  ['0.05 kg less', '2027-01-04,82.35'],
  ['the same local time in another zone', '2027-01-04 07:00+09:00,82.4'],
])('a reading with %s is a repeat', (_, row) => {
  const weighIns = readingsOf(row);

  expect(splitRepeats(weighIns, STORED)).toEqual({
    fresh: [],
    repeats: weighIns,
  });
});

test.each([
  ['the next minute', '2027-01-04 07:01,82.4'],
  ['the next day', '2027-01-05,82.4'],
  ['0.06 kg more', '2027-01-04 07:00,82.46'],
])('a reading with %s is new', (_, row) => {
  const weighIns = readingsOf(row);

  expect(splitRepeats(weighIns, STORED)).toEqual({
    fresh: weighIns,
    repeats: [],
  });
});

test('importing a UTC file again after a flight adds nothing', () => {
  const row = '2026-03-14T22:00Z,82.4';
  const stored = readingsOf(row, () => 540).map(aWeighIn);

  expect(
    splitRepeats(
      readingsOf(row, () => -300),
      stored,
    ).fresh,
  ).toEqual([]);
});
