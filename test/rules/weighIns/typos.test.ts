import {contradictedKg, saveQuestion} from '../../../src/rules/weighIns/typos';
import {aMoment, aWeighIn, weighInsOf} from '../../support/builders';

const weighIns = weighInsOf({0: 90});
const entered = (weightKg, day, hour) => ({...aMoment(day, hour), weightKg});

test.each([
  [84, 7, 90],
  [84, 60, undefined],
  [60, 900, 90],
])(
  '%d kg, %d days after 90, is held to contradict %s',
  (kg, day, contradicted) => {
    expect(contradictedKg(entered(kg, day), weighIns)).toBe(contradicted);
  },
);

test('a weight dated before every other is held against the next', () => {
  expect(contradictedKg(entered(60, -3), weighIns)).toBe(90);
});

test.each([
  [72, undefined],
  [71.9, 'typo'],
])('saving %d kg after 90 asks: %s', (kg, kind) => {
  expect(saveQuestion(entered(kg, 1), kg, weighIns)?.kind).toBe(kind);
});

test.each([
  [10, 'replace'],
  [11, undefined],
])('a second weight after %d minutes asks: %s', (minutes, kind) => {
  expect(
    saveQuestion(entered(89, 0, 7 + minutes / 60), 89, weighIns)?.kind,
  ).toBe(kind);
});

test('a scale’s reading is never offered for replacing', () => {
  expect(
    saveQuestion(entered(85, 0), 85, [aWeighIn({source: 'health'})]),
  ).toBeNull();
});
