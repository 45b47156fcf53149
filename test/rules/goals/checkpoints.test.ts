import {judgeCheckpoints} from '../../../src/rules/goals/checkpoints';
import {pastChanges} from '../../../src/rules/goals/pastChanges';
import {
  changeFromStart,
  changeFromToday,
} from '../../../src/rules/goals/planChanges';
import {
  aGoal,
  aWeighIn,
  checkpointsOf,
  lb,
  reportOf,
  START,
  weighInsOf,
} from '../../support/builders';
import {noonOn} from '../../support/goals';

const firstStatus = (goal, weighIns, today = 7) =>
  checkpointsOf(goal, weighIns, today)[0].status;

test.each([
  [6, 'upcoming'],
  [7, 'due'],
  [8, 'missed'],
])('with no weigh-in, day 7’s checkpoint on day %d is %s', (today, status) => {
  expect(firstStatus(aGoal(), [], today)).toBe(status);
});

test.each([
  [89, 'hit'],
  [89.1, 'missed'],
])('against a loss target of 89, %d is %s', (kg, status) => {
  expect(firstStatus(aGoal(), weighInsOf({7: kg}))).toBe(status);
});

test.each([
  [71, 'hit'],
  [70.9, 'missed'],
])('against a gain target of 71, %d is %s', (kg, status) => {
  expect(firstStatus(aGoal({startWeightKg: 70}), weighInsOf({7: kg}))).toBe(
    status,
  );
});

test('196.7 lb is a Hit against a target shown as 196.7', () => {
  const goal = aGoal({
    unit: 'lb',
    startWeightKg: lb(200),
    targetWeightKg: lb(180),
    days: 84,
  });

  expect(checkpointsOf(goal, weighInsOf({14: lb(196.7)}), 14)[1].status).toBe(
    'hit',
  );
});

test('the day’s latest weigh-in decides', () => {
  const weighIns = [
    aWeighIn({day: 7, weightKg: 88}),
    aWeighIn({day: 7, hour: 21, weightKg: 90}),
  ];

  expect(firstStatus(aGoal(), weighIns)).toBe('missed');
});

test('weigh-ins on the days either side don’t count', () => {
  expect(firstStatus(aGoal(), weighInsOf({6: 85, 8: 85}), 8)).toBe('missed');
});

test('a weigh-in dated after today decides nothing', () => {
  expect(firstStatus(aGoal(), weighInsOf({7: 88}), 3)).toBe('upcoming');
});

test('judging again with nothing changed gives back the same list', () => {
  const goal = aGoal();
  const checkpoints = checkpointsOf(goal);

  expect(judgeCheckpoints(checkpoints, [goal], [], START)).toBe(checkpoints);
});

describe('in adaptive mode', () => {
  const adaptive = aGoal({adaptive: true});
  const targetsOf = (goal, kgByDay) =>
    checkpointsOf(goal, weighInsOf(kgByDay), 70).map(({targetKg}) =>
      Number(targetKg.toFixed(1)),
    );

  test('88 kg on day 35 re-plans the days after it, and not its own', () => {
    expect(targetsOf(adaptive, {35: 88}).slice(4)).toEqual([
      85, 86.4, 84.8, 83.2, 81.6, 80,
    ]);
  });

  test('a weigh-in before the start is ignored', () => {
    expect(targetsOf(adaptive, {'-1': 95})[0]).toBe(89);
  });

  test('a target never lies beyond the goal weight', () => {
    expect(targetsOf(adaptive, {49: 78}).slice(7)).toEqual([80, 80, 80]);
  });

  test('turning it on mid-goal leaves earlier targets alone', () => {
    const goal = changeFromToday(aGoal(), {adaptive: true}, noonOn(35));

    expect(targetsOf(goal, {14: 90, 35: 88}).slice(2, 6)).toEqual([
      87, 86, 85, 86.4,
    ]);
  });

  test('correcting a mistyped weight re-plans past checkpoints too', () => {
    const mistaken = checkpointsOf(adaptive, weighInsOf({35: 68}), 60);

    const corrected = judgeCheckpoints(
      mistaken,
      [adaptive],
      weighInsOf({35: 88}),
      START + 60,
    );

    expect(corrected[5].targetKg).toBeCloseTo(86.4);
  });
});

test.each([
  ['a new name', {name: 'Summer'}, 0],
  ['a harder target', {targetWeightKg: 75}, 2],
  ['a frequency that drops a date', {frequency: '2w'}, 1],
])('%s changes the expected number of two past Hits', (_, changes, count) => {
  const goal = aGoal();
  const weighIns = weighInsOf({7: 89, 14: 88});

  expect(
    pastChanges(
      reportOf(goal, weighIns, 15),
      changeFromStart(goal, changes),
      weighIns,
    ).results,
  ).toBe(count);
});
