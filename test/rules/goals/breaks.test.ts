import {
  canTakeBreak,
  endBreak,
  returnDayProblem,
  takeBreak,
} from '../../../src/rules/goals/breaks';
import {checkpointDates} from '../../../src/rules/goals/legs';
import {hasValidPlan} from '../../../src/rules/goals/planProblems';
import {aGoal, reportOf, START, weighInsOf} from '../../support/builders';
import {noonOn, shownTargetOn} from '../../support/goals';

const paused = takeBreak(aGoal(), START + 35, noonOn(21));
const weighIns = weighInsOf({21: 87});

const daysOf = goal => checkpointDates(goal).map(date => date - START);

test('a 14-day break has no checkpoints, and moves the end by 14 days', () => {
  expect(daysOf(paused)).toEqual([7, 14, 21, 42, 49, 56, 63, 70, 77, 84]);
});

test('the next target starts from the weight before the break', () => {
  expect(shownTargetOn(42, paused, weighIns, 21)).toBe(86);
});

test.each([false, true])(
  'with adaptive %s, the line restarts at the weight on return',
  adaptive => {
    expect(
      shownTargetOn(
        42,
        {...paused, adaptive},
        weighInsOf({21: 87, 35: 88.4}),
        35,
      ),
    ).toBe(87.2);
  },
);

test('an adaptive line starts on the return day, not at the last weigh-in', () => {
  expect(shownTargetOn(42, {...paused, adaptive: true}, weighIns, 35)).toBe(86);
});

test.each([
  [21, 'on-break'],
  [34, 'on-break'],
  [35, 'weigh-in'],
])('on day %d the goal stands as %s', (today, kind) => {
  expect(reportOf(paused, weighIns, today).standing.kind).toBe(kind);
});

test('ended early, a break moves the end by the days taken', () => {
  expect(endBreak(paused, START + 25).targetDate).toBe(START + 74);
});

test('ended on the day it began, a break leaves no trace', () => {
  expect(endBreak(paused, START + 21)).toEqual(aGoal({id: paused.id}));
});

test('a return date must be after today', () => {
  expect(returnDayProblem(aGoal(), START + 21, noonOn(21))).toBe(
    'Pick a day after today',
  );
});

test('there is no break on the last day, or after it', () => {
  expect([69, 70, 71].map(day => canTakeBreak(aGoal(), START + day))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a goal that ending a break leaves very short still restores', () => {
  const monthly = takeBreak(
    aGoal({frequency: 'monthly'}),
    START + 30,
    noonOn(2),
  );

  expect(
    hasValidPlan(endBreak({...monthly, targetDate: START + 56}, START + 3)),
  ).toBe(true);
});
