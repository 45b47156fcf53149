import {useEffect, useRef} from 'react';
import type {BiometricMethod} from '../../device/Biometrics';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsAway} from '../../store/slices/locks';
import {tryBiometrics} from '../../tasks/locks/unlocking';
import {useAbortSignal} from './useAbortSignal';

export type BiometricOffer = {method: BiometricMethod; prompt: () => void};

/** Face or finger unlock, where it is on. It prompts once by itself. */
export const useBiometricOffer = (
  isAllowed: boolean,
  onRecognised: () => void,
): BiometricOffer | undefined => {
  const dispatch = useAppDispatch();
  const isAway = useAppSelector(selectIsAway);
  const method = useAppSelector(({locks, settings}) =>
    isAllowed && settings.biometricEnabled ? locks.biometricMethod : null,
  );
  const hasPrompted = useRef(false);
  const getSignal = useAbortSignal();

  const prompt = async (): Promise<void> => {
    hasPrompted.current = true;
    const signal = getSignal();
    if ((await dispatch(tryBiometrics())) && !signal.aborted) {
      onRecognised();
    }
  };

  useEffect(() => {
    if (method && !isAway && !hasPrompted.current) {
      prompt();
    }
  });

  return method ? {method, prompt} : undefined;
};
