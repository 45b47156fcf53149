import {useState} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/forms/Button';
import Field from '../../components/forms/Field';
import Input from '../../components/forms/Input';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBackButton} from '../../hooks/useBackButton';
import {useJob} from '../../hooks/useJob';
import {useAppDispatch} from '../../store/hooks';
import {resetApp} from '../../tasks/recovery';

type ResetFormProps = {onClose: () => void};

const CONFIRMATION = 'ERASE';
const LABEL = `Type ${CONFIRMATION} to confirm`;

const ResetForm = ({onClose}: ResetFormProps) => {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const {runIfIdle, problem: cause} = useJob();
  const problem = cause && `Nothing was erased. ${cause}`;
  useBackButton(onClose);
  useAnnouncement(problem);

  const reset = (): Promise<void> => runIfIdle(() => dispatch(resetApp()));

  return (
    <Page
      header={<SheetHeader title="Reset Weighstone" onClose={onClose} />}
      footer={
        <Button
          look="destructive"
          label="Erase everything"
          disabled={typed.trim().toUpperCase() !== CONFIRMATION}
          onPress={reset}
        />
      }>
      <ScrollBody>
        <AppText>
          This erases every goal, weigh-in and photo in Weighstone, and removes
          the lock. It is the only way past a forgotten PIN or password, and it
          can’t be undone.
        </AppText>
        <AppText color="muted">
          Your health app and your backup files are left alone, so you can
          restore a backup afterwards.
        </AppText>
        <Field label={LABEL} problem={problem}>
          <Input
            label={LABEL}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
        </Field>
      </ScrollBody>
    </Page>
  );
};

export default ResetForm;
