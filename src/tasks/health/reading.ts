import {DAY_MS} from '../../rules/days';
import {canRead} from '../../rules/health/access';
import {unseenSamples, weighInOfSample} from '../../rules/health/samples';
import type {HealthSample, HealthStatus} from '../../rules/health/types';
import {quickZone} from '../../rules/quickZone';
import type {Task} from '../../store/createAppStore';
import {healthStatusChanged} from '../../store/healthStatus';
import {settingsChanged} from '../../store/settings';
import {weighInsAdded} from '../../store/weighIns';
import {save} from '../save';
import {checkAccess} from './access';

export type Depth = 'recent' | 'everything';

type ReadOutcome = HealthStatus['lastRead'];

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
    const zone = quickZone(clock.zone);
    const added = unseenSamples(samples, weighIns, overruledSamples, now).map(
      sample => weighInOfSample(sample, random.uuid(), now, zone),
    );
    const synced = settingsChanged({lastHealthSyncAt: now});
    // The time alone isn't worth a "Could not save" on a full disk.
    dispatch(added.length > 0 ? save(weighInsAdded(added), synced) : synced);
  };

/** Stops waiting after the timeout, but an answer that comes later is still used. */
const readSince =
  (since: number | null): Task<Promise<ReadOutcome>> =>
  (dispatch, _getState, {device: {health}}) =>
    new Promise(resolve => {
      const timer = setTimeout(() => resolve('unanswered'), READ_TIMEOUT_MS);
      health
        .querySamples(since)
        .then(samples => {
          dispatch(takeIn(samples));
          const looksEmpty =
            since === null && samples.every(({isOurs}) => isOurs);
          resolve(
            looksEmpty && health.hidesReadRefusal ? 'maybe-refused' : 'fine',
          );
        })
        .catch(() => resolve('unanswered'))
        .finally(() => clearTimeout(timer));
    });

/** Recent samples come first, so that a long history can't keep today's out. */
const readToDepth =
  (depth: Depth): Task<Promise<ReadOutcome>> =>
  async (dispatch, getState, {device: {clock}}) => {
    if (!canRead(await dispatch(checkAccess()))) {
      return 'fine';
    }
    const {lastHealthSyncAt} = getState().settings;
    const since =
      Math.min(lastHealthSyncAt ?? Infinity, clock.now()) - OVERLAP_MS;
    const recent = await dispatch(readSince(since));
    const wantsAll = depth === 'everything' || lastHealthSyncAt === null;
    return wantsAll && getState().settings.healthRead
      ? dispatch(readSince(null))
      : recent;
  };

export const readFromHealth =
  (depth: Depth): Task<Promise<void>> =>
  (dispatch, getState, {turns}) =>
    turns.healthReads(async () => {
      const {settings, healthStatus} = getState();
      if (!settings.healthRead) {
        return;
      }
      dispatch(healthStatusChanged({isReading: true}));
      // A read that went wrong may have missed samples of any age.
      const needed = healthStatus.lastRead === 'fine' ? depth : 'everything';
      const lastRead = await dispatch(readToDepth(needed)).catch(
        (): ReadOutcome => 'unanswered',
      );
      dispatch(healthStatusChanged({isReading: false, lastRead}));
    });
