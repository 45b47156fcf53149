import type {LockMode, Settings} from '../records/records';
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
