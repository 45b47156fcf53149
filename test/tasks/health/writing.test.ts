import {
  connectHealth,
  disconnectHealth,
  setHealthWrite,
} from '../../../src/tasks/health/connection';
import {syncHealth} from '../../../src/tasks/health/sync';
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
  await run(syncHealth());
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

test('a note sends nothing', async () => {
  await log(80);
  const write = jest.spyOn(phone.health, 'writeWeight');

  await run(editWeighIn(logged(), {...logged(), note: 'After a run'}));

  expect(write).not.toHaveBeenCalled();
  expect(logged().writtenToHealth).toBe(true);
});

test('undoing a note keeps the mark of a write that went through meanwhile', async () => {
  phone.health.state.failsWrites = true;
  await log(80);
  phone.health.state.failsWrites = false;

  const {undo} = await run(editWeighIn(logged(), {...logged(), note: 'Late'}));
  await run(undo);

  expect(logged().writtenToHealth).toBe(true);
});

test('sixty waiting writes change the weigh-ins once', async () => {
  phone.health.state.failsWrites = true;
  for (let kg = 60; kg < 120; kg++) {
    await log(kg);
  }
  phone.health.state.failsWrites = false;
  const versions = new Set([store.getState().weighIns]);
  store.subscribe(() => versions.add(store.getState().weighIns));

  await run(syncHealth());

  expect(kgsInHealth(phone)).toHaveLength(60);
  expect(versions.size).toBe(2);
});

describe.each([
  ['Disconnect', disconnectHealth(), connectHealth()],
  ['turning writing off', setHealthWrite(false), setHealthWrite(true)],
])('%s', (_, pause, resume) => {
  test('pauses what was waiting', async () => {
    phone.health.state.failsWrites = true;
    await log(80);
    await run(pause);
    phone.health.state.failsWrites = false;
    await relaunch();
    expect(kgsInHealth(phone)).toEqual([]);

    await run(resume);

    expect(kgsInHealth(phone)).toEqual([80]);
  });

  test('holds an edit of a weight that was sent', async () => {
    await log(88);
    await run(pause);
    await run(editWeighIn(logged(), aWeighIn({weightKg: 78})));
    expect(kgsInHealth(phone)).toEqual([88]);

    await run(resume);

    expect(kgsInHealth(phone)).toEqual([78]);
  });

  test('holds the deletion of a weight that was sent', async () => {
    await log(88);
    await run(pause);
    await run(deleteWeighIn(logged()));

    await run(resume);

    expect(kgsInHealth(phone)).toEqual([]);
    expect(store.getState().recoverableWeighIns).toEqual([]);
  });
});

describe('a deletion that fails', () => {
  const hasBanner = () => store.getState().healthStatus.writeFailed;

  test('shows no banner if the weight was never sent', async () => {
    phone.health.state.failsWrites = true;
    await log(80);

    await run(deleteWeighIn(logged()));

    expect(hasBanner()).toBe(false);
  });

  test('shows the banner if it was', async () => {
    await log(80);
    phone.health.state.failsWrites = true;

    await run(deleteWeighIn(logged()));

    expect(hasBanner()).toBe(true);
  });
});

test('deleting a weight logged while writing was off queues nothing', async () => {
  await run(setHealthWrite(false));
  await log(80);
  await run(setHealthWrite(true));
  phone.health.state.failsWrites = true;

  await run(deleteWeighIn(logged()));

  expect(store.getState().healthQueue).toEqual([]);
});
