// The library over a HealthKit of one app's weights and a scale's. As there,
// samples never change, a refused read shows only our own, and errors are text.

const OUR_APP = 'app.weighstone';
const SYNC_ID = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION = 'HKMetadataKeySyncVersion';

let kit;

const kitError = code =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "Words"`);
const appOf = sample => sample.sourceRevision.source.bundleIdentifier;

const add = (bundleIdentifier, quantity, startDate, metadata = {}) => {
  const row = ++kit.lastRow;
  const sample = {
    uuid: `uuid-${row}`,
    quantity,
    startDate,
    metadata,
    sourceRevision: {source: {bundleIdentifier}},
    row,
  };
  kit.samples.push(sample);
  return sample;
};

const remove = sample => {
  kit.samples = kit.samples.filter(other => other !== sample);
  kit.deleted.push({...sample, row: ++kit.lastRow});
};

const ownSample = syncId =>
  kit.samples.find(
    sample => appOf(sample) === OUR_APP && sample.metadata[SYNC_ID] === syncId,
  );

const isVisible = sample => !kit.refusesRead || appOf(sample) === OUR_APP;

const matches = (sample, {date, sources, NOT} = {}) =>
  (!date || sample.startDate >= date.startDate) &&
  (!sources ||
    sources.some(source => source.bundleIdentifier === appOf(sample))) &&
  (!NOT || !NOT.every(filter => matches(sample, filter)));

const query = ({filter, limit}, afterRow = 0) => {
  if (kit.failsReads) {
    throw kitError(1);
  }
  const samples = kit.samples
    .filter(
      sample =>
        sample.row > afterRow && isVisible(sample) && matches(sample, filter),
    )
    .slice(0, limit > 0 ? limit : Infinity);
  kit.samplesRead += samples.length;
  return samples;
};

const checkWrite = () => {
  if (!kit.askedToWrite || kit.refusesWrite || kit.failsWrites) {
    throw kitError(4);
  }
};

export const library = {
  AuthorizationRequestStatus: {unknown: 0, shouldRequest: 1, unnecessary: 2},
  AuthorizationStatus: {
    notDetermined: 0,
    sharingDenied: 1,
    sharingAuthorized: 2,
  },
  isHealthDataAvailable: () => true,
  currentAppSource: () => ({bundleIdentifier: OUR_APP}),
  requestAuthorization: async ({toRead, toShare}) => {
    kit.askedToRead ||= toRead.length > 0;
    kit.askedToWrite ||= toShare.length > 0;
  },
  getRequestStatusForAuthorization: async () => (kit.askedToRead ? 2 : 1),
  authorizationStatusFor: () => (kit.askedToWrite && !kit.refusesWrite ? 2 : 1),
  queryQuantitySamples: async (_, options) => query(options),
  queryQuantitySamplesWithAnchor: async (_, options) => {
    const afterRow = Number(options.anchor || 0);
    return {
      samples: query(options, afterRow),
      deletedSamples: kit.deleted
        .filter(sample => sample.row > afterRow && isVisible(sample))
        .map(({uuid, metadata}) => ({uuid, metadata})),
      newAnchor: String(kit.lastRow),
    };
  },
  saveQuantitySample: async (_type, _unit, kg, start, _end, metadata) => {
    checkWrite();
    const old = ownSample(metadata[SYNC_ID]);
    if (old?.metadata[SYNC_VERSION] >= metadata[SYNC_VERSION]) {
      return old;
    }
    if (old) {
      remove(old);
    }
    return add(OUR_APP, kg, start, metadata);
  },
  deleteObjects: async (_, {metadata}) => {
    checkWrite();
    if (!ownSample(metadata.value)) {
      throw kitError(11);
    }
    remove(ownSample(metadata.value));
  },
};

/** Empties HealthKit, and gives the controls that `healthStores.ts` describes. */
export const resetHealthKit = () => {
  kit = {samples: [], deleted: [], lastRow: 0, samplesRead: 0};
  const find = id => kit.samples.find(({uuid}) => uuid === id);
  return {
    add: (kg, takenAt) => add('com.scale', kg, new Date(takenAt)).uuid,
    remove: id => remove(find(id)),
    correct: (id, kg) => {
      const old = find(id);
      remove(old);
      add('com.scale', kg, old.startDate);
    },
    // An anchor lasts, but HealthKit forgets deletions after a while.
    expire: () => {
      kit.deleted = [];
    },
    set: faults => Object.assign(kit, faults),
    kgs: () => kit.samples.map(({quantity}) => quantity),
    samplesRead: () => kit.samplesRead,
  };
};
