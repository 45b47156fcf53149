import {screen} from '@testing-library/react-native';
import {flip, happen, tap} from '../support/app';
import {aUsedPhone} from '../support/backups';
import {openSetting} from '../support/backupScreens';
import {holdUp} from '../support/phone';

test('a backup that is cancelled on a slow disk can be started again at once', async () => {
  const phone = await openSetting(aUsedPhone(), /Backup now/);
  await flip('Protect with a password');
  const release = holdUp(phone.files, 'readBase64');
  await tap('Save to a file');
  await tap('Cancel');

  await tap('Save to a file');
  await happen(release);

  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
});
