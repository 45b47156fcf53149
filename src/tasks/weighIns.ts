import type {UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../device/Device';
import type {Records, WeighIn} from '../rules/records/records';
import type {Moment} from '../rules/time/days';
import {isCorrection, tombstoneOf} from '../rules/weighIns/tombstones';
import {tieRank} from '../rules/weighIns/weighIns';
import type {Task} from '../store/createAppStore';
import {queuedForHealth} from '../store/slices/healthRecords';
import {tombstonesAdded, tombstonesRemoved} from '../store/slices/tombstones';
import {
  selectWeighIn,
  weighInPlaced,
  weighInsAdded,
  weighInsDeleted,
} from '../store/slices/weighIns';
import {rereadDaysOf, saveAndSync} from './health/sync';
import type {Undoable} from './save';

/** What the user enters for a weigh-in. */
export type WeighInDetails = Moment & Pick<WeighIn, 'weightKg' | 'note'>;

const detailsIn = (holder: WeighInDetails): WeighInDetails => ({
  weightKg: holder.weightKg,
  takenAt: holder.takenAt,
  utcOffsetMinutes: holder.utcOffsetMinutes,
  note: holder.note,
});

export const newWeighIn = (
  details: WeighInDetails,
  source: WeighIn['source'],
  {clock, random}: Device,
): WeighIn => ({
  id: random.uuid(),
  ...detailsIn(details),
  source,
  healthSampleId: null,
  writtenToHealth: false,
  enteredAt: clock.now(),
});

/** False for one logged while writing was off, which is never sent. */
const isSharedWithHealth = (weighIn: WeighIn, records: Records): boolean =>
  weighIn.source === 'manual' &&
  (weighIn.healthSampleId !== null || records.healthQueue.includes(weighIn.id));

const enqueueIf = (isShared: boolean, {id}: WeighIn): UnknownAction =>
  queuedForHealth(isShared ? [id] : []);

/** Stores a version of a weigh-in, and queues it if the health store must hear of it. */
const place = (
  weighIn: WeighIn,
  rank: number,
  isShared: boolean,
): UnknownAction[] => [
  weighInPlaced({
    weighIn: isShared ? {...weighIn, writtenToHealth: false} : weighIn,
    rank,
  }),
  enqueueIf(isShared, weighIn),
];

/** Goes back to an earlier version. Its link to the health store stays as a sync may have left it since. */
const putBack =
  (
    old: WeighIn,
    rank: number,
    isShared: boolean,
    ...otherChanges: UnknownAction[]
  ): Task<boolean> =>
  (dispatch, getState) => {
    const {healthSampleId, writtenToHealth} =
      selectWeighIn(getState(), old.id) ?? old;
    const weighIn = {...old, healthSampleId, writtenToHealth};
    return dispatch(
      saveAndSync(...place(weighIn, rank, isShared), ...otherChanges),
    );
  };

export const logWeighIn =
  (details: WeighInDetails): Undoable =>
  (dispatch, getState, {device}) => {
    const weighIn = newWeighIn(details, 'manual', device);
    const queued = enqueueIf(getState().settings.healthWrite, weighIn);
    return {
      isSaved: dispatch(saveAndSync(weighInsAdded([weighIn]), queued)),
      undo: saveAndSync(
        weighInsDeleted([weighIn.id]),
        queued,
        rereadDaysOf([weighIn]),
      ),
    };
  };

export const editWeighIn =
  (weighIn: WeighIn, details: WeighInDetails): Undoable =>
  (dispatch, getState) => {
    const state = getState();
    const old = selectWeighIn(state, weighIn.id) ?? weighIn;
    const edited = {...old, ...detailsIn(details)};
    const rank = tieRank(state.weighIns, old);
    const isCorrected = isCorrection(old, edited);
    const isShared = isCorrected && isSharedWithHealth(old, state);
    const tombstones = isCorrected ? [tombstoneOf(old)] : [];
    return {
      isSaved: dispatch(
        saveAndSync(
          ...place(edited, rank, isShared),
          tombstonesAdded(tombstones),
        ),
      ),
      undo: putBack(
        old,
        rank,
        isShared,
        tombstonesRemoved(tombstones),
        rereadDaysOf([old, edited]),
      ),
    };
  };

export const deleteWeighIn =
  (weighIn: WeighIn): Undoable =>
  (dispatch, getState) => {
    const state = getState();
    const old = selectWeighIn(state, weighIn.id) ?? weighIn;
    const isShared = isSharedWithHealth(old, state);
    const tombstones = [tombstoneOf(old)];
    return {
      isSaved: dispatch(
        saveAndSync(
          weighInsDeleted([old.id]),
          enqueueIf(isShared, old),
          tombstonesAdded(tombstones),
        ),
      ),
      undo: putBack(
        old,
        tieRank(state.weighIns, old),
        isShared,
        tombstonesRemoved(tombstones),
        rereadDaysOf([old]),
      ),
    };
  };

/** Puts a new weigh-in in place of one that was mistyped, as if that had never been. */
export const replaceWeighIn =
  (mistyped: WeighIn, details: WeighInDetails): Undoable =>
  (dispatch, getState, {device: {clock}}) => {
    const state = getState();
    const old = selectWeighIn(state, mistyped.id) ?? mistyped;
    // It keeps the id, so that its sample replaces the old one's.
    const replacement = {
      ...old,
      ...detailsIn(details),
      note: details.note || old.note,
      enteredAt: clock.now(),
    };
    const rank = tieRank(state.weighIns, old);
    const wasShared = isSharedWithHealth(old, state);
    const isShared =
      wasShared || (old.source === 'manual' && state.settings.healthWrite);
    return {
      isSaved: dispatch(
        saveAndSync(...place(replacement, rank, isShared), rereadDaysOf([old])),
      ),
      undo: putBack(old, rank, isShared, rereadDaysOf([replacement])),
    };
  };
