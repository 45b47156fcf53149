import fc from 'fast-check';
import {answerIsThisYou} from '../../src/tasks/health/answers';
import {
  connectHealth,
  disconnectHealth,
} from '../../src/tasks/health/connection';
import {deleteWeighIn} from '../../src/tasks/weighIns';
import {kgsOf, openApp} from '../support/health';

jest.useFakeTimers();

const oneOf = (rows, pick) => rows[pick % rows.length];

/** Every weight is used once. One in four is a stranger's. */
const nextKg = (world, pick) => (pick % 4 === 0 ? 55 : 85) + ++world.count / 8;

const STEPS = {
  weigh: (world, pick) => {
    const kg = nextKg(world, pick);
    world.app.weigh(kg, -1 - pick, world.count / 4);
  },
  correctInStore: (world, pick) => {
    const {health} = world.app.phone;
    const sample = oneOf(health.state.samples, pick);
    if (sample && !world.deletedAt.has(sample.takenAt)) {
      health.correctScaleReading(sample.id, nextKg(world, pick));
    }
  },
  deleteHere: async ({app, deletedAt}, pick) => {
    const weighIn = oneOf(app.state().weighIns, pick);
    const isCurrent = kgsOf(app.phone.health.state.samples).includes(
      weighIn?.weightKg,
    );
    if (isCurrent && (await app.run(deleteWeighIn(weighIn))).isSaved) {
      deletedAt.add(weighIn.takenAt);
    }
  },
  answer: ({app}, pick) => {
    const {weighIns, heldWeighIns} = app.state();
    const weighIn = oneOf([...heldWeighIns, ...weighIns], pick);
    return weighIn && app.run(answerIsThisYou({weighIn, isMe: pick % 2 === 0}));
  },
  sync: ({app}) => app.sync(),
  connectOrNot: ({app}, pick) =>
    app.run(pick % 3 ? connectHealth() : disconnectHealth()),
  expire: ({app}) => app.phone.health.expireMarkers(),
  failReads: ({app}, pick) => {
    app.phone.health.state.failsReads = pick % 3 === 0;
  },
  fillOrFreeDisk: ({app}, pick) => {
    app.phone.disk.isFull = pick % 3 === 0;
  },
  killMidSync: async ({app}, pick) => {
    app.phone.disk.changesUntilKill = pick % 6;
    await app.sync();
    app.phone.disk.changesUntilKill = Infinity;
    await app.relaunch();
  },
};

test('whatever interrupts it, the app ends with each reading once, as the store last had it', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(60));

  return fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 60, size: 'max'}),
      async steps => {
        const app = await openApp();
        const world = {app, count: 0, deletedAt: new Set()};
        for (const [name, pick] of steps) {
          await STEPS[name](world, pick);
        }
        app.phone.health.state.failsReads = false;
        app.phone.disk.isFull = false;
        await (app.state().settings.healthRead
          ? app.relaunch()
          : app.run(connectHealth()));

        const expected = app.phone.health.state.samples.filter(
          ({takenAt}) => !world.deletedAt.has(takenAt),
        );
        expect([...app.kgs(), ...app.heldKgs()].sort()).toEqual(
          kgsOf(expected).sort(),
        );
      },
    ),
    {seed: 16, numRuns: 200},
  );
});
