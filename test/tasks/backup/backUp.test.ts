import {backUp} from '../../../src/tasks/backup/backUp';
import {
  aJob,
  aUsedPhone,
  backupOf,
  dataOn,
  restoreOn,
} from '../../support/backups';
import {aPhoto, aWeighIn} from '../../support/builders';
import {aPhone, openStore, storedOn} from '../../support/phone';

const backUpOn = async (phone, job = aJob()) =>
  (await openStore(phone)).dispatch(backUp('save', job));

test('a backup holds no health queue, sync time or wrong tries', async () => {
  const phone = aUsedPhone({
    healthQueue: ['waiting'],
    settings: {lastHealthSyncAt: 5, failedAttempts: 3},
  });

  const backup = JSON.parse(await backupOf(phone));

  expect(backup).not.toHaveProperty('healthQueue');
  expect(backup.settings).toMatchObject({
    lastHealthSyncAt: null,
    failedAttempts: 0,
  });
});

test('the temporary file is removed once it is saved', async () => {
  const phone = aUsedPhone();

  await backUpOn(phone);

  expect(await phone.files.list('/scratch')).toEqual([]);
});

test('a save that the user cancels isn’t counted as a backup', async () => {
  const phone = aUsedPhone();
  phone.documents.keep = () => false;

  await backUpOn(phone);

  expect((await storedOn(phone)).settings.lastBackupAt).toBeNull();
});

test('a file that the system deletes part way through is never handed over', async () => {
  const phone = aUsedPhone();
  const onProgress = () =>
    phone.files.contents.delete('/scratch/weighstone-backup-2027-01-04.json');

  await expect(backUpOn(phone, {...aJob(), onProgress})).rejects.toMatchObject({
    cause: expect.stringContaining('incomplete'),
  });
});

test('cancelling part way leaves no file anywhere', async () => {
  const phone = aUsedPhone();
  const controller = new AbortController();

  const job = {
    ...aJob(),
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(backUpOn(phone, job)).rejects.toThrow('cancelled');

  expect([
    ...phone.documents.kept,
    ...(await phone.files.list('/scratch')),
  ]).toEqual([]);
});

describe.each([
  ['missing', contents => contents.delete('/vault/bad.jpg')],
  ['damaged', contents => contents.set('/vault/bad.jpg', '\0\0\0\0')],
])('a photo whose file is %s', (_, spoil) => {
  let phone;

  beforeEach(() => {
    phone = aPhone({photos: [aPhoto({id: 'bad'}), aPhoto({id: 'good'})]});
    spoil(phone.files.contents);
  });

  test('is reported', async () => {
    expect(await backUpOn(phone)).toEqual({photosLeftOut: 1});
  });

  test('is left out of a backup that still restores', async () => {
    const newPhone = await restoreOn(aPhone(), await backupOf(phone));

    expect((await dataOn(newPhone)).photos).toMatchObject([{id: 'good'}]);
  });
});

test('a backup that would be over 2 GB is refused before any writing', async () => {
  const phone = aPhone({photos: [aPhoto({id: 'huge'})]});
  phone.files.list = async () => [{name: 'huge.jpg', size: 1_500_000_000}];
  phone.disk.isFull = true;

  await expect(backUpOn(phone)).rejects.toThrow('over 2 GB');
});

test('a backup with more records than a restore takes is refused', async () => {
  const phone = aPhone({weighIns: [aWeighIn({id: 'x'.repeat(50_000_000)})]});

  await expect(backUpOn(phone)).rejects.toThrow('over 50 MB');
});
