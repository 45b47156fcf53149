import {momentOn} from '../../../src/rules/time/days';
import {hasTime} from '../../../src/rules/weighIns/hasTime';
import {aWeighIn, START} from '../../support/builders';

const TOKYO = () => 540;

test('an imported weigh-in at local midnight has no time', () => {
  const midnight = momentOn(START, 0, TOKYO);

  expect(hasTime(aWeighIn({source: 'import', ...midnight}))).toBe(false);
});

test('an imported weigh-in seconds after midnight has a time', () => {
  const justAfter = momentOn(START, 0.5, TOKYO);

  expect(hasTime(aWeighIn({source: 'import', ...justAfter}))).toBe(true);
});

test('a weigh-in typed at midnight has a time', () => {
  expect(hasTime(aWeighIn({hour: 0}))).toBe(true);
});
