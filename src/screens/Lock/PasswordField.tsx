import Field from '../../components/forms/Field';
import Input from '../../components/forms/Input';

type PasswordFieldProps = {
  text: string;
  disabled?: boolean;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
};

const PasswordField = ({
  text,
  disabled,
  onChange,
  onSubmit,
}: PasswordFieldProps) => (
  <Field label="Password">
    <Input
      label="Password"
      secureTextEntry
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      submitBehavior="submit"
      readOnly={disabled}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={() => text !== '' && onSubmit(text)}
    />
  </Field>
);

export default PasswordField;
