import {linkPhotos, oldestFirst} from '../../../src/rules/photos/photos';
import {aMoment, aPhoto, aWeighIn} from '../../support/builders';

const weighIns = [
  aWeighIn({day: 10, weightKg: 85}),
  aWeighIn({day: 10, hour: 20, weightKg: 86}),
  aWeighIn({day: 15, weightKg: 84}),
];

test('a photo is linked to its day’s latest weigh-in', () => {
  expect(linkPhotos([aPhoto({day: 10})], weighIns)[0].weighInId).toBe(
    weighIns[1].id,
  );
});

test('the link is cleared when that weigh-in has moved to another day', () => {
  const photo = aPhoto({day: 14, weighInId: weighIns[2].id});

  expect(linkPhotos([photo], weighIns)[0].weighInId).toBeNull();
});

test('photos keep the order of their dates across a flight over the date line', () => {
  const auckland = aPhoto({...aMoment(0, 19), utcOffsetMinutes: 780});
  const honolulu = aPhoto({...aMoment(1, 7), utcOffsetMinutes: -600});

  expect(oldestFirst([auckland, honolulu])).toEqual([honolulu, auckland]);
});
