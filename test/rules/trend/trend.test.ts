import fc from 'fast-check';
import {mean} from '../../../src/rules/numbers';
import {
  currentTrend,
  dailyWeights,
  recentDailyWeights,
  trendLine,
} from '../../../src/rules/trend/trend';
import {aWeighIn, START, weighInsOf} from '../../support/builders';
import {aLog, anyLog, weightsEvery} from '../../support/dailyWeights';

const kgPerWeek = weights => currentTrend(weights).kgPerDay * 7;
const weighInsFrom = weights =>
  weights.map(({day, kg}) => aWeighIn({day, weightKg: kg}));

describe('dailyWeights', () => {
  test("keeps each day's first weigh-in", () => {
    const weighIns = [
      aWeighIn({day: 0, hour: 7, weightKg: 80}),
      aWeighIn({day: 0, hour: 21, weightKg: 81.5}),
      aWeighIn({day: 2, hour: 22, weightKg: 81}),
    ];

    expect(dailyWeights(weighIns)).toMatchObject(
      weightsEvery(2, [80, 81], START),
    );
  });
});

describe('recentDailyWeights', () => {
  test('stops at the given day', () => {
    const weighIns = weighInsOf({0: 80, 1: 81, 2: 82});

    expect(recentDailyWeights(weighIns, START + 1)).toMatchObject(
      weightsEvery(1, [80, 81], START),
    );
  });

  test('is empty before the first weigh-in', () => {
    expect(recentDailyWeights(weighInsOf({5: 80}), START)).toEqual([]);
  });

  test('gives no more of a ten-year log than of a one-year log', () => {
    const weighIns = weighInsFrom(aLog({count: 3650}));

    expect(recentDailyWeights(weighIns, START + 3650)).toHaveLength(
      recentDailyWeights(weighIns, START + 365).length,
    );
  });

  test('never starts partway through a day', () => {
    const weighIns = aLog({count: 400}).flatMap(({day}) => [
      aWeighIn({day, hour: 7, weightKg: 80}),
      aWeighIn({day, hour: 21, weightKg: 82}),
    ]);

    expect(recentDailyWeights(weighIns, START + 400)[0].kg).toBe(80);
  });

  test.each([1, 7, 30])(
    'gives the trend of the whole log at %i-day gaps',
    gapDays => {
      const log = aLog({count: 600, gapDays, kgPerDay: -0.001, noiseKg: 1});

      const recent = recentDailyWeights(
        weighInsFrom(log),
        START + 600 * gapDays,
      );

      expect(currentTrend(recent).kg).toBeCloseTo(currentTrend(log).kg);
      expect(kgPerWeek(recent)).toBeCloseTo(kgPerWeek(log));
    },
  );
});

describe('currentTrend', () => {
  test.each([
    ['no weights', []],
    ['two weights a month apart', weightsEvery(30, [80, 78])],
    ['four days of weights', aLog({count: 4})],
  ])('is unknown from %s', (_, weights) => {
    expect(currentTrend(weights)).toBeNull();
  });

  test('is known from five days of weights', () => {
    expect(currentTrend(aLog({count: 5}))).toMatchObject({
      day: 4,
      kg: 80,
      kgPerDay: 0,
    });
  });

  test('90, 88 and 86 kg at 28-day gaps is 0.35 to 0.55 kg a week down', () => {
    const rate = kgPerWeek(weightsEvery(28, [90, 88, 86]));

    expect(rate).toBeLessThan(-0.35);
    expect(rate).toBeGreaterThan(-0.55);
  });

  test("an overnight rise doesn't undo months of loss", () => {
    const monthly = weightsEvery(30, [72, 71, 70, 69, 68, 67, 66.6]);

    expect(kgPerWeek([...monthly, {day: 181, kg: 66.7}])).toBeLessThan(-0.1);
  });

  test.each([-0.15, -0.07, 0.04])(
    'finds a steady %f kg a day to within 0.05 kg a week',
    kgPerDay => {
      const log = aLog({count: 90, kgPerDay, noiseKg: 0.6});

      expect(kgPerWeek(log)).toBeCloseTo(kgPerDay * 7, 1);
    },
  );

  describe.each([1, 7])('at %i-day gaps', gapDays => {
    test.each([
      ['first', 0, 58],
      ['middle', 15, 180],
      ['last but one', 28, 70],
      ['last', 29, 85],
    ])('a wild %s reading barely moves it', (_, index, kg) => {
      const log = aLog({count: 30, gapDays});
      log[index].kg = kg;

      expect(Math.abs(currentTrend(log).kg - 80)).toBeLessThan(0.1);
      expect(kgPerWeek(log)).toBeCloseTo(0, 1);
    });
  });

  test('a jump that lasts three days is followed as a step, not a slope', () => {
    const log = [...aLog(), ...weightsEvery(1, [84, 84, 84], 60)];

    expect(currentTrend(log).kg).toBeCloseTo(84, 1);
    expect(kgPerWeek(log)).toBeCloseTo(0, 1);
  });

  test("a weekly weigher's jump is followed at its second reading", () => {
    const log = weightsEvery(7, [80, 80, 80, 80, 86, 86]);

    expect(currentTrend(log).kg).toBeCloseTo(86, 0);
  });

  describe('after a diet to 80 kg and a break', () => {
    const diet = aLog({count: 101, startKg: 95, kgPerDay: -0.15});

    test('a regain that the break had time for is believed at once', () => {
      const trend = currentTrend([...diet, {day: 160, kg: 86}]);

      expect(trend.kg).toBeGreaterThan(85);
    });

    test("a doubted regain doesn't let the old loss run on", () => {
      const trend = currentTrend([...diet, {day: 130, kg: 95}]);

      expect(trend.kg).toBeCloseTo(80, 1);
    });

    test('one reading a year later is too little to say', () => {
      expect(currentTrend([...diet, {day: 465, kg: 92}])).toBeNull();
    });

    test('weights a year later start afresh', () => {
      const fresh = weightsEvery(7, [92, 92.4, 92.9], 465);

      expect(currentTrend([...diet, ...fresh])).toEqual(currentTrend(fresh));
    });
  });
});

describe('trendLine', () => {
  const noisyDiet = aLog({kgPerDay: -0.1, noiseKg: 0.7});
  const roughnessOf = points =>
    mean(
      points
        .slice(2)
        .map(({kg}, index) =>
          Math.abs(kg - 2 * points[index + 1].kg + points[index].kg),
        ),
    );

  test('ends on the current trend weight', () => {
    expect(trendLine(noisyDiet).at(-1).kg).toBe(currentTrend(noisyDiet).kg);
  });

  test('is far smoother than the weights', () => {
    expect(roughnessOf(trendLine(noisyDiet))).toBeLessThan(
      roughnessOf(noisyDiet) / 10,
    );
  });

  test('turns when the weights turn, not days later', () => {
    const valley = aLog().map(({day}) => ({
      day,
      kg: 80 + 0.1 * Math.abs(day - 30),
    }));

    const [lowest] = trendLine(valley).sort((a, b) => a.kg - b.kg);

    expect(Math.abs(lowest.day - 30)).toBeLessThanOrEqual(1);
  });

  test("isn't bent by weights across a gap of a year", () => {
    const later = weightsEvery(1, [95, 95.5, 95], 425);

    expect(trendLine([...noisyDiet, ...later])).toEqual([
      ...trendLine(noisyDiet),
      ...trendLine(later),
    ]);
  });

  test('has a finite point for each reading of any log', () => {
    fc.assert(
      fc.property(anyLog, log => {
        const finite = trendLine(log).filter(({kg}) => Number.isFinite(kg));

        expect(finite.map(({day}) => day)).toEqual(log.map(({day}) => day));
      }),
      {seed: 1, numRuns: 300},
    );
  });
});
