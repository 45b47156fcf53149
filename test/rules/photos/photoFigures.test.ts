import {measurementsOf} from '../../../src/rules/body/measurements';
import {
  photoWaistText,
  photoWeightText,
  waistAt,
  weightAt,
} from '../../../src/rules/photos/photoFigures';
import {aPhoto, aWeighIn, KG, START} from '../../support/builders';
import {aMeasurementSet} from '../../support/measurements';

const TODAY = START + 100;

const weighIns = [
  aWeighIn({day: 10, weightKg: 85}),
  aWeighIn({day: 10, hour: 20, weightKg: 86}),
  aWeighIn({day: 15, weightKg: 84}),
];

const waists = measurementsOf(
  [
    aMeasurementSet({day: 10, waistCm: 99}),
    aMeasurementSet({day: 16, waistCm: null, hipsCm: 104}),
    aMeasurementSet({day: 20, waistCm: 97}),
  ],
  'waistCm',
);

test.each([
  [10, '86.0 kg'],
  [7, '≈ 86.0 kg'],
  [13, '≈ 84.0 kg'],
  [6, '—'],
])('a photo on day %d is labelled %s', (day, text) => {
  expect(photoWeightText(weightAt(aPhoto({day}), weighIns, TODAY), KG)).toBe(
    text,
  );
});

test('a weigh-in dated after today gives way to an earlier one', () => {
  expect(weightAt(aPhoto({day: 13}), weighIns, START + 13).kg).toBe(86);
});

test.each([
  [10, '99.0 cm'],
  [3, '≈ 99.0 cm'],
  [15, '≈ 99.0 cm'],
  [16, '≈ 97.0 cm'],
  [27, '≈ 97.0 cm'],
  [2, '—'],
  [28, '—'],
])('the waist of a photo on day %d is %s', (day, text) => {
  expect(photoWaistText(waistAt(aPhoto({day}), waists, TODAY), KG)).toBe(text);
});

test('a waist dated after today doesn’t count', () => {
  expect(waistAt(aPhoto({day: 19}), waists, START + 19)).toBeNull();
});
