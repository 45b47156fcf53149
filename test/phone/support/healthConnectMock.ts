// The library over a Health Connect of one app's weights and a scale's. As there,
// a correction keeps its id, a new token starts from now, and a refusal is an error.

const OUR_APP = 'app.weighstone';

/** Small, so that most tests turn a page. */
const PAGE_SIZE = 2;

let hub;

const failure = code => Object.assign(new Error(code), {code});

const isGranted = accessType =>
  hub.asked.has(accessType) &&
  !(accessType === 'read' ? hub.refusesRead : hub.refusesWrite);

const check = accessType => {
  if (!hub.isInitialized) {
    throw failure('CLIENT_NOT_INITIALIZED');
  }
  if (!isGranted(accessType)) {
    throw failure('PERMISSION_ERROR');
  }
  if (accessType === 'read' ? hub.failsReads : hub.failsWrites) {
    throw failure('UNDERLYING_ERROR');
  }
};

const upsert = (inKilograms, time, metadata) => {
  const id = metadata.id ?? `record-${hub.log.length}`;
  const record = {
    time,
    zoneOffset: null,
    weight: {inKilograms},
    metadata: {...metadata, id},
  };
  hub.records.set(id, record);
  hub.log.push({record: {...record, recordType: 'Weight'}});
  return id;
};

const remove = recordId => {
  hub.records.delete(recordId);
  hub.log.push({recordId});
};

const ownId = clientRecordId => `${OUR_APP}/${clientRecordId}`;

export const library = {
  SdkAvailabilityStatus: {SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3},
  RecordingMethod: {RECORDING_METHOD_MANUAL_ENTRY: 3},
  getSdkStatus: async () => 3,
  initialize: async () => (hub.isInitialized = true),
  requestPermission: async wanted =>
    wanted.forEach(({accessType}) => hub.asked.add(accessType)),
  getGrantedPermissions: async () =>
    ['read', 'write']
      .filter(isGranted)
      .map(accessType => ({accessType, recordType: 'Weight'})),
  readRecords: async (
    _,
    {timeRangeFilter, dataOriginFilter: apps, pageToken},
  ) => {
    check('read');
    const found = [...hub.records.values()]
      .filter(({time}) => time >= timeRangeFilter.startTime)
      .filter(
        ({metadata}) => apps.length === 0 || apps.includes(metadata.dataOrigin),
      )
      .sort((a, b) => a.time.localeCompare(b.time));
    const start = Number(pageToken ?? 0);
    const end = start + PAGE_SIZE;
    const records = found.slice(start, end);
    hub.samplesRead += records.length;
    return {records, pageToken: end < found.length ? String(end) : null};
  },
  getChanges: async ({changesToken, recordTypes}) => {
    check('read');
    if (!changesToken && !recordTypes?.length) {
      throw failure('ARGUMENT_VALIDATION_ERROR');
    }
    const [era, start] = changesToken?.split(':').map(Number) ?? [
      hub.era,
      hub.log.length,
    ];
    const changesTokenExpired = era < hub.era;
    const page = changesTokenExpired
      ? []
      : hub.log.slice(start, start + PAGE_SIZE);
    const upsertionChanges = page.filter(change => change.record);
    hub.samplesRead += upsertionChanges.length;
    return {
      upsertionChanges,
      deletionChanges: page.filter(change => change.recordId),
      nextChangesToken: `${era}:${start + page.length}`,
      hasMore: !changesTokenExpired && start + page.length < hub.log.length,
      changesTokenExpired,
    };
  },
  insertRecords: async ([{weight, time, metadata}]) => {
    check('write');
    const id = ownId(metadata.clientRecordId);
    const oldVersion = hub.records.get(id)?.metadata.clientRecordVersion ?? -1;
    if (metadata.clientRecordVersion > oldVersion) {
      upsert(weight.value, time, {...metadata, id, dataOrigin: OUR_APP});
    }
    return [id];
  },
  deleteRecordsByUuids: async (_type, _ids, [clientRecordId]) => {
    check('write');
    if (!hub.records.has(ownId(clientRecordId))) {
      throw failure('UNDERLYING_ERROR');
    }
    remove(ownId(clientRecordId));
  },
};

/** Empties Health Connect, and gives the controls that `healthStores.ts` describes. */
export const resetHealthConnect = () => {
  hub = {records: new Map(), log: [], asked: new Set(), era: 0, samplesRead: 0};
  return {
    add: (kg, takenAt) =>
      upsert(kg, new Date(takenAt).toISOString(), {
        dataOrigin: 'com.scale',
        clientRecordId: null,
      }),
    remove,
    correct: (id, kg) => {
      const {time, metadata} = hub.records.get(id);
      upsert(kg, time, metadata);
    },
    expire: () => {
      hub.era += 1;
    },
    set: faults => Object.assign(hub, faults),
    kgs: () => [...hub.records.values()].map(({weight}) => weight.inKilograms),
    samplesRead: () => hub.samplesRead,
  };
};
