import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';
import {choose, launch, openTab, restart} from '../support/app';
import {aPhone} from '../support/phone';

const chooseTheme = async theme => {
  const phone = await launch();
  await openTab('Settings');
  await choose(theme);
  return phone;
};

test('the first unit follows the phone’s region', async () => {
  const phone = aPhone();
  phone.region.country = 'GB';
  await launch(phone);

  await openTab('Settings');

  expect(screen.getByRole('radio', {name: 'st, stone'})).toBeChecked();
});

test('a theme applies at once to other screens', async () => {
  await chooseTheme('Pink');

  await openTab('Home');

  expect(screen.getByTestId('backdrop')).toHaveProp('to', '#FBCFE0');
});

test('the status bar follows the theme', async () => {
  await chooseTheme('Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

test('a theme outlives a restart', async () => {
  await restart(await chooseTheme('Dark'));

  expect(screen.getByTestId('backdrop')).toHaveProp('to', '#114D5B');
});
