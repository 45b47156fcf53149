import type {Settings} from '../records';

export type LockChoices = Pick<
  Settings,
  'lockMode' | 'photoLock' | 'biometricEnabled'
>;

/** The app lock and the photo lock share one secret, which exists while either is on. */
export const hasAnyLock = ({lockMode, photoLock}: LockChoices): boolean =>
  lockMode !== 'off' || photoLock;
