import {checkpointDates} from '../../../src/rules/goals/plan';
import {planHeadline} from '../../../src/rules/goals/planText';
import {formatDay} from '../../../src/rules/time/dateText';
import {calendarDay} from '../../../src/rules/time/days';
import {aGoal, KG, START} from '../../support/builders';

const datesOf = (frequency, [startMonth, startDate], [endMonth, endDate]) =>
  checkpointDates(
    aGoal({
      frequency,
      startDate: calendarDay(2027, startMonth, startDate),
      targetDate: calendarDay(2027, endMonth, endDate),
    }),
  ).map(day => formatDay(day, 'd MMM'));

test.each([
  ['daily', 70],
  ['3d', 24],
  ['weekly', 10],
  ['2w', 5],
  ['monthly', 3],
])('70 days at %s make %d checkpoints', (frequency, count) => {
  expect(checkpointDates(aGoal({frequency}))).toHaveLength(count);
});

test('the last checkpoint falls on the target date, off the rhythm if need be', () => {
  expect(checkpointDates(aGoal({days: 17}))).toEqual([
    START + 7,
    START + 14,
    START + 17,
  ]);
});

test('a daily goal across a clock change has a checkpoint each day', () => {
  expect(datesOf('daily', [3, 27], [3, 31])).toEqual([
    '28 Mar',
    '29 Mar',
    '30 Mar',
    '31 Mar',
  ]);
});

test('months count from the start date', () => {
  expect(datesOf('monthly', [1, 31], [4, 30])).toEqual([
    '28 Feb',
    '31 Mar',
    '30 Apr',
  ]);
});

test('a very slow plan is never described as 0.0 a week', () => {
  expect(planHeadline(aGoal({days: 3650}), KG)).toBe(
    'Lose under 0.1 kg a week',
  );
});
