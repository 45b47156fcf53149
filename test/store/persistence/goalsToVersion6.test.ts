import {checkpointDates} from '../../../src/rules/goals/legs';
import {dayAt, systemZone} from '../../../src/rules/time/days';
import {goalsToVersion6} from '../../../src/store/persistence/goalsToVersion6';
import {aGoal, aMoment, START, weighInsOf} from '../../support/builders';
import {shownTargetOn} from '../../support/goals';

const migrated = fields =>
  goalsToVersion6({goals: [aGoal({adaptiveSince: null, ...fields})]}).goals[0];

test('adaptive that was turned on part way still leaves earlier targets alone', () => {
  const goal = migrated({adaptive: true, adaptiveSince: START + 35});
  const weighIns = weighInsOf({14: 90, 35: 88});

  expect([35, 42].map(day => shownTargetOn(day, goal, weighIns, 70))).toEqual([
    85, 86.4,
  ]);
});

test('an archived goal stands as it was when it was last updated', () => {
  const updatedAt = aMoment(21, 11).takenAt;

  expect(migrated({archived: true, updatedAt}).archivedOn).toBe(
    dayAt(updatedAt, systemZone),
  );
});

test('the weigh-in day is that of the start date, so no checkpoint moves', () => {
  expect(checkpointDates(migrated({day: 4, weighInDay: undefined}))[0]).toBe(
    START + 11,
  );
});
