import {disconnectHealth} from '../../../src/tasks/health/connection';
import {readFromHealth} from '../../../src/tasks/health/reading';
import {watchHealth} from '../../../src/tasks/health/sync';
import {
  deleteWeighIn,
  editWeighIn,
  logWeighIn,
} from '../../../src/tasks/weighIns';
import {importWeighIns} from '../../../src/tasks/weightFiles';
import {aMoment, aWeighIn} from '../../support/builders';
import {aConnectedPhone, kgsInHealth} from '../../support/health';
import {openStore, settled} from '../../support/phone';

let phone;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = aConnectedPhone();
  store = await openStore(phone);
});

const weigh = (kg, day = 0) =>
  phone.health.addScaleReading(kg, aMoment(day).takenAt);
const read = (depth = 'everything') => store.dispatch(readFromHealth(depth));
const weighIns = () => store.getState().weighIns;
const kgsInApp = () => weighIns().map(({weightKg}) => weightKg);

test('a hint from the store brings its new sample in', async () => {
  store.dispatch(watchHealth());
  await settled();

  weigh(75);
  phone.health.hint();
  await settled();

  expect(kgsInApp()).toEqual([75]);
});

test('a recent read finds a sample that the scale uploaded weeks late', async () => {
  await read();

  weigh(75, -29);
  await read('recent');

  expect(kgsInApp()).toEqual([75]);
});

test('a first read that fails is tried again for the old samples', async () => {
  weigh(90, -900);
  jest.spyOn(phone.health, 'querySamples').mockRejectedValueOnce(new Error());

  await read();

  expect(kgsInApp()).toEqual([90]);
});

const addSample = fields => {
  weigh(75);
  Object.assign(phone.health.state.samples.at(-1), fields);
};

test('a sample that the app wrote is skipped', async () => {
  addSample({isOurs: true});

  await read();

  expect(kgsInApp()).toEqual([]);
});

test('a sample dated in the future is not taken in', async () => {
  weigh(75, 1);

  await read();

  expect(kgsInApp()).toEqual([]);
});

test('a sample keeps the offset of the place where it was taken', async () => {
  addSample({utcOffsetMinutes: 540});

  await read();

  expect(weighIns()[0].utcOffsetMinutes).toBe(540);
});

test('weights outside 20 to 400 kg are skipped', async () => {
  weigh(4.5);
  weigh(750);

  await read();

  expect(kgsInApp()).toEqual([]);
});

test('a reading that two apps both stored comes in once', async () => {
  weigh(75);
  weigh(75.0000001);

  await read();

  expect(kgsInApp()).toEqual([75]);
});

test('the app’s own sample never comes back as a weigh-in', async () => {
  const {undo} = store.dispatch(logWeighIn(aWeighIn()));
  await settled();
  phone.health.state.failsWrites = true;
  store.dispatch(undo);

  await read();

  expect(kgsInApp()).toEqual([]);
});

test('another app’s copy of a deleted weigh-in doesn’t bring it back', async () => {
  const {undo} = store.dispatch(logWeighIn(aWeighIn({weightKg: 68})));
  await settled();
  weigh(68);
  store.dispatch(undo);

  await read();

  expect(kgsInApp()).toEqual([]);
});

test.each([
  ['to the minute', 7],
  ['with only its date', 0],
])(
  'a sample that was imported from a file %s isn’t doubled',
  async (_, hour) => {
    store.dispatch(importWeighIns([aWeighIn({hour, weightKg: 75})]));
    phone.health.addScaleReading(75.03, aMoment().takenAt + 21_000);

    await read();

    expect(kgsInApp()).toEqual([75]);
  },
);

describe('a weigh-in from Health', () => {
  beforeEach(() => {
    weigh(75);
    return read();
  });

  test('stays deleted, even when its sample gets a new id', async () => {
    store.dispatch(deleteWeighIn(weighIns()[0]));
    phone.health.state.samples[0].id = 'on-a-new-phone';

    await read();

    expect(kgsInApp()).toEqual([]);
  });

  test('is deleted only in the app', async () => {
    store.dispatch(deleteWeighIn(weighIns()[0]));
    await settled();

    expect(kgsInHealth(phone)).toEqual([75]);
  });

  test('stays edited, even when its sample gets a new id', async () => {
    store.dispatch(editWeighIn(weighIns()[0], aWeighIn({weightKg: 74})));
    phone.health.state.samples[0].id = 'on-a-new-phone';

    await read();

    expect(kgsInApp()).toEqual([74]);
  });

  test('stays when its sample is missing from a read', async () => {
    phone.health.state.samples = [];

    await read();

    expect(kgsInApp()).toEqual([75]);
  });

  test('stays after Disconnect', () => {
    store.dispatch(disconnectHealth());

    expect(kgsInApp()).toEqual([75]);
  });
});

describe('a first sync', () => {
  beforeEach(() => {
    weigh(90, -400);
    weigh(75);
  });

  test('brings old and recent samples in at once', async () => {
    const counts = new Set();
    store.subscribe(() => counts.add(weighIns().length));

    await read();

    expect([...counts]).toEqual([0, 2]);
  });

  test('brings recent samples in even if the whole history never comes', async () => {
    const query = phone.health.querySamples.bind(phone.health);
    phone.health.querySamples = since =>
      since === null ? new Promise(() => {}) : query(since);

    read();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(kgsInApp()).toEqual([75]);
  });
});

describe('a read that hangs', () => {
  beforeEach(async () => {
    await read();
    weigh(75);
    phone.health.hangsReads = true;
    read('recent');
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('is given up after ten seconds', () => {
    expect(store.getState().healthStatus).toMatchObject({
      isReading: false,
      lastRead: 'unanswered',
    });
  });

  test('is still used if it answers late', async () => {
    phone.health.answerHungReads();
    await settled();

    expect(kgsInApp()).toEqual([75]);
  });

  test('is no longer reported once it answers', async () => {
    phone.health.answerHungReads();
    await settled();

    expect(store.getState().healthStatus.lastRead).toBe('fine');
  });

  test('is ignored if it answers after Disconnect', async () => {
    store.dispatch(disconnectHealth());

    phone.health.answerHungReads();
    await settled();

    expect(kgsInApp()).toEqual([]);
  });
});
