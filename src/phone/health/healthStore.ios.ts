import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  saveQuantitySample,
  subscribeToChanges,
  type QuantitySampleTyped,
} from '@kingstinct/react-native-healthkit';
import type {HealthStore} from '../../device/HealthStore';
import type {Unsubscribe} from '../../device/Unsubscribe';
import {accessOf} from '../../rules/health/access';
import {
  FEED_START,
  type HealthAccess,
  type HealthChanges,
  type HealthSample,
} from '../../rules/health/types';
import type {Moment} from '../../rules/time/days';
import {offsetIn} from '../namedZones';
import {openOtherApp} from '../otherApps';
import {nextSampleVersion} from './sampleVersion';

const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const NO_LIMIT = 0;

// The library's types offer shorter names for these, which HealthKit ignores.
const SYNC_ID = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION = 'HKMetadataKeySyncVersion';

/** HKErrorNoData. The library passes errors on as text alone. */
const NOTHING_MATCHED = /com\.apple\.healthkit Code=11\b/;

/** HKErrorDatabaseInaccessible. */
const STILL_LOCKED = /com\.apple\.healthkit Code=6\b/;
const REOPEN_MS = 1000;

/** HealthKit reopens a moment after the phone is unlocked. */
const retryIfLocked = async <Result>(
  query: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await query();
  } catch (error) {
    if (!STILL_LOCKED.test(String(error))) {
      throw error;
    }
    await new Promise<void>(resolve => setTimeout(resolve, REOPEN_MS));
    return query();
  }
};

/** HealthKit tells whether it has asked, and never what the answer was. */
const hasAskedToRead = async (): Promise<boolean> =>
  (await getRequestStatusForAuthorization({toRead: [WEIGHT]})) ===
  AuthorizationRequestStatus.unnecessary;

const mayWrite = (): boolean =>
  authorizationStatusFor(WEIGHT) === AuthorizationStatus.sharingAuthorized;

const access = async (): Promise<HealthAccess> =>
  isHealthDataAvailable()
    ? accessOf(await hasAskedToRead(), mayWrite())
    : 'missing';

const connect = async (
  read: boolean,
  write: boolean,
): Promise<HealthAccess> => {
  if (isHealthDataAvailable()) {
    await requestAuthorization({
      toRead: read ? [WEIGHT] : [],
      toShare: write ? [WEIGHT] : [],
    });
  }
  return access();
};

const sampleOf = (
  sample: QuantitySampleTyped<typeof WEIGHT>,
  appId: string,
): HealthSample => {
  const takenAt = sample.startDate.getTime();
  const timeZone = sample.metadata.HKTimeZone;
  const isOurs = sample.sourceRevision.source.bundleIdentifier === appId;
  return {
    id: sample.uuid,
    weightKg: sample.quantity,
    takenAt,
    utcOffsetMinutes: timeZone ? offsetIn(timeZone, takenAt) : null,
    isOurs,
    weighInId: isOurs ? sample.metadata[SYNC_ID]?.toString() : undefined,
  };
};

const runQuery = async <Result>(
  query: () => Promise<Result>,
): Promise<Result> => {
  // A query that comes before any request can crash the app.
  if (!isHealthDataAvailable() || !(await hasAskedToRead())) {
    throw new Error('Apple Health has not been asked for weights.');
  }
  return retryIfLocked(query);
};

const samplesOf = (
  samples: readonly QuantitySampleTyped<typeof WEIGHT>[],
): HealthSample[] => {
  const appId = currentAppSource().bundleIdentifier;
  return samples.map(sample => sampleOf(sample, appId));
};

const querySamples = async (since: number): Promise<HealthSample[]> =>
  samplesOf(
    await runQuery(() =>
      queryQuantitySamples(WEIGHT, {
        unit: 'kg',
        limit: NO_LIMIT,
        ascending: true,
        filter: {date: {startDate: new Date(since)}},
      }),
    ),
  );

const queryChanges = async (marker: string | null): Promise<HealthChanges> => {
  const isFull = marker === null;
  const anchor = marker ?? FEED_START;
  const found = await runQuery(() =>
    queryQuantitySamplesWithAnchor(WEIGHT, {
      unit: 'kg',
      limit: NO_LIMIT,
      anchor,
      // Our own samples never move the anchor, so they would come every time.
      filter: isFull ? undefined : {NOT: [{sources: [currentAppSource()]}]},
    }),
  );
  const samples = samplesOf(found.samples);
  // A refused read shows only our own changes, which all have a sync id, and its anchor would skip the rest.
  const showsOthers =
    samples.some(({isOurs}) => !isOurs) ||
    found.deletedSamples.some(({metadata}) => !metadata?.[SYNC_ID]);
  return {
    samples,
    deletedIds: found.deletedSamples.map(({uuid}) => uuid),
    marker: showsOthers ? found.newAnchor : anchor,
    isFull,
  };
};

const writeWeight = async (
  kg: number,
  at: Moment,
  weighInId: string,
): Promise<string> => {
  const date = new Date(at.takenAt);
  const saved = await saveQuantitySample(WEIGHT, 'kg', kg, date, date, {
    [SYNC_ID]: weighInId,
    [SYNC_VERSION]: nextSampleVersion(),
    HKWasUserEntered: true,
  });
  if (!saved) {
    throw new Error('Apple Health did not save the weight.');
  }
  return saved.uuid;
};

const deleteSample = async (weighInId: string): Promise<void> => {
  try {
    await deleteObjects(WEIGHT, {
      metadata: {withMetadataKey: SYNC_ID, value: weighInId},
    });
  } catch (error) {
    if (!NOTHING_MATCHED.test(String(error))) {
      throw error;
    }
  }
};

const onNewSample = (listener: () => void): Unsubscribe => {
  const subscription = subscribeToChanges(WEIGHT, ({errorMessage}) => {
    if (!errorMessage) {
      listener();
    }
  });
  return () => {
    subscription.remove();
  };
};

export const healthStore: HealthStore = {
  name: 'Apple Health',
  hidesReadRefusal: true,
  connect,
  access,
  querySamples,
  queryChanges,
  writeWeight,
  deleteSample,
  onNewSample,
  // The permissions are in the Health app, not on this app's settings page.
  openSettings: () => openOtherApp('x-apple-health://'),
};
