import {cleanUpAtLaunch} from '../../src/tasks/launch';
import {aPhoto} from '../support/builders';
import {aPhone, damageWeighIns, openStore, settled} from '../support/phone';

const filesAfterLaunch = async phone => {
  (await openStore(phone)).dispatch(cleanUpAtLaunch());
  await settled();
  return [...phone.files.contents.keys()];
};

test('files that no record names are swept away', async () => {
  const phone = aPhone({photos: [aPhoto({id: 'kept'})]});
  phone.files.contents
    .set('/vault/orphan.jpg', '')
    .set('/scratch/backup.json', '');
  phone.files.addPickerCopy('');

  expect(await filesAfterLaunch(phone)).toEqual(['/vault/kept.jpg']);
});

test('photo files are left alone while the records are unreadable', async () => {
  const phone = aPhone({photos: [aPhoto({id: 'kept'})]});
  damageWeighIns(phone);

  expect(await filesAfterLaunch(phone)).toEqual(['/vault/kept.jpg']);
});
