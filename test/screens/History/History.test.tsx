import {screen} from '@testing-library/react-native';
import {
  button,
  fill,
  pressKeys,
  screenReaderAction,
  tap,
  weighInRows,
} from '../../support/app';
import {aGoal, aWeighIn, lb, weighInsOf} from '../../support/builders';
import {showHistory} from '../../support/history';
import {storedOn} from '../../support/phone';

test('the empty state offers to log a weight', async () => {
  await showHistory(0, []);

  expect(screen.getByText('No weigh-ins yet')).toBeOnTheScreen();
  expect(button('Log weight')).toBeVisible();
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
