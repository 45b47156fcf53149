import {FORMAT_VERSION} from '../../../src/store/persistence/migrations';
import {aGoal, aWeighIn, someRecords} from '../../support/builders';
import {aPhone, damageWeighIns, storageOf, storedOn} from '../../support/phone';

const OLD = someRecords({weighIns: [aWeighIn()]});
const NEW = someRecords({goals: [aGoal()], weighIns: [aWeighIn(), aWeighIn()]});

/** What each relaunch reads when a write of NEW is killed at each step in turn. */
const outcomesOfKills = async makePhone => {
  const outcomes = [];
  for (let wasKilled = true; wasKilled;) {
    const phone = makePhone();
    const storage = storageOf(phone);
    await storage.read();
    phone.disk.changesUntilKill = outcomes.length;
    await Promise.allSettled([
      Promise.resolve().then(() => storage.write(NEW)),
    ]);
    wasKilled = phone.disk.wasKilled;
    outcomes.push(await storedOn(phone));
  }
  return outcomes;
};

test('a kill at any point of a write leaves all old or all new', async () => {
  const outcomes = await outcomesOfKills(() => aPhone(OLD));

  outcomes.forEach(outcome => expect([OLD, NEW]).toContainEqual(outcome));
  expect([outcomes[0], outcomes.at(-1)]).toEqual([OLD, NEW]);
});

test('a kill at any point of the very first write leaves nothing or all', async () => {
  const outcomes = await outcomesOfKills(() => aPhone());

  outcomes.forEach(outcome => expect([undefined, NEW]).toContainEqual(outcome));
});

test('only the collections that changed are written', async () => {
  const phone = aPhone(OLD);
  const storage = storageOf(phone);
  const records = await storage.read();
  const oldKeys = phone.storage.keys();

  storage.write({...records, weighIns: []});

  const newKeys = phone.storage.keys().filter(key => !oldKeys.includes(key));
  expect(newKeys).toEqual([expect.stringMatching(/^weighIns/)]);
});

test('a replaced document is removed', async () => {
  const phone = aPhone(OLD);
  const storage = storageOf(phone);

  storage.write({...(await storage.read()), weighIns: []});

  expect([...phone.storage.texts.values()].join()).not.toContain('weightKg');
});

test('nothing is written after a failed read', async () => {
  const phone = aPhone(OLD);
  damageWeighIns(phone);
  const storage = storageOf(phone);
  await expect(storage.read()).rejects.toThrow();

  expect(() => storage.write(NEW)).toThrow('have not been read');
});

test('documents that have lost their index are damage, not a fresh install', async () => {
  const phone = aPhone(OLD);

  phone.storage.remove('index');

  await expect(storedOn(phone)).rejects.toThrow('Part of it is missing');
});

test('a bad row is named', async () => {
  const phone = aPhone({weighIns: [aWeighIn(), aWeighIn({weightKg: '80'})]});

  await expect(storedOn(phone)).rejects.toThrow(
    'weigh-in record 2 has no valid “weightKg”',
  );
});

test('data from a newer version says to update the app', async () => {
  const phone = aPhone(OLD);
  const index = JSON.parse(phone.storage.read('index'));

  phone.storage.write(
    'index',
    JSON.stringify({...index, version: FORMAT_VERSION + 1}),
  );

  await expect(storedOn(phone)).rejects.toThrow('Update the app');
});
