import {screen} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../../dev/testSecrets';
import {hashSecret} from '../../../src/rules/locks/secret';
import {
  fill,
  happen,
  launch,
  leaveFor,
  openTab,
  restart,
  tap,
} from '../../support/app';
import {dataOn} from '../../support/backups';
import {aGoal, aPhoto} from '../../support/builders';
import {aLockedPhone, enterPin, enterWrongPins} from '../../support/locks';
import {damageWeighIns, holdUp, storedOn} from '../../support/phone';

const withData = settings =>
  aLockedPhone({goals: [aGoal()], photos: [aPhoto()], settings});

const reset = async () => {
  await tap('Forgot your PIN?');
  fill('Type ERASE to confirm', 'ERASE');
  await tap('Erase everything');
};

describe('with a slow keystore', () => {
  const reopen = () => openTab('Photos');

  test.each([
    ['closing the prompt', () => tap('Close'), reopen],
    ['leaving the app', phone => leaveFor(phone, 1), () => {}],
  ])(
    '%s just after the PIN leaves the vault shut',
    async (_, leave, comeBack) => {
      const phone = await launch(withData({photoLock: true}));
      await openTab('Photos');
      const answer = holdUp(phone.keystore, 'read');

      await enterPin();
      await leave(phone);
      await happen(answer);
      await comeBack();

      expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    },
  );

  test('a double tap on a wrong password is one try', async () => {
    const phone = withData({lockMode: 'password'});
    phone.keystore.entries.set(
      'secret',
      JSON.stringify(hashSecret('password', TEST_PASSWORD, Uint8Array.of(1))),
    );
    await launch(phone);
    const answer = holdUp(phone.keystore, 'read');
    jest.spyOn(phone.keystore, 'read');
    fill('Password', 'x');

    await tap('Continue');
    await tap('Continue');
    await happen(answer);

    expect((await storedOn(phone)).settings.failedAttempts).toBe(1);
    expect(phone.keystore.read).toHaveBeenCalledTimes(1);
  });
});

test('a face that is recognised after the prompt was closed leaves the vault shut', async () => {
  const phone = await launch(
    withData({photoLock: true, biometricEnabled: true}),
  );
  phone.biometrics.recognises = true;
  const recognise = holdUp(phone.biometrics, 'recognise');
  await openTab('Photos');

  await tap('Close');
  await happen(recognise);
  phone.biometrics.recognises = false;
  await openTab('Photos');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

describe.each([
  ['a full disk', phone => (phone.disk.isFull = true)],
  ['unreadable data', damageWeighIns],
])('with %s', (_, spoil) => {
  let phone;

  beforeEach(async () => {
    phone = withData();
    spoil(phone);
    await launch(phone);
  });

  test('a restart doesn’t end the wait', async () => {
    await enterWrongPins(5);

    await restart(phone);

    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });

  test('a restart doesn’t forget wrong tries', async () => {
    await enterWrongPins(4);

    await restart(phone);
    await enterWrongPins(1);

    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });

  test('the right PIN forgives wrong tries for good', async () => {
    await enterWrongPins(4);
    await enterPin();

    await restart(phone);
    await enterWrongPins(1);

    expect(screen.queryByText(/Try again in/)).not.toBeOnTheScreen();
  });
});

test('a keystore that failed during the right PIN then gives a clean prompt', async () => {
  const phone = await launch(withData());
  phone.keystore.isBroken = true;
  await enterPin();

  phone.keystore.isBroken = false;
  await tap('Try again');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Wrong PIN')).not.toBeOnTheScreen();
});

test('a reset on a full disk erases nothing, and says why', async () => {
  const phone = await launch(withData());
  const before = await dataOn(phone);
  phone.disk.isFull = true;

  await reset();

  expect(
    screen.getByText(/Nothing was erased. Your phone’s storage may be full/),
  ).toBeOnTheScreen();
  expect(await dataOn(phone)).toEqual(before);
});

test('the hash that a failing keystore kept through a reset goes at the next launch', async () => {
  const phone = await launch(withData());
  await enterWrongPins(1);
  phone.keystore.isBroken = true;
  await reset();

  phone.keystore.isBroken = false;
  await restart(phone);

  expect(phone.keystore.entries.size).toBe(0);
});
