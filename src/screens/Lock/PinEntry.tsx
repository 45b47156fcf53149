import Button from '../../components/forms/Button';
import KeyPad from '../../components/forms/KeyPad';
import {LONGEST_PIN} from '../../rules/locks/secret';
import {biometricIcon} from './biometricIcon';
import PinDots from './PinDots';
import type {TypedSecretProps} from './secretEntryProps';
import SecretPage from './SecretPage';

const PinEntry = ({children, ...props}: TypedSecretProps) => {
  const {text, pinLength, disabled, biometrics, onChange, onSubmit} = props;

  const addDigit = (digit: string): void => {
    const pin = text + digit;
    if (pin.length <= (pinLength ?? LONGEST_PIN)) {
      onChange(pin);
    }
    if (pin.length === pinLength) {
      onSubmit(pin);
    }
  };

  const biometricKey = biometrics && {
    face: `Use ${biometrics.method}`,
    icon: biometricIcon(biometrics.method),
    onPress: biometrics.prompt,
  };

  return (
    <SecretPage
      {...props}
      field={<PinDots typed={text.length} pinLength={pinLength} />}
      footer={
        <>
          <KeyPad
            disabled={disabled}
            onDigit={addDigit}
            onBackspace={() => onChange(text.slice(0, -1))}
            cornerKey={biometricKey}
          />
          {pinLength === null && (
            <Button
              label="Continue"
              disabled={text === ''}
              onPress={() => onSubmit(text)}
            />
          )}
          {children}
        </>
      }
    />
  );
};

export default PinEntry;
