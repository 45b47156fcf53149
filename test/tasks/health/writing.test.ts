import {setHealthWrite} from '../../../src/tasks/health/connection';
import {watchHealth} from '../../../src/tasks/health/sync';
import {
  deleteWeighIn,
  editWeighIn,
  logWeighIn,
} from '../../../src/tasks/weighIns';
import {aWeighIn} from '../../support/builders';
import {aConnectedPhone, kgsInHealth} from '../../support/health';
import {openStore, settled} from '../../support/phone';

let phone;
let store;

beforeEach(async () => {
  phone = aConnectedPhone();
  store = await openStore(phone);
});

const run = async task => {
  const result = store.dispatch(task);
  await settled();
  return result;
};
const log = weightKg => run(logWeighIn(aWeighIn({weightKg})));
const logged = () => store.getState().weighIns[0];
const relaunch = async () => {
  store = await openStore(phone);
  await run(watchHealth());
};

test('an edit replaces the sample', async () => {
  await log(80);

  await run(editWeighIn(logged(), aWeighIn({weightKg: 79})));

  expect(kgsInHealth(phone)).toEqual([79]);
});

test('an edit made while the first write is under way wins', async () => {
  const write = phone.health.writeWeight.bind(phone.health);
  jest
    .spyOn(phone.health, 'writeWeight')
    .mockImplementationOnce((...sample) => {
      store.dispatch(editWeighIn(logged(), aWeighIn({weightKg: 79})));
      return write(...sample);
    });

  await log(80);

  expect([logged().weightKg, ...kgsInHealth(phone)]).toEqual([79, 79]);
});

test('Undo deletes the sample', async () => {
  await run((await log(80)).undo);

  expect(kgsInHealth(phone)).toEqual([]);
});

test('undoing a delete writes the sample again', async () => {
  await log(80);

  await run((await run(deleteWeighIn(logged()))).undo);

  expect(kgsInHealth(phone)).toEqual([80]);
});

test('a failed write leaves writtenToHealth false', async () => {
  phone.health.state.failsWrites = true;

  await log(80);

  expect(logged().writtenToHealth).toBe(false);
});

test.each(['failsWrites', 'failsAfterWriting'])(
  'after a store that %s, the next launch leaves exactly one sample',
  async fault => {
    phone.health.state[fault] = true;
    await log(80);

    phone.health.state[fault] = false;
    await relaunch();

    expect(kgsInHealth(phone)).toEqual([80]);
    expect(logged().writtenToHealth).toBe(true);
  },
);

test('a weigh-in that couldn’t be saved isn’t sent', async () => {
  phone.disk.isFull = true;

  await log(80);

  expect(kgsInHealth(phone)).toEqual([]);
});

test('a weigh-in logged while writing was off is never sent, even once edited', async () => {
  await run(setHealthWrite(false));
  await log(80);

  await run(setHealthWrite(true));
  await run(editWeighIn(logged(), aWeighIn({weightKg: 79})));

  expect(kgsInHealth(phone)).toEqual([]);
});

test('turning writing off drops what was waiting', async () => {
  phone.health.state.failsWrites = true;
  await log(80);

  await run(setHealthWrite(false));

  expect(store.getState().healthQueue).toEqual([]);
});
