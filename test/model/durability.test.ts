import fc from 'fast-check';
import {DAY_MS, dayAt} from '../../src/rules/time/days';
import {todayChanged} from '../../src/store/slices/session';
import {aPhone, openStore, settled} from '../support/phone';
import {USER_ACTIONS} from './actions';
import {PLAN_ACTIONS, planValue} from './planActions';

/** The same names as `world.expected`, from the app's own records. */
const valuesIn = ({weighIns, goals, keptWeights, measurements}) => ({
  weighIns: weighIns.map(({weightKg}) => weightKg),
  goals: goals.map(planValue),
  keptWeights: keptWeights.map(({id}) => id),
  measurements: measurements.map(({id}) => id),
});

const sorted = values =>
  Object.entries(values).map(([name, list]) => [name, [...list].sort()]);

const restartAndCheck = async world => {
  world.phone.disk.changesUntilKill = 0;
  await settled();
  world.phone.disk.changesUntilKill = Infinity;
  world.store = await openStore(world.phone);
  world.undo = null;

  expect(sorted(valuesIn(world.store.getState()))).toEqual(
    sorted(world.expected),
  );
};

const MISHAPS = {
  killSoon: ({phone}, pick) => {
    phone.disk.changesUntilKill = pick % 8;
  },
  fillOrFreeDisk: ({phone}, pick) => {
    phone.disk.isFull = pick % 3 === 0;
  },
  changeClock: ({phone: {clock}, store}, pick) => {
    clock.advance((pick - 20) * DAY_MS);
    store.dispatch(todayChanged(dayAt(clock.now(), clock.zone)));
  },
  restart: restartAndCheck,
};

const STEPS = {...USER_ACTIONS, ...PLAN_ACTIONS, ...MISHAPS};

const aWorld = async () => {
  const phone = aPhone();
  const store = await openStore(phone);
  return {
    phone,
    store,
    lastKg: 80,
    undo: null,
    expected: valuesIn(store.getState()),
  };
};

test('after every restart, nothing acknowledged is lost or doubled', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(60));

  return fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 60, size: 'max'}),
      async steps => {
        const world = await aWorld();
        for (const [name, pick] of steps) {
          await STEPS[name](world, pick);
          if (world.phone.disk.wasKilled) {
            await restartAndCheck(world);
          }
        }
        await restartAndCheck(world);
      },
    ),
    {seed: 13, numRuns: 150},
  );
});
