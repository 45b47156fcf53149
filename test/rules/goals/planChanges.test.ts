import fc from 'fast-check';
import {
  canTakeBreak,
  endBreak,
  takeBreak,
} from '../../../src/rules/goals/breaks';
import {isDecided} from '../../../src/rules/goals/checkpoints';
import {tallyText} from '../../../src/rules/goals/checkpointText';
import {checkpointDates} from '../../../src/rules/goals/legs';
import {
  changeFromStart,
  changeFromToday,
} from '../../../src/rules/goals/planChanges';
import {planLines} from '../../../src/rules/goals/planLines';
import {hasValidPlan} from '../../../src/rules/goals/planProblems';
import {clamp} from '../../../src/rules/numbers';
import {dayOf} from '../../../src/rules/time/days';
import {
  aGoal,
  aWeighIn,
  checkpointsOf,
  reportOf,
  START,
  weighInsOf,
} from '../../support/builders';
import {
  aSlowStart,
  checkpointOn,
  noonOn,
  shownTargetOn,
} from '../../support/goals';

const moved = changeFromToday(aGoal(), {targetDate: START + 140}, noonOn(35));

describe('moving the end to day 140 from day 35', () => {
  test('keeps the results so far', () => {
    expect(tallyText(checkpointsOf(moved, aSlowStart(), 35))).toBe(
      '1 hit · 4 missed',
    );
  });

  test('restarts the line at the latest weight', () => {
    expect(shownTargetOn(42, moved, aSlowStart(), 35)).toBe(86.8);
  });

  test('leaves progress alone', () => {
    expect(reportOf(moved, aSlowStart(), 35).figures.percent).toBe(27);
  });

  test('still lets a corrected weigh-in re-judge its checkpoint', () => {
    expect(checkpointOn(14, moved, aSlowStart({14: 88}), 35).status).toBe(
      'hit',
    );
  });

  test('isn’t moved by a weigh-in entered later that day', () => {
    const weighIns = [
      ...aSlowStart(),
      aWeighIn({day: 35, hour: 21, weightKg: 88.5}),
    ];

    expect(shownTargetOn(42, moved, weighIns, 35)).toBe(86.8);
  });

  test('isn’t undone by a new start weight', () => {
    expect(
      shownTargetOn(
        42,
        changeFromStart(moved, {startWeightKg: 91}),
        aSlowStart(),
        35,
      ),
    ).toBe(86.8);
  });

  test('is drawn as a line of its own', () => {
    expect(
      planLines(reportOf(moved, aSlowStart(), 35)).map(([{kg}]) => kg),
    ).toEqual([90, 87.3]);
  });
});

test('from the start, the plan is one line again', () => {
  expect(changeFromStart(moved, {targetDate: START + 150}).changes).toEqual([]);
});

test('from the start keeps a break', () => {
  const paused = takeBreak(aGoal(), START + 35, noonOn(21));

  expect(
    checkpointDates(changeFromStart(paused, {targetWeightKg: 83})),
  ).toEqual(checkpointDates(paused));
});

test('a switch doesn’t restart the line', () => {
  const goal = changeFromToday(
    aGoal({adaptive: true}),
    {adaptive: false},
    noonOn(35),
  );

  expect(shownTargetOn(42, goal, weighInsOf({35: 88}), 35)).toBe(84);
});

test('turning adaptive off and on again keeps the Hits that it earned', () => {
  const goal = [false, true].reduce(
    (old, adaptive) => changeFromToday(old, {adaptive}, noonOn(43)),
    aGoal({adaptive: true}),
  );

  expect(
    checkpointOn(42, goal, weighInsOf({35: 88, 42: 86.4}), 43).status,
  ).toBe('hit');
});

describe('keeping going three weeks after the end', () => {
  const goal = changeFromToday(aGoal(), {targetDate: START + 119}, noonOn(91));

  test('has no checkpoints in between', () => {
    expect(checkpointDates(goal).slice(9, 11)).toEqual([
      START + 70,
      START + 98,
    ]);
  });

  test('starts at a weigh-in made after the end', () => {
    expect(shownTargetOn(98, goal, weighInsOf({70: 81, 85: 84}), 91)).toBe(83);
  });
});

test('a change made after the clock is put back leaves a plan that restores', () => {
  expect(
    hasValidPlan(changeFromToday(moved, {targetDate: START + 90}, noonOn(10))),
  ).toBe(true);
});

describe('over a long diet with a plateau', () => {
  const weighIns = Array.from({length: 430}, (_, day) =>
    aWeighIn({
      day,
      weightKg:
        115 - 0.07 * (day - clamp(day - 150, 0, 50)) + 0.5 * Math.sin(day ** 2),
    }),
  );

  const CHANGES = [
    (goal, now) =>
      changeFromToday(
        goal,
        {targetDate: Math.max(goal.targetDate, dayOf(now)) + 30},
        now,
      ),
    (goal, now) => changeFromToday(goal, {adaptive: !goal.adaptive}, now),
    (goal, now) =>
      changeFromToday(goal, {countsNearbyDays: !goal.countsNearbyDays}, now),
    (goal, now) =>
      changeFromToday(goal, {unit: goal.unit === 'kg' ? 'st' : 'kg'}, now),
    (goal, now) =>
      changeFromToday(
        goal,
        {frequency: 'monthly', targetWeightKg: 80, targetDate: dayOf(now) + 99},
        now,
      ),
    (goal, now) =>
      canTakeBreak(goal, dayOf(now))
        ? takeBreak(goal, dayOf(now) + 20, now)
        : goal,
    (goal, now) => endBreak(goal, dayOf(now)),
  ];

  const pastOf = (goal, today) =>
    checkpointsOf(goal, weighIns, today)
      .filter(isDecided)
      .map(({date, targetKg, status}) => ({date, targetKg, status}));

  const forEveryChange = check =>
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(40), fc.constantFrom(...CHANGES)), {
          maxLength: 10,
        }),
        steps => {
          let goal = aGoal({startWeightKg: 115, targetWeightKg: 85, days: 150});
          let today = 0;
          for (const [days, change] of steps) {
            today += days;
            const changed = change(goal, noonOn(today));
            check(goal, changed, today);
            goal = changed;
          }
        },
      ),
      {seed: 14, numRuns: 100},
    );

  test('no change from today alters a past result', () => {
    forEveryChange((before, after, today) =>
      expect(pastOf(after, today)).toEqual(pastOf(before, today)),
    );
  });

  test('every change leaves a plan that a restore accepts', () => {
    forEveryChange((_, after) => expect(hasValidPlan(after)).toBe(true));
  });
});
