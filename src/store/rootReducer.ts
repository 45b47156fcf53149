import {
  combineReducers,
  type Reducer,
  type ReducersMapObject,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import {judgeCheckpoints} from '../rules/goals/checkpoints';
import {linkPhotos} from '../rules/photos/photos';
import {pickRecords} from '../rules/records/collections';
import type {Records} from '../rules/records/records';
import type {Day} from '../rules/time/days';
import {checkpointsReducer, goalsReducer} from './slices/goals';
import {
  healthQueueReducer,
  healthSyncReducer,
  recoverableWeighInsReducer,
} from './slices/healthRecords';
import {healthStatusReducer} from './slices/healthStatus';
import {heldWeighInsReducer} from './slices/heldWeighIns';
import {keptWeightsReducer} from './slices/keptWeights';
import {lastImportReducer} from './slices/lastImport';
import {locksReducer} from './slices/locks';
import {measurementsReducer} from './slices/measurements';
import {photosReducer} from './slices/photos';
import {remindersReducer} from './slices/reminders';
import {recordsLoaded, recordsSaved, sessionReducer} from './slices/session';
import {settingsReducer} from './slices/settings';
import {tombstonesReducer} from './slices/tombstones';
import {weighInsReducer} from './slices/weighIns';

const recordReducers: ReducersMapObject<Records> = {
  settings: settingsReducer,
  goals: goalsReducer,
  keptWeights: keptWeightsReducer,
  checkpoints: checkpointsReducer,
  weighIns: weighInsReducer,
  measurements: measurementsReducer,
  photos: photosReducer,
  heldWeighIns: heldWeighInsReducer,
  tombstones: tombstonesReducer,
  healthQueue: healthQueueReducer,
  healthSync: healthSyncReducer,
  recoverableWeighIns: recoverableWeighInsReducer,
  lastImport: lastImportReducer,
};

const recordsReducer = combineReducers(recordReducers);

const slicesReducer = combineReducers({
  ...recordReducers,
  // The rest last only as long as the app runs.
  session: sessionReducer,
  locks: locksReducer,
  healthStatus: healthStatusReducer,
  reminders: remindersReducer,
});

export type RootState = ReturnType<typeof slicesReducer>;

/** The one place where stored fields that follow from other records are set. */
const withDerivedFields = (records: Records, today: Day): Records => ({
  ...records,
  checkpoints: judgeCheckpoints(
    records.checkpoints,
    records.goals,
    records.weighIns,
    today,
  ),
  photos: linkPhotos(records.photos, records.weighIns),
});

/** All that `withDerivedFields` reads. */
const DERIVED_FROM = ['goals', 'checkpoints', 'weighIns', 'photos'] as const;

/** The records as these changes would leave them. The store itself is untouched. */
export const recordsAfter = (
  state: RootState,
  changes: UnknownAction[],
): Records => {
  const records = changes.reduce(recordsReducer, pickRecords(state));
  return DERIVED_FROM.some(name => records[name] !== state[name])
    ? withDerivedFields(records, state.session.today)
    : records;
};

export const rootReducer: Reducer<RootState> = (before, action) => {
  const state = slicesReducer(before, action);
  const {today} = state.session;
  if (recordsSaved.match(action)) {
    return {...state, ...action.payload};
  }
  if (recordsLoaded.match(action) || action.type === REHYDRATE) {
    const loaded = Object.assign(pickRecords(state), action.payload);
    return {...state, ...withDerivedFields(loaded, today)};
  }
  return today === before?.session.today
    ? state
    : {...state, ...withDerivedFields(state, today)};
};
