import {
  heightEntryOf,
  heightText,
  parseHeight,
} from '../../../src/rules/body/height';
import {LB} from '../../support/builders';

test('5 ft 10 in is 177.8 cm', () => {
  expect(parseHeight({unit: 'ft', main: '5', inches: '10'})).toBeCloseTo(177.8);
});

test.each([
  ['metres typed as centimetres', {unit: 'cm', main: '1.8', inches: ''}],
  ['5.9 feet', {unit: 'ft', main: '5.9', inches: ''}],
  ['12 inches', {unit: 'ft', main: '5', inches: '12'}],
])('%s is refused', (_, entry) => {
  expect(parseHeight(entry)).toBeNull();
});

test('a hair under six feet is 6 ft 0 in, never 5 ft 12 in', () => {
  expect(heightText(182.8, LB)).toBe('6 ft 0 in');
});

test('a height comes back from feet and inches unchanged', () => {
  expect(parseHeight(heightEntryOf(180, 'ft', '.'))).toBe(180);
});

test('a height can have two decimal places', () => {
  expect(
    parseHeight({unit: 'cm', main: '175.25', inches: '', exactCm: null}),
  ).toBe(175.25);
});
