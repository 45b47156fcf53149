import {screen} from '@testing-library/react-native';
import {button, choose, launch, leaveFor, tap} from '../support/app';
import {aGoal, steadyLog, weighInsOf} from '../support/builders';
import {aMeasurementSet} from '../support/measurements';
import {aPhone} from '../support/phone';
import {resizeWindow} from '../support/window';

test('a goal’s card gives its standing, progress, weight, next target and weight to go', async () => {
  await launch(
    aPhone({day: 35, goals: [aGoal()], weighIns: weighInsOf({35: 84.8})}),
  );

  expect(button(/Spring target/)).toHaveTextContent(
    /On track5.2 kg lost52%Current84.8 kgNext, 15 Feb84.0 kgTo go4.8 kg/,
  );
});

test('archived goals are listed apart from active ones', async () => {
  await launch(
    aPhone({goals: [aGoal(), aGoal({name: 'Old', archived: true})]}),
  );

  await choose('Archived');

  expect(screen.getByText('Old')).toBeOnTheScreen();
  expect(screen.queryByText('Spring target')).not.toBeOnTheScreen();
});

test('today moves on after a night in the background', async () => {
  const phone = await launch();

  await leaveFor(phone, 24 * 60 * 60);

  expect(screen.getByText('Tuesday 5 January')).toBeOnTheScreen();
});

test('a tablet shows the chosen goal beside the list', async () => {
  resizeWindow(1024, 768);
  await launch(aPhone({goals: [aGoal(), aGoal({name: 'Ski week'})]}));

  await tap(/Ski week/);

  expect(screen.getByRole('heading', {name: 'Ski week'})).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Your goals'})).toBeVisible();
});

test('with weights and no goal, Home leads with the trend and its changes', async () => {
  await launch(aPhone({day: 60, weighIns: steadyLog(60, -0.7)}));

  expect(screen.root).toHaveTextContent(
    /Trend84.0 kg Today · 84.0 kg7 days−0.7 kg30 days−3.0 kg90 days—Create your first goal/,
  );
});

test('the weight card opens History', async () => {
  await launch(aPhone({weighIns: weighInsOf({0: 84})}));

  await tap(/Latest/);

  expect(screen.getByRole('heading', {name: 'History'})).toBeOnTheScreen();
});

test('with nothing archived, there is no Archived switch', async () => {
  await launch(aPhone({goals: [aGoal()]}));

  expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
});

test('an ended goal’s last weight isn’t called the current one', async () => {
  await launch(
    aPhone({day: 90, goals: [aGoal()], weighIns: weighInsOf({60: 83, 90: 85})}),
  );

  expect(button(/Spring target/)).toHaveTextContent(/Last weight83.0 kg/);
});

test('month-old measurements alone bring the backup nudge', async () => {
  await launch(aPhone({day: 30, measurements: [aMeasurementSet()]}));

  expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
});

test('on a tablet, the offer of reminders waits for the backup nudge', async () => {
  resizeWindow(1024, 768);

  await launch(
    aPhone({
      day: 35,
      goals: [aGoal()],
      weighIns: weighInsOf({0: 90, 35: 84.8}),
    }),
  );

  expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  expect(screen.queryByText(/A reminder on/)).not.toBeOnTheScreen();
});
