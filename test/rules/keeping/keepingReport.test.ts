import {keepingReport} from '../../../src/rules/keeping/keepingReport';
import {weeksInRangeText} from '../../../src/rules/keeping/keepingText';
import {editKeptWeight, rangeAfterGoal} from '../../../src/rules/keeping/range';
import {withArchived} from '../../../src/rules/records/archiving';
import {
  aGoal,
  aWeighIn,
  reportOf,
  START,
  weighInsOf,
} from '../../support/builders';
import {noonOn} from '../../support/goals';
import {aKeptWeight, logOfStretches} from '../../support/keeping';

const reportOn = (today, weighIns, kept = aKeptWeight()) =>
  keepingReport(kept, weighIns, START + today);

const positionsOf = ({weeks}) => weeks.map(({position}) => position);

test('one heavy morning after a steady week is In range', () => {
  expect(reportOn(7, logOfStretches([7, 80], [1, 81.7])).status).toBe(
    'in-range',
  );
});

test.each([
  [81.5, 'in-range'],
  [81.6, 'above'],
  [78.4, 'below'],
])('with no trend yet, %d kg is %s', (kg, status) => {
  expect(reportOn(0, weighInsOf({0: kg})).status).toBe(status);
});

test.each([
  [13, 'in-range'],
  [14, 'weigh-in'],
])('%d days after the last weigh-in, it is %s', (today, status) => {
  expect(reportOn(today, weighInsOf({0: 80})).status).toBe(status);
});

test('a week with no weigh-in doesn’t count', () => {
  expect(
    weeksInRangeText(reportOn(20, weighInsOf({0: 80, 15: 83})).weeks),
  ).toBe('1 of 2 weeks');
});

test('a week counts by its last trend', () => {
  expect(positionsOf(reportOn(13, logOfStretches([8, 80], [6, 83])))).toEqual([
    'above',
    'in-range',
  ]);
});

test('a slow regain is noticed within a week of crossing the range', () => {
  const weighIns = Array.from({length: 50}, (_, day) =>
    aWeighIn({day, weightKg: 80 + day / 28 + 0.5 * Math.sin(day ** 2)}),
  );

  expect(reportOn(49, weighIns).status).toBe('above');
});

test.each([
  [6, false],
  [7, true],
])('after %d days outside, it offers a goal back: %s', (today, isOffered) => {
  expect(reportOn(today, logOfStretches([8, 83])).needsGoalBack).toBe(
    isOffered,
  );
});

test('a change of range leaves past weeks alone', () => {
  const kept = aKeptWeight();
  const edited = editKeptWeight(kept, {...kept, weightKg: 77}, START + 15);

  expect(positionsOf(reportOn(15, logOfStretches([16, 80]), edited))).toEqual([
    'above',
    'in-range',
    'in-range',
  ]);
});

test('the tally is of the last 52 weeks', () => {
  expect(reportOn(699, logOfStretches([700, 80])).weeks).toHaveLength(52);
});

test('once archived, it stands as it was', () => {
  const kept = withArchived(aKeptWeight(), true, noonOn(9), []);

  expect(reportOn(60, logOfStretches([10, 80], [50, 85]), kept).status).toBe(
    'in-range',
  );
});

test('once archived, it ignores a weigh-in entered later that day', () => {
  const kept = withArchived(aKeptWeight(), true, noonOn(0), []);

  expect(
    reportOn(0, [aWeighIn({weightKg: 80}), aWeighIn({hour: 20})], kept).status,
  ).toBe('in-range');
});

test('a week that ends on one heavy morning is In range', () => {
  expect(positionsOf(reportOn(6, logOfStretches([6, 80], [1, 81.7])))).toEqual([
    'in-range',
  ]);
});

test('someone well past their target keeps the weight they are', () => {
  expect(
    rangeAfterGoal(reportOf(aGoal(), weighInsOf({49: 77}), 49), 77.04).weightKg,
  ).toBe(77);
});
