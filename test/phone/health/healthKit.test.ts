import * as kit from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import {healthStore} from '../../../src/phone/health/healthStore.ios';
import {aMoment} from '../../support/builders';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: {unknown: 0, shouldRequest: 1, unnecessary: 2},
  AuthorizationStatus: {
    notDetermined: 0,
    sharingDenied: 1,
    sharingAuthorized: 2,
  },
  authorizationStatusFor: jest.fn(),
  currentAppSource: jest.fn(),
  deleteObjects: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
  subscribeToChanges: jest.fn(),
}));

const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const AT = aMoment();
const DATE = new Date(AT.takenAt);
const callsAtImport = Object.values(kit).flatMap(
  call => call.mock?.calls ?? [],
);

const setStatus = (read, write) => {
  kit.getRequestStatusForAuthorization.mockResolvedValue(
    kit.AuthorizationRequestStatus[read],
  );
  kit.authorizationStatusFor.mockReturnValue(kit.AuthorizationStatus[write]);
};

const readSample = async ({app = 'com.scale', metadata = {}} = {}) => {
  kit.queryQuantitySamples.mockResolvedValue([
    {
      uuid: 'A',
      quantity: 75.25,
      startDate: DATE,
      metadata,
      sourceRevision: {source: {bundleIdentifier: app}},
    },
  ]);
  return (await healthStore.querySamples(0))[0];
};

const kitError = code =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "Words"`);

beforeEach(() => {
  jest.resetAllMocks();
  kit.isHealthDataAvailable.mockReturnValue(true);
  kit.currentAppSource.mockReturnValue({bundleIdentifier: 'app.weighstone'});
  kit.queryQuantitySamples.mockResolvedValue([]);
  kit.saveQuantitySample.mockResolvedValue({uuid: 'NEW'});
  setStatus('unnecessary', 'sharingAuthorized');
});

test('importing the adapter asks HealthKit nothing', () => {
  expect(callsAtImport).toEqual([]);
});

test.each([
  ['shouldRequest', 'notDetermined', 'denied'],
  ['shouldRequest', 'sharingAuthorized', 'write'],
  ['unnecessary', 'sharingDenied', 'read'],
  ['unnecessary', 'sharingAuthorized', 'read-write'],
])('%s with %s is "%s", found with no prompt', async (read, write, access) => {
  setStatus(read, write);

  expect(await healthStore.access()).toBe(access);
  expect(kit.requestAuthorization).not.toHaveBeenCalled();
});

test('an iPad with no HealthKit is missing it, and is not asked', async () => {
  kit.isHealthDataAvailable.mockReturnValue(false);

  expect(await healthStore.connect(true, true)).toBe('missing');
  expect(kit.requestAuthorization).not.toHaveBeenCalled();
});

test.each([
  [true, false, {toRead: [WEIGHT], toShare: []}],
  [false, true, {toRead: [], toShare: [WEIGHT]}],
])('connect(%s, %s) asks for no more than that', async (read, write, asked) => {
  await healthStore.connect(read, write);

  expect(kit.requestAuthorization).toHaveBeenCalledWith(asked);
});

test('a read before any request never reaches HealthKit', async () => {
  setStatus('shouldRequest', 'notDetermined');

  await expect(healthStore.querySamples(0)).rejects.toThrow('not been asked');
  expect(kit.queryQuantitySamples).not.toHaveBeenCalled();
});

test.each([
  [0, {date: {startDate: new Date(0)}}],
  [AT.takenAt, {date: {startDate: DATE}}],
])('a read since %s is in kilograms, with no limit', async (since, filter) => {
  await healthStore.querySamples(since);

  expect(kit.queryQuantitySamples).toHaveBeenCalledWith(WEIGHT, {
    unit: 'kg',
    limit: 0,
    ascending: true,
    filter,
  });
});

test("a scale's sample keeps its id, weight and instant", async () => {
  expect(await readSample()).toEqual({
    id: 'A',
    weightKg: 75.25,
    takenAt: AT.takenAt,
    utcOffsetMinutes: null,
    isOurs: false,
  });
});

test('a sample that names its time zone gets that offset', async () => {
  const sample = await readSample({metadata: {HKTimeZone: 'Asia/Tokyo'}});

  expect(sample.utcOffsetMinutes).toBe(540);
});

test('a sample from this app is ours', async () => {
  expect((await readSample({app: 'app.weighstone'})).isOurs).toBe(true);
});

test("a locked phone's refusal to read is a failure and not a denial", async () => {
  kit.queryQuantitySamples.mockRejectedValue(kitError(6));

  await expect(healthStore.querySamples(0)).rejects.toThrow('Code=6');
  expect(await healthStore.access()).toBe('read-write');
});

test('a read just after unlocking is tried again', async () => {
  kit.queryQuantitySamples.mockRejectedValueOnce(kitError(6));

  expect((await readSample()).weightKg).toBe(75.25);
});

const aFeed = deletedSamples => ({
  samples: [],
  deletedSamples,
  newAnchor: 'new',
});

test('the feed is tried again just after unlocking too', async () => {
  kit.queryQuantitySamplesWithAnchor
    .mockRejectedValueOnce(kitError(6))
    .mockResolvedValue(aFeed([{uuid: 'A'}]));

  expect((await healthStore.queryChanges('old')).deletedIds).toEqual(['A']);
});

test.each([
  ['nothing', 'old', []],
  [
    'a deletion that may be ours',
    'old',
    [{uuid: 'A', metadata: {HKMetadataKeySyncIdentifier: 'w1'}}],
  ],
  ['another app’s deletion', 'new', [{uuid: 'A', metadata: {}}]],
])('a feed with %s gives the %s anchor', async (_, marker, deleted) => {
  kit.queryQuantitySamplesWithAnchor.mockResolvedValue(aFeed(deleted));

  expect(await healthStore.queryChanges('old')).toMatchObject({marker});
});

test("a write is in kilograms, under the weigh-in's id", async () => {
  expect(await healthStore.writeWeight(74.5, AT, 'w1')).toBe('NEW');
  expect(kit.saveQuantitySample).toHaveBeenCalledWith(
    WEIGHT,
    'kg',
    74.5,
    DATE,
    DATE,
    {
      HKMetadataKeySyncIdentifier: 'w1',
      HKMetadataKeySyncVersion: expect.any(Number),
      HKWasUserEntered: true,
    },
  );
});

test('an edit has a higher version, so it replaces the sample', async () => {
  await healthStore.writeWeight(74.5, AT, 'w1');
  await healthStore.writeWeight(75.4, AT, 'w1');

  const [first, second] = kit.saveQuantitySample.mock.calls.map(
    call => call[5].HKMetadataKeySyncVersion,
  );
  expect(second).toBeGreaterThan(first);
});

test('a write that saves nothing rejects', async () => {
  kit.saveQuantitySample.mockResolvedValue(undefined);

  await expect(healthStore.writeWeight(74.5, AT, 'w1')).rejects.toThrow(
    'did not save',
  );
});

test("a delete matches that weigh-in's sample alone", async () => {
  await healthStore.deleteSample('w1');

  expect(kit.deleteObjects).toHaveBeenCalledWith(WEIGHT, {
    metadata: {withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'w1'},
  });
});

test('having no sample to delete is no failure', async () => {
  kit.deleteObjects.mockRejectedValue(kitError(11));

  await expect(healthStore.deleteSample('w1')).resolves.toBeUndefined();
});

test('a refused delete rejects', async () => {
  kit.deleteObjects.mockRejectedValue(kitError(4));

  await expect(healthStore.deleteSample('w1')).rejects.toThrow('Code=4');
});

test("the observer's changes are hints, and its errors are not", () => {
  const listener = jest.fn();
  healthStore.onNewSample(listener);
  const [, observer] = kit.subscribeToChanges.mock.lastCall;

  observer({});
  observer({errorMessage: 'Locked'});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stopping the hints removes the observer', () => {
  const remove = jest.fn();
  kit.subscribeToChanges.mockReturnValue({remove});

  healthStore.onNewSample(jest.fn())();

  expect(remove).toHaveBeenCalled();
});

test('access is mended in the Health app', () => {
  Linking.openURL.mockResolvedValue();

  healthStore.openSettings('denied');

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
