import {takeBreak} from '../../src/rules/goals/breaks';
import {nextReminders} from '../../src/rules/reminders';
import {isoDate, timeOfDay} from '../../src/rules/time/dateText';
import {dayAt, dayOf, minuteOf, momentAt} from '../../src/rules/time/days';
import {
  aGoal,
  aMoment,
  aWeighIn,
  someRecords,
  START,
  UTC,
} from '../support/builders';
import {noonOn} from '../support/goals';
import {aKeptWeight} from '../support/keeping';
import {BERLIN} from '../support/zones';

const remindersAt = (now, reminderMode, records = {}, zone = UTC) =>
  nextReminders(
    someRecords({...records, settings: {reminderMode}}),
    now.takenAt,
    zone,
  ).map(instant => momentAt(instant, zone));

const daysOf = moments => moments.map(moment => dayOf(moment) - START);

const AT_SIX = aMoment(0, 6);

test('there are none while reminders are off', () => {
  expect(remindersAt(AT_SIX, 'off', {goals: [aGoal()]})).toEqual([]);
});

test.each(['daily', 'checkpoints'])('"%s" gives 60 at most', mode => {
  const goals = [aGoal({frequency: 'daily', days: 365})];

  expect(remindersAt(aMoment(0, 12), mode, {goals})).toHaveLength(60);
});

test('several goals make one a day at most', () => {
  const goals = [
    aGoal({days: 14}),
    aGoal({days: 14, frequency: '2w'}),
    aGoal({days: 10}),
  ];

  expect(daysOf(remindersAt(AT_SIX, 'checkpoints', {goals}))).toEqual([
    7, 10, 14,
  ]);
});

test('an archived or ended goal has none', () => {
  const goals = [aGoal({archived: true}), aGoal({day: -71})];

  expect(remindersAt(AT_SIX, 'checkpoints', {goals})).toEqual([]);
});

test.each([
  [6, 0],
  [7, 1],
])('at %d o’clock, the first is on day %d', (hour, day) => {
  expect(daysOf(remindersAt(aMoment(0, hour), 'daily'))[0]).toBe(day);
});

test('a day already weighed has none', () => {
  const weighIns = [aWeighIn({hour: 5})];

  expect(daysOf(remindersAt(AT_SIX, 'daily', {weighIns}))[0]).toBe(1);
});

test('07:00 stays 07:00 across a clock change', () => {
  const reminders = remindersAt(aMoment(81, 12), 'daily', {}, BERLIN).slice(
    0,
    2,
  );

  expect(
    reminders.map(
      at => `${isoDate(dayOf(at))} ${timeOfDay(minuteOf(at), true)}`,
    ),
  ).toEqual(['2027-03-27 07:00', '2027-03-28 07:00']);
});

const firstDaysFor = (reminderMode, records) =>
  nextReminders(
    someRecords({...records, settings: {reminderMode}}),
    noonOn(21).takenAt,
    UTC,
  )
    .slice(0, 2)
    .map(instant => dayAt(instant, UTC) - START);

test.each([
  ['daily', [36, 37]],
  ['checkpoints', [42, 49]],
])('%s reminders wait until after a break', (mode, days) => {
  expect(
    firstDaysFor(mode, {goals: [takeBreak(aGoal(), START + 35, noonOn(21))]}),
  ).toEqual(days);
});

test('a kept weight gets a reminder a week', () => {
  expect(firstDaysFor('checkpoints', {keptWeights: [aKeptWeight()]})).toEqual([
    28, 35,
  ]);
});
