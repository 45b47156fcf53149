import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  choose,
  fill,
  goalAction,
  happen,
  launch,
  openGoal,
  pickDay,
  tap,
} from '../support/app';
import {aGoal, lb, weighInsOf} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';
import {resizeWindow} from '../support/window';

const draftGoal = async (phone = aPhone()) => {
  await launch(phone);
  await tap('New goal');
  fill('Name', 'Spring target');
  fill('Start weight', '90');
  fill('Target weight', '80');
  pickDay('Target date', 70);
  return phone;
};

const editGoal = async phone => {
  await launch(phone);
  await openGoal();
  await goalAction('Edit');
  return phone;
};

test('the plan is previewed as it is typed', async () => {
  await draftGoal();

  expect(screen.getByText('Lose 1.0 kg a week')).toBeOnTheScreen();
  expect(
    screen.getByText('10 checkpoints, on Mondays. First: 89.0 kg'),
  ).toBeOnTheScreen();
});

test('a new goal starts from the latest weigh-in', async () => {
  await launch(aPhone({weighIns: weighInsOf({0: 84.8})}));

  await tap('New goal');

  expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('84.8');
});

test('back-dating a new goal starts it from the weight of that time', async () => {
  await launch(aPhone({day: 30, weighIns: weighInsOf({1: 90, 30: 85})}));
  await tap('New goal');

  pickDay('Start date', 0);

  expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('90.0');
});

test('a plan faster than 1.5% a week gets a gentle note', async () => {
  await draftGoal();

  pickDay('Target date', 42);

  expect(screen.getByText('That is a quick pace')).toBeOnTheScreen();
});

test('saving an empty form names each missing field', async () => {
  await launch();
  await tap('New goal');

  await tap('Save');

  const problems = screen
    .getAllByRole('alert')
    .map(({props}) => props.children);
  expect(problems).toEqual(['Enter a weight', 'Enter a weight']);
});

test('a screen reader hears which field is at fault', async () => {
  await draftGoal();
  fill('Target weight', '8');

  await tap('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Target weight: Enter a weight between 20.0 and 400.0 kilograms.',
  );
});

test('a number typed before its unit was chosen stays as typed', async () => {
  await draftGoal();
  fill('Start weight', '180');

  await choose('lb, pounds');

  expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('180');
});

test('changing the unit of a saved goal converts its weights', async () => {
  await editGoal(aPhone({goals: [aGoal()]}));

  await choose('lb, pounds');

  expect(screen.getByLabelText('Start weight')).toHaveDisplayValue('198.4');
});

test('a start weight from an old weigh-in says how old it is', async () => {
  await launch(aPhone({day: 150, weighIns: weighInsOf({0: 84.8})}));

  await tap('New goal');

  expect(
    screen.getByText('The start weight is from 4 Jan, 5 months ago.'),
  ).toBeOnTheScreen();
});

test('a newcomer’s first goal sets the unit that they log in', async () => {
  const phone = await draftGoal();

  await choose('lb, pounds');
  await tap('Save');

  expect((await storedOn(phone)).settings.defaultUnit).toBe('lb');
});

test('closing asks first, and "Keep editing" keeps the form', async () => {
  await draftGoal();

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring target');
});

test('"Discard" leaves with no goal saved', async () => {
  await draftGoal();

  await tap('Close');
  await tap('Discard');

  expect(screen.getByText('Create your first goal')).toBeOnTheScreen();
});

test('a failed save says so and keeps the form', async () => {
  const phone = await draftGoal();
  phone.disk.isFull = true;

  await tap('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring target');
});

test('growing to a tablet’s size loses nothing typed', async () => {
  await draftGoal();

  await happen(() => resizeWindow(1024, 768));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring target');
});

test('an edit that changes past results says how many', async () => {
  await editGoal(
    aPhone({day: 15, goals: [aGoal()], weighIns: weighInsOf({7: 89, 14: 88})}),
  );

  fill('Target weight', '75');
  await tap('Save');

  expect(screen.getByText(/changes 2 past results/)).toBeOnTheScreen();
});

test('renaming a goal leaves its unrounded weights alone', async () => {
  const phone = await editGoal(
    aPhone({goals: [aGoal({startWeightKg: lb(200)})]}),
  );

  fill('Name', 'Summer');
  await tap('Save');

  const {goals} = await storedOn(phone);
  expect(goals).toMatchObject([{name: 'Summer', startWeightKg: lb(200)}]);
});
