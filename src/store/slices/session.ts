import {
  createAction,
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import {UserFacingError} from '../../rules/errors';
import type {Records} from '../../rules/records/records';
import type {Day} from '../../rules/time/days';
import type {RootState} from '../rootReducer';

/** What is known about this run of the app. None of it is stored. */
type Session = {
  data: 'loading' | 'fresh' | 'loaded' | 'unreadable';
  whyUnreadable: string;
  today: Day;
  failedSaves: number;
  resets: number;
};

export const recordsReplaced =
  createAction<Partial<Records>>('records/replaced');

const initialState: Session = {
  data: 'loading',
  whyUnreadable: '',
  today: 0,
  failedSaves: 0,
  resets: 0,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    todayChanged: (session, action: PayloadAction<Day>) => {
      session.today = action.payload;
    },
    saveFailed: session => {
      session.failedSaves += 1;
    },
    appWasReset: session => {
      session.resets += 1;
      session.failedSaves = 0;
    },
    dataRecovered: session => {
      session.data = 'loaded';
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (session, {err, payload}: UnknownAction) => {
      if (err) {
        session.data = 'unreadable';
        session.whyUnreadable =
          err instanceof UserFacingError ? err.message : '';
      } else {
        session.data = payload ? 'loaded' : 'fresh';
      }
    }),
});

export const {todayChanged, saveFailed, appWasReset, dataRecovered} =
  slice.actions;
export const sessionReducer = slice.reducer;

export const selectToday = (state: RootState): Day => state.session.today;
