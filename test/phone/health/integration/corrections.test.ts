import {
  connectHealth,
  disconnectHealth,
} from '../../../../src/tasks/health/connection';
import {syncAllHealth} from '../../../../src/tasks/health/sync';
import {deleteWeighIn, editWeighIn} from '../../../../src/tasks/weighIns';
import {connectTo, STORE_NAMES} from '../../support/healthStores';

describe.each(STORE_NAMES)('with %s', name => {
  let app;
  let store;

  beforeEach(async () => {
    ({app, store} = await connectTo(name));
  });

  const arrive = async (...reading) => {
    const id = store.weigh(...reading);
    await app.sync();
    return id;
  };
  const correct = (id, kg) => {
    store.correct(id, kg);
    return app.sync();
  };
  const remove = (...ids) => {
    ids.forEach(id => store.remove(id));
    return app.sync();
  };
  const editHere = fields =>
    app.run(editWeighIn(app.first(), {...app.first(), ...fields}));

  describe('a correction in the store', () => {
    test.each([0, 400])('is followed after %i days', async days => {
      await correct(await arrive(98.5, -days), 88.5);

      expect(app.kgs()).toEqual([88.5]);
    });

    test('is followed when its two halves come in different reads', async () => {
      await remove(await arrive(98.5, -400));

      await arrive(88.5, -400);

      expect([app.kgs(), app.heldKgs()]).toEqual([[88.5], []]);
    });

    test('of many readings at once is no bulk deletion', async () => {
      const ids = [-3, -2, -1].map(day => store.weigh(90, day));
      await app.sync();

      ids.forEach(id => store.correct(id, 89));
      await app.sync();

      expect(app.kgs()).toEqual([89, 89, 89]);
    });

    test('keeps a note', async () => {
      const id = await arrive(98.5);
      await editHere({note: 'New scale'});

      await correct(id, 88.5);

      expect(app.state().weighIns).toMatchObject([
        {weightKg: 88.5, note: 'New scale'},
      ]);
    });

    test('gives way to one made here', async () => {
      const id = await arrive(98.5);
      await editHere({weightKg: 88});

      await correct(id, 88.5);
      await app.run(syncAllHealth());

      expect(app.kgs()).toEqual([88]);
    });

    test('doesn’t bring back a reading deleted here', async () => {
      const id = await arrive(98.5);
      await app.run(deleteWeighIn(app.first()));

      await correct(id, 88.5);
      await app.run(syncAllHealth());

      expect(app.kgs()).toEqual([]);
    });

    test('lets a held reading count', async () => {
      await arrive(88.6, -1);
      const id = await arrive(98.5);
      expect(app.heldKgs()).toEqual([98.5]);

      await correct(id, 88.5);

      expect([app.kgs(), app.heldKgs()]).toEqual([[88.6, 88.5], []]);
    });
  });

  describe('a deletion in the store', () => {
    test('of two recent readings is followed', async () => {
      await remove(await arrive(81, -29), await arrive(80));

      expect(app.kgs()).toEqual([]);
    });

    test('of a stranger’s reading ends the question', async () => {
      await arrive(89.6);

      await remove(await arrive(62, 0, 8));

      expect([app.kgs(), app.heldKgs()]).toEqual([[89.6], []]);
    });

    test('made while disconnected is followed on Connect', async () => {
      const id = await arrive(80);
      await app.run(disconnectHealth());
      store.remove(id);

      await app.run(connectHealth());

      expect(app.kgs()).toEqual([]);
    });

    test('of a reading 30 days old is not followed', async () => {
      await remove(await arrive(80, -30));

      expect(app.kgs()).toEqual([80]);
    });

    test('of three readings, of any age, is not followed', async () => {
      await remove(
        await arrive(82, -200),
        await arrive(81, -100),
        await arrive(80),
      );
      await app.run(syncAllHealth());

      expect(app.kgs()).toEqual([82, 81, 80]);
    });

    test.each([{note: 'After a run'}, {weightKg: 79}])(
      'leaves a weigh-in given %j here',
      async fields => {
        const id = await arrive(80);
        await editHere(fields);

        await remove(id);

        expect(app.state().weighIns).toMatchObject([fields]);
      },
    );

    test('leaves a weigh-in until its twin has gone too', async () => {
      const [id, twinId] = [await arrive(88.4), await arrive(88.4, 0, 6.9)];
      const weighInId = app.first().id;

      await remove(id);
      expect(app.state().weighIns).toMatchObject([{id: weighInId}]);

      await remove(twinId);
      expect(app.kgs()).toEqual([]);
    });
  });
});
