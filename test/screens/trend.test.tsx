import {screen} from '@testing-library/react-native';
import {launch, logWeight, openGoal, tap} from '../support/app';
import {aGoal, START, steadyLog} from '../support/builders';
import {aPhone, storedOn} from '../support/phone';

const showGoalLosing = async weeklyKg => {
  const phone = await launch(
    aPhone({day: 35, goals: [aGoal()], weighIns: steadyLog(34, -weeklyKg)}),
  );
  await openGoal();
  return phone;
};

test('a goal gives its trend weight, likely range and arrival', async () => {
  await showGoalLosing(1);

  expect(screen.root).toHaveTextContent(
    /last four weeks, you reach 80.0 kg around \d+ Mar.*Trend 85.\d kg. Likely [\d.]+ to [\d.]+ kg on 15 Mar/,
  );
});

describe('a reading that misses while the trend meets the target', () => {
  beforeEach(async () => {
    await showGoalLosing(1.2);
    await logWeight('85.3');
  });

  test('gets a kind toast', () => {
    expect(
      screen.getByText('Spring target: Missed, but your trend is on target'),
    ).toBeOnTheScreen();
  });

  test('gets a kind row', () => {
    expect(screen.getByText('Your trend was on target')).toBeOnTheScreen();
  });
});

test('a reading that misses along with the trend is plainly Missed', async () => {
  await showGoalLosing(0.5);

  await logWeight('87.5');

  expect(screen.getByText('Spring target: Missed')).toBeOnTheScreen();
});

describe('a goal that is Behind', () => {
  test('can turn adaptive', async () => {
    const phone = await showGoalLosing(0.5);

    await tap('Turn on adaptive');

    expect((await storedOn(phone)).goals[0]).toMatchObject({
      adaptive: true,
      changes: [{day: START + 35}],
    });
  });

  test('can move to a date that fits the trend', async () => {
    const phone = await showGoalLosing(0.5);

    await tap(/^Move to/);
    await tap('Save');
    await tap('From today');

    const [{targetDate}] = (await storedOn(phone)).goals;
    expect(Math.abs(targetDate - (START + 140))).toBeLessThan(10);
  });
});
