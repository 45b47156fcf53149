import type {PropsWithChildren, ReactNode} from 'react';
import type {SecretShape} from '../../rules/locks/secret';
import type {BiometricOffer} from './useBiometricOffer';

/** Children are links that go last. With a `pinLength`, the last digit submits. */
export type SecretEntryProps = PropsWithChildren<SecretShape> & {
  header: ReactNode;
  title: string;
  hint?: string;
  problem: string | null;
  disabled?: boolean;
  biometrics?: BiometricOffer;
  onSubmit: (text: string) => Promise<void> | void;
};

export type TypedSecretProps = SecretEntryProps & {
  text: string;
  onChange: (text: string) => void;
};
