import type {UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../../device/Device';
import {followCorrections} from '../../rules/health/corrections';
import {auditOwnSamples, missingHere} from '../../rules/health/ownSamples';
import {rereadAfter} from '../../rules/health/rereading';
import {weighInsOfSamples} from '../../rules/health/samples';
import {screenArrivals} from '../../rules/health/screening';
import {ALL_TIME, type HealthRead} from '../../rules/health/types';
import {idsOf} from '../../rules/lists';
import type {Records, WeighIn} from '../../rules/records/records';
import {cachedZone} from '../../rules/time/cachedZone';
import {inTimeOrder} from '../../rules/weighIns/people';
import {indexKnown} from '../../rules/weighIns/twins';
import type {Task} from '../../store/createAppStore';
import {recordsAfter, type RootState} from '../../store/rootReducer';
import {
  healthSyncChanged,
  queuedForHealth,
  recoverableChanged,
} from '../../store/slices/healthRecords';
import {weighInsHeld} from '../../store/slices/heldWeighIns';
import {settingsChanged} from '../../store/slices/settings';
import {tombstonesAdded} from '../../store/slices/tombstones';
import {
  weighInsAdded,
  weighInsDeleted,
  weighInsUpdated,
} from '../../store/slices/weighIns';
import {save, saveQuietly} from '../save';
import {writeToHealth} from './writing';

/** Corrections and deletions come first, so that arrivals are judged against what they leave. */
const changesFromOthers = (
  {others: samples, ours}: Record<'others' | 'ours', WeighIn[]>,
  read: HealthRead,
  state: RootState,
  {clock, random}: Device,
): UnknownAction[] => {
  if (samples.length === 0 && read.deletedIds.length === 0) {
    return [];
  }
  const followed = followCorrections(samples, read, state, clock.now());
  const corrections = [
    weighInsUpdated(followed.updated),
    weighInsDeleted(idsOf(followed.removed)),
    tombstonesAdded(followed.tombstones),
  ];
  const corrected = recordsAfter(state, corrections);
  const known = indexKnown(corrected);
  const arrivals = followed.unmatched
    .filter(sample => known.addIfNew(sample))
    .map(sample => ({...sample, id: random.uuid()}));
  // After a reset, our own samples are all there is to know the user by.
  const {weighIns, heldWeighIns} = screenArrivals(arrivals, {
    weighIns:
      corrected.weighIns.length > 0 ? corrected.weighIns : inTimeOrder(ours),
    heldWeighIns: corrected.heldWeighIns,
  });
  return [...corrections, weighInsAdded(weighIns), weighInsHeld(heldWeighIns)];
};

/** A sample whose weigh-in is in the queue is about to be replaced or deleted, so it is left out. */
const changesFromOurs = (
  samples: WeighIn[],
  records: Records,
): UnknownAction[] => {
  const settled = samples.filter(({id}) => !records.healthQueue.includes(id));
  const {updated, outdatedIds} = auditOwnSamples(settled, records);
  const offered = records.healthSync.isRecoveryDeclined ? [] : settled;
  return [
    weighInsUpdated(updated),
    queuedForHealth(outdatedIds),
    recoverableChanged(missingHere(offered, records)),
  ];
};

/** Stores what a read brought and its marker in one write, so that a failed save skips nothing. */
export const saveRead =
  (read: HealthRead): Task =>
  (dispatch, getState, {device}) => {
    const state = getState();
    const now = device.clock.now();
    const samples = weighInsOfSamples(
      read.samples,
      now,
      cachedZone(device.clock.zone),
    );
    const others = samples.filter(({source}) => source === 'health');
    const ours = samples.filter(({source}) => source === 'manual');
    const news = [
      ...changesFromOthers({others, ours}, read, state, device),
      ...(read.completeFrom === ALL_TIME ? changesFromOurs(ours, state) : []),
    ];
    const rereadFrom = rereadAfter(read, state.healthSync.rereadFrom, now);
    const progress = [
      healthSyncChanged({marker: read.marker, rereadFrom}),
      settingsChanged({lastHealthSyncAt: now}),
    ];
    // Progress alone isn't worth a "Could not save" on a full disk.
    dispatch(
      news.length > 0 ? save(...news, ...progress) : saveQuietly(...progress),
    );
    if (getState().healthQueue !== state.healthQueue) {
      dispatch(writeToHealth());
    }
  };
