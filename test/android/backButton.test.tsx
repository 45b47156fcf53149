import {screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {
  fill,
  goalAction,
  happen,
  launch,
  openGoal,
  openTab,
  tap,
} from '../support/app';
import {aGoal, aPhoto} from '../support/builders';
import {aLockedPhone} from '../support/locks';
import {aPhone} from '../support/phone';

const pressBack = () =>
  happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('back leads from a tab to Home', async () => {
  await launch();
  await openTab('History');
  await openTab('Settings');

  await pressBack();

  expect(screen.getByText('Your goals')).toBeOnTheScreen();
});

test('back closes a dialog and leaves its screen open', async () => {
  await launch(aPhone({goals: [aGoal()]}));
  await openGoal();
  await goalAction('Delete');

  await pressBack();

  expect(screen.queryByText('Delete goal')).not.toBeOnTheScreen();
  expect(screen.getByText('Checkpoints')).toBeOnTheScreen();
});

test('back asks before dropping what was typed', async () => {
  await launch();
  await tap('New goal');
  fill('Name', 'Spring');

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('back at the app lock leaves the app, still locked', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await launch(aLockedPhone());

  await pressBack();

  expect(exitApp).toHaveBeenCalled();
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('back at the photo lock leads out of the vault', async () => {
  await launch(aLockedPhone({settings: {photoLock: true}, photos: [aPhoto()]}));
  await openTab('Photos');

  await pressBack();

  expect(screen.getByText('Your goals')).toBeOnTheScreen();
});
