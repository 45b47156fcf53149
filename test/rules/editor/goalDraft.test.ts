import {
  choicesOf,
  draftProblems,
} from '../../../src/rules/editor/draftProblems';
import {
  draftInUnit,
  draftOf,
  newDraft,
  weighInDayToOffer,
} from '../../../src/rules/editor/goalDraft';
import {calendarDay} from '../../../src/rules/time/days';
import {EMPTY_ENTRY, withTyped} from '../../../src/rules/weights/weightEntry';
import {aGoal, KG, START} from '../../support/builders';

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

test('a name of spaces becomes the target', () => {
  expect(
    choicesOf(draftOf(aGoal({name: '  ', targetWeightKg: 75}), '.')).name,
  ).toBe('To 75 kg');
});

test('going round the units leaves the weights exactly as they were', () => {
  const draft = ['lb', 'st', 'kg'].reduce(
    (old, unit) => draftInUnit(old, unit, false),
    draftOf(aGoal(), '.'),
  );

  expect(choicesOf(draft)).toMatchObject({
    startWeightKg: 90,
    targetWeightKg: 80,
  });
});

const typed = main => withTyped(EMPTY_ENTRY, 'main', main);

const aDraft = (start, target, fields = {}) => ({
  ...newDraft(KG, START, []),
  startWeight: typed(start),
  targetWeight: typed(target),
  ...fields,
});

test.each([
  ['90', '75', {}, 210],
  ['60', '65', {}, 70],
  ['90', '79.9', {end: {pace: 3}}, 77],
  ['200', '180', {unit: 'lb'}, 140],
  ['90', '80', {weighInDay: 1}, 141],
  ['90', '89.9', {weighInDay: 4}, 11],
])('%s to %s with %j takes %d days', (start, target, fields, days) => {
  expect(choicesOf(aDraft(start, target, fields)).targetDate).toBe(
    START + days,
  );
});

test('a picked date stays when the weights change', () => {
  expect(
    choicesOf(aDraft('90', '60', {end: {date: START + 70}})).targetDate,
  ).toBe(START + 70);
});

test('a picked date that is no weigh-in day brings the offer of the next', () => {
  expect(weighInDayToOffer(aDraft('90', '80', {end: {date: START + 72}}))).toBe(
    START + 77,
  );
});

test('a start in the year 4708 is refused', () => {
  expect(
    choicesOf(aDraft('90', '80', {startDate: calendarDay(4708, 1, 1)})),
  ).toBeNull();
});

test('a name that the app made follows a new target', () => {
  const draft = {
    ...draftOf(aGoal({name: 'To 80 kg'}), '.'),
    targetWeight: typed('78'),
  };

  expect(choicesOf(draft).name).toBe('To 78 kg');
});
