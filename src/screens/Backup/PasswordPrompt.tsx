import {useState} from 'react';
import Notice from '../../components/feedback/Notice';
import Button from '../../components/forms/Button';
import BackupPasswordField from './BackupPasswordField';

export type PasswordPromptProps = {
  /** The last try, so that a slip in a long password can be found and mended. */
  wrongPassword: string | null;
  onSubmit: (password: string) => void;
};

/** Its button scrolls with the field, away from where "Replace my data" comes next. */
const PasswordPrompt = ({wrongPassword, onSubmit}: PasswordPromptProps) => {
  const [text, setText] = useState(wrongPassword ?? '');
  const submit = (): void => {
    if (text !== '') {
      onSubmit(text);
    }
  };
  return (
    <>
      <Notice
        icon="lock-closed"
        title="This backup has a password"
        message="Enter the one that you chose when you made it."
      />
      <BackupPasswordField
        label="Password"
        text={text}
        problem={text === wrongPassword ? 'Wrong password' : null}
        onChange={setText}
        onSubmit={submit}
      />
      <Button label="Continue" disabled={text === ''} onPress={submit} />
    </>
  );
};

export default PasswordPrompt;
