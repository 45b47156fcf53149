import {useCallback, useEffect, useState} from 'react';
import Button from '../../components/Button';
import Footnote from '../../components/Footnote';
import JobStatus from '../../components/JobStatus';
import Page from '../../components/Page';
import ScrollBody from '../../components/ScrollBody';
import SheetHeader from '../../components/SheetHeader';
import {useJob} from '../../components/useJob';
import {useShowToast} from '../../contexts/ToastContext';
import type {ScreenProps} from '../../routes';
import type {Backup} from '../../rules/backup/restoring';
import {useAppDispatch} from '../../store/hooks';
import {discardStaged, readBackup} from '../../tasks/backup/readBackup';
import {restore} from '../../tasks/backup/restore';
import {pickDocument} from '../../tasks/pickDocument';
import {useVaultVisit} from '../Lock/useVaultVisit';
import Restored from './Restored';
import RestoreWarning from './RestoreWarning';

type Stage =
  | {name: 'reading'}
  | {name: 'warning' | 'replacing' | 'restored'; backup: Backup};

const READING = {
  activity: 'Checking the file',
  failure: 'Backup file could not be read',
};
const REPLACING = {activity: 'Restoring', failure: 'Nothing was restored'};

const Restore = ({navigation}: ScreenProps<'Restore'>) => {
  useVaultVisit();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runner = useJob();
  const {run} = runner;
  const [stage, setStage] = useState<Stage>({name: 'reading'});

  const chooseFile = useCallback(
    () =>
      run(async job => {
        setStage({name: 'reading'});
        const document = await dispatch(pickDocument());
        if (document) {
          job.onProgress(0);
          setStage({
            name: 'warning',
            backup: await dispatch(readBackup(document, job)),
          });
        }
      }),
    [dispatch, run],
  );

  useEffect(() => {
    chooseFile();
  }, [chooseFile]);

  const staged = stage.name === 'reading' ? null : stage.backup;
  useEffect(
    () => () => {
      if (staged) {
        dispatch(discardStaged(staged));
      }
    },
    [dispatch, staged],
  );

  const replaceWith = (backup: Backup): Promise<void> =>
    run(async job => {
      // An Undo that is still on offer belongs to the data that is about to go.
      showToast(null);
      setStage({name: 'replacing', backup});
      job.onProgress(0);
      await dispatch(restore(backup, job));
      setStage({name: 'restored', backup});
    });

  const mainButton = () => {
    if (runner.percent !== null) {
      return <Button look="secondary" label="Cancel" onPress={runner.cancel} />;
    }
    return stage.name === 'warning' ? (
      <Button
        look="destructive"
        label="Replace my data"
        onPress={() => replaceWith(stage.backup)}
      />
    ) : (
      <Button label="Choose a file" onPress={chooseFile} />
    );
  };

  if (stage.name === 'restored') {
    return <Restored backup={stage.backup} />;
  }
  return (
    <Page
      header={<SheetHeader title="Restore" onClose={navigation.goBack} />}
      footer={mainButton()}>
      <ScrollBody tabIndex={0}>
        <JobStatus
          job={runner}
          {...(stage.name === 'replacing' ? REPLACING : READING)}
        />
        {stage.name === 'warning' && <RestoreWarning backup={stage.backup} />}
        {stage.name === 'reading' && (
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
