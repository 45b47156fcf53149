import {screen} from '@testing-library/react-native';
import {
  button,
  choose,
  fill,
  goalAction,
  launch,
  logWeight,
  openGoal,
  tap,
} from '../support/app';
import {aGoal, START, weighInsOf} from '../support/builders';
import {aKeptWeight, logOfStretches} from '../support/keeping';
import {aPhone, storedOn} from '../support/phone';

const keepingOn = (day, weighIns) =>
  launch(aPhone({day, keptWeights: [aKeptWeight()], weighIns}));

test('a weight to keep is filled in from the trend', async () => {
  await launch(aPhone({day: 9, weighIns: logOfStretches([10, 80])}));
  await tap('New goal');
  await choose('Keep a weight');

  await tap('Save');

  expect(screen.getByText('78.5 to 81.5 kg')).toBeOnTheScreen();
});

test('its card gives the status, the trend and the weeks in range', async () => {
  await keepingOn(13, logOfStretches([14, 80.3]));

  expect(button(/Keep 80 k/)).toHaveTextContent(
    /In range78.581.5Trend80.3 kg.*2 of 2 weeks/,
  );
});

test('the toast after a weigh-in gives the same status', async () => {
  await keepingOn(14, logOfStretches([14, 80]));

  await logWeight('81.7');

  expect(screen.getByText(/^Keep 80 kg: In range/)).toBeOnTheScreen();
});

test('a week outside offers a goal back, filled in', async () => {
  await keepingOn(9, logOfStretches([10, 83]));
  await tap(/Keep 80 k/);

  await tap(/^Set a goal back/);

  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('80.0');
});

test('deleting it can be undone', async () => {
  const phone = await keepingOn(0, []);
  await tap(/Keep 80 k/);
  await goalAction('Delete');
  await tap('Delete goal');

  await tap('Undo');

  expect((await storedOn(phone)).keptWeights).toEqual([aKeptWeight()]);
});

describe('“Keep this weight”', () => {
  const keepOn = async (day, kgByDay) => {
    const phone = await launch(
      aPhone({day, goals: [aGoal()], weighIns: weighInsOf(kgByDay)}),
    );
    await openGoal();
    await tap('Keep this weight');
    return phone;
  };

  test('archives a reached goal and keeps its target', async () => {
    expect(await storedOn(await keepOn(49, {49: 79.8}))).toMatchObject({
      goals: [{archived: true}],
      keptWeights: [{weightKg: 80, marginKg: 1.5, startDate: START + 49}],
    });
  });

  test('keeps the weight that an ended goal got to', async () => {
    expect(
      (await storedOn(await keepOn(71, {70: 81.3}))).keptWeights,
    ).toMatchObject([{weightKg: 81.3}]);
  });

  test('is undone in one step', async () => {
    const phone = await keepOn(49, {49: 80});

    await tap('Undo');

    expect(await storedOn(phone)).toMatchObject({
      goals: [{archived: false}],
      keptWeights: [],
    });
  });
});

test('editing the weight leaves past weeks in range', async () => {
  await keepingOn(15, logOfStretches([16, 80]));
  await tap(/Keep 80 k/);
  await goalAction('Edit');
  fill('Weight to keep', '77');

  await tap('Save');

  expect(screen.getByText('2 of 3 weeks')).toBeOnTheScreen();
});

test('no goal back is offered while one is under way', async () => {
  await launch(
    aPhone({
      day: 9,
      goals: [aGoal()],
      keptWeights: [aKeptWeight()],
      weighIns: logOfStretches([10, 83]),
    }),
  );

  await tap(/Keep 80 k/);

  expect(screen.queryByText(/^Set a goal back/)).not.toBeOnTheScreen();
});

test('reaching a goal back hands over to the weight that is kept already', async () => {
  const phone = await launch(
    aPhone({
      day: 49,
      goals: [aGoal()],
      keptWeights: [aKeptWeight()],
      weighIns: weighInsOf({49: 80}),
    }),
  );
  await openGoal();

  await tap('Keep this weight');

  expect((await storedOn(phone)).keptWeights).toEqual([aKeptWeight()]);
});
