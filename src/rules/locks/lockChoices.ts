import {isFlag, isObject, oneOf} from '../records/checks';
import {LOCK_MODES, type LockMode, type Settings} from '../records/records';
import type {SecretKind} from './secret';

export type LockChoices = Pick<
  Settings,
  'lockMode' | 'photoLock' | 'biometricEnabled'
>;

export const LOCK_MODE_NAMES: Record<LockMode, string> = {
  off: 'Off',
  pin: 'PIN',
  password: 'Password',
};

export const secretKindFor = (mode: LockMode): SecretKind | undefined =>
  mode === 'off' ? undefined : mode;

/** The app lock and the photo lock share one secret, which exists while either is on. */
export const hasAnyLock = ({lockMode, photoLock}: LockChoices): boolean =>
  lockMode !== 'off' || photoLock;

export const isLockChoices = (value: unknown): value is LockChoices =>
  isObject(value) &&
  oneOf(LOCK_MODES)(value.lockMode) &&
  isFlag(value.photoLock) &&
  isFlag(value.biometricEnabled);

export const pickLockChoices = ({
  lockMode,
  photoLock,
  biometricEnabled,
}: LockChoices): LockChoices => ({lockMode, photoLock, biometricEnabled});
