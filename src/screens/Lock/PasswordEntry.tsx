import Button from '../../components/forms/Button';
import PasswordField from './PasswordField';
import type {TypedSecretProps} from './secretEntryProps';
import SecretPage from './SecretPage';

/** Its buttons scroll with the field, since the keyboard takes the bottom of the screen. */
const PasswordEntry = ({children, ...props}: TypedSecretProps) => {
  const {text, disabled, biometrics, onSubmit} = props;
  return (
    <SecretPage {...props} field={<PasswordField {...props} />}>
      <Button
        label="Continue"
        disabled={disabled || text === ''}
        onPress={() => onSubmit(text)}
      />
      {biometrics && (
        <Button
          look="link"
          label={`Use ${biometrics.method}`}
          disabled={disabled}
          onPress={biometrics.prompt}
        />
      )}
      {children}
    </SecretPage>
  );
};

export default PasswordEntry;
