import {forecastBand} from '../../../src/rules/chart/forecastBand';
import {noonOf} from '../../../src/rules/chart/series';
import {forecastWeight} from '../../../src/rules/trend/forecast';
import {aLog} from '../../support/dailyWeights';

const diet = aLog({count: 61, kgPerDay: -0.1});
const from = diet[60];

const kgsOn = (day, band) =>
  band.values.filter((_, index) => band.times[index] === noonOf(day));

test('the band opens from a point to the likely range of its last day', () => {
  const band = forecastBand(diet, from, 144);
  const {lowKg, highKg} = forecastWeight(diet, 84);

  expect(kgsOn(60, band)).toEqual([from.kg]);
  expect(kgsOn(144, band)).toEqual([highKg, lowKg]);
});

test('too few weights leave the band a point', () => {
  expect(forecastBand([from], from, 144).values).toEqual([from.kg]);
});
