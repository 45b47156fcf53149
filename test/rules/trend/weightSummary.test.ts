import {weightSummary} from '../../../src/rules/trend/weightSummary';
import {START, steadyLog, weighInsOf} from '../../support/builders';

const changesOn = (today, weighIns) =>
  weightSummary(weighIns, START + today, 'kg').changes.map(({kg}) => kg);

test('each change is that of the trend, where the log goes back far enough', () => {
  expect(changesOn(60, steadyLog(60, -0.7))).toEqual([-0.7, -3, null]);
});

test('a period with no weigh-in has no change', () => {
  expect(changesOn(70, steadyLog(60, -0.7))[0]).toBeNull();
});

test('no change is read across a gap of years', () => {
  expect(changesOn(0, weighInsOf({'-700': 100, 0: 80}))).toEqual([
    null,
    null,
    null,
  ]);
});

test('a weigh-in dated after today is not the latest', () => {
  expect(
    weightSummary(weighInsOf({0: 83, 30: 85}), START, 'kg').latest.weightKg,
  ).toBe(83);
});

test('with no trend yet, a change is between the weigh-ins', () => {
  expect(changesOn(7, weighInsOf({0: 90, 7: 87}))[0]).toBe(-3);
});
