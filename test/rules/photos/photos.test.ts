import {
  linkPhotos,
  photoWeightText,
  weightAt,
} from '../../../src/rules/photos/photos';
import {aPhoto, aWeighIn, KG} from '../../support/builders';

const weighIns = [
  aWeighIn({day: 10, weightKg: 85}),
  aWeighIn({day: 10, hour: 20, weightKg: 86}),
  aWeighIn({day: 15, weightKg: 84}),
];

test.each([
  [10, '86.0 kg'],
  [7, '≈ 86.0 kg'],
  [13, '≈ 84.0 kg'],
  [6, '—'],
])('a photo on day %d is labelled %s', (day, text) => {
  expect(photoWeightText(weightAt(aPhoto({day}), weighIns), KG)).toBe(text);
});

test('a photo is linked to its day’s latest weigh-in', () => {
  expect(linkPhotos([aPhoto({day: 10})], weighIns)[0].weighInId).toBe(
    weighIns[1].id,
  );
});

test('the link is cleared when that weigh-in has moved to another day', () => {
  const photo = aPhoto({day: 14, weighInId: weighIns[2].id});

  expect(linkPhotos([photo], weighIns)[0].weighInId).toBeNull();
});
