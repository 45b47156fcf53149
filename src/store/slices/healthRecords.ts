import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
  type Reducer,
} from '@reduxjs/toolkit';
import {missingHere} from '../../rules/health/ownSamples';
import {earliest} from '../../rules/health/rereading';
import {
  INITIAL_HEALTH_SYNC,
  type HealthSync,
  type WeighIn,
} from '../../rules/records/records';
import type {RootState} from '../rootReducer';
import {selectKnownWeighIns} from './tombstones';

export const queuedForHealth = createAction<string[]>('healthQueue/queued');
export const sentToHealth = createAction<string[]>('healthQueue/sent');

export const healthQueueReducer: Reducer<string[]> = (ids = [], action) => {
  if (queuedForHealth.match(action) && action.payload.length > 0) {
    return [...new Set(ids.concat(action.payload))];
  }
  if (sentToHealth.match(action)) {
    const sent = new Set(action.payload);
    return ids.filter(id => !sent.has(id));
  }
  return ids;
};

const healthSync = createSlice({
  name: 'healthSync',
  initialState: INITIAL_HEALTH_SYNC,
  reducers: {
    healthSyncChanged: (sync, action: PayloadAction<Partial<HealthSync>>) => {
      Object.assign(sync, action.payload);
    },
    rereadRequested: (sync, action: PayloadAction<number | null>) => {
      sync.rereadFrom = earliest([sync.rereadFrom, action.payload]);
    },
  },
});

export const {healthSyncChanged, rereadRequested} = healthSync.actions;
export const healthSyncReducer = healthSync.reducer;

export const recoverableChanged = createAction<WeighIn[]>(
  'recoverableWeighIns/changed',
);

export const recoverableWeighInsReducer: Reducer<WeighIn[]> = (
  weighIns = [],
  action,
) => (recoverableChanged.match(action) ? action.payload : weighIns);

/** Leaves out any that have come back another way since they were found, such as from a file. */
export const selectRecoverable = createSelector(
  [(state: RootState) => state.recoverableWeighIns, selectKnownWeighIns],
  missingHere,
);
