import {useState} from 'react';
import Field from '../../components/forms/Field';
import IconButton from '../../components/forms/IconButton';
import Input from '../../components/forms/Input';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppSelector} from '../../store/hooks';
import {selectIsAway} from '../../store/slices/locks';

type BackupPasswordFieldProps = {
  label: string;
  /** Has a password manager offer a new password, rather than a saved one. */
  isNew?: boolean;
  text: string;
  problem: string | null;
  onChange: (text: string) => void;
  onSubmit?: () => void;
};

const BackupPasswordField = ({
  label,
  isNew = false,
  text,
  problem,
  onChange,
  onSubmit,
}: BackupPasswordFieldProps) => {
  const [isShown, setIsShown] = useState(false);
  // The text outlasts a visit to a password manager, but isn't left on show.
  if (useAppSelector(selectIsAway) && isShown) {
    setIsShown(false);
  }
  useAnnouncement(problem);

  return (
    <Field label={label} problem={problem}>
      <Input
        label={label}
        secureTextEntry={!isShown}
        // On Android, this keeps the keyboard from learning a password that is shown.
        keyboardType={isShown ? 'visible-password' : 'default'}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoFocus={!isNew}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType={onSubmit ? 'go' : 'done'}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={`${isShown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
        onPress={() => setIsShown(!isShown)}
      />
    </Field>
  );
};

export default BackupPasswordField;
