import {settleOwnWeights} from '../../../../src/rules/csv/questions/people';
import {aWeighIn, KG} from '../../../support/builders';
import {topics} from '../../../support/csv';

const settle = (kgs, near) => {
  const weighIns = kgs.map((weightKg, day) => aWeighIn({day, weightKg}));
  const {question, own} = settleOwnWeights(weighIns, {near}, KG);
  return {question, kgs: own.map(({weightKg}) => weightKg)};
};

test('one person’s long diet raises no question', () => {
  const kgs = Array.from({length: 300}, (_, day) => 130 - day / 5);

  expect(settle(kgs)).toEqual({question: undefined, kgs});
});

test('each of three people can be chosen alone', () => {
  expect(settle([82, 58, 31, 81, 57, 32, 82, 58, 31], 60).kgs).toEqual([
    58, 57, 58,
  ]);
});

test('a log that changes from kilograms to pounds is asked about', () => {
  expect(settle([82.4, 82.1, 181, 180]).question).toMatchObject({
    prompt: expect.stringContaining('another unit'),
    answer: undefined,
  });
});

test('a weight that is given unasked still leaves out the others', () => {
  expect(settle([82, 58, 81], 82).kgs).toEqual([82, 81]);
});

test('a name that the file doesn’t have is no answer', () => {
  expect(topics('Date,User,kg\n2026-03-14,A,82', {person: 'B'})).toEqual([
    'person',
  ]);
});
