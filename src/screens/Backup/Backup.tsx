import JobStatus from '../../components/feedback/JobStatus';
import Button from '../../components/forms/Button';
import IconLabel from '../../components/IconLabel';
import Page from '../../components/layout/Page';
import RowGroup from '../../components/layout/RowGroup';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useShowToast, type Toast} from '../../contexts/ToastContext';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {contentsText} from '../../rules/backup/restoring';
import {counted} from '../../rules/words';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {backUp} from '../../tasks/backup/backUp';
import type {Destination} from '../../tasks/exportFile';
import {useVaultVisit} from '../Lock/useVaultVisit';
import {useLastBackupText} from './useLastBackupText';

const successToast = (
  destination: Destination,
  photosLeftOut: number,
): Toast => ({
  title: destination === 'save' ? 'Backup saved' : 'Backup shared',
  lines:
    photosLeftOut > 0
      ? [
          `Left out ${counted(photosLeftOut, 'photo')} with a missing or damaged file.`,
        ]
      : [],
});

const Backup = ({navigation}: ScreenProps<'Backup'>) => {
  useVaultVisit();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runner = useJob();

  const start = (destination: Destination): Promise<void> =>
    runner.run(async job => {
      job.onProgress(0);
      const result = await dispatch(backUp(destination, job));
      showToast(result && successToast(destination, result.photosLeftOut));
    });

  const buttons =
    runner.percent === null ? (
      <>
        <Button
          icon="download-outline"
          label="Save to a file"
          onPress={() => start('save')}
        />
        <Button
          look="secondary"
          icon="share-outline"
          label="Share"
          onPress={() => start('share')}
        />
      </>
    ) : (
      <Button look="secondary" label="Cancel" onPress={runner.cancel} />
    );

  return (
    <Page
      header={<SheetHeader title="Backup" onClose={navigation.goBack} />}
      footer={buttons}>
      <ScrollBody>
        <JobStatus
          job={runner}
          activity="Writing the backup"
          failure="The backup could not be made"
        />
        <RowGroup>
          <IconLabel
            icon="document"
            label="One file with everything"
            caption={useAppSelector(contentsText)}
          />
          <IconLabel
            icon="time"
            label="Last backup"
            caption={useLastBackupText()}
          />
          <IconLabel
            icon="phone-portrait"
            label="Keep it off this phone"
            caption="Without it, a new phone starts empty."
          />
          <IconLabel
            icon="lock-open"
            label="It isn’t encrypted"
            caption="Anyone with the file can see your weights and photos. Your PIN or password isn’t in it."
          />
        </RowGroup>
      </ScrollBody>
    </Page>
  );
};

export default Backup;
