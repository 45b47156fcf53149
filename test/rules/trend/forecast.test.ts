import fc from 'fast-check';
import {forecasterOf, forecastWeight} from '../../../src/rules/trend/forecast';
import {recentKgPerDay} from '../../../src/rules/trend/recentRate';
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

test('a quicker diet gets a wider range', () => {
  expect(widthOf(aLog({kgPerDay: -0.14}), 84)).toBeGreaterThan(
    1.5 * widthOf(aLog({kgPerDay: -0.07}), 84),
  );
});

test('a gain gets about as wide a range as the same loss', () => {
  const gainWidth = widthOf(aLog({startKg: 74, kgPerDay: 0.1}), 84);
  const lossWidth = widthOf(aLog({startKg: 86, kgPerDay: -0.1}), 84);

  expect(gainWidth / lossWidth).toBeCloseTo(1, 1);
});

describe.each([-1, -0.75, -0.5, -0.25, 0.5])(
  'a steady %d kg a week',
  weeklyKg => {
    const kgPerDay = weeklyKg / 7;
    const log = aLog({count: 85, startKg: 90, kgPerDay, noiseKg: 0.5});

    test.each([28, 56, 84])('stays inside the range for %i days', days => {
      const {lowKg, highKg} = forecastWeight(log, days);
      const steadyKg = 90 + kgPerDay * (84 + days);

      expect(lowKg).toBeLessThan(steadyKg);
      expect(highKg).toBeGreaterThan(steadyKg);
    });

    test('has a range under 3 kg wide four weeks ahead', () => {
      expect(widthOf(log, 28)).toBeLessThan(3);
    });
  },
);

test("a quick diet's whole range is still a loss twelve weeks ahead", () => {
  expect(forecastWeight(diet, 84).highKg).toBeLessThan(currentTrend(diet).kg);
});

test('the range reaches where a new diet leads, after a level year', () => {
  const log = aLog({count: 394}).map(({day, kg}) => ({
    day,
    kg: kg - 0.1 * Math.max(day - 365, 0),
  }));

  expect(forecastWeight(log, 84).lowKg).toBeCloseTo(
    currentTrend(log).kg + 84 * recentKgPerDay(log),
  );
});

test('a forecaster gives each day its forecast without going back to the weights', () => {
  const weights = [...diet];
  const forecastAfter = forecasterOf(weights);
  weights.length = 0;

  expect([84, 28].map(forecastAfter)).toEqual([
    forecastWeight(diet, 84),
    forecastWeight(diet, 28),
  ]);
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
