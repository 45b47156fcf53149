import {screen} from '@testing-library/react-native';
import {
  button,
  choose,
  logWeight,
  passDays,
  pressKeys,
  screenReaderAction,
  tap,
  weighInRows,
} from '../../support/app';
import {weighInsOf} from '../../support/builders';
import {chart, showHistory} from '../../support/history';

describe('the calendar', () => {
  beforeEach(async () => {
    await showHistory(5, weighInsOf({0: 85, 1: 84.6, 3: 84.9}));
    await tap('Show calendar');
  });

  test('says whether each logged day was down or up', () => {
    expect(button('Tuesday 5 January, down')).toBeVisible();
    expect(button('Thursday 7 January, up')).toBeVisible();
  });

  test('shows a tapped day’s weigh-ins', async () => {
    await tap('Tuesday 5 January, down');

    expect(weighInRows()[0]).toHaveTextContent(/84.6 kg/);
  });

  test('logs a weight on a past day that has none', async () => {
    await tap('Wednesday 6 January, not logged');
    await tap('Log a weight for this day');
    await pressKeys('84');
    await tap('Save');

    expect(button('Wednesday 6 January, down')).toBeVisible();
  });

  test('offers no day in the future', () => {
    expect(button('Sunday 10 January, not logged')).toBeDisabled();
  });

  test('shows and says each logged day’s weight', () => {
    const square = button('Tuesday 5 January, down');

    expect(square).toHaveTextContent(/84\.6$/);
    expect(square).toHaveAccessibilityValue({text: '84.6 kilograms'});
  });

  test('has + log for the chosen day', async () => {
    await tap('Wednesday 6 January, not logged');

    await logWeight('84');

    expect(button('Wednesday 6 January, down')).toBeVisible();
  });

  test('once closed, has + log for today again', async () => {
    await tap('Wednesday 6 January, not logged');
    await tap('Show chart');

    await logWeight('84');

    expect(weighInRows()[0]).toHaveTextContent(/^Today.*84.0 kg/);
  });
});

test('a calendar left open on today logs for the new day after midnight', async () => {
  const phone = await showHistory(5, weighInsOf({0: 85}));
  await tap('Show calendar');
  await tap('Saturday 9 January, not logged');
  await passDays(phone, 1);

  await logWeight('84');

  expect(button('Sunday 10 January, down')).toBeVisible();
});

test('with a day after today chosen, + logs for today', async () => {
  await showHistory(5, weighInsOf({0: 85, 8: 85}));
  await tap('Show calendar');
  await tap('Tuesday 12 January, level');

  await logWeight('84');

  expect(button('Saturday 9 January, down')).toBeVisible();
});

describe('over years', () => {
  beforeEach(() =>
    showHistory(5, weighInsOf({'-1000': 96, '-725': 95, 0: 85, 5: 84})),
  );

  const turnBackTwoYears = async () => {
    await tap('Show calendar');
    await tap('Previous year');
    await tap('Previous year');
  };

  test('the calendar jumps by year', async () => {
    await turnBackTwoYears();

    expect(weighInRows()[0]).toHaveTextContent(/^Thu 9 Jan 2025.*95.0 kg/);
  });

  test('the chart comes back at the calendar’s day', async () => {
    await turnBackTwoYears();

    await tap('Show chart');

    expect(chart()).toHaveAccessibleName(/to 9 Jan 2025: 1 weigh-in/);
  });

  test('the calendar opens where the chart ends', async () => {
    await screenReaderAction(chart(), 'earlier');

    await tap('Show calendar');

    expect(screen.getByText('Friday 9 October 2026')).toBeOnTheScreen();
  });

  test('a look at the calendar keeps the range and the grouping', async () => {
    await choose('1Y, one year');
    await choose('Weeks');

    await tap('Show calendar');
    await tap('Show chart');

    expect(screen.getByRole('radio', {name: '1Y, one year'})).toBeChecked();
    expect(screen.getByRole('radio', {name: 'Weeks'})).toBeChecked();
  });

  test('a look at the chart keeps the chosen day', async () => {
    await tap('Show calendar');
    await tap('Monday 4 January, down');

    await tap('Show chart');
    await tap('Show calendar');

    expect(button('Monday 4 January, down')).toBeSelected();
  });
});
