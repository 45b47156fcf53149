import {syncHealth} from '../../../src/tasks/health/sync';
import {editWeighIn, logWeighIn} from '../../../src/tasks/weighIns';
import {backupOf, restoreOn} from '../../support/backups';
import {aMoment, aWeighIn} from '../../support/builders';
import {aConnectedPhone, kgsInHealth, kgsOf} from '../../support/health';
import {
  damageWeighIns,
  openStore,
  settled,
  storedOn,
} from '../../support/phone';

const syncOn = async phone => {
  const store = await openStore(phone);
  await store.dispatch(syncHealth());
  await settled();
  return store;
};

test('a restored weight replaces its later edit in the store, even with reading off', async () => {
  const phone = aConnectedPhone({settings: {healthRead: false}});
  (await openStore(phone)).dispatch(logWeighIn(aWeighIn({weightKg: 88})));
  await settled();
  const backup = await backupOf(phone);
  const store = await openStore(phone);
  store.dispatch(
    editWeighIn(store.getState().weighIns[0], aWeighIn({weightKg: 78})),
  );
  await settled();

  await syncOn(await restoreOn(phone, backup));

  expect(kgsInHealth(phone)).toEqual([88]);
});

test('a weight that was waiting still goes out after a restore', async () => {
  const weighIn = aWeighIn({weightKg: 88});
  const phone = aConnectedPhone({
    weighIns: [weighIn],
    healthQueue: [weighIn.id],
  });

  await syncOn(await restoreOn(phone, await backupOf(phone)));

  expect(kgsInHealth(phone)).toEqual([88]);
});

test('a restore over unreadable data keeps the connection', async () => {
  const phone = aConnectedPhone();
  const backup = await backupOf(phone);
  damageWeighIns(phone);

  await restoreOn(phone, backup);

  expect((await storedOn(phone)).settings).toMatchObject({
    healthConnected: true,
    healthRead: true,
  });
});

test('after a reset, the weights that we wrote tell a stranger from the user', async () => {
  const phone = aConnectedPhone();
  await phone.health.writeWeight(90, aMoment(-1), 'typed');
  phone.health.addScaleReading(62, aMoment().takenAt);

  expect(kgsOf((await syncOn(phone)).getState().heldWeighIns)).toEqual([62]);
});
