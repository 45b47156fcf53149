import {screen} from '@testing-library/react-native';
import {launch, passDays, tap} from '../support/app';
import {aGoal} from '../support/builders';
import {aPhone, damageWeighIns} from '../support/phone';

test('damaged data gets a screen that says so', async () => {
  const phone = aPhone({goals: [aGoal()]});
  damageWeighIns(phone);

  await launch(phone);

  expect(screen.getByText('Your data could not be read')).toBeOnTheScreen();
});

test('damaged data is left exactly as it was', async () => {
  const phone = aPhone({goals: [aGoal()]});
  damageWeighIns(phone);
  const before = new Map(phone.storage.texts);

  await launch(phone);
  await tap('Try again');
  await passDays(phone, 1);

  expect(phone.storage.texts).toEqual(before);
});

test('"Try again" opens the app once the fault has passed', async () => {
  const phone = aPhone({goals: [aGoal()]});
  phone.disk.isUnreadable = true;
  await launch(phone);

  phone.disk.isUnreadable = false;
  await tap('Try again');

  expect(screen.getByText('Spring target')).toBeOnTheScreen();
});
