import {readBackup} from '../../../src/tasks/backup/readBackup';
import {cleanUpAtLaunch} from '../../../src/tasks/launch';
import {
  aJob,
  aUsedPhone,
  backupOf,
  dataOn,
  diskOf,
  restoreOn,
} from '../../support/backups';
import {aWeighIn} from '../../support/builders';
import {aPhone, openStore, settled, storedOn} from '../../support/phone';

let source;
let bytes;

beforeAll(async () => {
  source = aUsedPhone({
    tombstones: [aWeighIn({id: 'deleted'})],
    settings: {theme: 'pink', lockMode: 'pin', healthConnected: true},
  });
  bytes = await backupOf(source);
});

const edited = edit => {
  const backup = JSON.parse(bytes);
  edit(backup);
  return JSON.stringify(backup);
};

const withKeysSorted = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort())
    : value;

const relaunch = async phone => {
  phone.disk.changesUntilKill = Infinity;
  (await openStore(phone)).dispatch(cleanUpAtLaunch());
  await settled();
};

test('a restore stopped at any write relaunches to all old or all new, photos included', async () => {
  const outcomes = new Set();
  for (let changes = 0, wasKilled = true; wasKilled; changes++) {
    const phone = aUsedPhone();
    const choices = [await dataOn(phone), await dataOn(source)];
    phone.disk.changesUntilKill = changes;

    await Promise.allSettled([restoreOn(phone, bytes)]);

    wasKilled = phone.disk.wasKilled;
    await relaunch(phone);
    const data = await dataOn(phone);
    expect(choices).toContainEqual(data);
    outcomes.add(data.goals[0].id === choices[0].goals[0].id ? 'old' : 'new');
  }
  expect([...outcomes]).toEqual(['old', 'new']);
});

test('cancelling once photos have begun to move leaves only the old files', async () => {
  const phone = aUsedPhone();
  const before = new Map(phone.files.contents);
  const controller = new AbortController();
  const onProgress = share => share === 0.5 && controller.abort();

  await expect(
    restoreOn(phone, bytes, {...aJob(), signal: controller.signal, onProgress}),
  ).rejects.toThrow('cancelled');

  expect(phone.files.contents).toEqual(before);
});

test('only the new photos’ files are left afterwards', async () => {
  const phone = await restoreOn(aUsedPhone(), bytes);

  const paths = (await storedOn(phone)).photos.map(
    ({filePath}) => `/vault/${filePath}`,
  );
  expect([...phone.files.contents.keys()]).toEqual(paths);
});

test.each([
  ['the theme comes from the backup', {theme: 'pink'}],
  ['the lock stays this phone’s', {lockMode: 'off'}],
  ['the health connection stays this phone’s', {healthConnected: false}],
])('%s', async (_, settings) => {
  const phone = await restoreOn(aPhone(), bytes);

  expect((await storedOn(phone)).settings).toMatchObject(settings);
});

test.each([
  {photoLock: true},
  {biometricEnabled: true},
  {healthRead: true},
  {healthWrite: true},
])('a backup without it leaves this phone’s %j', async settings => {
  const phone = await restoreOn(aPhone({settings}), bytes);

  expect((await storedOn(phone)).settings).toMatchObject(settings);
});

test('deleted health samples are still remembered on the new phone', async () => {
  const phone = await restoreOn(aPhone(), bytes);

  expect((await storedOn(phone)).tombstones).toMatchObject([{id: 'deleted'}]);
});

test('a file name in the backup is never used', async () => {
  const phone = await restoreOn(
    aPhone(),
    edited(({photos}) => (photos[0].filePath = '../records')),
  );

  expect((await storedOn(phone)).photos[0].filePath).toMatch(/^[\d-]+\.jpg$/);
});

test.each([
  ['indented', () => JSON.stringify(JSON.parse(bytes), null, 2)],
  [
    'with its keys reordered',
    () => JSON.stringify(JSON.parse(bytes), withKeysSorted),
  ],
  ['with a byte-order mark', () => `\xEF\xBB\xBF${bytes}`],
  [
    'with CRLF',
    () =>
      JSON.stringify(JSON.parse(bytes), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['with a comment put first', () => bytes.replace('{', '{"comment":"mine",')],
  [
    'with fields added to its rows',
    () =>
      edited(({goals, checkpoints, weighIns, photos}) =>
        [goals[0], checkpoints[3], weighIns[1], photos[0]].forEach(
          row => (row.mood = 'calm'),
        ),
      ),
  ],
  ['with escaped slashes', () => bytes.replaceAll('/', '\\/')],
  [
    'with its weigh-ins reordered',
    () => edited(({weighIns}) => weighIns.reverse()),
  ],
])('a file saved again %s restores', async (_, resaved) => {
  const phone = await restoreOn(aPhone(), resaved());

  expect(await dataOn(phone)).toEqual(await dataOn(source));
});

test.each([
  ['It is empty', () => ''],
  ['cut short', () => bytes.slice(0, 300)],
  ['isn’t a Weighstone backup', () => 'Date,Weight\n2027-01-04,80'],
  ['isn’t a Weighstone backup', () => '{"name": "another app"}'],
  ['isn’t a Weighstone backup', () => '{\\rtf1\\ansi A letter}'],
  ['isn’t a Weighstone backup', () => '{"goals":1}\n{"goals":2}\n'],
  ['isn’t a Weighstone backup', () => '{"formatVersion":1,"passes":[]}'],
  [
    'isn’t UTF-8',
    () => Buffer.from(`\uFEFF${bytes}`, 'utf16le').toString('latin1'),
  ],
  [
    'record 2 has a note of over 200',
    () => edited(({weighIns}) => (weighIns[1].note = 'a'.repeat(201))),
  ],
  ['isn’t UTF-8', () => bytes.replace('Spring', 'Fr\xfchling')],
  ['over 50 MB', () => bytes + ' '.repeat(51_000_000)],
  ['Update the app', () => edited(backup => (backup.formatVersion = 999))],
  [
    'weigh-in record 2 has no valid “weightKg”',
    () => edited(({weighIns}) => (weighIns[1].weightKg = 5)),
  ],
  ['photo records are missing', () => edited(backup => delete backup.photos)],
  [
    'weigh-ins share an id',
    () => edited(({weighIns}) => weighIns.push(weighIns[0])),
  ],
  [
    'checkpoints of a goal that isn’t in it',
    () => edited(({goals}) => goals.pop()),
  ],
  ['doesn’t add up', () => edited(({checkpoints}) => checkpoints.pop())],
  [
    'photo of a weigh-in that isn’t in it',
    () => edited(({weighIns}) => weighIns.pop()),
  ],
  [
    'photos is damaged',
    () => edited(({photos}) => (photos[1].base64 += '!!!!')),
  ],
  ['photos is damaged', () => edited(({photos}) => delete photos[1].base64)],
])(
  'a bad file is refused with "%s", and changes nothing',
  async (cause, badFile) => {
    const phone = aUsedPhone();
    const before = diskOf(phone);

    await expect(restoreOn(phone, badFile())).rejects.toThrow(cause);

    expect(diskOf(phone)).toEqual(before);
  },
);

test('a file over 2 GB is refused before it is copied', async () => {
  const store = await openStore(aPhone());
  const document = {name: 'film.mov', size: 2_000_000_001, copyIn: jest.fn()};

  await expect(store.dispatch(readBackup(document, aJob()))).rejects.toThrow(
    'over 2 GB',
  );

  expect(document.copyIn).not.toHaveBeenCalled();
});

test('a field that was added to the settings is dropped', async () => {
  const phone = await restoreOn(
    aPhone(),
    edited(({settings}) => (settings.mood = 'calm')),
  );

  expect((await storedOn(phone)).settings).not.toHaveProperty('mood');
});

test.each(['locations', 'settings'])(
  'large JSON that starts with "%s" and isn’t a backup is refused within its first 2 MB',
  async key => {
    const phone = aPhone();
    const read = jest.spyOn(phone.files, 'readBase64');

    await expect(
      restoreOn(phone, `{"${key}":[${'{"a":100},'.repeat(9_000_000)}{}]}`),
    ).rejects.toThrow('isn’t a Weighstone backup');

    const [, start, length] = read.mock.lastCall;
    expect(start + length).toBeLessThan(2_000_000);
  },
);
