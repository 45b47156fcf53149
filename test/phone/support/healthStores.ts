import {FakeHealthStore} from '../../../dev/fakes/FakeHealthStore';
import {healthStore as healthConnect} from '../../../src/phone/health/healthStore.android';
import {healthStore as healthKit} from '../../../src/phone/health/healthStore.ios';
import {connectHealth} from '../../../src/tasks/health/connection';
import {aMoment} from '../../support/builders';
import {kgsOf, openApp} from '../../support/health';
import {aPhone} from '../../support/phone';
import {resetHealthConnect} from './healthConnectMock';
import {resetHealthKit} from './healthKitMock';

jest.mock('react-native-localize', () => ({getTimeZone: () => 'UTC'}));
jest.mock(
  'react-native-health-connect',
  () => require('./healthConnectMock').library,
);
jest.mock(
  '@kingstinct/react-native-healthkit',
  () => require('./healthKitMock').library,
);

const aFakeStore = () => {
  const health = new FakeHealthStore();
  return {
    health,
    add: (kg, takenAt) => health.addScaleReading(kg, takenAt),
    remove: id => health.removeScaleReading(id),
    correct: (id, kg) => health.correctScaleReading(id, kg),
    expire: () => health.expireMarkers(),
    set: faults => Object.assign(health.state, faults),
    kgs: () => kgsOf(health.state.samples),
    samplesRead: () => health.samplesRead,
  };
};

const STORES = {
  'the fake': aFakeStore,
  HealthKit: () => ({health: healthKit, ...resetHealthKit()}),
  'Health Connect': () => ({health: healthConnect, ...resetHealthConnect()}),
};

export const STORE_NAMES = Object.keys(STORES);

/**
 * Connects the app to an empty store. The controls act as a scale's app would
 * (`weigh`, `correct`, `remove`), let a month pass (`expire`), `set` faults and
 * refusals, and tell what the store holds (`kgs`) and has sent (`samplesRead`).
 */
export const connectTo = async (name, faults = {}) => {
  const {health, add, ...controls} = STORES[name]();
  const app = await openApp({...aPhone(), health});
  controls.set(faults);
  await app.run(connectHealth());
  const weigh = (kg, day = 0, hour = 7) => add(kg, aMoment(day, hour).takenAt);
  return {app, store: {...controls, weigh}};
};
