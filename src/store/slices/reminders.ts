import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {appWasReset} from './session';

type Reminders = {
  /** The instants that were outstanding when the system was last told. Null when that isn't known. */
  outstanding: number[] | null;
  /** The user wants reminders, and the system doesn't allow them. */
  isRefused: boolean;
  /** A tap that has yet to open Log Weight. */
  isTapWaiting: boolean;
};

const initialState: Reminders = {
  outstanding: null,
  isRefused: false,
  isTapWaiting: false,
};

const slice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersChanged: (
      reminders,
      action: PayloadAction<Partial<Reminders>>,
    ) => {
      Object.assign(reminders, action.payload);
    },
  },
  extraReducers: builder => builder.addCase(appWasReset, () => initialState),
});

export const {remindersChanged} = slice.actions;
export const remindersReducer = slice.reducer;
