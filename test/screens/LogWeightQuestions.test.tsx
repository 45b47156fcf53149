import {screen} from '@testing-library/react-native';
import {launch, logWeight, pickHour, pressKeys, tap} from '../support/app';
import {aGoal, aWeighIn, weighInsOf} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';

const storedKgs = async phone =>
  (await storedOn(phone)).weighIns.map(({weightKg}) => weightKg);

describe('a second weight at once', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch();
    await logWeight('58.8');
    await logWeight('85.8');
  });

  test('can replace the first, with no second question', async () => {
    await tap('Replace');

    expect(await storedKgs(phone)).toEqual([85.8]);
  });

  test('can be kept beside it', async () => {
    await tap('Keep both');

    expect(await storedKgs(phone)).toEqual([58.8, 85.8]);
  });
});

test('39 kg a fortnight after 90 is asked about before it is saved', async () => {
  const phone = await launch(aPhone({day: 14, weighIns: weighInsOf({0: 90})}));

  await logWeight('39');

  expect(screen.getByText('Is 39.0 kg right?')).toBeOnTheScreen();
  expect(await storedKgs(phone)).toEqual([90]);
});

test('83.5 typed in pounds by someone of 84 kg can be saved as kilograms', async () => {
  const phone = await launch(
    aPhone({
      day: 1,
      weighIns: weighInsOf({0: 84}),
      settings: {defaultUnit: 'lb'},
    }),
  );
  await logWeight('83.5');

  await tap(/^Save as 83.5 k/);

  expect(await storedKgs(phone)).toEqual([84, 83.5]);
});

test('a weight added earlier in the day says that the later one counts', async () => {
  await launch(
    aPhone({day: 7, goals: [aGoal()], weighIns: weighInsOf({7: 88.9})}),
  );
  await tap('Log weight');
  await pressKeys('90');
  pickHour('Time', 5);

  await tap('Save');

  expect(
    screen.getByText(
      'That day’s later weigh-in, 88.9 kg, is the one that counts',
    ),
  ).toBeOnTheScreen();
});

test('with several goals, the pad names each target', async () => {
  await launch(
    aPhone({day: 7, goals: [aGoal(), aGoal({name: 'Ski week', days: 140})]}),
  );

  await tap('Log weight');

  expect(
    screen.getByText('Spring target: 89.0 kg · Ski week: 89.5 kg'),
  ).toBeOnTheScreen();
});

test('Replace keeps the note of the weight that it replaces', async () => {
  const phone = await launch(
    aPhone({weighIns: [aWeighIn({hour: 12, note: 'After a run'})]}),
  );
  await logWeight('84');

  await tap('Replace');

  expect((await storedOn(phone)).weighIns).toMatchObject([
    {weightKg: 84, note: 'After a run'},
  ]);
});
