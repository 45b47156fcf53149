import {screen} from '@testing-library/react-native';
import {flip, goalAction, launch, openGoal, openTab, tap} from '../support/app';
import {aUsedPhone, dataOn} from '../support/backups';
import {choosePassword, enterPassword} from '../support/backupScreens';

describe.each([
  ['plain', () => flip('Protect with a password'), () => {}],
  ['protected', choosePassword, enterPassword],
])(
  '11. After a %s backup, and deleting all goals',
  (_, setUpBackup, openBackup) => {
    let phone;
    let original;

    beforeEach(async () => {
      phone = await launch(aUsedPhone());
      original = await dataOn(phone);
      await openTab('Settings');
      await tap(/Backup now/);
      await setUpBackup();
      await tap('Save to a file');
      await tap('Close');
      await openTab('Home');
      await openGoal();
      await goalAction('Delete');
      await tap('Delete goal');
    });

    test('restoring brings back goals, weigh-ins and photos, byte for byte', async () => {
      await tap('Restore a backup');
      await openBackup();
      await tap('Replace my data');

      expect(
        screen.getByText('1 goal, 2 weigh-ins and 2 photos.'),
      ).toBeOnTheScreen();
      expect(await dataOn(phone)).toEqual(original);
    });

    test('a truncated file is rejected, with no changes', async () => {
      const [file] = phone.documents.kept;
      file.bytes = file.bytes.slice(0, -100);

      await tap('Restore a backup');
      await openBackup();

      expect(
        screen.getByText('Backup file could not be read'),
      ).toBeOnTheScreen();
      expect(await dataOn(phone)).toEqual({
        ...original,
        goals: [],
        checkpoints: [],
      });
    });
  },
);
