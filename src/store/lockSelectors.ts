import type {SecretShape} from '../rules/locks/secret';
import type {RootState} from './rootReducer';

export const selectSecretShape = ({locks}: RootState): SecretShape | null =>
  typeof locks.secret === 'object' ? locks.secret : null;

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
