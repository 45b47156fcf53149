import {checkpointDates, legsOf} from '../../../src/rules/goals/legs';
import {planHeadline} from '../../../src/rules/goals/planText';
import {formatDay} from '../../../src/rules/time/dateText';
import {calendarDay} from '../../../src/rules/time/days';
import {aGoal, KG, START} from '../../support/builders';
import {shownTargetOn} from '../../support/goals';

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
  expect(planHeadline(legsOf(aGoal({days: 3650}), [])[0], KG)).toBe(
    'Lose under 0.1 kg a week',
  );
});

describe('begun on a Friday, with Tuesday as the weigh-in day', () => {
  const goal = aGoal({day: 4, weighInDay: 1});

  test('the first target is 89.4 on 12 January', () => {
    expect(shownTargetOn(8, goal, [])).toBe(89.4);
  });

  test('the goal still ends on 19 March', () => {
    expect(checkpointDates(goal).at(-1)).toBe(calendarDay(2027, 3, 19));
  });
});

test.each([
  ['weekly', 3, 10],
  ['weekly', 4, 4],
  ['2w', 0, 14],
  ['2w', 1, 8],
])(
  'from a Monday, %s on weekday %d first falls on day %d',
  (frequency, weighInDay, day) => {
    expect(checkpointDates(aGoal({frequency, weighInDay}))[0]).toBe(
      START + day,
    );
  },
);
