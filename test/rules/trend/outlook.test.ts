import {changeFromToday} from '../../../src/rules/goals/planChanges';
import {dateThatFits} from '../../../src/rules/trend/arrival';
import {outlookOf} from '../../../src/rules/trend/outlook';
import {
  aGoal,
  aWeighIn,
  reportOf,
  START,
  steadyLog,
  weighInsOf,
} from '../../support/builders';
import {noonOn} from '../../support/goals';

const outlookOn = (today, weighIns, goal = aGoal()) =>
  outlookOf(reportOf(goal, weighIns, today), weighIns);

test('two weigh-ins are too few to forecast from', () => {
  expect(outlookOn(7, weighInsOf({0: 90, 7: 89})).kind).toBe('too-little');
});

test('a log left for over a fortnight is stale', () => {
  expect(outlookOn(43, steadyLog(28, -1)).kind).toBe('stale');
});

test('a monthly goal’s log isn’t stale between checkpoints', () => {
  const goal = aGoal({days: 200, frequency: 'monthly'});

  expect(outlookOn(84, weighInsOf({0: 90, 28: 88, 56: 86}), goal).kind).toBe(
    'known',
  );
});

test('losing exactly to plan arrives within a few days of the target date', () => {
  const {arrival} = outlookOn(35, steadyLog(35, -1));

  expect(Math.abs(arrival - (START + 70))).toBeLessThanOrEqual(3);
});

describe('a new diet after a level year', () => {
  const levelYear = Array.from({length: 365}, (_, days) =>
    aWeighIn({day: days - 365, weightKg: 90}),
  );
  const outlookAfter = days =>
    outlookOn(days, [...levelYear, ...steadyLog(days, -1)]);

  test('has no arrival date in its first fortnight', () => {
    expect(outlookAfter(13).arrival).toBe('too-soon');
  });

  test('then arrives at its own rate', () => {
    expect(
      Math.abs(outlookAfter(35).arrival - (START + 70)),
    ).toBeLessThanOrEqual(7);
  });

  test('has a likely range that agrees', () => {
    const {lowKg, highKg} = outlookAfter(35).likely;

    expect(lowKg).toBeLessThan(80);
    expect(highKg).toBeGreaterThan(80);
  });
});

test.each([
  [0.5, 'wrong-way'],
  [0, 'level'],
  [-0.02, 'level'],
])('a change of %d kg a week gives no date, but "%s"', (weeklyKg, arrival) => {
  expect(outlookOn(35, steadyLog(35, weeklyKg)).arrival).toBe(arrival);
});

test('a target over two years off at this rate gets no date', () => {
  const goal = aGoal({targetWeightKg: 60});

  expect(outlookOn(35, steadyLog(35, -0.2), goal).arrival).toBe('too-far');
});

test('no later date is offered to a trend that arrives early', () => {
  const {arrival} = outlookOn(35, steadyLog(35, -1.5));

  expect(dateThatFits(aGoal(), arrival, START + 35)).toBeNull();
});

test('the later date that is offered puts the goal back on track', () => {
  const goal = aGoal({startWeightKg: 88.5});
  const weighIns = steadyLog(28, -0.7);
  const {arrival} = outlookOn(28, weighIns, goal);

  const targetDate = dateThatFits(goal, arrival, START + 28);

  expect(
    reportOf(changeFromToday(goal, {targetDate}, noonOn(28)), weighIns, 28)
      .standing.kind,
  ).toBe('on-track');
});

test.each([
  [119, 119],
  [120, 63],
])('on day 35 of %d, the likely range reaches day %d', (days, reach) => {
  expect(outlookOn(35, steadyLog(35, -0.5), aGoal({days})).likely.day).toBe(
    START + reach,
  );
});

test('a weekly weigher’s sudden regain holds the forecast back', () => {
  const weighIns = weighInsOf({
    0: 90,
    7: 88.6,
    14: 87.2,
    21: 85.8,
    28: 84.4,
    35: 83,
    42: 87,
  });

  expect(outlookOn(42, weighIns).kind).toBe('unconfirmed');
});
