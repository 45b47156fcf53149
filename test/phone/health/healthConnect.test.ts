import {readFileSync} from 'fs';
import {Linking} from 'react-native';
import * as sdk from 'react-native-health-connect';
import {healthStore} from '../../../src/phone/health/healthStore.android';
import {aMoment} from '../../support/builders';
import {controlAppState} from '../support/appState';

jest.mock('react-native-localize', () => ({getTimeZone: () => 'UTC'}));
jest.mock('react-native-health-connect');

const READ = {accessType: 'read', recordType: 'Weight'};
const WRITE = {accessType: 'write', recordType: 'Weight'};
const HISTORY = {accessType: 'read', recordType: 'ReadHealthDataHistory'};
const AT = aMoment();
const TIME = '2027-01-04T07:00:00.000Z';
const callsAtImport = Object.values(sdk).flatMap(
  call => call.mock?.calls ?? [],
);

const aRecord = (metadata = {}, zoneOffset = null) => ({
  time: TIME,
  zoneOffset,
  weight: {inKilograms: 75.25, inGrams: 75_250},
  metadata: {id: 'A', dataOrigin: 'com.scale', ...metadata},
});

const readSample = async record => {
  sdk.readRecords.mockResolvedValue({records: [record]});
  return (await healthStore.querySamples(0))[0];
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({now: AT.takenAt});
  sdk.getSdkStatus.mockResolvedValue(sdk.SdkAvailabilityStatus.SDK_AVAILABLE);
  sdk.getGrantedPermissions.mockResolvedValue([READ, WRITE]);
  sdk.readRecords.mockResolvedValue({records: []});
  sdk.insertRecords.mockResolvedValue(['NEW']);
});
afterEach(() => jest.useRealTimers());

test('importing the adapter asks Health Connect nothing', () => {
  expect(callsAtImport).toEqual([]);
});

test.each([
  ['denied', []],
  ['read', [READ]],
  ['write', [WRITE, HISTORY]],
  ['read-write', [READ, WRITE]],
])('access of "%s" is found with no prompt', async (access, granted) => {
  sdk.getGrantedPermissions.mockResolvedValue(granted);

  expect(await healthStore.access()).toBe(access);
  expect(sdk.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['SDK_UNAVAILABLE', 'missing'],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'needs-update'],
])('%s is "%s", and the store is not started', async (status, access) => {
  sdk.getSdkStatus.mockResolvedValue(sdk.SdkAvailabilityStatus[status]);

  expect(await healthStore.connect(true, true)).toBe(access);
  expect(sdk.initialize).not.toHaveBeenCalled();
});

test.each([
  [true, false, [[READ, HISTORY]]],
  [false, true, [[WRITE]]],
  [false, false, []],
])(
  'connect(%s, %s) asks for no more than that',
  async (read, write, requests) => {
    await healthStore.connect(read, write);

    expect(sdk.requestPermission.mock.calls.flat()).toEqual(requests);
  },
);

test('connecting to write still reports an earlier grant to read', async () => {
  sdk.requestPermission.mockResolvedValue([WRITE]);

  expect(await healthStore.connect(false, true)).toBe('read-write');
});

test.each([
  ['access', []],
  ['querySamples', [0]],
  ['queryChanges', [null]],
  ['writeWeight', [74.5, AT, 'w1']],
  ['deleteSample', ['w1']],
])('%s starts the client, and rejects if it cannot', async (call, args) => {
  sdk.initialize.mockRejectedValue(new Error('Service not available'));

  await expect(healthStore[call](...args)).rejects.toThrow('not available');
});

test.each([
  [0, '1970-01-01T00:00:00.000Z'],
  [AT.takenAt, TIME],
])('a read since %s starts at %s', async (since, startTime) => {
  await healthStore.querySamples(since);

  expect(sdk.readRecords).toHaveBeenCalledWith('Weight', {
    timeRangeFilter: {operator: 'after', startTime},
    dataOriginFilter: [],
  });
});

test.each([undefined, null, ''])(
  'pages are read until the token is %j',
  async lastToken => {
    const pages = {
      first: {records: [aRecord({id: 'A'})], pageToken: 'second'},
      second: {records: [aRecord({id: 'B'})], pageToken: lastToken},
    };
    sdk.readRecords.mockImplementation(
      async (_, {pageToken = 'first'}) => pages[pageToken],
    );

    const samples = await healthStore.querySamples(0);

    expect(samples.map(sample => sample.id)).toEqual(['A', 'B']);
  },
);

test('a page that fails rejects the whole read', async () => {
  sdk.readRecords
    .mockResolvedValueOnce({records: [aRecord()], pageToken: 'second'})
    .mockRejectedValueOnce(new Error('Rate limited'));

  await expect(healthStore.querySamples(0)).rejects.toThrow('Rate limited');
});

test("a scale's record keeps its id, kilograms and instant", async () => {
  expect(await readSample(aRecord())).toEqual({
    id: 'A',
    weightKg: 75.25,
    takenAt: AT.takenAt,
    utcOffsetMinutes: null,
    isOurs: false,
  });
});

test.each([
  [-18_000, -300],
  [0, 0],
])('an offset of %i seconds is %i minutes', async (totalSeconds, minutes) => {
  const sample = await readSample(aRecord({}, {totalSeconds}));

  expect(sample.utcOffsetMinutes).toBe(minutes);
});

test("a record with the Android project's application id is ours", async () => {
  const gradle = readFileSync(
    `${__dirname}/../../../android/app/build.gradle`,
    'utf8',
  );
  const [, dataOrigin] = gradle.match(/applicationId "(.+)"/);

  expect((await readSample(aRecord({dataOrigin}))).isOurs).toBe(true);
});

test("a write is in kilograms, under the weigh-in's id", async () => {
  expect(await healthStore.writeWeight(74.5, AT, 'w1')).toBe('NEW');
  expect(sdk.insertRecords.mock.lastCall[0]).toMatchObject([
    {
      recordType: 'Weight',
      weight: {value: 74.5, unit: 'kilograms'},
      time: TIME,
      metadata: {clientRecordId: 'w1'},
    },
  ]);
});

test('an edit has a higher version, so it replaces the record', async () => {
  await healthStore.writeWeight(80, AT, 'w1');
  await healthStore.writeWeight(81, AT, 'w1');

  const [first, second] = sdk.insertRecords.mock.calls.map(
    ([[record]]) => record.metadata.clientRecordVersion,
  );
  expect(second).toBeGreaterThan(first);
});

test("a delete goes by the weigh-in's id", async () => {
  await healthStore.deleteSample('w1');

  expect(sdk.deleteRecordsByUuids).toHaveBeenCalledWith('Weight', [], ['w1']);
});

describe('a delete that Health Connect rejects', () => {
  beforeEach(() => {
    sdk.deleteRecordsByUuids.mockRejectedValue(new Error('IPC failure'));
  });

  test('is no failure if there is no such record', async () => {
    await expect(healthStore.deleteSample('w1')).resolves.toBeUndefined();
  });

  test('is a failure if the record is still there', async () => {
    sdk.readRecords.mockResolvedValue({
      records: [aRecord({clientRecordId: 'w1'})],
    });

    await expect(healthStore.deleteSample('w1')).rejects.toThrow('IPC');
  });

  test('is a failure if access has been revoked', async () => {
    sdk.readRecords.mockRejectedValue(new Error('No permission'));

    await expect(healthStore.deleteSample('w1')).rejects.toThrow('permission');
  });
});

test.each([
  ['active', 3],
  ['background', 0],
])(
  'three minutes while %s bring %i hints, and none follow a stop',
  (state, hints) => {
    controlAppState(state);
    const listener = jest.fn();

    const stop = healthStore.onNewSample(listener);
    jest.advanceTimersByTime(180_000);
    stop();
    jest.advanceTimersByTime(180_000);

    expect(listener).toHaveBeenCalledTimes(hints);
  },
);

test.each(['missing', 'needs-update'])(
  '"%s" is mended on the install page',
  access => {
    Linking.openURL.mockResolvedValue();

    healthStore.openSettings(access);

    expect(Linking.openURL.mock.lastCall[0]).toMatch(/^market:.*healthdata$/);
  },
);

test("a refusal is mended in Health Connect's settings", () => {
  healthStore.openSettings('denied');

  expect(sdk.openHealthConnectSettings).toHaveBeenCalled();
});
