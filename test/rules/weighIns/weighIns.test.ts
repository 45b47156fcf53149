import fc from 'fast-check';
import {momentOn} from '../../../src/rules/time/days';
import {latestOn, mergeWeighIns} from '../../../src/rules/weighIns/weighIns';
import {aWeighIn, START} from '../../support/builders';
import {TOKYO} from '../../support/zones';

const addOneByOne = weighIns =>
  weighIns.reduce((list, next) => mergeWeighIns(list, [next]), []);

test('the order in which weigh-ins arrive never matters', () => {
  const inOrder = Array.from({length: 12}, (_, step) =>
    aWeighIn({hour: step * 9}),
  );

  fc.assert(
    fc.property(fc.shuffledSubarray(inOrder, {minLength: 12}), arrivals => {
      expect(addOneByOne(arrivals)).toEqual(inOrder);
    }),
    {seed: 1},
  );
});

test('of two readings with the same time, the later entry decides', () => {
  const first = aWeighIn({enteredAt: 1});
  const second = aWeighIn({enteredAt: 2});

  expect(latestOn(addOneByOne([second, first]), START)).toBe(second);
});

test('each day keeps its weigh-in across the date line', () => {
  const tuesdayInTokyo = aWeighIn(momentOn(START + 1, 7 * 60, TOKYO));
  const laterMondayInHawaii = aWeighIn(momentOn(START, 22 * 60, () => -600));

  const weighIns = addOneByOne([tuesdayInTokyo, laterMondayInHawaii]);

  expect(latestOn(weighIns, START)).toBe(laterMondayInHawaii);
});
