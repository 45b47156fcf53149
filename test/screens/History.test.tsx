import {screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  button,
  choose,
  fill,
  launch,
  logWeight,
  openTab,
  passDays,
  pressKeys,
  screenReaderAction,
  tap,
  weighInRows,
} from '../support/app';
import {aGoal, aWeighIn, lb, weighInsOf} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';

const showHistory = async (day, weighIns, goals = []) => {
  const phone = await launch(aPhone({day, weighIns, goals}));
  await openTab('History');
  return phone;
};

const chart = () => screen.getByLabelText(/^Weight chart/);

test('the empty state offers to log a weight', async () => {
  await showHistory(0, []);

  expect(screen.getByText('No weigh-ins yet')).toBeOnTheScreen();
  expect(button('Log weight')).toBeVisible();
});

describe('the chart', () => {
  let phone;

  beforeEach(async () => {
    phone = await showHistory(60, weighInsOf({0: 90, 10: 89, 50: 84, 60: 82}));
  });

  test('has a spoken summary of the chosen range', async () => {
    await choose('1M, one month');

    expect(chart()).toHaveAccessibleName(
      'Weight chart, 6 Feb 2027 to 5 Mar 2027: 2 weigh-ins. High 84.0 kilograms, low 82.0 kilograms, average 83.0 kilograms.',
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

  test('moves without redrawing the list', async () => {
    await choose('1M, one month');
    const listProps = screen.UNSAFE_getByType(FlatList).props;

    await screenReaderAction(chart(), 'earlier');

    expect(screen.UNSAFE_getByType(FlatList).props).toBe(listProps);
  });
});

describe('the list', () => {
  test('is grouped by month, newest first', async () => {
    await showHistory(30, weighInsOf({'-10': 90, 0: 89, 1: 89, 30: 88}));

    const headings = screen
      .getAllByRole('heading')
      .map(({props}) => props.children);
    expect(headings).toEqual([
      'History',
      'February',
      'January',
      'December 2026',
    ]);
  });

  test('gives each weigh-in’s change, source and note', async () => {
    await showHistory(1, [
      aWeighIn({weightKg: 85.1}),
      aWeighIn({day: 1, weightKg: 84.8, source: 'health', note: 'Ran'}),
    ]);

    expect(weighInRows()[0]).toHaveTextContent(
      'Today, 07:000.3 kg down · From Health84.8 kgRan',
    );
  });

  test('draws only the first rows of ten years', async () => {
    await showHistory(
      3650,
      Array.from({length: 3650}, (_, day) => aWeighIn({day})),
    );

    expect(weighInRows().length).toBeLessThan(20);
  });
});

describe('editing', () => {
  test('a note leaves the weight and time alone', async () => {
    const weighIn = aWeighIn({weightKg: lb(171), utcOffsetMinutes: 540});
    const phone = await showHistory(0, [weighIn]);

    await tap(/Today/);
    fill('Note', 'In Tokyo');
    await tap('Save');

    expect((await storedOn(phone)).weighIns).toEqual([
      {...weighIn, note: 'In Tokyo'},
    ]);
  });

  test('a weight judges its checkpoint again', async () => {
    await showHistory(8, weighInsOf({7: 89.5}), [aGoal()]);

    await screenReaderAction(weighInRows()[0], 'edit');
    await pressKeys('88.5');
    await tap('Save');

    expect(screen.getByText('Spring target: Hit')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const weighIn = aWeighIn();
    const phone = await showHistory(0, [weighIn]);
    await tap(/Today/);
    await pressKeys('70');
    await tap('Save');

    await tap('Undo');

    expect((await storedOn(phone)).weighIns).toEqual([weighIn]);
  });
});

describe('deleting', () => {
  test('works from the edit sheet too', async () => {
    await showHistory(0, [aWeighIn()]);
    await tap(/Today/);

    await tap('Delete weigh-in');

    expect(screen.getByText('No weigh-ins yet')).toBeOnTheScreen();
  });

  test('still offers Undo after a stray tap opens another row', async () => {
    await showHistory(1, weighInsOf({0: 80, 1: 81}));
    await screenReaderAction(weighInRows()[0], 'delete');

    await tap(/Mon 4 Jan/);
    await tap('Close');

    expect(button('Undo')).toBeOnTheScreen();
  });

  test('re-plans an adaptive goal', async () => {
    const phone = await showHistory(35, weighInsOf({35: 88}), [
      aGoal({adaptive: true}),
    ]);

    await screenReaderAction(weighInRows()[0], 'delete');

    expect((await storedOn(phone)).checkpoints[5].targetKg).toBe(84);
  });

  test('can be undone', async () => {
    const weighIn = aWeighIn();
    const phone = await showHistory(0, [weighIn]);
    await screenReaderAction(weighInRows()[0], 'delete');

    await tap('Undo');

    expect((await storedOn(phone)).weighIns).toEqual([weighIn]);
  });
});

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
});
