import KeyPad from '../../components/KeyPad';
import {LONGEST_PIN} from '../../rules/locks/secret';
import {biometricIcon} from './biometricIcon';
import type {BiometricOffer} from './useBiometricOffer';

type PinPadProps = {
  pin: string;
  pinLength: number | null;
  disabled?: boolean;
  biometrics?: BiometricOffer;
  onChange: (pin: string) => void;
};

const PinPad = ({
  pin,
  pinLength,
  disabled,
  biometrics,
  onChange,
}: PinPadProps) => (
  <KeyPad
    disabled={disabled}
    onDigit={digit =>
      pin.length < (pinLength ?? LONGEST_PIN) && onChange(pin + digit)
    }
    onBackspace={() => onChange(pin.slice(0, -1))}
    cornerKey={
      biometrics && {
        face: `Use ${biometrics.method}`,
        icon: biometricIcon(biometrics.method),
        onPress: biometrics.prompt,
      }
    }
  />
);

export default PinPad;
