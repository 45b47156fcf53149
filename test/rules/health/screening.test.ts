import {coveredByAnswer} from '../../../src/rules/health/answers';
import {screenArrivals} from '../../../src/rules/health/screening';
import {weighInsOf} from '../../support/builders';

const fromScale = kgByDay =>
  weighInsOf(kgByDay).map(row => ({...row, source: 'health'}));

const verdictOn = (arrival, own, notMe) => {
  const {heldWeighIns} = screenArrivals(fromScale(arrival), {
    weighIns: fromScale(own),
    heldWeighIns: fromScale(notMe).map(row => ({...row, status: 'not-me'})),
  });
  return heldWeighIns[0]?.status ?? 'counts';
};

const daily = (count, kg) =>
  Object.fromEntries(Array.from({length: count}, (_, day) => [day, kg]));

test.each([
  [
    'back after months at an old guest’s weight',
    {400: 79.5},
    {330: 90},
    {1: 79},
    'unanswered',
  ],
  [
    'back after weeks, near a partner’s weight',
    {45: 83.3},
    {0: 89.6},
    {44: 80},
    'unanswered',
  ],
  [
    'a partner whom the user has come near',
    {90: 80.2},
    {89: 84.2},
    {88: 79.5},
    'not-me',
  ],
  ['a guest who returns after months', {200: 62}, {199: 90}, {1: 62}, 'not-me'],
  [
    'a child among a partner’s daily weights',
    {30: 30},
    {29: 90},
    {...daily(30, 62), 1: 30},
    'not-me',
  ],
  [
    'the user at a recent guest’s weight',
    {9: 86},
    {8: 86.5},
    {1: 86},
    'counts',
  ],
])('%s', (_, arrival, own, notMe, verdict) => {
  expect(verdictOn(arrival, own, notMe)).toBe(verdict);
});

describe('“Not me” on a counted weigh-in', () => {
  const coveredKgs = (kg, kgByDay) => {
    const weighIns = fromScale(kgByDay);
    const marked = weighIns.find(({weightKg}) => weightKg === kg);
    return coveredByAnswer(marked, {weighIns, heldWeighIns: []}).weighIns.map(
      ({weightKg}) => weightKg,
    );
  };
  const SHARED = {0: 90, 1: 62, 2: 90, 3: 86, 4: 62.2, 5: 90};

  test('covers a partner’s other weights', () => {
    expect(coveredKgs(62, SHARED)).toEqual([62, 62.2]);
  });

  test('covers a guest’s alone, though it is near the user’s', () => {
    expect(coveredKgs(86, SHARED)).toEqual([86]);
  });

  test('never takes the user’s recent history for being unlike their old one', () => {
    expect(coveredKgs(84.2, {...daily(9, 115), 900: 84, 901: 84.2})).toEqual([
      84.2,
    ]);
  });
});
