import {changeFromToday} from '../../src/rules/goals/planChanges';
import {calendarDay} from '../../src/rules/time/days';
import {createGoal, updateGoal} from '../../src/tasks/goals';
import {backupOf, restoreOn} from '../support/backups';
import {aGoal, checkpointsOf, START} from '../support/builders';
import {noonOn} from '../support/goals';
import {aPhone, openStore, storedOn} from '../support/phone';

test('no edit is saved to an archived goal', async () => {
  const goal = aGoal({archived: true});
  const phone = aPhone({goals: [goal]});

  (await openStore(phone)).dispatch(
    updateGoal({...goal, archived: false, adaptive: true}),
  );

  expect((await storedOn(phone)).goals).toEqual([goal]);
});

test('a first goal leaves alone a unit that the user chose', async () => {
  const phone = aPhone({settings: {defaultUnit: 'st', isUnitChosen: true}});

  (await openStore(phone)).dispatch(createGoal('id', aGoal()));

  expect((await storedOn(phone)).settings.defaultUnit).toBe('st');
});

test('a monthly goal whose date a skipped day shifted restores in another zone', async () => {
  const goal = aGoal({
    frequency: 'monthly',
    startDate: calendarDay(2011, 11, 30),
    targetDate: calendarDay(2012, 3, 1),
  });
  const [first, ...rest] = checkpointsOf(goal);
  const madeInSamoa = aPhone({
    goals: [goal],
    checkpoints: [{...first, date: first.date + 1}, ...rest],
  });

  const phone = await restoreOn(aPhone(), await backupOf(madeInSamoa));

  expect((await storedOn(phone)).goals).toEqual([goal]);
});

test('a plan that storage couldn’t read back is never saved', async () => {
  const goal = aGoal({weighInDay: 3});
  const phone = aPhone({goals: [goal]});

  (await openStore(phone)).dispatch(
    updateGoal(changeFromToday(goal, {targetDate: START + 8}, noonOn(8))),
  );

  expect((await storedOn(phone)).goals).toEqual([goal]);
});
