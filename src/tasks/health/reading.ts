import {canRead} from '../../rules/health/access';
import {
  unseenSamples,
  weighInOfSample,
  withoutImportedTwins,
} from '../../rules/health/samples';
import type {HealthSample, HealthStatus} from '../../rules/health/types';
import {cachedZone} from '../../rules/time/cachedZone';
import {DAY_MS} from '../../rules/time/days';
import type {Task} from '../../store/createAppStore';
import {healthStatusChanged} from '../../store/slices/healthStatus';
import {settingsChanged} from '../../store/slices/settings';
import {weighInsAdded} from '../../store/slices/weighIns';
import {save, saveQuietly} from '../save';
import {checkAccess} from './access';

export type Depth = 'recent' | 'everything';

type Read = {outcome: HealthStatus['lastRead']; samples: HealthSample[]};

const UNANSWERED: Read = {outcome: 'unanswered', samples: []};

const READ_TIMEOUT_MS = 10_000;

/** Scales upload late, so even a recent read reaches back past the last sync. */
const OVERLAP_MS = 30 * DAY_MS;

const takeIn =
  (samples: HealthSample[]): Task =>
  (dispatch, getState, {device: {clock, random}}) => {
    const {settings, weighIns, overruledSamples} = getState();
    if (!settings.healthRead) {
      return;
    }
    const now = clock.now();
    const zone = cachedZone(clock.zone);
    const arrivals = unseenSamples(
      samples,
      weighIns,
      overruledSamples,
      now,
    ).map(sample => weighInOfSample(sample, random.uuid(), now, zone));
    const added = withoutImportedTwins(arrivals, weighIns, overruledSamples);
    const synced = settingsChanged({lastHealthSyncAt: now});
    // The time alone isn't worth a "Could not save" on a full disk.
    dispatch(
      added.length > 0
        ? save(weighInsAdded(added), synced)
        : saveQuietly(synced),
    );
  };

const readSince =
  (since: number | null): Task<Promise<Read>> =>
  async (dispatch, getState, {device: {health}}) => {
    if (
      !getState().settings.healthRead ||
      !canRead(await dispatch(checkAccess()))
    ) {
      return {outcome: 'fine', samples: []};
    }
    const samples = await health.querySamples(since);
    dispatch(takeIn(samples));
    const looksEmpty = since === null && samples.every(({isOurs}) => isOurs);
    return {
      outcome: looksEmpty && health.hidesReadRefusal ? 'maybe-refused' : 'fine',
      samples,
    };
  };

/** Stops waiting after the timeout, but an answer that comes later is still used. */
const readWithTimeout =
  (since: number | null): Task<Promise<Read>> =>
  dispatch =>
    new Promise(resolve => {
      const report = (read: Read): void => {
        clearTimeout(timer);
        dispatch(healthStatusChanged({lastRead: read.outcome}));
        resolve(read);
      };
      const timer = setTimeout(() => report(UNANSWERED), READ_TIMEOUT_MS);
      dispatch(readSince(since)).then(report, () => report(UNANSWERED));
    });

/** Recent samples come first, so that a long history can't keep today's out. */
const readAgain =
  (since: number, depth: Depth): Task<Promise<Read>> =>
  async (dispatch, getState) => {
    // A read that went wrong may have missed samples of any age.
    const wantsAll =
      depth === 'everything' || getState().healthStatus.lastRead !== 'fine';
    const recent = await dispatch(readWithTimeout(since));
    return wantsAll ? dispatch(readWithTimeout(null)) : recent;
  };

/** The whole history lands in one update. If it is slow, recent samples needn't wait for it. */
const readFirstTime =
  (since: number): Task<Promise<Read>> =>
  async dispatch => {
    const all = await dispatch(readWithTimeout(null));
    return all.outcome === 'unanswered'
      ? dispatch(readAgain(since, 'everything'))
      : all;
  };

/** Takes in what is new, and gives the samples that it read. */
export const readFromHealth =
  (depth: Depth): Task<Promise<HealthSample[]>> =>
  (dispatch, getState, {device: {clock}, queues}) =>
    queues.healthReads(async () => {
      const {healthRead, lastHealthSyncAt} = getState().settings;
      if (!healthRead) {
        return [];
      }
      const since =
        Math.min(lastHealthSyncAt ?? Infinity, clock.now()) - OVERLAP_MS;

      dispatch(healthStatusChanged({isReading: true}));
      const {samples} = await dispatch(
        lastHealthSyncAt === null
          ? readFirstTime(since)
          : readAgain(since, depth),
      );
      dispatch(healthStatusChanged({isReading: false}));
      return samples;
    });
