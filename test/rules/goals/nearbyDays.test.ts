import {checkpointDetail} from '../../../src/rules/goals/checkpointText';
import {
  aGoal,
  checkpointsOf,
  KG,
  START,
  weighInsOf,
} from '../../support/builders';
import {checkpointOn, shownTargetOn} from '../../support/goals';

const goal = aGoal({countsNearbyDays: true});

test.each([
  ['its own day first', {6: 88, 7: 89}, 7],
  ['the nearest day', {5: 88, 8: 89}, 8],
  ['the earlier day of a tie', {6: 88, 8: 89}, 6],
  ['a day two days late', {9: 89}, 9],
])('a checkpoint takes %s', (_, kgByDay, day) => {
  expect(checkpointOn(7, goal, weighInsOf(kgByDay), 12).weighedOn).toBe(
    START + day,
  );
});

test('three days away is too far', () => {
  expect(checkpointOn(7, goal, weighInsOf({4: 85, 10: 85}), 12).status).toBe(
    'missed',
  );
});

test('on its own day, a checkpoint waits for that day’s weigh-in', () => {
  expect(checkpointOn(7, goal, weighInsOf({6: 85})).status).toBe('due');
});

test.each([
  [9, 'due'],
  [10, 'missed'],
])('with no weigh-in, day 7’s checkpoint on day %d is %s', (today, status) => {
  expect(checkpointOn(7, goal, [], today).status).toBe(status);
});

test('the row names the day that counted', () => {
  expect(
    checkpointDetail(checkpointOn(7, goal, weighInsOf({8: 88.8}), 8), KG),
  ).toBe('Target 89.0 kg · weighed 88.8 kg on Tuesday');
});

test('the last checkpoint takes the latest weigh-in of its week', () => {
  expect(
    checkpointOn(70, goal, weighInsOf({64: 81, 66: 80, 71: 82}), 72).actualKg,
  ).toBe(80);
});

test('nothing is Due once the goal has ended', () => {
  const statuses = checkpointsOf({...goal, targetDate: START + 71}, [], 72).map(
    ({status}) => status,
  );

  expect(statuses).not.toContain('due');
});

test('an early weigh-in doesn’t move its own adaptive target', () => {
  expect(
    shownTargetOn(7, {...goal, adaptive: true}, weighInsOf({6: 88.5}), 8),
  ).toBe(89);
});

test('a daily goal has no nearby days', () => {
  expect(
    checkpointOn(7, {...goal, frequency: 'daily'}, weighInsOf({6: 85}), 8)
      .status,
  ).toBe('missed');
});
