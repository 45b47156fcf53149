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

type Problem = {title: string; message: string};

/** What is known about this run of the app. None of it is stored. */
type Session = {
  data: 'loading' | 'fresh' | 'loaded' | 'unreadable';
  whyUnreadable: string;
  today: Day;
  /** What a task has to tell the user, until a toast has shown it. */
  problem: Problem | null;
  resets: number;
};

/** Records from the disk or a backup, whose derived fields may be out of date. */
export const recordsLoaded = createAction<Partial<Records>>('records/loaded');

/** Records that `save` has just written. */
export const recordsSaved = createAction<Records>('records/saved');

const initialState: Session = {
  data: 'loading',
  whyUnreadable: '',
  today: 0,
  problem: null,
  resets: 0,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    todayChanged: (session, action: PayloadAction<Day>) => {
      session.today = action.payload;
    },
    problemReported: (session, action: PayloadAction<Problem>) => {
      session.problem = action.payload;
    },
    problemShown: session => {
      session.problem = null;
    },
    appWasReset: session => {
      session.resets += 1;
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

export const {
  todayChanged,
  problemReported,
  problemShown,
  appWasReset,
  dataRecovered,
} = slice.actions;
export const sessionReducer = slice.reducer;

export const selectToday = (state: RootState): Day => state.session.today;
