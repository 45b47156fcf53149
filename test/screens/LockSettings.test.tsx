import {screen} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../dev/testSecrets';
import {
  choose,
  fill,
  flip,
  launch,
  leaveFor,
  openTab,
  pressKeys,
  restart,
  tap,
} from '../support/app';
import {
  aLockedPhone,
  choosePin,
  enterPin,
  enterWrongPins,
} from '../support/locks';
import {aPhone} from '../support/phone';

const showLockSettings = async (phone = aPhone()) => {
  await launch(phone);
  if (screen.queryByText('Enter your PIN')) {
    await enterPin();
  }
  await openTab('Settings');
  await tap(/App lock/);
  return phone;
};

const enterPassword = async () => {
  fill('Password', TEST_PASSWORD);
  await tap('Continue');
};

describe('a new password', () => {
  let phone;

  beforeEach(async () => {
    phone = await showLockSettings();
    await choose('Password');
    await enterPassword();
    await enterPassword();
  });

  test('opens the app after a restart', async () => {
    await restart(phone);

    await enterPassword();

    expect(screen.getByText('Your goals')).toBeOnTheScreen();
  });

  test('is stored nowhere as text', () => {
    const stored = [
      ...phone.storage.texts.values(),
      ...phone.keystore.entries.values(),
    ];

    expect(stored.join()).not.toContain(TEST_PASSWORD);
  });
});

test('a PIN of three digits is refused', async () => {
  await showLockSettings();
  await choose('PIN');

  await pressKeys('123');
  await tap('Continue');

  expect(screen.getByText('That is too short')).toBeOnTheScreen();
});

test('two PINs that differ start again', async () => {
  await showLockSettings();
  await choose('PIN');

  await choosePin('1234', '1235');

  expect(
    screen.getByText('Those didn’t match. Start again.'),
  ).toBeOnTheScreen();
});

test('the lock stays off if the keystore refuses the PIN', async () => {
  const phone = await showLockSettings();
  phone.keystore.isBroken = true;

  await choose('PIN');
  await choosePin();
  await restart(phone);

  expect(screen.getByText('Your goals')).toBeOnTheScreen();
});

test('turning the app lock off needs the PIN', async () => {
  const phone = await showLockSettings(aLockedPhone());

  await choose('Off');
  await enterWrongPins(1);
  await restart(phone);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('turning the photo lock off needs the PIN, and a face won’t do', async () => {
  const phone = await launch(
    aLockedPhone({settings: {photoLock: true, biometricEnabled: true}}),
  );
  phone.biometrics.recognises = true;
  await openTab('Settings');

  await flip('Photo lock');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test.each([
  ['goes with the last lock', false, 0],
  ['stays for the photo lock', true, 1],
])('the secret %s', async (_, photoLock, secrets) => {
  const phone = await showLockSettings(
    aLockedPhone({settings: {lockMode: 'pin', photoLock}}),
  );

  await choose('Off');
  await enterPin();

  expect(phone.keystore.entries.size).toBe(secrets);
});

test('a changed PIN is the one that opens the app', async () => {
  const phone = await showLockSettings(aLockedPhone());
  await tap('Change PIN');
  await enterPin();
  await choosePin('135790');

  await restart(phone);
  await pressKeys('135790');

  expect(screen.getByText('Your goals')).toBeOnTheScreen();
});

test('a change to a password that can’t be saved leaves the PIN', async () => {
  const phone = await showLockSettings(aLockedPhone());
  await choose('Password');
  await enterPin();
  phone.disk.isFull = true;

  await enterPassword();
  await enterPassword();
  await restart(phone);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('leaving the app part way through a change asks for the old PIN again', async () => {
  const phone = await showLockSettings(aLockedPhone());
  await tap('Change PIN');
  await enterPin();

  await leaveFor(phone, 1);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
