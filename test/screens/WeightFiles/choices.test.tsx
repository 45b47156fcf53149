import {screen, within} from '@testing-library/react-native';
import {button, choose, tap} from '../../support/app';
import {sample} from '../../support/csv';
import {preview} from '../../support/weightFiles';

const chosenIn = label =>
  within(screen.getByLabelText(label)).queryByRole('radio', {checked: true});

test('what the file proves is shown already chosen, above a chart', async () => {
  await preview('Day,Weight (lb)\n3/14/2026,181.7\n');

  expect(await screen.findByRole('img', {name: /will come in/})).toBeVisible();
  expect(chosenIn('Unit')).toHaveTextContent('lb');
  expect(chosenIn('Date order')).toHaveTextContent('Month first');
  expect(chosenIn('Column for the date')).toHaveTextContent('Day');
  expect(chosenIn('Column for the weight')).toHaveTextContent('Weight (lb)');
});

test('a unit that the file states can be changed', async () => {
  await preview('Date,Weight (kg)\n2026-03-14,181.7\n');

  await choose('lb');

  expect(await screen.findByText('82.4 kg')).toBeVisible();
});

test('what the file doesn’t prove is unanswered, and Import waits', async () => {
  await preview(sample('hand-kept/date-slip.csv'));

  expect(chosenIn('What comes first in 01/03/2026?')).toBeNull();
  expect(button('Import')).toBeDisabled();
});

test('dates with no year can be given one from long ago', async () => {
  await preview(sample('hand-kept/no-year.csv'));

  await tap('Show earlier years');
  await choose('2015');

  expect(await screen.findByText('21 Dec 2014 to 4 Jan 2015.')).toBeVisible();
});

test.each([
  ['Near 81.6 kg', '3 new weigh-ins'],
  ['Both', '6 new weigh-ins'],
])('a shared scale waits for "%s" to give %s', async (answer, count) => {
  await preview(sample('hand-kept/shared-scale.csv'));
  await screen.findByText(/more than one person/);
  expect(button('Import')).toBeDisabled();

  await choose(answer);

  expect(await screen.findByText(count)).toBeVisible();
});
