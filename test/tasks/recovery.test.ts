import {cleanUpAtLaunch} from '../../src/tasks/launch';
import {resetApp} from '../../src/tasks/recovery';
import {aUsedPhone} from '../support/backups';
import {openStore, settled, storedOn} from '../support/phone';

const leftOn = async phone =>
  `${(await storedOn(phone)).photos.length} records, ${phone.files.contents.size} files, ${phone.keystore.entries.size} secret`;

test('a reset stopped at any write relaunches to everything or nothing', async () => {
  const outcomes = new Set();
  for (let changes = 0, wasKilled = true; wasKilled; changes++) {
    const phone = aUsedPhone({settings: {lockMode: 'pin'}});
    phone.keystore.entries.set('secret', 'hash');
    const store = await openStore(phone);
    phone.disk.changesUntilKill = changes;

    await Promise.allSettled([store.dispatch(resetApp())]);

    wasKilled = phone.disk.wasKilled;
    phone.disk.changesUntilKill = Infinity;
    (await openStore(phone)).dispatch(cleanUpAtLaunch());
    await settled();
    outcomes.add(await leftOn(phone));
  }
  expect([...outcomes]).toEqual([
    '2 records, 2 files, 1 secret',
    '0 records, 0 files, 0 secret',
  ]);
});
