import fc from 'fast-check';
import {forecastWeight} from '../../../src/rules/trend/forecast';
import {currentTrend} from '../../../src/rules/trend/trend';
import {HEAVIEST_KG, LIGHTEST_KG} from '../../../src/rules/weights/weights';
import {aLog, anyLog, weightsEvery} from '../../support/dailyWeights';

const diet = aLog({count: 101, startKg: 90, kgPerDay: -0.1});

const widthOf = (log, daysAhead) => {
  const {lowKg, highKg} = forecastWeight(log, daysAhead);
  return highKg - lowKg;
};

const shareOfStraightLine = (log, daysAhead) => {
  const {kg, kgPerDay} = currentTrend(log);
  return (forecastWeight(log, daysAhead).kg - kg) / (kgPerDay * daysAhead);
};

test.each([0, 1, 2])('%i weights give no forecast', count => {
  expect(forecastWeight(aLog({count, gapDays: 7}), 28)).toBeNull();
});

test('the forecast starts from the trend weight', () => {
  expect(forecastWeight(diet, 0).kg).toBe(currentTrend(diet).kg);
});

test('a day already past is forecast as the day of the last weight', () => {
  expect(forecastWeight(diet, -30)).toEqual(forecastWeight(diet, 0));
});

test('a steady weight is forecast to stay', () => {
  expect(forecastWeight(aLog(), 84).kg).toBe(80);
});

test('a clear loss mostly carries on for four weeks', () => {
  expect(shareOfStraightLine(diet, 28)).toBeGreaterThan(0.75);
});

test('a loss is expected to slow over a year', () => {
  expect(shareOfStraightLine(diet, 365)).toBeLessThan(0.3);
});

test('a slope that could be chance is mostly left out', () => {
  expect(shareOfStraightLine(aLog({kgPerDay: -0.01}), 28)).toBeLessThan(0.25);
});

test('three monthly weights are enough to forecast a loss', () => {
  expect(forecastWeight(weightsEvery(28, [90, 88, 86]), 28).kg).toBeLessThan(
    85,
  );
});

test('the range widens with the days ahead', () => {
  expect(widthOf(diet, 84)).toBeGreaterThan(1.5 * widthOf(diet, 28));
});

test('a noisier log gets a wider range', () => {
  expect(widthOf(aLog({noiseKg: 1.2}), 28)).toBeGreaterThan(
    1.5 * widthOf(aLog({noiseKg: 0.3}), 28),
  );
});

test('the range is in proportion to body weight', () => {
  expect(widthOf(aLog({startKg: 120}), 28)).toBeCloseTo(
    2 * widthOf(aLog({startKg: 60}), 28),
  );
});

test('any forecast is a valid weight inside a valid range', () => {
  fc.assert(
    fc.property(anyLog, fc.nat(3660), (log, daysAhead) => {
      const forecast = forecastWeight(log, daysAhead);
      fc.pre(forecast !== null);

      expect(forecast.lowKg).toBeGreaterThanOrEqual(LIGHTEST_KG);
      expect(forecast.kg).toBeGreaterThanOrEqual(forecast.lowKg);
      expect(forecast.highKg).toBeGreaterThanOrEqual(forecast.kg);
      expect(forecast.highKg).toBeLessThanOrEqual(HEAVIEST_KG);
    }),
    {seed: 1, numRuns: 300},
  );
});
