import {screen} from '@testing-library/react-native';
import {
  choose,
  launch,
  logWeight,
  openTab,
  passDays,
  screenReaderAction,
  weighInRows,
} from '../../support/app';
import {aWeighIn, weighInsOf} from '../../support/builders';
import {chart, showHistory} from '../../support/history';
import {aPhone} from '../../support/phone';

describe('the chart', () => {
  let phone;

  beforeEach(async () => {
    phone = await showHistory(60, weighInsOf({0: 90, 10: 89, 50: 84, 60: 82}));
  });

  test('has a spoken summary of the chosen range', async () => {
    await choose('1M, one month');

    expect(chart()).toHaveAccessibleName(
      'Weight chart, 6 Feb 2027 to 5 Mar 2027: 2 weigh-ins. High 84.0 kilograms, low 82.0 kilograms, average 83.0 kilograms, change −1.8 kilograms.',
    );
  });

  test('moves earlier by a screen reader’s action', async () => {
    await choose('1M, one month');

    await screenReaderAction(chart(), 'earlier');

    expect(chart()).toHaveAccessibleName(/1 weigh-in. High 89.0/);
  });

  test('on All takes in a new weigh-in, even after being moved', async () => {
    await screenReaderAction(chart(), 'earlier');
    await passDays(phone, 1);

    await logWeight('81');

    expect(chart()).toHaveAccessibleName(/5 weigh-ins/);
  });

  test('gives the change over its range', () => {
    expect(screen.getByText('−8.0 kg')).toBeOnTheScreen();
  });

  test('has a key', () => {
    expect(
      screen.getByText('Weigh-ins', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});

test('a weigh-in dated after today neither anchors a range nor counts in it', async () => {
  await showHistory(60, weighInsOf({50: 84, 60: 82, 900: 70}));

  await choose('1M, one month');

  expect(chart()).toHaveAccessibleName(/to 5 Mar 2027: 2 weigh-ins/);
});

test('someone else’s later weight is listed, but anchors no range', async () => {
  const weighIns = weighInsOf({50: 84, 60: 82});
  const heldWeighIns = [aWeighIn({day: 200, weightKg: 62, status: 'not-me'})];
  await launch(aPhone({day: 200, weighIns, heldWeighIns}));
  await openTab('History');

  await choose('1M, one month');

  expect(chart()).toHaveAccessibleName(/to 5 Mar 2027: 2 weigh-ins/);
  expect(weighInRows()[0]).toHaveTextContent(/62.0 kg/);
});
