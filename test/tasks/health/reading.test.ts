import {DAY_MS} from '../../../src/rules/time/days';
import {disconnectHealth} from '../../../src/tasks/health/connection';
import {syncAllHealth, watchHealth} from '../../../src/tasks/health/sync';
import {deleteWeighIn, editWeighIn} from '../../../src/tasks/weighIns';
import {aWeighIn} from '../../support/builders';
import {kgsInHealth, openApp} from '../../support/health';
import {settled} from '../../support/phone';

let app;
let health;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await openApp();
  health = app.phone.health;
});

const addSample = fields => {
  app.weigh(75);
  Object.assign(health.state.samples.at(-1), fields);
};

test('a hint from the store brings its new sample in', async () => {
  await app.run(watchHealth());

  app.weigh(75);
  health.hint();
  await settled();

  expect(app.kgs()).toEqual([75]);
});

test('a sample that the app wrote is skipped', async () => {
  addSample({isOurs: true});

  await app.sync();

  expect(app.kgs()).toEqual([]);
});

test('a sample dated in the future comes in by itself when its time comes', async () => {
  await app.run(watchHealth());
  app.weigh(75, 1);
  await app.sync();
  expect(app.kgs()).toEqual([]);

  app.phone.clock.advance(DAY_MS);
  await settled();

  expect(app.kgs()).toEqual([75]);
});

test('a sample keeps the offset of the place where it was taken', async () => {
  addSample({utcOffsetMinutes: 540});

  await app.sync();

  expect(app.first().utcOffsetMinutes).toBe(540);
});

test('weights outside 20 to 400 kg are skipped', async () => {
  app.weigh(4.5);
  app.weigh(750);

  await app.sync();

  expect([...app.kgs(), ...app.heldKgs()]).toEqual([]);
});

test('the app’s own sample never comes back as a weigh-in', async () => {
  const {undo} = await app.log(85);
  health.state.failsWrites = true;
  await app.run(undo);

  await app.run(syncAllHealth());

  expect(app.state()).toMatchObject({weighIns: [], recoverableWeighIns: []});
});

test('another app’s copy of a deleted weigh-in doesn’t bring it back', async () => {
  await app.log(68);
  app.weigh(68);

  await app.run(deleteWeighIn(app.first()));

  expect(app.kgs()).toEqual([]);
});

test('in New York, deleting 78.8 at 07:00 doesn’t stop 78.8 at 12:00', async () => {
  app.phone.clock.zone = () => -300;
  app.weigh(78.8, -1, 7 + 5);
  await app.sync();
  await app.run(deleteWeighIn(app.first()));

  app.weigh(78.8, -1, 12 + 5);
  await app.sync();

  expect(app.kgs()).toEqual([78.8]);
});

test('a first sync stores old and recent samples and its marker in one write', async () => {
  app.weigh(90, -400);
  app.weigh(75);
  const write = jest.spyOn(app.phone.storage, 'write');

  await app.sync();

  expect(app.kgs()).toEqual([90, 75]);
  expect(write.mock.calls.filter(([key]) => key === 'index')).toHaveLength(1);
});

test('Sync now gets past a marker that the store rejects', async () => {
  await app.sync();
  app.weigh(75);
  jest
    .spyOn(health, 'queryChanges')
    .mockRejectedValueOnce(new Error('Bad token'));

  await app.run(syncAllHealth());

  expect(app.kgs()).toEqual([75]);
});

describe('a weigh-in from Health', () => {
  const readWithNewIds = () => {
    health.state.samples[0].id = 'on-a-new-phone';
    return app.run(syncAllHealth());
  };

  beforeEach(() => {
    app.weigh(75);
    return app.sync();
  });

  test('stays deleted, even when its sample gets a new id', async () => {
    await app.run(deleteWeighIn(app.first()));

    await readWithNewIds();

    expect(app.kgs()).toEqual([]);
  });

  test('stays edited, even when its sample gets a new id', async () => {
    await app.run(editWeighIn(app.first(), aWeighIn({weightKg: 74})));

    await readWithNewIds();

    expect(app.kgs()).toEqual([74]);
  });

  test('takes up its sample’s new id', async () => {
    await readWithNewIds();

    expect(app.state().weighIns).toMatchObject([
      {healthSampleId: 'on-a-new-phone'},
    ]);
  });

  test('is deleted only in the app', async () => {
    await app.run(deleteWeighIn(app.first()));

    expect(kgsInHealth(app.phone)).toEqual([75]);
  });

  test('stays when its sample is only missing from a full read', async () => {
    health.state.samples = [];

    await app.run(syncAllHealth());

    expect(app.kgs()).toEqual([75]);
  });

  test('stays after Disconnect', async () => {
    await app.run(disconnectHealth());

    expect(app.kgs()).toEqual([75]);
  });
});

describe('a read that hangs', () => {
  const answerLate = () => {
    health.answerHungReads();
    return settled();
  };

  beforeEach(async () => {
    await app.sync();
    app.weigh(75);
    health.hangsReads = true;
    app.sync();
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('is given up after ten seconds', () => {
    expect(app.state().healthStatus).toMatchObject({
      isReading: false,
      lastRead: 'unanswered',
    });
  });

  test('is still used if it answers late', async () => {
    await answerLate();

    expect(app.kgs()).toEqual([75]);
  });

  test('is no longer reported once it answers', async () => {
    await answerLate();

    expect(app.state().healthStatus.lastRead).toBe('fine');
  });

  test('doesn’t hold up the next', async () => {
    health.hangsReads = false;

    await app.sync();

    expect(app.kgs()).toEqual([75]);
  });

  test('is ignored if it answers after Disconnect', async () => {
    await app.run(disconnectHealth());

    await answerLate();

    expect(app.kgs()).toEqual([]);
  });
});

test('a late answer doesn’t bring back what a later read has seen deleted', async () => {
  await app.sync();
  const id = app.weigh(75);
  const stale = await health.queryChanges(app.state().healthSync.marker);
  jest
    .spyOn(health, 'queryChanges')
    .mockReturnValueOnce(
      new Promise(answer => setTimeout(answer, 15_000, stale)),
    );
  app.sync();
  await jest.advanceTimersByTimeAsync(10_000);

  health.removeScaleReading(id);
  await app.sync();
  await jest.advanceTimersByTimeAsync(5000);

  expect(app.kgs()).toEqual([]);
});
