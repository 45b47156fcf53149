import {TEST_BACKUP_PASSWORD} from '../../../dev/testSecrets';
import {backUp} from '../../../src/tasks/backup/backUp';
import {ageEncrypt} from '../../support/ageLibrary';
import {
  aJob,
  aUsedPhone,
  backupOf,
  dataOn,
  diskOf,
  protectedBackupOf,
  restoreOn,
} from '../../support/backups';
import {aPhoto, jpegBytes} from '../../support/builders';
import {aPhone, openStore} from '../../support/phone';

/** Its backup takes several reads, and many chunks. */
const aPhoneWithLargePhotos = () => {
  const photos = [aPhoto({day: -9}), aPhoto({day: -8}), aPhoto({day: -7})];
  const phone = aUsedPhone({photos});
  photos.forEach(({id, filePath}) =>
    phone.files.contents.set(`/vault/${filePath}`, jpegBytes(id).repeat(1000)),
  );
  return phone;
};

const backUpOn = async (phone, destination, job = aJob()) =>
  (await openStore(phone)).dispatch(
    backUp(destination, job, TEST_BACKUP_PASSWORD),
  );

const watchWrites = ({files}) => {
  const append = jest.spyOn(files, 'appendBase64');
  return () => append.mock.calls.map(([, base64]) => atob(base64)).join('');
};

test('it carries everything to a new phone', async () => {
  const source = aPhoneWithLargePhotos();

  const phone = await restoreOn(aPhone(), await protectedBackupOf(source));

  expect(await dataOn(phone)).toEqual(await dataOn(source));
});

test('a plain backup that its owner encrypted with age restores', async () => {
  const source = aUsedPhone();

  const phone = await restoreOn(
    aPhone(),
    await ageEncrypt(await backupOf(source)),
  );

  expect(await dataOn(phone)).toEqual(await dataOn(source));
});

test('making it writes no record or photo in the open', async () => {
  const phone = aUsedPhone();
  const written = watchWrites(phone);

  await protectedBackupOf(phone);

  expect(written()).toMatch(/^age-encryption/);
  expect(written()).not.toMatch(/weightKg|Spring target|\/9j\//);
});

test('reading it writes no copy of its JSON', async () => {
  const phone = aPhone();
  const written = watchWrites(phone);

  await restoreOn(phone, await protectedBackupOf(aUsedPhone()));

  expect(written()).not.toMatch(/weightKg|base64/);
});

test.each(['save', 'share'])(
  'a cancelled %s sheet leaves no file',
  async destination => {
    const phone = aUsedPhone();
    phone.documents.keep = () => false;

    await backUpOn(phone, destination);

    expect(await phone.files.list('/scratch')).toEqual([]);
  },
);

test('a disk that fills part way leaves no file', async () => {
  const phone = aUsedPhone();
  const onProgress = () => (phone.disk.isFull = true);

  await expect(
    backUpOn(phone, 'share', {...aJob(), onProgress}),
  ).rejects.toThrow('storage may be full');

  expect(await phone.files.list('/scratch')).toEqual([]);
});

test('a file that is cut after its first photos changes nothing, and leaves none of them', async () => {
  const file = await protectedBackupOf(aPhoneWithLargePhotos());
  const phone = aUsedPhone();
  const before = diskOf(phone);

  await expect(restoreOn(phone, file.slice(0, -1))).rejects.toThrow(
    'cut short',
  );

  expect(diskOf(phone)).toEqual(before);
});

test('an age file of something else is called that', async () => {
  await expect(
    restoreOn(aPhone(), await ageEncrypt('Date,Weight')),
  ).rejects.toThrow('isn’t a Weighstone backup');
});

test('a backup that only its tags would take over 2 GB is refused', async () => {
  const phone = aPhone({photos: [aPhoto({id: 'huge'})]});
  phone.files.list = async () => [{name: 'huge.jpg', size: 1_499_900_000}];

  await expect(backUpOn(phone, 'save')).rejects.toThrow('over 2 GB');
});
