import {screen} from '@testing-library/react-native';
import {TEST_BACKUP_PASSWORD, TEST_PASSWORD} from '../../../dev/testSecrets';
import {flip, happen, leaveFor, tap} from '../../support/app';
import {aUsedPhone, diskOf, givenBackup} from '../../support/backups';
import {
  choosePassword,
  enterPassword,
  openSetting,
} from '../../support/backupScreens';
import {aWeighIn} from '../../support/builders';
import {aLockedPhone, enterPin} from '../../support/locks';
import {aPhone, holdUp} from '../../support/phone';

describe('"Protect with a password"', () => {
  test('is off with no photos and no lock', async () => {
    await openSetting(aPhone({weighIns: [aWeighIn()]}), /Backup now/);

    expect(screen.getByText(/anyone with the file can see/)).toBeOnTheScreen();
  });

  test('is on with a lock', async () => {
    await openSetting(
      aLockedPhone({settings: {photoLock: true}}),
      /Backup now/,
    );
    await enterPin();

    expect(screen.getByText(/can’t be recovered/)).toBeOnTheScreen();
  });
});

describe('a backup with photos', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSetting(aUsedPhone(), /Backup now/);
  });

  test.each([
    ['', '', 'Use 8 characters or more'],
    ['x'.repeat(7), 'x'.repeat(7), 'Use 8 characters or more'],
    [TEST_BACKUP_PASSWORD, TEST_PASSWORD, 'The passwords don’t match'],
  ])('isn’t made with "%s" and "%s"', async (first, second, problem) => {
    choosePassword(first, second);

    await tap('Share');

    expect(screen.getByText(problem)).toBeOnTheScreen();
    expect(phone.documents.kept).toEqual([]);
  });

  test('is an age file', async () => {
    choosePassword('x'.repeat(8));

    await tap('Save to a file');

    expect(phone.documents.kept).toMatchObject([
      {
        name: 'weighstone-backup-2027-01-04.json.age',
        bytes: expect.stringMatching(
          /^age-encryption.org\/v1\n-> scrypt \S+ 17\n/,
        ),
      },
    ]);
  });

  test('is plain JSON once the switch is turned off, whatever was typed', async () => {
    choosePassword();
    await flip('Protect with a password');

    await tap('Save to a file');

    expect(JSON.parse(phone.documents.kept[0].bytes).photos).toHaveLength(2);
  });

  test('stores its password nowhere', async () => {
    choosePassword();

    await tap('Share');

    const stored = [...diskOf(phone), phone.keystore.entries].flatMap(map => [
      ...map.values(),
    ]);
    expect(stored.join()).not.toContain(TEST_BACKUP_PASSWORD);
  });

  test('can show its password', async () => {
    await tap('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  test('keeps its password, hidden, over a visit to another app', async () => {
    choosePassword();
    await tap('Show password');

    await leaveFor(phone, 10);

    expect(screen.getByLabelText('Password').props).toMatchObject({
      value: TEST_BACKUP_PASSWORD,
      secureTextEntry: true,
    });
  });

  test('can be cancelled while its key is made', async () => {
    const finishKey = holdUp(phone.crypto, 'scrypt');
    choosePassword();
    await tap('Share');

    await tap('Cancel');
    await happen(finishKey);

    expect([
      ...phone.documents.kept,
      ...(await phone.files.list('/scratch')),
    ]).toEqual([]);
  });
});

describe('restoring a protected file', () => {
  let phone;
  let before;

  beforeEach(async () => {
    phone = await givenBackup(
      aPhone({weighIns: [aWeighIn()]}),
      aUsedPhone(),
      TEST_BACKUP_PASSWORD,
    );
    before = diskOf(phone);
    await openSetting(phone, /Restore/);
  });

  test('says when the password is wrong', async () => {
    await enterPassword(TEST_PASSWORD);

    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });

  test('takes the right password after a wrong one, without picking again', async () => {
    phone.documents.kept = [];
    await enterPassword(TEST_PASSWORD);

    await enterPassword();

    expect(screen.getByText('Replace my data')).toBeOnTheScreen();
  });

  test('and giving up changes nothing, and leaves no copy', async () => {
    await enterPassword(TEST_PASSWORD);

    await tap('Close');

    expect(diskOf(phone)).toEqual(before);
  });

  test('can turn to another file', async () => {
    await givenBackup(phone);

    await tap('Choose another file');

    expect(screen.getByText('Replace my data')).toBeOnTheScreen();
  });
});
