import type {HealthStore} from '../../device/HealthStore';
import {canRead} from '../../rules/health/access';
import {leftInDoubt} from '../../rules/health/corrections';
import {earliest, twinSearchStart} from '../../rules/health/rereading';
import {
  ALL_TIME,
  FEED_START,
  type HealthChanges,
  type HealthRead,
  type HealthStatus,
} from '../../rules/health/types';
import type {HealthSync, Records} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {healthStatusChanged} from '../../store/slices/healthStatus';
import {checkAccess} from './access';
import {saveRead} from './saveRead';

type Outcome = HealthStatus['lastRead'];

const READ_TIMEOUT_MS = 10_000;

/**
 * Even a full read starts with the feed, which alone tells of deletions. But if
 * the store no longer takes the marker, Connect and Sync now must get past it.
 */
const followFeed = (
  health: HealthStore,
  {marker, rereadFrom}: HealthSync,
): Promise<HealthChanges> =>
  marker !== null && rereadFrom === ALL_TIME
    ? health.queryChanges(marker).catch(() => health.queryChanges(null))
    : health.queryChanges(marker);

/** Follows the feed, and then reads again whichever days call for it. */
const queryStore = async (
  health: HealthStore,
  records: Records,
  now: number,
): Promise<HealthRead> => {
  const {isFull, ...changes} = await followFeed(health, records.healthSync);
  if (isFull) {
    return {...changes, completeFrom: ALL_TIME};
  }
  const since = earliest([
    records.healthSync.rereadFrom,
    ...leftInDoubt(changes, records, now).map(twinSearchStart),
  ]);
  if (since === null || since > now) {
    return {...changes, completeFrom: Infinity};
  }
  const samples = changes.samples
    .filter(({takenAt}) => takenAt < since)
    .concat(await health.querySamples(since));
  return {...changes, samples, completeFrom: since};
};

const showsNoOtherApps = ({
  marker,
  completeFrom,
  samples,
}: HealthRead): boolean =>
  marker === FEED_START ||
  (completeFrom === ALL_TIME && samples.every(({isOurs}) => isOurs));

const readOnce =
  (): Task<Promise<Outcome>> =>
  async (dispatch, getState, {device: {clock, health}}) => {
    if (
      !getState().settings.healthRead ||
      !canRead(await dispatch(checkAccess()))
    ) {
      return 'fine';
    }
    const before = getState();
    const read = await queryStore(health, before, clock.now());
    const {settings, healthSync} = getState();
    // A late answer is dropped if Disconnect, a restore or a later read has overtaken it.
    if (
      !settings.healthRead ||
      healthSync.marker !== before.healthSync.marker
    ) {
      return 'fine';
    }
    dispatch(saveRead(read));
    return health.hidesReadRefusal && showsNoOtherApps(read)
      ? 'maybe-refused'
      : 'fine';
  };

/**
 * Reads take turns. Each stops being waited for ten seconds after it was asked
 * for, its wait in line included, but an answer that comes later is still used.
 */
export const readFromHealth =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {queues}) => {
    if (!getState().settings.healthRead) {
      return;
    }
    const report = (lastRead: Outcome): unknown =>
      dispatch(healthStatusChanged({lastRead}));
    let timer: ReturnType<typeof setTimeout>;
    const timeout = new Promise<Outcome>(resolve => {
      timer = setTimeout(() => resolve('unanswered'), READ_TIMEOUT_MS);
    });
    await queues.healthReads(async () => {
      dispatch(healthStatusChanged({isReading: true}));
      const answer = dispatch(readOnce()).catch((): Outcome => 'unanswered');
      await Promise.race([answer.then(report), timeout.then(report)]);
      clearTimeout(timer);
      dispatch(healthStatusChanged({isReading: false}));
    });
  };
