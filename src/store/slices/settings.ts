import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isBackupOverdue} from '../../rules/backup/nudge';
import {DEFAULT_SETTINGS, type Settings} from '../../rules/records/records';
import type {RootState} from '../rootReducer';
import {selectPhotos} from './photos';
import {selectToday} from './session';
import {selectWeighIns} from './weighIns';

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, action.payload);
    },
  },
});

export const {settingsChanged} = slice.actions;
export const settingsReducer = slice.reducer;

export const selectSettings = (state: RootState): Settings => state.settings;

/** It walks every weigh-in, so it ignores other settings, such as the time of each health sync. */
export const selectIsBackupOverdue = createSelector(
  [
    selectWeighIns,
    selectPhotos,
    (state: RootState) => state.measurements,
    (state: RootState) => state.settings.lastBackupAt,
    (state: RootState) => state.settings.backupNudgeDismissedAt,
    selectToday,
  ],
  (
    weighIns,
    photos,
    measurements,
    lastBackupAt,
    backupNudgeDismissedAt,
    today,
  ) =>
    isBackupOverdue(
      {weighIns, photos, measurements},
      {...DEFAULT_SETTINGS, lastBackupAt, backupNudgeDismissedAt},
      today,
    ),
);
