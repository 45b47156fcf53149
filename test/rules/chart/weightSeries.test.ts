import {weightFigures} from '../../../src/rules/chart/spanFigures';
import {
  changeOver,
  seriesStart,
  weightSeriesBetween,
} from '../../../src/rules/chart/weightSeries';
import {trendLine, dailyWeights} from '../../../src/rules/trend/trend';
import {
  aWeighIn,
  KG,
  START,
  steadyLog,
  weighInsOf,
} from '../../support/builders';

const tenYears = Array.from({length: 3650}, (_, day) =>
  aWeighIn({
    day,
    weightKg: 85 + 4 * Math.sin(day / 90) + Math.sin(day * day) / 2,
  }),
);

const days = (first, last) => ({from: START + first, to: START + last + 1});

const seriesOf = (weighIns, first = 0, last = Infinity) =>
  weightSeriesBetween(weighIns, START + first, START + last);

test('three months of ten years hold only those days and the one before', () => {
  expect(seriesOf(tenYears, 3560).dots.times).toHaveLength(91);
});

test('the trend of three months is that of the whole history', () => {
  const whole = trendLine(dailyWeights(tenYears)).slice(-91);

  const {values} = seriesOf(tenYears, 3560).trend;

  expect(values).toEqual(whole.map(({kg}) => expect.closeTo(kg, 2)));
});

test('nothing after the last day is drawn', () => {
  const {dots, trend} = seriesOf(weighInsOf({0: 80, 1: 80, 9: 60}), 0, 5);

  expect([dots.values, trend.values]).toEqual([
    [80, 80],
    [80, 80],
  ]);
});

test('a short drag keeps the start of its series', () => {
  const extent = days(0, 3649);
  const start = seriesStart(days(3560, 3649), extent);

  expect(seriesStart(days(3540, 3629), extent)).toBe(start);
  expect(start).toBeLessThanOrEqual(START + 3540);
});

test('an empty span has dashes for figures', () => {
  const figures = weightFigures(seriesOf(tenYears), days(-30, -1), KG);

  expect(figures.map(({value}) => value)).toEqual(['—', '—', '—', '—']);
});

describe('the change over a span', () => {
  const changeOf = weighIns =>
    changeOver(seriesOf(weighIns), days(0, 30), 'kg');

  test('is not turned round by one heavy morning', () => {
    const weighIns = [
      ...steadyLog(27, -0.25),
      aWeighIn({day: 28, weightKg: 90.4}),
    ];

    expect(changeOf(weighIns)).toBeLessThan(0);
  });

  test('of a few days runs between their first weigh-ins', () => {
    const evening = aWeighIn({day: 2, hour: 21, weightKg: 79.5});

    expect(changeOf([...weighInsOf({0: 80, 1: 82, 2: 78}), evening])).toBe(-2);
  });

  test('of one day is unknown', () => {
    expect(changeOf([aWeighIn(), aWeighIn({hour: 21})])).toBeNull();
  });
});
