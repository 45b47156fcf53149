import {screen} from '@testing-library/react-native';
import {
  button,
  choose,
  fill,
  goalAction,
  launch,
  logWeight,
  openGoal,
  passDays,
  pressKeys,
  restart,
  tap,
} from '../support/app';
import {aGoal, weighInsOf} from '../support/builders';
import {aSlowStart} from '../support/goals';
import {aPhone} from '../support/phone';

const showGoal = async (day, weighIns = aSlowStart(), goal = aGoal()) => {
  const phone = await launch(aPhone({day, goals: [goal], weighIns}));
  await openGoal();
  return phone;
};

describe('moving the end of a goal with a past', () => {
  beforeEach(async () => {
    await showGoal(35);
    await tap(/^Move to/);
    await tap('Save');
  });

  test('keeps the tally from today', async () => {
    await tap('From today');

    expect(screen.getByText('1 hit · 4 missed')).toBeOnTheScreen();
  });

  test('judges it afresh from the start', async () => {
    await tap('From the start');

    expect(screen.getByText('5 hit · 0 missed')).toBeOnTheScreen();
  });
});

test('a re-plan needs a target beyond the latest weight', async () => {
  await showGoal(35);
  await goalAction('Edit');
  fill('Target weight', '88');
  await tap('Save');

  await tap('From today');

  expect(
    screen.getByText('Pick a target below your latest 87.3 kg'),
  ).toBeOnTheScreen();
});

test('a goal begun on a Friday can be weighed on Tuesdays', async () => {
  const phone = await launch(aPhone({day: 4}));
  await tap('New goal');
  fill('Start weight', '90');
  fill('Target weight', '80');
  await choose('Tue');
  await tap('Save');
  await passDays(phone, 4);

  await logWeight('89');

  expect(screen.getByText('1 hit · 0 missed')).toBeOnTheScreen();
});

test('a break shows on the badge', async () => {
  await showGoal(35);
  await goalAction('Take a break');

  await tap('Start the break');

  expect(screen.getByText('On a break')).toBeOnTheScreen();
});

test('Keep going re-plans an ended goal without touching its results', async () => {
  await showGoal(80);
  await tap('Keep going');

  await tap('Save');

  expect(
    screen.getByText('1 hit · 9 missed (5 with no weigh-in)'),
  ).toBeOnTheScreen();
  expect(button('Log weight')).toBeOnTheScreen();
});

test('a needed pace that is quick gets the editor’s words', async () => {
  await showGoal(35);

  expect(screen.getByText('That is a quick pace')).toBeOnTheScreen();
});

test('an archived goal that is Behind offers no way to edit it', async () => {
  await showGoal(35);

  await goalAction('Archive');

  expect(screen.queryByText('Turn on adaptive')).not.toBeOnTheScreen();
});

describe('the first time that a nearby day would have helped', () => {
  let phone;

  beforeEach(async () => {
    phone = await showGoal(8, weighInsOf({8: 88.5}));
  });

  test('the offer turns that Miss into a Hit', async () => {
    await tap('Count nearby days');

    expect(screen.getByText('1 hit · 0 missed')).toBeOnTheScreen();
  });

  test('a dismissed offer stays away', async () => {
    await tap('Dismiss');
    await restart(phone);

    await openGoal();

    expect(screen.queryByText('Count nearby days')).not.toBeOnTheScreen();
  });
});

test('tapping a checkpoint opens its weigh-in', async () => {
  await showGoal(8);

  await tap(/weighed 88.9/);

  expect(screen.getByText('Edit weigh-in')).toBeOnTheScreen();
});

test('tapping a checkpoint with no weigh-in logs one for its day', async () => {
  await showGoal(12, []);
  await tap(/Mon 11 Jan/);
  await pressKeys('89');

  await tap('Save');

  expect(screen.getByText('1 hit · 0 missed')).toBeOnTheScreen();
});
