import {screenArrivals} from '../../../src/rules/health/screening';
import {steadyLog, weighInsOf} from '../../support/builders';

const fromScale = kgByDay =>
  weighInsOf(kgByDay).map(row => ({...row, source: 'health'}));

const held = (arrivals, counted = {}, notMe = {}) =>
  screenArrivals(arrivals, {
    weighIns: fromScale(counted),
    heldWeighIns: fromScale(notMe).map(row => ({...row, status: 'not-me'})),
  }).heldWeighIns.map(({weightKg, status}) => [weightKg, status]);

test.each([
  [1, 81.1],
  [1, 98.9],
  [200, 78],
  [900, 70],
])('%i days after 90 kg, %d counts', (day, kg) => {
  expect(held(fromScale({[day]: kg}), {0: 90})).toEqual([]);
});

test.each([
  [1, 80.9],
  [1, 99.1],
  [45, 80],
  [900, 62],
])('%i days after 90 kg, %d waits', (day, kg) => {
  expect(held(fromScale({[day]: kg}), {0: 90})).toEqual([[kg, 'unanswered']]);
});

test('with nothing to compare it with, a reading counts', () => {
  expect(held(fromScale({0: 62}))).toEqual([]);
});

test('a history that starts with a stranger holds the stranger', () => {
  expect(held(fromScale({0: 62, 1: 90, 2: 89.8}))).toEqual([
    [62, 'unanswered'],
  ]);
});

test('a long diet before the first weigh-in here counts in full', () => {
  expect(held(steadyLog(210, -1), {211: 60})).toEqual([]);
});

test('a partner who comes within 10% for a day is still not the user', () => {
  expect(held(fromScale({2: 74.2}), {1: 82}, {1: 73.2})).toEqual([
    [74.2, 'not-me'],
  ]);
});

test('the user can reach the weight of a guest from long ago', () => {
  expect(held(fromScale({330: 82}), {300: 88}, {0: 80})).toEqual([]);
});
