import {recentKgPerDay} from '../../../src/rules/trend/recentRate';
import {aLog, weightsEvery} from '../../support/dailyWeights';

test.each([0, 1])('%i weights show no change', count => {
  expect(recentKgPerDay(aLog({count}))).toBe(0);
});

test.each([
  ['daily weights', {count: 100}],
  ['three weeks of weights', {count: 22}],
  ['weights more than four weeks apart', {count: 6, gapDays: 31}],
])('%s give the rate of a steady loss, to within 15%%', (_, shape) => {
  const kgPerDay = recentKgPerDay(aLog({...shape, kgPerDay: -0.1}));

  expect(kgPerDay).toBeGreaterThan(-0.115);
  expect(kgPerDay).toBeLessThan(-0.085);
});

test('four weeks of a diet show most of its pace, after a level year', () => {
  const dietKgs = aLog({count: 29, kgPerDay: -0.1}).map(({kg}) => kg);
  const log = [...aLog({count: 365}), ...weightsEvery(1, dietKgs, 365)];

  expect(recentKgPerDay(log)).toBeLessThan(-0.085);
});

test('weights from before a fresh start count for nothing', () => {
  const log = [...aLog({startKg: 100}), ...weightsEvery(1, [80, 80, 80], 300)];

  expect(recentKgPerDay(log)).toBe(0);
});
