import {screen} from '@testing-library/react-native';
import {fill, launch, openTab, tap} from '../support/app';
import {aWeighIn} from '../support/builders';
import {aPhone} from '../support/phone';

const saveHeight = async text => {
  await launch(aPhone({weighIns: [aWeighIn({weightKg: 81})]}));
  await openTab('Settings');
  await tap(/Height/);
  fill('Height, centimetres', text);
  await tap('Save');
};

test('a height adds BMI to History', async () => {
  await saveHeight('180');

  await openTab('History');

  expect(screen.root).toHaveTextContent(/BMI 25.0/);
});

test('an impossible height gets its error', async () => {
  await saveHeight('18');

  expect(
    screen.getByText('Enter a height between 90 and 250 cm'),
  ).toBeOnTheScreen();
});

test('a target with a BMI under 18.5 gets a gentle note', async () => {
  await launch(aPhone({settings: {heightCm: 180}}));
  await tap('New goal');

  fill('Start weight', '62');
  fill('Target weight', '58');

  expect(screen.getByText(/a BMI of 17.9/)).toBeOnTheScreen();
});
