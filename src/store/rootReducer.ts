import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import {judgeCheckpoints} from '../rules/goals/checkpoints';
import {linkPhotos} from '../rules/photos/photos';
import {checkpointsReducer, goalsReducer} from './slices/goals';
import {
  healthQueueReducer,
  overruledSamplesReducer,
} from './slices/healthRecords';
import {healthStatusReducer} from './slices/healthStatus';
import {locksReducer} from './slices/locks';
import {photosReducer} from './slices/photos';
import {remindersReducer} from './slices/reminders';
import {recordsReplaced, sessionReducer} from './slices/session';
import {settingsReducer} from './slices/settings';
import {weighInsReducer} from './slices/weighIns';

const slicesReducer = combineReducers({
  goals: goalsReducer,
  checkpoints: checkpointsReducer,
  weighIns: weighInsReducer,
  photos: photosReducer,
  settings: settingsReducer,
  overruledSamples: overruledSamplesReducer,
  healthQueue: healthQueueReducer,
  // The rest last only as long as the app runs.
  session: sessionReducer,
  locks: locksReducer,
  healthStatus: healthStatusReducer,
  reminders: remindersReducer,
});

export type RootState = ReturnType<typeof slicesReducer>;

const sourcesOf = (state?: RootState): unknown[] => [
  state?.goals,
  state?.checkpoints,
  state?.weighIns,
  state?.photos,
  state?.session.today,
];

/** The one place where stored fields that follow from other records are set. */
const withDerivedFields = (state: RootState): RootState => ({
  ...state,
  checkpoints: judgeCheckpoints(
    state.checkpoints,
    state.goals,
    state.weighIns,
    state.session.today,
  ),
  photos: linkPhotos(state.photos, state.weighIns),
});

export const rootReducer: Reducer<RootState> = (before, action) => {
  let state = slicesReducer(before, action);
  if (recordsReplaced.match(action) || action.type === REHYDRATE) {
    state = Object.assign({}, state, action.payload);
  }
  const previous = sourcesOf(before);
  const isSame = sourcesOf(state).every((source, i) => source === previous[i]);
  return isSame ? state : withDerivedFields(state);
};
