import {syncHealth} from '../../src/tasks/health/sync';
import {logWeighIn} from '../../src/tasks/weighIns';
import {aMoment, aWeighIn} from './builders';
import {aPhone, openStore, settled} from './phone';

/** A phone on which the user has already tapped Connect and allowed everything. */
export const aConnectedPhone = ({settings = {}, ...records} = {}) => {
  const phone = aPhone({
    ...records,
    settings: {
      healthConnected: true,
      healthRead: true,
      healthWrite: true,
      ...settings,
    },
  });
  Object.assign(phone.health.state, {askedToRead: true, askedToWrite: true});
  return phone;
};

export const kgsOf = rows => rows.map(({weightKg}) => weightKg);

export const kgsInHealth = phone => kgsOf(phone.health.state.samples);

/** The app's store on a phone, with no screens, and shorthands for what tests of sync do. */
export const openApp = async (phone = aConnectedPhone()) => {
  let store = await openStore(phone);
  const state = () => store.getState();
  const run = async task => {
    const result = store.dispatch(task);
    await settled();
    return result;
  };
  return {
    phone,
    state,
    run,
    kgs: () => kgsOf(state().weighIns),
    heldKgs: () => kgsOf(state().heldWeighIns),
    first: () => state().weighIns[0],
    log: (weightKg, fields) => run(logWeighIn(aWeighIn({weightKg, ...fields}))),
    /** Puts a scale's reading in the fake store, and gives its id. */
    weigh: (kg, day = 0, hour = 7) =>
      phone.health.addScaleReading(kg, aMoment(day, hour).takenAt),
    sync: () => run(syncHealth()),
    relaunch: async () => {
      store = await openStore(phone);
      await run(syncHealth());
    },
  };
};
