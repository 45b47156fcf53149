import {dateThatFits, outlookOf} from '../../src/rules/outlook';
import {aGoal, START, steadyLog, weighInsOf} from '../support/builders';

const outlookOn = (today, weighIns, goal = aGoal()) =>
  outlookOf(goal, weighIns, START + today);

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

test('the arrival follows a new diet, not the level months before it', () => {
  const levelYear = Object.fromEntries(
    Array.from({length: 365}, (_, days) => [-1 - days, 90]),
  );

  const {arrival} = outlookOn(35, [
    ...weighInsOf(levelYear),
    ...steadyLog(35, -1),
  ]);

  expect(Math.abs(arrival - (START + 70))).toBeLessThanOrEqual(7);
});

test.each([
  [0.5, 'wrong-way'],
  [0, 'wrong-way'],
  [-0.02, 'too-far'],
  [-2.5, 'there'],
])('a change of %d kg a week gives no date, but "%s"', (weeklyKg, arrival) => {
  expect(outlookOn(35, steadyLog(35, weeklyKg)).arrival).toBe(arrival);
});

test('no later date is offered to a trend that arrives early', () => {
  expect(dateThatFits(aGoal(), outlookOn(35, steadyLog(35, -1.5)))).toBeNull();
});
