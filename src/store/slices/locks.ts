import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {BiometricMethod} from '../../device/Biometrics';
import type {SecretShape} from '../../rules/locks/secret';
import {NO_WRONG_TRIES, stricterOf, type Tries} from '../../rules/locks/tries';
import type {RootState} from '../rootReducer';

/** Never stored, so every launch starts with both locks shut. */
type Locks = {
  secret: SecretShape | 'unchecked' | 'none' | 'unreadable';
  biometricMethod: BiometricMethod | null;
  /** The keystore's count, which outlasts settings that can't be saved or read. */
  triesCopy: Tries;
  isAppOpen: boolean;
  isVaultOpen: boolean;
  /** When the app went to the background, while it is there. */
  leftAt: number | null;
  /** Whether the app itself has opened the camera, a picker or the share sheet. */
  isSystemUiOpen: boolean;
};

const GRACE_MS = 60_000;

const initialState: Locks = {
  secret: 'unchecked',
  biometricMethod: null,
  triesCopy: NO_WRONG_TRIES,
  isAppOpen: false,
  isVaultOpen: false,
  leftAt: null,
  isSystemUiOpen: false,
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
      locks.isVaultOpen &&= locks.isSystemUiOpen;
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

export const selectSecretShape = ({locks}: RootState): SecretShape | null =>
  typeof locks.secret === 'object' ? locks.secret : null;

export const selectTries = ({locks, settings}: RootState): Tries =>
  stricterOf(settings, locks.triesCopy);

/** With unreadable settings, any secret in the keystore counts as an app lock. */
export const selectHasAppLock = ({
  locks,
  session,
  settings,
}: RootState): boolean =>
  session.data === 'unreadable'
    ? locks.secret !== 'none'
    : settings.lockMode !== 'off';

export const selectIsAppLocked = (state: RootState): boolean =>
  selectHasAppLock(state) && !state.locks.isAppOpen;

export const selectIsVaultLocked = ({locks, settings}: RootState): boolean =>
  settings.photoLock && !locks.isVaultOpen;

export const selectIsAway = ({locks}: RootState): boolean =>
  locks.leftAt !== null;
