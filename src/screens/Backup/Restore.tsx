import JobStatus from '../../components/feedback/JobStatus';
import Footnote from '../../components/Footnote';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {useVaultVisit} from '../Lock/useVaultVisit';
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
  const {step, chooseFile, replaceWith} = useRestoreSteps(runner.run);

  const mainButton = () => {
    if (runner.percent !== null) {
      return <Button look="secondary" label="Cancel" onPress={runner.cancel} />;
    }
    return step.name === 'warning' ? (
      <Button
        look="destructive"
        label="Replace my data"
        onPress={() => replaceWith(step.backup)}
      />
    ) : (
      <Button label="Choose a file" onPress={chooseFile} />
    );
  };

  if (step.name === 'restored') {
    return <Restored backup={step.backup} />;
  }
  return (
    <Page
      header={<SheetHeader title="Restore" onClose={navigation.goBack} />}
      footer={mainButton()}>
      <ScrollBody>
        <JobStatus
          job={runner}
          {...(step.name === 'replacing' ? REPLACING : READING)}
        />
        {step.name === 'warning' && <RestoreWarning backup={step.backup} />}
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
