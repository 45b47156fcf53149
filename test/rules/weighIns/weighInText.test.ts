import {movementOn} from '../../../src/rules/time/calendar';
import {weighInDetail} from '../../../src/rules/weighIns/weighInText';
import {signedChangeText} from '../../../src/rules/weights/weightText';
import {aWeighIn, KG, lb, ST, START} from '../../support/builders';

describe('with morning and evening weigh-ins', () => {
  const weighIns = [
    aWeighIn({weightKg: 80}),
    aWeighIn({hour: 21, weightKg: 81.5}),
    aWeighIn({day: 1, weightKg: 80.2}),
    aWeighIn({day: 1, hour: 21, weightKg: 81}),
  ];

  test('a morning is compared with the morning before', () => {
    expect(weighInDetail(weighIns[2], weighIns, KG)).toBe('0.2 kg up');
  });

  test('the calendar agrees', () => {
    expect(movementOn(weighIns, START + 1, 'kg')).toBe('up');
  });

  test('an evening is neither up nor down', () => {
    expect(weighInDetail(weighIns[3], weighIns, KG)).toBe('');
  });
});

test.each([
  [-4.6, KG, '−4.6 kg'],
  [0, KG, '0.0 kg'],
  [lb(16), ST, '+1 st 2.0 lb'],
])('a change of %d kg in %j reads %s', (changeKg, notation, text) => {
  expect(signedChangeText(changeKg, notation)).toBe(text);
});
