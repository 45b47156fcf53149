import fc from 'fast-check';
import {syncHealth} from '../../../src/tasks/health/sync';
import {
  deleteWeighIn,
  editWeighIn,
  logWeighIn,
} from '../../../src/tasks/weighIns';
import {aMoment, aWeighIn} from '../../support/builders';
import {aConnectedPhone, kgsInHealth} from '../../support/health';
import {openStore, settled} from '../../support/phone';

jest.useFakeTimers();

/** Every weight is used once, so that it names its reading. */
const nextKg = world => (world.lastKg += 0.125);

const someWeighIn = ({store}, pick) => {
  const {weighIns} = store.getState();
  return weighIns[pick % weighIns.length];
};

/** Each does something, and notes what the app and the store should then hold. */
const STEPS = {
  log: (world, pick) => {
    const weightKg = nextKg(world);
    world.store.dispatch(logWeighIn(aWeighIn({day: -pick, weightKg})));
    world.inApp.add(weightKg);
    world.inHealth.add(weightKg);
  },
  scale: (world, pick) => {
    const weightKg = nextKg(world);
    world.phone.health.addScaleReading(weightKg, aMoment(-pick).takenAt);
    world.inApp.add(weightKg);
    world.inHealth.add(weightKg);
  },
  edit: (world, pick) => {
    const old = someWeighIn(world, pick);
    if (old) {
      const weightKg = nextKg(world);
      world.store.dispatch(editWeighIn(old, aWeighIn({day: -pick, weightKg})));
      for (const kgs of holdersOf(old, world)) {
        kgs.add(weightKg).delete(old.weightKg);
      }
    }
  },
  remove: (world, pick) => {
    const old = someWeighIn(world, pick);
    if (old) {
      world.store.dispatch(deleteWeighIn(old));
      holdersOf(old, world).forEach(kgs => kgs.delete(old.weightKg));
    }
  },
  fault: ({phone}, pick) => {
    const fault = FAULTS[pick % FAULTS.length];
    phone.health.state[fault] = !phone.health.state[fault];
  },
  foreground: ({store}) => {
    store.dispatch(syncHealth());
  },
  wait: settled,
  restart: async world => {
    // The old app's writes to Health still land, but it can record none of them.
    world.phone.disk.changesUntilKill = 0;
    await settled();
    world.phone.disk.changesUntilKill = Infinity;
    world.store = await openStore(world.phone);
    world.store.dispatch(syncHealth());
  },
};

const FAULTS = [
  'failsWrites',
  'failsAfterWriting',
  'refusesRead',
  'refusesWrite',
];

const holdersOf = (weighIn, {inApp, inHealth}) =>
  weighIn.source === 'manual' ? [inApp, inHealth] : [inApp];

const sorted = kgs => [...kgs].sort((a, b) => a - b);

test('whatever happens, nothing ends up twice, lost, or back after being deleted', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(90));

  return fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 40, size: 'max'}),
      async steps => {
        const phone = aConnectedPhone();
        const store = await openStore(phone);
        const world = {
          phone,
          store,
          lastKg: 80,
          inApp: new Set(),
          inHealth: new Set(),
        };

        for (const [name, pick] of steps) {
          await STEPS[name](world, pick);
        }
        FAULTS.forEach(fault => (phone.health.state[fault] = false));
        await STEPS.restart(world);
        await settled();

        const kgsInApp = world.store
          .getState()
          .weighIns.map(({weightKg}) => weightKg);
        expect(sorted(kgsInApp)).toEqual(sorted(world.inApp));
        expect(sorted(kgsInHealth(phone))).toEqual(sorted(world.inHealth));
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
