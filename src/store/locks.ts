import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BiometricMethod} from '../device/Biometrics';
import type {SecretShape} from '../rules/locks/secret';

/** Never stored, so every launch starts with both locks shut. */
type Locks = {
  secret: SecretShape | 'unchecked' | 'none' | 'unreadable';
  biometricMethod: BiometricMethod | null;
  isAppOpen: boolean;
  isVaultOpen: boolean;
  /** When the app went to the background, while it is there. */
  leftAt: number | null;
  /** Whether the app itself has opened the camera, a picker or the share sheet. */
  isOnTrip: boolean;
};

const GRACE_MS = 60_000;

const initialState: Locks = {
  secret: 'unchecked',
  biometricMethod: null,
  isAppOpen: false,
  isVaultOpen: false,
  leftAt: null,
  isOnTrip: false,
};

const slice = createSlice({
  name: 'locks',
  initialState,
  reducers: {
    locksChanged: (locks, action: PayloadAction<Partial<Locks>>) => {
      Object.assign(locks, action.payload);
    },
    appLeft: (locks, {payload: now}: PayloadAction<number>) => {
      locks.leftAt = now;
      locks.isVaultOpen &&= locks.isOnTrip;
    },
    appReturned: (locks, {payload: now}: PayloadAction<number>) => {
      const awayMs = now - (locks.leftAt ?? now);
      // A clock that ran backwards says nothing of how long the app was away.
      if (awayMs >= GRACE_MS || awayMs < 0) {
        locks.isAppOpen = false;
        locks.isVaultOpen = false;
      }
      locks.leftAt = null;
    },
  },
});

export const {locksChanged, appLeft, appReturned} = slice.actions;
export const locksReducer = slice.reducer;
