import {DAY_MS} from '../../../../src/rules/time/days';
import {watchHealthAccess} from '../../../../src/tasks/health/connection';
import {lb} from '../../../support/builders';
import {connectTo, STORE_NAMES} from '../../support/healthStores';

describe.each(STORE_NAMES)('with %s', name => {
  let app;
  let store;

  beforeEach(async () => {
    ({app, store} = await connectTo(name));
  });

  const KGS = [85, 84, 83, 82, 81];
  const weighDaily = () => KGS.forEach((kg, day) => store.weigh(kg, day - 5));

  test('several pages of readings arrive, once each', async () => {
    weighDaily();

    await app.sync();
    await app.sync();

    expect(app.kgs()).toEqual(KGS);
  });

  test('a reading from 45 days ago arrives with the next sync', async () => {
    store.weigh(80);
    await app.sync();

    store.weigh(82, -45);
    await app.sync();

    expect(app.kgs()).toEqual([82, 80]);
  });

  test.each([
    ['a scale', weighDaily],
    ['only typed weights', () => {}],
  ])(
    'a launch with nothing new reads no samples, for someone with %s',
    async (_, setUp) => {
      setUp();
      await app.sync();
      await app.log(80);
      await app.sync();
      const before = store.samplesRead();

      await app.relaunch();

      expect(store.samplesRead()).toBe(before);
    },
  );

  test('an expired marker loses no reading or correction', async () => {
    const id = store.weigh(96, -9);
    await app.sync();
    store.correct(id, 86);
    weighDaily();

    store.expire();
    await app.sync();

    expect(app.kgs()).toEqual([86, ...KGS]);
  });

  test.each(['failsReads', 'refusesRead'])(
    'what came while the store %s arrives afterwards',
    async fault => {
      store.weigh(81, -1);
      await app.sync();
      store.set({[fault]: true});
      store.weigh(80);
      await app.run((await app.log(79, {hour: 9})).undo);
      store.weigh(82, -9);
      await app.sync();
      expect(app.kgs()).toEqual([81]);

      store.set({[fault]: false});
      await app.sync();

      expect(app.kgs()).toEqual([82, 81, 80]);
    },
  );

  test('reading that was refused at Connect brings the history once it is allowed', async () => {
    ({app, store} = await connectTo(name, {refusesRead: true}));
    weighDaily();
    await app.sync();

    store.set({refusesRead: false});
    await app.relaunch();
    await app.run(watchHealthAccess());

    expect(app.kgs()).toEqual(KGS);
  });

  test('a reading that a full disk refused arrives once there is room', async () => {
    store.weigh(80);
    app.phone.disk.isFull = true;
    await app.sync();

    app.phone.disk.isFull = false;
    await app.sync();

    expect(app.kgs()).toEqual([80]);
  });

  test('readings dated in the future each wait for their time, across restarts', async () => {
    store.weigh(80, 1);
    store.weigh(79, 2);
    const seen = [];

    for (let day = 0; day < 3; day++) {
      await app.relaunch();
      seen.push(app.kgs());
      app.phone.clock.advance(DAY_MS);
    }

    expect(seen).toEqual([[], [80], [80, 79]]);
  });

  test('88.437 and 88.4 from two apps, 12 s apart, are one weigh-in', async () => {
    store.weigh(88.437, 0, 7 + 12 / 3600);
    store.weigh(88.4);

    await app.sync();

    expect(app.kgs()).toEqual([88.437]);
  });

  test('another app’s echo of ours through pounds is one weigh-in', async () => {
    await app.log(88.4);

    store.weigh(lb(194.9));
    await app.sync();

    expect(app.kgs()).toEqual([88.4]);
  });

  test('Undo lets in a reading that was passed over as the typed weight’s twin', async () => {
    const {undo} = await app.log(79.6);
    store.weigh(79.6);
    await app.sync();

    await app.run(undo);

    expect(app.state().weighIns).toMatchObject([
      {weightKg: 79.6, source: 'health'},
    ]);
  });
});
