import {screen} from '@testing-library/react-native';
import {
  button,
  checkpointRows,
  choose,
  fill,
  flip,
  goalAction,
  launch,
  logWeight,
  openGoal,
  openTab,
  passDays,
  pickDay,
  pressKeys,
  tap,
} from '../support/app';
import {aGoal} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';

describe('1. A fresh install', () => {
  test('shows the empty state', async () => {
    await launch();

    expect(screen.getByText('Create your first goal')).toBeVisible();
  });

  test('asks for no permission', async () => {
    const {health, camera, notifications, biometrics} = await launch();

    expect([
      health.calls,
      camera.prompts,
      notifications.prompts,
      biometrics.prompts,
    ]).toEqual([0, 0, 0, 0]);
  });
});

test('2. A weekly goal of 90 to 80 kg over 70 days steps from 89.0 to 80.0', async () => {
  await launch();

  await tap('New goal');
  fill('Name', 'Spring target');
  fill('Start weight', '90');
  fill('Target weight', '80');
  pickDay('Target date', 70);
  await tap('Save');

  await tap('Show 7 later checkpoints');
  const rows = checkpointRows();
  expect(rows).toHaveLength(10);
  expect(rows[0]).toHaveTextContent(/Mon 11 Jan.*Target 89.0 kg/);
  expect(rows[9]).toHaveTextContent(/Mon 15 Mar.*Target 80.0 kg/);
});

test('3. Logging 88.9 kg against 89.0 shows Hit and 11%', async () => {
  await launch(aPhone({day: 7, goals: [aGoal()]}));
  await openGoal();

  await logWeight('88.9');

  expect(checkpointRows()[0]).toHaveTextContent(/weighed 88.9 kg.*Hit/);
  expect(screen.getByText('11%')).toBeOnTheScreen();
});

test('4. A checkpoint with no weigh-in goes from Due to Missed overnight', async () => {
  const phone = await launch(aPhone({day: 7, goals: [aGoal()]}));
  await openGoal();
  expect(checkpointRows()[0]).toHaveTextContent(/Due/);

  await passDays(phone, 1);

  expect(checkpointRows()[0]).toHaveTextContent(/no weigh-in.*Missed/);
});

describe('5. An adaptive goal at 88 kg with five weeks left', () => {
  beforeEach(async () => {
    await launch(aPhone({day: 35, goals: [aGoal({adaptive: true})]}));
    await openGoal();
    await logWeight('88');
  });

  test('makes the next target 86.4 kg', () => {
    expect(screen.getByText('Target 86.4 kg (was 84.0 kg)')).toBeOnTheScreen();
  });

  test('goes back to 84.0 kg when adaptive is turned off', async () => {
    await goalAction('Edit');
    await flip('Adaptive');
    await tap('Save');

    expect(screen.getByText('Target 84.0 kg')).toBeOnTheScreen();
  });
});

describe('6. In stone', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch();
    await openTab('Settings');
    await choose('st, stone');
    await openTab('Home');
  });

  test('12 st 15 lb is blocked, with the reason', async () => {
    await tap('Log weight');
    await pressKeys('1215');

    expect(screen.getByText('Pounds must be below 14')).toBeOnTheScreen();
    expect(button('Save')).toBeDisabled();
  });

  test('12 st 3 lb saves as 77.56 kg', async () => {
    await logWeight('123');

    const {weighIns} = await storedOn(phone);
    expect(weighIns[0].weightKg).toBeCloseTo(77.56, 2);
  });
});
