import {kgOfStone} from '../../../src/rules/weights/weights';
import {
  differenceText,
  paceText,
  validRangeText,
  weightText,
} from '../../../src/rules/weights/weightText';
import {spoken} from '../../../src/rules/words';
import {KG, lb, LB, ST} from '../../support/builders';

test('233.0 lb reads back as 233.0', () => {
  expect(weightText(lb(233), LB)).toBe('233.0 lb');
});

test('12 st 3 lb is 77.5643 kg', () => {
  expect(kgOfStone(12, 3)).toBeCloseTo(77.5643, 4);
});

test('88.9 kg is 14 st 0.0 lb, never 13 st 14.0 lb', () => {
  expect(weightText(88.9, ST)).toBe('14 st 0.0 lb');
});

test('a half rounds up, however binary stores it', () => {
  expect([80.05, 80.35, 64.85].map(kg => weightText(kg, KG))).toEqual([
    '80.1 kg',
    '80.4 kg',
    '64.9 kg',
  ]);
});

test('the valid range is given in the user’s unit', () => {
  expect(validRangeText(LB)).toBe('between 44.1 and 881.8 lb');
});

test.each([
  [13.9, '13.9 lb'],
  [15, '1 st 1.0 lb'],
])('in stone, a difference of %d lb reads "%s"', (pounds, text) => {
  expect(differenceText(lb(-pounds), ST)).toBe(text);
});

test('in stone, a pace reads in pounds', () => {
  expect(paceText(lb(-2), ST)).toBe('−2.0 lb/wk');
});

test('a pace that rounds to nothing has no sign', () => {
  expect(paceText(-0.01, KG)).toBe('0.0 kg/wk');
});

test('a screen reader gets units in words', () => {
  expect(spoken('12 st 3.4 lb, 0.5 kg/wk')).toBe(
    '12 stone 3.4 pounds, 0.5 kilograms a week',
  );
});
