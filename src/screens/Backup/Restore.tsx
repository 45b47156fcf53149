import JobStatus from '../../components/feedback/JobStatus';
import Footnote from '../../components/Footnote';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {useVaultVisit} from '../Lock/useVaultVisit';
import PasswordPrompt from './PasswordPrompt';
import Restored from './Restored';
import RestoreWarning from './RestoreWarning';
import {useRestoreSteps} from './useRestoreSteps';

const READING = {
  activity: 'Checking the file',
  failure: 'Backup file could not be read',
};
const REPLACING = {activity: 'Restoring', failure: 'Nothing was restored'};

const Restore = ({navigation}: ScreenProps<'Restore'>) => {
  useVaultVisit();
  const runner = useJob();
  const {step, passwordPrompt, chooseFile, replaceWith} =
    useRestoreSteps(runner);
  const header = <SheetHeader title="Restore" onClose={navigation.goBack} />;

  if (step.name === 'restored') {
    return <Restored {...step.plan} />;
  }
  if (passwordPrompt) {
    const chooseAnother = (): void => {
      runner.cancel();
      chooseFile();
    };
    return (
      <Page header={header}>
        <ScrollBody>
          <PasswordPrompt {...passwordPrompt} />
          <Button
            look="link"
            label="Choose another file"
            onPress={chooseAnother}
          />
        </ScrollBody>
      </Page>
    );
  }

  const mainButton =
    step.name === 'warning' ? (
      <Button
        look="destructive"
        label="Replace my data"
        onPress={() => replaceWith(step.plan)}
      />
    ) : (
      <Button label="Choose a file" onPress={chooseFile} />
    );
  return (
    <Page header={header} footer={runner.percent === null && mainButton}>
      <ScrollBody>
        <JobStatus
          isCancellable
          job={runner}
          {...(step.name === 'replacing' ? REPLACING : READING)}
        />
        {step.name === 'warning' && <RestoreWarning {...step.plan} />}
        {step.name === 'reading' && (
          <Footnote>
            A backup’s name starts with “weighstone-backup”. Nothing changes
            until the whole file has been checked and you confirm.
          </Footnote>
        )}
      </ScrollBody>
    </Page>
  );
};

export default Restore;
