import {emptyRecords} from '../../../../src/rules/records/collections';
import {selectRecoverable} from '../../../../src/store/slices/healthRecords';
import {
  acceptRecovery,
  declineRecovery,
} from '../../../../src/tasks/health/answers';
import {
  connectHealth,
  watchHealthAccess,
} from '../../../../src/tasks/health/connection';
import {syncAllHealth} from '../../../../src/tasks/health/sync';
import {replaceRecords} from '../../../../src/tasks/recovery';
import {deleteWeighIn, editWeighIn} from '../../../../src/tasks/weighIns';
import {backupOf, restoreOn} from '../../../support/backups';
import {kgsOf} from '../../../support/health';
import {connectTo, STORE_NAMES} from '../../support/healthStores';

describe.each(STORE_NAMES)('with %s', name => {
  let app;
  let store;

  beforeEach(async () => {
    ({app, store} = await connectTo(name));
  });

  const editTo = weightKg =>
    app.run(editWeighIn(app.first(), {...app.first(), weightKg}));
  const offeredKgs = () => kgsOf(selectRecoverable(app.state()));
  const backUp = async () => {
    const bytes = await backupOf(app.phone);
    await app.relaunch();
    return bytes;
  };
  const restore = async bytes => {
    await restoreOn(app.phone, bytes);
    await app.relaunch();
  };

  test('a weight, its edit and its deletion each reach the store', async () => {
    await app.log(88);
    expect(store.kgs()).toEqual([88]);

    await editTo(78);
    expect(store.kgs()).toEqual([78]);

    await app.run(deleteWeighIn(app.first()));
    expect(store.kgs()).toEqual([]);
  });

  test('failed writes go out at the next launch, but for one deleted meanwhile', async () => {
    store.set({failsWrites: true});
    await app.log(88, {day: -1});
    await app.log(87);
    await app.run(deleteWeighIn(app.first()));

    store.set({failsWrites: false});
    await app.relaunch();

    expect(store.kgs()).toEqual([87]);
    expect(app.state().healthQueue).toEqual([]);
  });

  test('writing that was refused at Connect goes on once it is allowed', async () => {
    ({app, store} = await connectTo(name, {refusesWrite: true}));

    store.set({refusesWrite: false});
    await app.run(watchHealthAccess());
    await app.log(88);

    expect(store.kgs()).toEqual([88]);
  });

  test('a restored weight isn’t marked as written until the store holds its value again', async () => {
    await app.log(88);
    const bytes = await backUp();
    await editTo(78);
    store.set({failsWrites: true});

    await restore(bytes);
    expect(app.first()).toMatchObject({weightKg: 88, writtenToHealth: false});

    store.set({failsWrites: false});
    await app.sync();
    expect(store.kgs()).toEqual([88]);
  });

  test('a deletion that was waiting at a backup goes out after its restore, and isn’t offered', async () => {
    await app.log(88);
    store.set({failsWrites: true});
    await app.run(deleteWeighIn(app.first()));
    const bytes = await backUp();
    store.set({failsWrites: false});

    await restore(bytes);

    expect([store.kgs(), offeredKgs()]).toEqual([[], []]);
  });

  describe('after a reset, Connect', () => {
    beforeEach(async () => {
      await app.log(88, {day: -1});
      await app.log(87);
      await app.run(replaceRecords(emptyRecords('kg')));
      await app.run(connectHealth());
    });

    test('offers our own weights, and takes none unasked', () => {
      expect([offeredKgs(), app.kgs()]).toEqual([[88, 87], []]);
    });

    test('brings them back tied to their samples', async () => {
      await app.run(acceptRecovery());

      await editTo(89);

      expect(app.kgs()).toEqual([89, 87]);
      expect(store.kgs().sort()).toEqual([87, 89]);
    });

    test('takes no for an answer', async () => {
      await app.run(declineRecovery());

      await app.run(syncAllHealth());

      expect(offeredKgs()).toEqual([]);
    });
  });
});
