import {screen} from '@testing-library/react-native';
import {happen, launch, openTab, restart, tap} from '../../support/app';
import {aUsedPhone, dataOn, givenBackup} from '../../support/backups';
import {doubleTap, openSetting} from '../../support/backupScreens';
import {aPhoto, aWeighIn, weighInsOf} from '../../support/builders';
import {aLockedPhone, choosePin, enterPin} from '../../support/locks';
import {
  aPhone,
  damage,
  damageWeighIns,
  holdUp,
  storedOn,
} from '../../support/phone';

test('the warning says what would be lost', async () => {
  await openSetting(
    await givenBackup(aPhone({day: 2, weighIns: weighInsOf({1: 80, 2: 80})})),
    /Restore/,
  );

  expect(
    screen.getByText(/You will lose 2 weigh-ins newer than this backup/),
  ).toBeOnTheScreen();
});

test('closing at the warning leaves no staged photo behind', async () => {
  const phone = await openSetting(await givenBackup(aPhone()), /Restore/);

  await tap('Close');

  expect(phone.files.contents.size).toBe(0);
});

test('a backup that had a lock offers to set one', async () => {
  const phone = await openSetting(
    await givenBackup(aPhone(), aLockedPhone()),
    /Restore/,
  );
  await tap('Replace my data');

  await tap('Set a lock');
  await choosePin();
  await restart(phone);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

describe('restoring over unreadable data', () => {
  let phone;

  beforeEach(async () => {
    phone = await givenBackup(aLockedPhone());
    damageWeighIns(phone);
    await launch(phone);
    await enterPin();
    await tap('Restore a backup');
    await tap('Replace my data');
  });

  test('opens the app', async () => {
    await tap('Done');

    expect(screen.getByText('Spring target')).toBeOnTheScreen();
  });

  test('keeps the lock', async () => {
    await restart(phone);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

test('the warning names edits that will be lost', async () => {
  const weighIn = aWeighIn();
  const phone = aPhone({weighIns: [{...weighIn, weightKg: 84}]});

  await openSetting(
    await givenBackup(phone, aPhone({weighIns: [weighIn]})),
    /Restore/,
  );

  expect(
    screen.getByText(/Your edits to 1 weigh-in will be lost/),
  ).toBeOnTheScreen();
});

describe('the locks of a phone whose data is unreadable', () => {
  const warnedWithout = async (collection, settings) => {
    const phone = await givenBackup(aLockedPhone({settings}));
    damage(phone, collection);
    await launch(phone);
    await enterPin();
    await tap('Restore a backup');
    return phone;
  };

  test.each([
    {lockMode: 'pin', photoLock: false, biometricEnabled: true},
    {lockMode: 'off', photoLock: true},
  ])('stay %j, as the warning promised', async settings => {
    const phone = await warnedWithout('weighIns', settings);
    expect(
      screen.getByText('They stay as they are on this phone.'),
    ).toBeOnTheScreen();

    await tap('Replace my data');

    expect((await storedOn(phone)).settings).toMatchObject(settings);
  });

  test('both come on if the settings are lost, as the warning says', async () => {
    const phone = await warnedWithout('settings', {lockMode: 'pin'});
    expect(
      screen.getByText(/the app lock and the photo lock will both ask/),
    ).toBeOnTheScreen();

    await tap('Replace my data');

    expect((await storedOn(phone)).settings).toMatchObject({
      lockMode: 'pin',
      photoLock: true,
    });
  });
});

describe('restoring locked photos on a phone that has only an app lock', () => {
  const NEWS = /the photo lock will ask for this phone’s PIN/;

  beforeEach(async () => {
    const source = aPhone({photos: [aPhoto()], settings: {photoLock: true}});
    await launch(await givenBackup(aLockedPhone(), source));
    await enterPin();
    await openTab('Settings');
    await tap(/Restore/);
  });

  test('says before and after that the photo lock comes on', async () => {
    expect(screen.getByText(NEWS)).toBeOnTheScreen();

    await tap('Replace my data');

    expect(screen.getByText(NEWS)).toBeOnTheScreen();
  });

  test('puts them behind this phone’s PIN', async () => {
    await tap('Replace my data');
    await tap('Done');
    await openTab('Photos');
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();

    await enterPin();

    expect(
      screen.getByRole('button', {name: /Progress photo/}),
    ).toBeOnTheScreen();
  });
});

describe('on a slow disk', () => {
  let source;
  let phone;
  let finishMoving;

  beforeEach(async () => {
    source = aUsedPhone();
    phone = await openSetting(
      await givenBackup(aUsedPhone(), source),
      /Restore/,
    );
    finishMoving = holdUp(phone.files, 'move');
  });

  test('a double tap on "Replace my data" restores once', async () => {
    await doubleTap('Replace my data');
    await happen(finishMoving);

    expect(screen.getByText('Restored')).toBeOnTheScreen();
    expect(await dataOn(phone)).toEqual(await dataOn(source));
  });

  test.each(['Cancel', 'Close'])(
    '%s stops the restore, and says so',
    async name => {
      const before = await dataOn(phone);
      await tap('Replace my data');

      await tap(name);
      await happen(finishMoving);

      expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();
      expect(await dataOn(phone)).toEqual(before);
    },
  );
});
