import {
  choicesOf,
  draftInUnit,
  draftOf,
  draftProblems,
  editedGoal,
} from '../../../src/rules/goals/goalDraft';
import {aGoal, START} from '../../support/builders';

const problemsOf = fields => draftProblems(draftOf(aGoal(fields), '.'));

test('start and target must differ as displayed', () => {
  expect(problemsOf({startWeightKg: 80.04}).targetWeight).toMatch(
    /must differ/,
  );
});

test('a target date too soon for one checkpoint names the earliest one', () => {
  expect(problemsOf({days: 6}).targetDate).toMatch(/11 Jan 2027 or later/);
});

test('a goal lasts ten years at most', () => {
  expect(problemsOf({days: 3654}).targetDate).toBe(
    'A goal lasts ten years at most',
  );
});

test.each([7, 3653])('a weekly goal of %d days is allowed', days => {
  expect(problemsOf({days}).targetDate).toBeNull();
});

test('a name of spaces is no name', () => {
  expect(choicesOf(draftOf(aGoal({name: '  '}), '.'))).toBeNull();
});

test('going round the units leaves the weights exactly as they were', () => {
  const draft = ['lb', 'st', 'kg'].reduce(draftInUnit, draftOf(aGoal(), '.'));

  expect(choicesOf(draft)).toMatchObject({
    startWeightKg: 90,
    targetWeightKg: 80,
  });
});

test('turning adaptive on notes the day', () => {
  expect(editedGoal(aGoal(), {adaptive: true}, START + 9).adaptiveSince).toBe(
    START + 9,
  );
});

test('another edit keeps the day that adaptive was turned on', () => {
  const goal = aGoal({adaptive: true, adaptiveSince: START + 9});

  expect(editedGoal(goal, {name: 'Summer'}, START + 20).adaptiveSince).toBe(
    START + 9,
  );
});
