import {weightsAround} from '../../../src/rules/weighIns/nearbyWeights';
import {kgOfStone} from '../../../src/rules/weights/weights';
import {weightText} from '../../../src/rules/weights/weightText';
import {ST} from '../../support/builders';

test('in stone, nearby weights step by half a pound', () => {
  const [first, second] = weightsAround(kgOfStone(12, 8.4), 'st');

  expect([first, second].map(kg => weightText(kg, ST))).toEqual([
    '12 st 3.5 lb',
    '12 st 4.0 lb',
  ]);
});
