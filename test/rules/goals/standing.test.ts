import {changeFromToday} from '../../../src/rules/goals/planChanges';
import {
  standingName,
  standingReason,
} from '../../../src/rules/goals/standingText';
import {aGoal, KG, reportOf, START, weighInsOf} from '../../support/builders';
import {noonOn} from '../../support/goals';

const standingOn = (today, kgByDay, goal = aGoal()) => {
  const report = reportOf(goal, weighInsOf(kgByDay), today);
  return `${standingName(report.standing)}: ${standingReason(report, START + today, KG)}`;
};

test('before its start date, a goal counts down', () => {
  expect(standingOn(-3, {})).toMatch(/^Starts in 3 days/);
});

test('with no reading yet, it asks for one', () => {
  expect(standingOn(2, {})).toMatch(/^Weigh in/);
});

test('after more than a week with no reading, it asks again', () => {
  expect(standingOn(15, {7: 89})).toBe('Weigh in: Last weighed 8 days ago');
});

test('a monthly goal waits out its interval before asking', () => {
  expect(standingOn(30, {7: 89}, aGoal({frequency: 'monthly'}))).toMatch(
    /^On track/,
  );
});

test('a reading that meets the plan line is on track', () => {
  expect(standingOn(35, {35: 84.8})).toBe('On track: 0.2 kg ahead of plan');
});

test('one high reading in a good week is still on track', () => {
  expect(standingOn(35, {33: 85.2, 34: 85.1, 35: 86})).toBe(
    'On track: Your week averages close to plan',
  );
});

test('a week that misses by exactly 0.5 kg is on track', () => {
  expect(standingOn(35, {35: 85.5})).toMatch(/^On track/);
});

test('a week that misses by more is behind, whatever came before it', () => {
  expect(standingOn(35, {28: 80.5, 35: 85.6})).toBe(
    'Behind: 0.6 kg behind plan',
  );
});

test.each([
  [true, /^On track: Your pace/],
  [false, /^Behind/],
])('with adaptive %s, catching up fast enough reads %s', (adaptive, text) => {
  expect(standingOn(35, {28: 90, 35: 88}, aGoal({adaptive}))).toMatch(text);
});

test('meeting the target weight early is Reached', () => {
  expect(standingOn(49, {49: 80})).toMatch(/^Reached/);
});

test('a goal is Ended from the day after its target date', () => {
  expect([70, 71].map(today => standingOn(today, {70: 80}))).toEqual([
    expect.stringMatching(/^Reached/),
    expect.stringMatching(/^Ended/),
  ]);
});

test('a week below the line of a gain is Behind', () => {
  const goal = aGoal({startWeightKg: 60, targetWeightKg: 70});

  const {standing} = reportOf(goal, weighInsOf({5: 59, 6: 59, 7: 59}), 7);

  expect(standing.kind).toBe('behind');
});

test('hitting an adaptive target exactly is On track', () => {
  const goal = changeFromToday(aGoal(), {adaptive: true}, noonOn(35));

  expect(standingOn(42, {28: 88, 35: 88, 42: 86.4}, goal)).toMatch(/^On track/);
});

test('a goal is on track as soon as it is re-planned', () => {
  const goal = changeFromToday(aGoal(), {targetDate: START + 140}, noonOn(38));

  expect(standingOn(38, {35: 87.3}, goal)).toBe('On track: Right on plan');
});

test('Reached stays when the weight drifts back, and gives the distance', () => {
  expect(standingOn(56, {49: 80, 56: 81.2})).toBe(
    'Reached: Reached on 22 Feb · now 1.2 kg above',
  );
});

test('good days before a re-plan don’t excuse its new line', () => {
  const goal = changeFromToday(
    aGoal({adaptive: true}),
    {targetDate: START + 140},
    noonOn(35),
  );

  expect(standingOn(37, {33: 82, 34: 82, 35: 81.5, 37: 84}, goal)).toMatch(
    /^Behind/,
  );
});

test('an adaptive goal says which plan its margin is from', () => {
  expect(standingOn(35, {35: 84}, aGoal({adaptive: true}))).toBe(
    'On track: 1.0 kg ahead of original plan',
  );
});
