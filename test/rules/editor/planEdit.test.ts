import {draftOf, restartOf} from '../../../src/rules/editor/goalDraft';
import {planEditOf} from '../../../src/rules/editor/planEdit';
import {takeBreak} from '../../../src/rules/goals/breaks';
import {aGoal, reportOf, START, weighInsOf} from '../../support/builders';
import {noonOn} from '../../support/goals';

const editOn = (today, kgByDay, changes, goal = aGoal()) => {
  const weighIns = weighInsOf(kgByDay);
  return planEditOf(
    reportOf(goal, weighIns, today),
    draftOf({...goal, ...changes}, '.'),
    weighIns,
    noonOn(today),
  );
};

test('a re-plan can’t end today, even before the first checkpoint', () => {
  const {replanProblems} = editOn(
    8,
    {8: 89},
    {targetDate: START + 8},
    aGoal({weighInDay: 3}),
  );

  expect(replanProblems.targetDate).toBe('Pick a day after 12 Jan 2027');
});

test('a re-plan needs a target beyond the start weight too', () => {
  const {replanProblems} = editOn(30, {30: 96}, {targetWeightKg: 91});

  expect(replanProblems.targetWeight).toBe(
    'Pick a target below your starting 90.0 kg',
  );
});

test('a target that an old weigh-in would reach changes the past', () => {
  expect(editOn(5, {2: 88.4, 5: 89.4}, {targetWeightKg: 88.5}).lost.isAny).toBe(
    true,
  );
});

test('on a break, a pace counts from the day of return', () => {
  const report = reportOf(takeBreak(aGoal(), START + 35, noonOn(21)), [], 22);

  expect(restartOf(report, []).day).toBe(START + 35);
});
