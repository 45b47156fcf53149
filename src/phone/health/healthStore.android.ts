import {AppState} from 'react-native';
import {
  deleteRecordsByUuids,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import type {HealthStore} from '../../device/HealthStore';
import type {Unsubscribe} from '../../device/Unsubscribe';
import {accessOf} from '../../rules/health/access';
import {
  ALL_TIME,
  type HealthAccess,
  type HealthChanges,
  type HealthSample,
} from '../../rules/health/types';
import type {Moment} from '../../rules/time/days';
import {clock} from '../clock';
import {openOtherApp} from '../otherApps';
import {nextSampleVersion} from './sampleVersion';

type WeightRecord = RecordResult<'Weight'>;

const APP_ID = 'app.weighstone';
const INSTALL_PAGE = 'market://details?id=com.google.android.apps.healthdata';

const TO_READ = [
  {accessType: 'read', recordType: 'Weight'},
  // Without this, reads reach only 30 days before the grant.
  {accessType: 'read', recordType: 'ReadHealthDataHistory'},
] as const;
const TO_WRITE = [{accessType: 'write', recordType: 'Weight'}] as const;

const whyUnavailable = async (): Promise<HealthAccess | null> => {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) {
    return null;
  }
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE
    ? 'missing'
    : 'needs-update';
};

const grantedAccess = async (): Promise<HealthAccess> => {
  await initialize();
  const granted = (await getGrantedPermissions())
    .filter(permission => permission.recordType === 'Weight')
    .map(permission => permission.accessType);
  return accessOf(granted.includes('read'), granted.includes('write'));
};

const access = async (): Promise<HealthAccess> =>
  (await whyUnavailable()) ?? grantedAccess();

const connect = async (
  read: boolean,
  write: boolean,
): Promise<HealthAccess> => {
  const wanted = [...(read ? TO_READ : []), ...(write ? TO_WRITE : [])];
  // A request for nothing crashes the app.
  if (wanted.length > 0 && !(await whyUnavailable())) {
    await initialize();
    await requestPermission(wanted);
  }
  return access();
};

const readWeights = async (
  since: number,
  fromApps: string[] = [],
): Promise<WeightRecord[]> => {
  await initialize();
  const startTime = new Date(since).toISOString();
  const records: WeightRecord[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Weight', {
      timeRangeFilter: {operator: 'after', startTime},
      dataOriginFilter: fromApps,
      pageToken,
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
};

const sampleOf = (record: WeightRecord): HealthSample => {
  const isOurs = record.metadata?.dataOrigin === APP_ID;
  return {
    // The types make the id optional only because a write has none.
    id: record.metadata?.id ?? record.time,
    weightKg: record.weight.inKilograms,
    takenAt: Date.parse(record.time),
    utcOffsetMinutes: record.zoneOffset
      ? Math.round(record.zoneOffset.totalSeconds / 60)
      : null,
    isOurs,
    weighInId: isOurs ? record.metadata?.clientRecordId : undefined,
  };
};

const querySamples = async (since: number): Promise<HealthSample[]> =>
  (await readWeights(since)).map(sampleOf);

/** A new token starts from now, so it is taken first and nothing falls between the two. */
const readEverything = async (): Promise<HealthChanges> => {
  const {nextChangesToken: marker} = await getChanges({
    recordTypes: ['Weight'],
  });
  const samples = await querySamples(ALL_TIME);
  return {samples, deletedIds: [], marker, isFull: true};
};

/** Null if the token has expired, as it does after 30 days unused. */
const readFeed = async (token: string): Promise<HealthChanges | null> => {
  const samples = new Map<string, HealthSample>();
  const deletedIds: string[] = [];
  let marker = token;
  let hasMore = true;
  while (hasMore) {
    const page = await getChanges({changesToken: marker});
    if (page.changesTokenExpired) {
      return null;
    }
    for (const {record} of page.upsertionChanges) {
      // The token is for weights alone.
      const sample = sampleOf(record as WeightRecord);
      samples.set(sample.id, sample);
    }
    deletedIds.push(...page.deletionChanges.map(({recordId}) => recordId));
    marker = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return {samples: [...samples.values()], deletedIds, marker, isFull: false};
};

/** The library loses the order of writes and deletions, so a record with both is looked up. */
const settleConflicts = async (
  changes: HealthChanges,
): Promise<HealthChanges> => {
  const deleted = new Set(changes.deletedIds);
  const since = changes.samples
    .filter(({id}) => deleted.has(id))
    .reduce((earliest, {takenAt}) => Math.min(earliest, takenAt), Infinity);
  if (since < Infinity) {
    (await querySamples(since)).forEach(({id}) => deleted.delete(id));
  }
  return {
    ...changes,
    samples: changes.samples.filter(({id}) => !deleted.has(id)),
    deletedIds: [...deleted],
  };
};

const queryChanges = async (marker: string | null): Promise<HealthChanges> => {
  await initialize();
  const changes = marker === null ? null : await readFeed(marker);
  return changes ? settleConflicts(changes) : readEverything();
};

const writeWeight = async (
  kg: number,
  at: Moment,
  weighInId: string,
): Promise<string> => {
  await initialize();
  const [id] = await insertRecords([
    {
      recordType: 'Weight',
      weight: {value: kg, unit: 'kilograms'},
      time: new Date(at.takenAt).toISOString(),
      metadata: {
        clientRecordId: weighInId,
        clientRecordVersion: nextSampleVersion(),
        recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
    },
  ]);
  return id;
};

const deleteSample = async (weighInId: string): Promise<void> => {
  await initialize();
  try {
    await deleteRecordsByUuids('Weight', [], [weighInId]);
  } catch (error) {
    // An unknown id fails just as a broken connection does, so look for it.
    const ours = await readWeights(ALL_TIME, [APP_ID]);
    if (ours.some(record => record.metadata?.clientRecordId === weighInId)) {
      throw error;
    }
  }
};

/** Health Connect has no observer, and refuses reads from the background. */
const onNewSample = (listener: () => void): Unsubscribe =>
  clock.onMinute(() => {
    if (AppState.currentState === 'active') {
      listener();
    }
  });

const openSettings = (current: HealthAccess): void =>
  current === 'missing' || current === 'needs-update'
    ? openOtherApp(INSTALL_PAGE)
    : openHealthConnectSettings();

export const healthStore: HealthStore = {
  name: 'Health Connect',
  hidesReadRefusal: false,
  connect,
  access,
  querySamples,
  queryChanges,
  writeWeight,
  deleteSample,
  onNewSample,
  openSettings,
};
