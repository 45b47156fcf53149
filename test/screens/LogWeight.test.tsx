import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  button,
  fill,
  launch,
  logWeight,
  pickDay,
  pickHour,
  pressKeys,
  tap,
} from '../support/app';
import {aGoal, aMoment, lb, weighInsOf} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';

const storedWeighIns = async phone => (await storedOn(phone)).weighIns;

test('a weight near the last one takes three taps', async () => {
  const phone = await launch(aPhone({day: 1, weighIns: weighInsOf({0: 85.1})}));

  await tap('Log weight');
  fireEvent.press(screen.getByText('84.8', {includeHiddenElements: true}));
  await tap('Save');

  expect((await storedWeighIns(phone))[1].weightKg).toBe(84.8);
});

test('the date, time and note are saved with the weight', async () => {
  const phone = await launch(aPhone({day: 5}));
  await tap('Log weight');

  await pressKeys('80');
  pickDay('Date', 3);
  pickHour('Time', 19);
  fill('Note', 'After dinner');
  await tap('Save');

  expect(await storedWeighIns(phone)).toMatchObject([
    {...aMoment(3, 19), note: 'After dinner'},
  ]);
});

test('the toast gives each goal’s result, or else its next target', async () => {
  await launch(
    aPhone({day: 7, goals: [aGoal(), aGoal({name: 'Ski week', day: 1})]}),
  );

  await logWeight('88.9');

  expect(button(/Saved 88.9 kg/)).toHaveTextContent(
    /Spring target: HitSki week: next target 89.0 kg on 12 Jan/,
  );
});

test('a screen reader hears the saved weight in words', async () => {
  await launch(aPhone({settings: {defaultUnit: 'st'}}));

  await logWeight('123.4');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved 12 stone 3.4 pounds',
  );
});

test('Undo takes the weigh-in away', async () => {
  const phone = await launch();
  await logWeight('88.9');

  await tap('Undo');

  expect(await storedWeighIns(phone)).toEqual([]);
});

test('each key gives a haptic tick', async () => {
  const phone = await launch({...aPhone(), hapticTick: jest.fn()});
  await tap('Log weight');

  await pressKeys('88.9');

  expect(phone.hapticTick).toHaveBeenCalledTimes(4);
});

test('a time later today can’t be saved', async () => {
  await launch();
  await tap('Log weight');
  await pressKeys('80');

  pickHour('Time', 13);

  expect(
    screen.getByText('A weigh-in can’t be in the future'),
  ).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
});

test('158.4 for 185.4 gets a question, and can still be saved', async () => {
  await launch(
    aPhone({
      day: 1,
      weighIns: weighInsOf({0: lb(185.4)}),
      settings: {defaultUnit: 'lb'},
    }),
  );
  await tap('Log weight');

  await pressKeys('158.4');

  expect(
    screen.getByText('That is 27.0 lb from 185.4 lb. Is it right?'),
  ).toBeOnTheScreen();
  expect(button('Save')).toBeEnabled();
});

test('a first weigh-in far from the goal’s start weight gets the question too', async () => {
  await launch(aPhone({goals: [aGoal()]}));
  await tap('Log weight');

  await pressKeys('40');

  expect(
    screen.getByText('That is 50.0 kg from 90.0 kg. Is it right?'),
  ).toBeOnTheScreen();
});

test.each([
  [80.2, true],
  [79.9, false],
])(
  'logging 79.5 after %d celebrates the goal: %s',
  async (lastKg, celebrates) => {
    await launch(
      aPhone({day: 50, goals: [aGoal()], weighIns: weighInsOf({49: lastKg})}),
    );

    await logWeight('79.5');

    expect(screen.queryAllByText('Spring target: goal reached!')).toHaveLength(
      celebrates ? 1 : 0,
    );
  },
);

test('the decimal mark follows the phone', async () => {
  const phone = aPhone();
  phone.region.decimalMark = ',';
  await launch(phone);

  await logWeight('93.5');

  expect(screen.getByText('Saved 93,5 kg')).toBeOnTheScreen();
});

describe('on a full disk', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch();
    phone.disk.isFull = true;
    await logWeight('88.9');
  });

  test('the toast says "Could not save", and never "Saved"', () => {
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved/)).not.toBeOnTheScreen();
  });

  test('what was typed saves once, when there is room again', async () => {
    phone.disk.isFull = false;

    await tap('Save');

    expect(await storedWeighIns(phone)).toMatchObject([{weightKg: 88.9}]);
  });
});

test('an Undo that a full disk refuses can be tried again', async () => {
  const phone = await launch();
  await logWeight('88.9');
  phone.disk.isFull = true;
  await tap('Undo');
  phone.disk.isFull = false;

  await tap('Undo');

  expect(await storedWeighIns(phone)).toEqual([]);
});

test('the toast names a milestone as it is earned', async () => {
  await launch(aPhone({day: 10, goals: [aGoal()]}));

  await logWeight('88');

  expect(screen.getByText('Milestone: 2 kg lost!')).toBeOnTheScreen();
});
