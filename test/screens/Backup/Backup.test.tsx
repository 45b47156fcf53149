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
} from '../../support/app';
import {aUsedPhone} from '../../support/backups';
import {
  choosePassword,
  doubleTap,
  openSetting,
} from '../../support/backupScreens';
import {aWeighIn} from '../../support/builders';
import {aLockedPhone, enterPin} from '../../support/locks';
import {aPhone, holdUp} from '../../support/phone';

test('Settings says when the last backup was made', async () => {
  const phone = await openSetting(aUsedPhone(), /Backup now/);
  choosePassword();
  await tap('Share');
  await tap('Close');

  await passDays(phone, 3);

  expect(button(/Backup now/)).toHaveTextContent(/3 days ago/);
});

test('a full disk is an error, never a success', async () => {
  const phone = await openSetting(aUsedPhone(), /Backup now/);
  choosePassword();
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
  choosePassword();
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
    choosePassword();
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

test('a double tap on Share makes one backup', async () => {
  const phone = await openSetting(
    aPhone({weighIns: [aWeighIn()]}),
    /Backup now/,
  );
  const finishWriting = holdUp(phone.files, 'appendBase64');

  await doubleTap('Share');
  await happen(finishWriting);

  expect(phone.documents.kept).toHaveLength(1);
});

describe('once a clock that was 30 days ahead is put right', () => {
  const whileAhead = async (action, weighIn = aWeighIn()) => {
    const phone = await launch(aPhone({day: 70, weighIns: [weighIn]}));
    await action();
    await passDays(phone, -30);
    return phone;
  };

  const backUp = async () => {
    await tap('Backup now');
    await tap('Save to a file');
    await tap('Close');
  };

  test.each([0, 30])(
    'a backup from then isn’t called today’s, %d days on',
    async days => {
      await passDays(await whileAhead(backUp), days);

      await openTab('Settings');

      expect(button(/Backup now/)).toHaveTextContent(/Date unknown/);
    },
  );

  test.each([
    ['a backup', backUp],
    ['a dismissal', () => tap('Dismiss')],
  ])('%s from then doesn’t hold the nudge back', async (_, action) => {
    await whileAhead(action);

    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  });

  test('a backup ends the nudge for old weights that were imported then', async () => {
    const imported = aWeighIn({enteredAt: aWeighIn({day: 70}).enteredAt});
    await whileAhead(() => openTab('Settings'), imported);

    await tap(/Backup now/);
    await tap('Save to a file');
    await tap('Close');
    await openTab('Home');

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });
});
