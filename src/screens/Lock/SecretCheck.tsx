import {useState, type ReactNode} from 'react';
import Button from '../../components/forms/Button';
import {SECRET_NAMES} from '../../rules/locks/secret';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsAway, selectSecretShape} from '../../store/slices/locks';
import {trySecret} from '../../tasks/locks/unlocking';
import KeystoreTrouble from './KeystoreTrouble';
import ResetForm from './ResetForm';
import SecretEntry from './SecretEntry';
import {useAbortSignal} from './useAbortSignal';
import {useBiometricOffer} from './useBiometricOffer';
import {useSecondsToWait} from './useSecondsToWait';

type SecretCheckProps = {
  header: ReactNode;
  allowsBiometrics?: boolean;
  onProved: () => void;
};

/** Asks for the secret until it gets it. */
const SecretCheck = ({
  header,
  allowsBiometrics = false,
  onProved,
}: SecretCheckProps) => {
  const dispatch = useAppDispatch();
  const shape = useAppSelector(selectSecretShape);
  const secondsToWait = useSecondsToWait();
  const biometrics = useBiometricOffer(
    allowsBiometrics && shape !== null,
    onProved,
  );
  // A check that ends after the prompt was closed, or the app was left, opens nothing.
  const getSignal = useAbortSignal(useAppSelector(selectIsAway));
  const [wasWrong, setWasWrong] = useState(false);
  const [wantsReset, setWantsReset] = useState(false);

  if (wantsReset) {
    return <ResetForm onClose={() => setWantsReset(false)} />;
  }
  if (!shape) {
    return (
      <KeystoreTrouble header={header} onReset={() => setWantsReset(true)} />
    );
  }

  const check = async (text: string): Promise<void> => {
    setWasWrong(false);
    const signal = getSignal();
    const isRight = await dispatch(trySecret(text));
    setWasWrong(isRight === false);
    if (isRight && !signal.aborted) {
      onProved();
    }
  };

  const name = SECRET_NAMES[shape.kind];
  return (
    <SecretEntry
      {...shape}
      header={header}
      title={`Enter your ${name}`}
      problem={wasWrong ? `Wrong ${name}` : null}
      hint={secondsToWait > 0 ? `Try again in ${secondsToWait} s` : undefined}
      disabled={secondsToWait > 0}
      biometrics={biometrics}
      onSubmit={check}>
      <Button
        look="link"
        label={`Forgot your ${name}?`}
        onPress={() => setWantsReset(true)}
      />
    </SecretEntry>
  );
};

export default SecretCheck;
