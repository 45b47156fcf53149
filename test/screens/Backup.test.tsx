import {screen} from '@testing-library/react-native';
import {
  button,
  happen,
  launch,
  leaveFor,
  openTab,
  passDays,
  restart,
  tap,
} from '../support/app';
import {aUsedPhone, backupOf} from '../support/backups';
import {aWeighIn, weighInsOf} from '../support/builders';
import {aLockedPhone, choosePin, enterPin} from '../support/locks';
import {aPhone, damageWeighIns} from '../support/phone';

const openSetting = async (phone, name) => {
  await launch(phone);
  await openTab('Settings');
  await tap(name);
  return phone;
};

const givenBackup = async (phone, source = aUsedPhone()) => {
  phone.documents.kept.push({
    name: 'backup.json',
    bytes: await backupOf(source),
  });
  return phone;
};

test('Settings says when the last backup was made', async () => {
  const phone = await openSetting(aUsedPhone(), /Backup now/);
  await tap('Share');
  await tap('Close');

  await passDays(phone, 3);

  expect(button(/Backup now/)).toHaveTextContent(/3 days ago/);
});

test('a full disk is an error, never a success', async () => {
  const phone = await openSetting(aUsedPhone(), /Backup now/);
  phone.disk.isFull = true;

  await tap('Save to a file');

  expect(screen.getByText('The backup could not be made')).toBeOnTheScreen();
  expect(screen.queryByText('Backup saved')).not.toBeOnTheScreen();
});

test.each([/Backup now/, /Restore/])(
  'with the photo lock on, %s needs the PIN',
  async name => {
    await openSetting(aLockedPhone({settings: {photoLock: true}}), name);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  },
);

test('a backup that is finished behind the lock is offered only after the PIN', async () => {
  const phone = await openSetting(
    aLockedPhone({settings: {photoLock: true}}),
    /Backup now/,
  );
  await enterPin();
  let finishListing;
  phone.files.list = () => new Promise(resolve => (finishListing = resolve));
  await tap('Share');
  await leaveFor(phone, 1);
  await happen(() => finishListing([]));
  expect(phone.documents.kept).toHaveLength(0);

  await enterPin();

  expect(phone.documents.kept).toHaveLength(1);
});

test.each([
  ['above the app loses its file', true, 0],
  ['in another app keeps its file', false, 1],
])(
  'when the lock shuts, a share sheet %s',
  async (_, sheetsStayAboveApp, fileCount) => {
    const phone = await openSetting(
      aLockedPhone({settings: {photoLock: true}}),
      /Backup now/,
    );
    Object.assign(phone.documents, {
      sheetsStayAboveApp,
      share: () => new Promise(() => {}),
    });
    await enterPin();
    await tap('Share');

    await leaveFor(phone, 60);

    expect(await phone.files.list('/scratch')).toHaveLength(fileCount);
  },
);

describe('the nudge on Home', () => {
  test.each([
    [29, false],
    [30, true],
  ])('after %d days with no backup shows: %s', async (day, isShown) => {
    await launch(aPhone({day, weighIns: [aWeighIn()]}));

    expect(screen.queryAllByText('Time for a backup')).toHaveLength(
      isShown ? 1 : 0,
    );
  });

  test('stays dismissed', async () => {
    const phone = await launch(aPhone({day: 30, weighIns: [aWeighIn()]}));

    await tap('Dismiss');
    await restart(phone);

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });
});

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
