import {act, screen} from '@testing-library/react-native';
import {editWeighIn} from '../../../src/tasks/weighIns';
import {
  checkpointRows,
  fill,
  happen,
  launch,
  pickDay,
  tap,
} from '../../support/app';
import {aMoment} from '../../support/builders';
import {aConnectedPhone, openApp} from '../../support/health';
import {aPhone} from '../../support/phone';

const startWeight = () => screen.getByLabelText('Start weight');

const withReadings = (phone, kgByDay) => {
  Object.entries(kgByDay).forEach(([day, kg]) =>
    phone.health.addScaleReading(kg, aMoment(Number(day)).takenAt),
  );
  return phone;
};

const lookUpHistory = async phone => {
  await launch(phone);
  await tap('Add goal');
  pickDay('Start date', 0);
  await tap('Use health history');
};

test('the Connect dialog says that it turns writing on', async () => {
  await lookUpHistory(aPhone());

  expect(screen.getByText(/also turns writing on/)).toBeOnTheScreen();
});

describe('connecting from the editor', () => {
  beforeEach(async () => {
    await lookUpHistory(withReadings(aPhone({day: 10}), {'-2': 90, 7: 88.5}));
    await tap('Connect');
  });

  test('fills in the sample nearest the start date, and gives its date', () => {
    expect(startWeight()).toHaveDisplayValue('90.0');
    expect(screen.getByText('From 2 Jan 2027')).toBeOnTheScreen();
  });

  test('backfills the new goal’s checkpoints', async () => {
    fill('Name', 'Spring target');
    fill('Target weight', '80');
    await tap('Save');

    expect(checkpointRows()[0]).toHaveTextContent(/weighed 88.5 kg.*Hit/);
  });
});

test('a reading that was given a note is still the start weight', async () => {
  const app = await openApp(
    withReadings(aConnectedPhone({day: 10}), {0: 90, 7: 88.9}),
  );
  await app.sync();
  await app.run(editWeighIn(app.first(), {...app.first(), note: 'Day one'}));

  await lookUpHistory(app.phone);

  expect(startWeight()).toHaveDisplayValue('90.0');
});

test('a reading from years before is offered, not taken', async () => {
  await lookUpHistory(withReadings(aPhone(), {'-1000': 104}));
  await tap('Connect');
  expect(screen.getByText(/nearest is from 9 Apr 2024/)).toBeOnTheScreen();
  expect(startWeight()).toHaveDisplayValue('');

  await tap('Use 104.0 kg');

  expect(startWeight()).toHaveDisplayValue('104.0');
});

test('a shared scale asks whose weight to start from', async () => {
  await lookUpHistory(
    withReadings(aPhone({day: 3}), {0: 58, 1: 82.4, 2: 57.8, 3: 82}),
  );
  await tap('Connect');

  await tap(/^82.0 k/);

  expect(startWeight()).toHaveDisplayValue('82.4');
});

test('an empty store mentions allowing past data', async () => {
  await lookUpHistory(aConnectedPhone());

  expect(screen.getByText(/read past data/)).toBeOnTheScreen();
});

describe('while reads hang', () => {
  let phone;

  beforeEach(async () => {
    phone = withReadings(aConnectedPhone(), {0: 80});
    phone.health.hangsReads = true;
    await lookUpHistory(phone);
    await act(() => jest.advanceTimersByTimeAsync(10_000));
  });

  test('it gives up at ten seconds, though the launch’s read was ahead of it', () => {
    expect(screen.getByText('Apple Health didn’t answer')).toBeOnTheScreen();
  });

  test('a late answer is used', async () => {
    await happen(() => phone.health.answerHungReads());

    expect(startWeight()).toHaveDisplayValue('80.0');
    expect(
      screen.queryByText(/didn’t answer|No weights/),
    ).not.toBeOnTheScreen();
  });

  test('a late answer leaves a weight typed meanwhile alone', async () => {
    fill('Start weight', '95');
    await happen(() => phone.health.answerHungReads());

    expect(startWeight()).toHaveDisplayValue('95');
  });
});
