import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {emptyRecords, type Settings} from '../rules/records';

const slice = createSlice({
  name: 'settings',
  initialState: emptyRecords('kg').settings,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, action.payload);
    },
  },
});

export const {settingsChanged} = slice.actions;
export const settingsReducer = slice.reducer;
