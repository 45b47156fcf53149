import {screen} from '@testing-library/react-native';
import {
  checkpointRows,
  choose,
  goalAction,
  launch,
  openGoal,
  tap,
} from '../support/app';
import {aGoal, weighInsOf} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';

const showGoal = async (goal, day, kgByDay = {}) => {
  const phone = await launch(
    aPhone({day, goals: [goal], weighIns: weighInsOf(kgByDay)}),
  );
  if (goal.archived) {
    await choose('Archived');
  }
  await openGoal();
  return phone;
};

test('the tiles give the weight to lose, both paces and the days left', async () => {
  await showGoal(aGoal(), 35, {28: 86.1, 35: 85});

  expect(screen.root).toHaveTextContent(
    /5.0 kgto 80.0 kg.14 days−1.1 kg\/wkneed −1.0 kg\/wk.35 daysto 15 Mar/,
  );
});

test('a gain goal speaks of gaining', async () => {
  await showGoal(aGoal({startWeightKg: 78}), 7, {7: 78.5});

  expect(screen.getByText('0.5 kg gained')).toBeOnTheScreen();
});

test('past the target, the figure says so', async () => {
  await showGoal(aGoal(), 49, {49: 78});

  expect(screen.root).toHaveTextContent(/2.0 kgpast 80.0 kg/);
});

test('with no weigh-in, the ring’s weight is labelled as the start weight', async () => {
  await showGoal(aGoal(), 0);

  expect(screen.getByText('Start weight')).toBeOnTheScreen();
});

describe('a long plan', () => {
  beforeEach(() => showGoal(aGoal({frequency: 'daily', days: 730}), 300));

  test('lists today’s checkpoint near the top', () => {
    expect(checkpointRows()[1]).toHaveTextContent(/Today/);
  });

  test('unfolds its earlier checkpoints on request', async () => {
    await tap('Show 298 earlier checkpoints');

    expect(checkpointRows()[0]).toHaveTextContent(/Tue 5 Jan/);
  });
});

describe('an ended goal', () => {
  test('sums up how it went', async () => {
    await showGoal(aGoal(), 71, {70: 79.8});

    expect(screen.root).toHaveTextContent(
      /You lost 10.2 kg90.0 to 79.8 kg in 10 weeks.*Final target 80.0 kgHit.*1 hit · 9 missed/,
    );
  });

  test('that was reached early says that only a weigh-in was missing', async () => {
    await showGoal(aGoal(), 71, {63: 79.8});

    expect(screen.root).toHaveTextContent(
      /Reached on 8 Mar.*Final target 80.0 kg · no weigh-in/,
    );
  });

  test('offers to be archived', async () => {
    const phone = await showGoal(aGoal(), 71);

    await tap('Archive');

    expect((await storedOn(phone)).goals[0].archived).toBe(true);
  });
});

test('an archived goal can’t be edited', async () => {
  await showGoal(aGoal({archived: true}), 0);

  await tap('Goal actions');

  expect(screen.getByText('Unarchive')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
});

test('deleting a goal can be undone', async () => {
  const goal = aGoal();
  const phone = await showGoal(goal, 7);
  await goalAction('Delete');
  await tap('Delete goal');

  await tap('Undo');

  expect((await storedOn(phone)).goals).toEqual([goal]);
});

test('deleting a goal takes its checkpoints and leaves the weigh-ins', async () => {
  const phone = await showGoal(aGoal(), 7, {7: 89});

  await goalAction('Delete');
  await tap('Delete goal');

  expect(await storedOn(phone)).toMatchObject({
    goals: [],
    checkpoints: [],
    weighIns: [{weightKg: 89}],
  });
});

test('the list of milestones gives each one’s date', async () => {
  await showGoal(aGoal(), 14, {9: 88});

  await tap(/1 of 5 milestones/);

  expect(screen.root).toHaveTextContent(
    /2 kg lostWed 13 Jan.4 kg lost2.0 kg to go/,
  );
});
