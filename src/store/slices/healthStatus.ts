import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {syncProblem} from '../../rules/health/advice';
import type {HealthStatus} from '../../rules/health/types';
import type {RootState} from '../rootReducer';
import {selectRecoverable} from './healthRecords';
import {selectScaleQuestion} from './heldWeighIns';
import {appWasReset, recordsLoaded} from './session';

export const UNKNOWN_HEALTH_STATUS: HealthStatus = {
  access: null,
  isSyncDue: true,
  isReading: false,
  lastRead: 'fine',
  writeFailed: false,
};

const slice = createSlice({
  name: 'healthStatus',
  initialState: UNKNOWN_HEALTH_STATUS,
  reducers: {
    healthStatusChanged: (
      status,
      action: PayloadAction<Partial<HealthStatus>>,
    ) => {
      Object.assign(status, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appWasReset, () => UNKNOWN_HEALTH_STATUS)
      .addCase(recordsLoaded, status => {
        status.isSyncDue = true;
      }),
});

export const {healthStatusChanged} = slice.actions;
export const healthStatusReducer = slice.reducer;

export const selectHasHealthQuestion = (state: RootState): boolean =>
  selectScaleQuestion(state) !== null || selectRecoverable(state).length > 0;

/** Whether sync has a question or a problem, either of which comes before a screen's other prompts. */
export const selectHasHealthPrompt = (state: RootState): boolean =>
  selectHasHealthQuestion(state) ||
  syncProblem(state.healthStatus, state.settings) !== null;
