import {tallyText} from '../../../src/rules/goals/checkpointText';
import {changeFromToday} from '../../../src/rules/goals/planChanges';
import {withArchived} from '../../../src/rules/records/archiving';
import {
  aGoal,
  aMoment,
  aWeighIn,
  checkpointsOf,
  reportOf,
  START,
  weighInsOf,
} from '../../support/builders';
import {noonOn} from '../../support/goals';

const goal = aGoal({targetWeightKg: 87});
const ON_TIME = {7: 89, 14: 88, 21: 87};

const reachedOn = (...args) => reportOf(...args).figures.reachedOn;

test('a goal is reached on the first day that meets the target', () => {
  expect(reachedOn(goal, weighInsOf({...ON_TIME, 22: 86}), 30)).toBe(
    START + 21,
  );
});

test('only a day’s last weigh-in can reach it', () => {
  const weighIns = [
    aWeighIn({weightKg: 87}),
    aWeighIn({hour: 20, weightKg: 88}),
  ];

  expect(reachedOn(goal, weighIns, 1)).toBeNull();
});

test('a new target is not reached by an earlier weigh-in', () => {
  const replanned = changeFromToday(aGoal(), {targetWeightKg: 86}, noonOn(30));

  expect(reachedOn(replanned, weighInsOf({21: 85.5, 30: 88}), 30)).toBeNull();
});

describe('archived when it was reached', () => {
  const archived = {
    ...goal,
    archived: true,
    archivedOn: START + 21,
    updatedAt: noonOn(21).takenAt,
  };

  test('it stays reached after its target date', () => {
    expect(reportOf(archived, weighInsOf(ON_TIME), 200).standing.kind).toBe(
      'reached',
    );
  });

  test('it gains no Misses', () => {
    expect(tallyText(checkpointsOf(archived, weighInsOf(ON_TIME), 200))).toBe(
      '3 hit · 0 missed',
    );
  });

  test('it ignores a weigh-in entered since, even for its own days', () => {
    const weighIns = [
      ...weighInsOf(ON_TIME),
      aWeighIn({day: 21, hour: 20, weightKg: 88.9}),
    ];

    expect(reportOf(archived, weighIns, 30).figures.percent).toBe(100);
  });
});

test('a switch after the end leaves a goal reached', () => {
  const switched = changeFromToday(goal, {countsNearbyDays: true}, noonOn(75));

  expect(reachedOn(switched, weighInsOf(ON_TIME), 75)).toBe(START + 21);
});

test('keeping going is not reached by a weigh-in from the time between', () => {
  const extended = changeFromToday(goal, {targetDate: START + 140}, noonOn(90));

  expect(reachedOn(extended, weighInsOf({75: 86.9, 90: 88}), 90)).toBeNull();
});

test('archiving keeps a weigh-in that was entered while the clock was ahead', () => {
  const weighIns = [
    aWeighIn({day: 21, weightKg: 87, enteredAt: aMoment(51).takenAt}),
  ];

  expect(
    reachedOn(withArchived(goal, true, noonOn(21), weighIns), weighIns, 21),
  ).toBe(START + 21);
});
