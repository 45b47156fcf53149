import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {HealthStatus} from '../../rules/health/types';
import {appWasReset} from './session';

export const UNKNOWN_HEALTH_STATUS: HealthStatus = {
  access: null,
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
    builder.addCase(appWasReset, () => UNKNOWN_HEALTH_STATUS),
});

export const {healthStatusChanged} = slice.actions;
export const healthStatusReducer = slice.reducer;
