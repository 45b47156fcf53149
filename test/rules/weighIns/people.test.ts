import {splitPeople} from '../../../src/rules/weighIns/people';
import {aWeighIn, weighInsOf} from '../../support/builders';

const kgsOf = rows => rows.map(({weightKg}) => weightKg);

/** A year of mornings, with up to 0.6 kg of noise. */
const aYear = (fromKg, toKg, hour = 7) =>
  Array.from({length: 365}, (_, day) =>
    aWeighIn({
      day,
      hour,
      weightKg:
        fromKg + ((toKg - fromKg) * day) / 365 + 0.6 * Math.sin(day * hour),
    }),
  );

test('rows that alternate are split, each with its latest weight', () => {
  const [first, second] = splitPeople(
    weighInsOf([82.4, 58, 82.1, 57.8, 81.6, 58.1]),
  );

  expect(kgsOf(first.rows)).toEqual([82.4, 82.1, 81.6]);
  expect(kgsOf(second.rows)).toEqual([58, 57.8, 58.1]);
  expect(kgsOf([first.latest, second.latest])).toEqual([81.6, 58.1]);
});

test('two who both diet are told apart, though one ends below where the other began', () => {
  const [his, hers] = [aYear(100, 78), aYear(84, 64, 8)];

  expect(splitPeople([...his, ...hers]).map(({rows}) => rows)).toEqual([
    his,
    hers,
  ]);
});

test('someone who weighs only monthly is found', () => {
  const guest = aYear(60, 61, 8).filter((_, day) => day % 30 === 0);

  expect(splitPeople([...aYear(90, 85), ...guest])[1].rows).toEqual(guest);
});

test('a row that fits neither goes to the nearer', () => {
  const [, second] = splitPeople(weighInsOf([82, 58, 82, 30, 58, 82]));

  expect(kgsOf(second.rows)).toEqual([58, 30, 58]);
});

test.each([
  ['no rows', []],
  ['a long diet', aYear(120, 75)],
  ['one typo', weighInsOf([85.8, 58.8, 85.6])],
  [
    'two typos in a year',
    [...aYear(86, 85), ...weighInsOf({20: 58.8, 90: 58.5})],
  ],
  [
    'a diet that passes an old typo',
    [...aYear(100, 70), ...weighInsOf({10: 80})],
  ],
  [
    'a loss in a gap',
    weighInsOf({0: 110, 1: 109, 2: 109, 200: 80, 201: 80, 202: 79}),
  ],
])('a log with %s is one person’s', (_, rows) => {
  expect(splitPeople(rows)).toBeNull();
});
