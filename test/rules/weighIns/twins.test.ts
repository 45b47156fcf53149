import {splitNewRows} from '../../../src/rules/weighIns/twins';
import {aWeighIn, someRecords} from '../../support/builders';

const isNew = (row, stored) =>
  splitNewRows([aWeighIn(row)], someRecords({weighIns: [aWeighIn(stored)]}))
    .fresh.length === 1;

test.each([
  ['ten minutes later', {hour: 7 + 10 / 60}, {}],
  ['0.05 kg more', {weightKg: 85.05}, {}],
  ['0.05 kg less', {weightKg: 84.95}, {}],
  ['on the same day, with no time', {hour: 0}, {}],
  ['on the day of one with no time', {hour: 21}, {hour: 0, source: 'import'}],
  ['just across midnight', {day: 1, hour: 0.05}, {hour: 23.95}],
  ['at the same instant in another zone', {utcOffsetMinutes: -600}, {}],
  [
    'at the same local time in another zone',
    {hour: -2, utcOffsetMinutes: 540},
    {},
  ],
])('a row %s is a twin', (_, row, stored) => {
  expect(isNew(row, stored)).toBe(false);
});

test.each([
  ['eleven minutes later', {hour: 7 + 11 / 60}, {}],
  ['0.06 kg more', {weightKg: 85.06}, {}],
  ['on the next day, with no time', {day: 1, hour: 0}, {}],
  ['on the day of one typed at midnight', {}, {hour: 0}],
])('a row %s is new', (_, row, stored) => {
  expect(isNew(row, stored)).toBe(true);
});
