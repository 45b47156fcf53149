import type {UnknownAction} from '@reduxjs/toolkit';
import type {Unsubscribe} from '../../device/Unsubscribe';
import {earliest, twinSearchStart} from '../../rules/health/rereading';
import {ALL_TIME} from '../../rules/health/types';
import type {WeighIn} from '../../rules/records/records';
import type {Task} from '../../store/createAppStore';
import {rereadRequested} from '../../store/slices/healthRecords';
import {healthStatusChanged} from '../../store/slices/healthStatus';
import {save, saveQuietly} from '../save';
import {unsubscribeAll} from '../unsubscribeAll';
import {readFromHealth} from './reading';
import {writeToHealth} from './writing';

/**
 * The one way that a sync starts. The records say what there is to send and to
 * read. It resolves when the read has answered or timed out.
 */
export const syncHealth = (): Task<Promise<void>> => dispatch => {
  dispatch(healthStatusChanged({isSyncDue: false}));
  dispatch(writeToHealth());
  return dispatch(readFromHealth());
};

/** "Sync now", which also reads the whole history again. */
export const syncAllHealth = (): Task<Promise<void>> => dispatch => {
  dispatch(saveQuietly(rereadRequested(ALL_TIME)));
  return dispatch(syncHealth());
};

/** The health store hears of a change only once it is safely stored here. */
export const saveAndSync =
  (...changes: UnknownAction[]): Task<boolean> =>
  dispatch => {
    const isSaved = dispatch(save(...changes));
    if (isSaved) {
      dispatch(syncHealth());
    }
    return isSaved;
  };

/** For weigh-ins that are taken back: a sample that was passed over as the twin of one can now come in. */
export const rereadDaysOf = (weighIns: WeighIn[]): UnknownAction =>
  rereadRequested(earliest(weighIns.map(twinSearchStart)));

/** Syncs on each return to the app, on a hint from the store, and when a future sample's time comes. */
export const watchHealth =
  (): Task<Unsubscribe> =>
  (dispatch, getState, {device: {clock, health, lifecycle}}) => {
    const sync = (): unknown => dispatch(syncHealth());
    const isSampleDue = (): boolean => {
      const {healthStatus, healthSync} = getState();
      return (
        healthStatus.lastRead !== 'unanswered' &&
        (healthSync.rereadFrom ?? Infinity) <= clock.now()
      );
    };
    return unsubscribeAll(
      lifecycle.onChange(phase => phase === 'foreground' && sync()),
      health.onNewSample(sync),
      clock.onMinute(() => isSampleDue() && sync()),
    );
  };
