import {dotsPath, linePath} from '../../../src/rules/chart/paths';
import {plotOf, pointNear} from '../../../src/rules/chart/plot';
import {summarise} from '../../../src/rules/chart/series';
import {KG} from '../../support/builders';

const SPAN = {from: 0, to: 3650};
const plot = plotOf({width: 330, height: 200}, SPAN, [70, 95], KG);

const tenYears = {
  times: Array.from({length: 3650}, (_, day) => day + 0.3),
  values: Array.from({length: 3650}, (_, day) => (day === 1234 ? 95 : 80)),
};

test('ten years are drawn with about a hundred marks', () => {
  expect(dotsPath(tenYears, plot).match(/M/g).length).toBeLessThan(120);
});

test('thinning keeps a one-day spike', () => {
  expect(dotsPath(tenYears, plot)).toContain(
    ` ${Number(plot.yOf(95).toFixed(1))}h`,
  );
});

test('the average counts every weigh-in in the span', () => {
  expect(summarise(tenYears, SPAN).mean).toBeCloseTo(80 + 15 / 3650, 9);
});

test('a line breaks across a long gap', () => {
  const series = {times: [100, 130, 900, 930], values: [80, 81, 85, 84]};

  expect(linePath(series, plot).replace(/[^ML]/g, '')).toBe('MLML');
});

test('a touch near a spike finds it among ten years of points', () => {
  const touch = {x: plot.xOf(1234) + 8, y: plot.yOf(95) + 8};

  expect(pointNear(tenYears, plot, touch, 22)).toBe(1234);
});

test('a touch in a gap finds no point', () => {
  const series = {times: [100, 3000], values: [80, 80]};
  const touch = {x: plot.xOf(1500), y: plot.yOf(80)};

  expect(pointNear(series, plot, touch, 22)).toBeUndefined();
});
