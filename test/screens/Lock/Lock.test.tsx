import {screen} from '@testing-library/react-native';
import {
  button,
  fill,
  goalAction,
  happen,
  launch,
  leaveFor,
  logWeight,
  openGoal,
  restart,
  tap,
} from '../../support/app';
import {aGoal, aPhoto, aWeighIn, someRecords} from '../../support/builders';
import {aLockedPhone, enterPin, enterWrongPins} from '../../support/locks';
import {aPhone, damageWeighIns, storedOn} from '../../support/phone';

const withGoal = () => aLockedPhone({goals: [aGoal()]});

const unlocked = async () => {
  const phone = await launch(withGoal());
  await enterPin();
  return phone;
};

test('at launch, no data is drawn at all before the PIN', async () => {
  await launch(withGoal());

  expect(
    screen.queryByText('Spring target', {includeHiddenElements: true}),
  ).toBeNull();
});

test('the PIN’s last digit unlocks', async () => {
  await unlocked();

  expect(screen.getByText('Spring target')).toBeOnTheScreen();
});

test.each([
  [59, false],
  [60, true],
  [-1, true],
])('after %d s in the background, locked is %s', async (seconds, isLocked) => {
  await leaveFor(await unlocked(), seconds);

  expect(screen.queryAllByText('Enter your PIN')).toHaveLength(
    isLocked ? 1 : 0,
  );
});

describe('an open sheet', () => {
  beforeEach(async () => {
    const phone = await unlocked();
    await tap('Add goal');
    fill('Name', 'Wedding');
    await leaveFor(phone, 60);
  });

  test('is hidden by the lock', () => {
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('still holds what was typed after unlocking', async () => {
    await enterPin();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wedding');
  });
});

test('an open dialog is hidden by the lock', async () => {
  const phone = await unlocked();
  await openGoal();
  await goalAction('Delete');

  await leaveFor(phone, 60);

  expect(screen.queryByText(/Delete/)).not.toBeOnTheScreen();
});

test('a toast is hidden by the lock', async () => {
  const phone = await unlocked();
  await logWeight('88');

  await leaveFor(phone, 60);

  expect(screen.queryByText(/88/)).not.toBeOnTheScreen();
});

describe('wrong tries', () => {
  test('are still counted after a restart', async () => {
    const phone = await launch(withGoal());
    await enterWrongPins(4);

    await restart(phone);
    await enterWrongPins(1);

    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });

  test('are still counted on a full disk', async () => {
    const phone = await launch(withGoal());
    phone.disk.isFull = true;

    await enterWrongPins(5);

    expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  });

  test('are forgiven by the right PIN, even on the fifth try', async () => {
    const phone = await launch(withGoal());
    await enterWrongPins(4);

    await enterPin();

    expect((await storedOn(phone)).settings).toMatchObject({
      failedAttempts: 0,
      lockoutUntil: null,
    });
  });

  test.each([
    ['a restart doesn’t end', 2000, 'Try again in 28 s'],
    ['a clock set back doesn’t stretch', -86_400_000, 'Try again in 30 s'],
  ])('bring a wait that %s', async (_, clockChangeMs, countdown) => {
    const phone = await launch(withGoal());
    await enterWrongPins(5);

    await happen(() => phone.clock.advance(clockChangeMs));
    await restart(phone);

    expect(screen.getByText(countdown)).toBeOnTheScreen();
  });
});

describe('face unlock', () => {
  const withFace = () =>
    aLockedPhone({settings: {lockMode: 'pin', biometricEnabled: true}});

  test('opens the app by itself', async () => {
    const phone = withFace();
    phone.biometrics.recognises = true;

    await launch(phone);

    expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen();
  });

  test('is offered only once by itself', async () => {
    const phone = await launch(withFace());

    await enterWrongPins(1);

    expect(phone.biometrics.prompts).toBe(1);
  });

  test('that fails is no wrong try', async () => {
    const phone = await launch(withFace());

    await tap('Use Face ID');

    expect((await storedOn(phone)).settings.failedAttempts).toBe(0);
  });

  test('isn’t offered on a phone that has none', async () => {
    const phone = withFace();
    phone.biometrics.enrolled = null;

    await launch(phone);

    expect(screen.queryByLabelText('Use Face ID')).toBeNull();
  });
});

test('a keystore that can’t be read keeps the app locked, and says so', async () => {
  const phone = withGoal();
  phone.keystore.isBroken = true;

  await launch(phone);

  expect(screen.getByText('The lock can’t be checked')).toBeOnTheScreen();
  expect(screen.queryByText('Spring target')).not.toBeOnTheScreen();
});

test('with unreadable data, the PIN comes first', async () => {
  const phone = withGoal();
  damageWeighIns(phone);
  await launch(phone);
  expect(
    screen.queryByText('Your data could not be read'),
  ).not.toBeOnTheScreen();

  await enterPin();

  expect(screen.getByText('Your data could not be read')).toBeOnTheScreen();
});

test('a secret left by an earlier install is cleared', async () => {
  const phone = {...aPhone(), keystore: withGoal().keystore};

  await launch(phone);

  expect(await phone.keystore.read('secret')).toBeNull();
});

describe('"Forgot your PIN?"', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch(
      aLockedPhone({weighIns: [aWeighIn()], photos: [aPhoto()]}),
    );
    await tap('Forgot your PIN?');
  });

  test('erases nothing until the word is typed', () => {
    expect(button('Erase everything')).toBeDisabled();
  });

  test('erases the records, the photos and the secret', async () => {
    fill('Type ERASE to confirm', 'erase');
    await tap('Erase everything');

    expect(await storedOn(phone)).toEqual(someRecords());
    expect(phone.files.contents.size).toBe(0);
    expect(await phone.keystore.read('secret')).toBeNull();
  });
});
