import {periodsTouching} from '../../../src/rules/weighIns/periods';
import {aWeighIn, START, weighInsOf} from '../../support/builders';

const periodsOf = (
  weighIns,
  {first = -Infinity, last = Infinity, today = 400, ...options} = {},
) =>
  periodsTouching(
    weighIns,
    {first: START + first, last: START + last},
    {kind: 'week', country: 'NZ', today: START + today, ...options},
  );

test('an average is the mean of its days’ first weigh-ins', () => {
  const evening = aWeighIn({day: 1, hour: 21, weightKg: 90});

  expect(periodsOf([...weighInsOf({0: 80, 1: 81}), evening])).toMatchObject([
    {averageKg: 80.5, loggedDays: 2, previousKg: null},
  ]);
});

test.each([
  ['NZ', [START]],
  ['US', [START + 6, START - 1]],
])('weeks start as they do in %s', (country, firstDays) => {
  const weeks = periodsOf(weighInsOf({5: 80, 6: 81}), {country});

  expect(weeks.map(({first}) => first)).toEqual(firstDays);
});

test('a month ends on its last day', () => {
  const months = periodsOf(weighInsOf({28: 80, 55: 82, 56: 90}), {
    kind: 'month',
  });

  expect(months.map(({averageKg}) => averageKg)).toEqual([90, 81]);
});

test('a week that the range cuts is still averaged whole', () => {
  const weighIns = weighInsOf({0: 80, 3: 81, 6: 85, 7: 99});

  expect(periodsOf(weighIns, {first: 2, last: 4})).toMatchObject([
    {averageKg: 82},
  ]);
});

test('a change looks back past the range and past empty weeks', () => {
  expect(periodsOf(weighInsOf({0: 80, 30: 78}), {first: 28})).toMatchObject([
    {averageKg: 78, previousKg: 80},
  ]);
});

test('a weigh-in dated after today is in no average', () => {
  expect(
    periodsOf(weighInsOf({0: 80, 2: 60, 30: 60}), {today: 1}),
  ).toMatchObject([{averageKg: 80}]);
});
