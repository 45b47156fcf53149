import {useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import JobStatus from '../../components/feedback/JobStatus';
import Button from '../../components/forms/Button';
import IconLabel from '../../components/IconLabel';
import Page from '../../components/layout/Page';
import RowGroup from '../../components/layout/RowGroup';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useShowToast, type Toast} from '../../contexts/ToastContext';
import {useIsKeyboardShown} from '../../hooks/useIsKeyboardShown';
import {useJob} from '../../hooks/useJob';
import type {ScreenProps} from '../../routes';
import {contentsText} from '../../rules/backup/restoring';
import {counted} from '../../rules/words';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {backUp} from '../../tasks/backup/backUp';
import type {Destination} from '../../tasks/exportFile';
import {useVaultVisit} from '../Lock/useVaultVisit';
import ProtectionFields from './ProtectionFields';
import {useLastBackupText} from './useLastBackupText';
import {useProtection} from './useProtection';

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
  const protection = useProtection();
  const scroller = useRef<ScrollView>(null);

  const start = (destination: Destination): void => {
    Keyboard.dismiss();
    // The progress, or whatever is wrong with the password, shows at the top.
    scroller.current?.scrollTo({y: 0});
    if (protection.validate()) {
      const password = protection.isOn ? protection.typed.password : undefined;
      runner.runIfIdle(async job => {
        job.onProgress(0);
        const result = await dispatch(backUp(destination, job, password));
        showToast(result && successToast(destination, result.photosLeftOut));
      });
    }
  };

  const isRunning = runner.percent !== null;
  // Over a keyboard, two buttons would leave a small phone no room for the fields.
  const isKeyboardShown = useIsKeyboardShown();
  const buttons = (
    <>
      <Button
        icon="download-outline"
        label="Save to a file"
        disabled={isRunning}
        onPress={() => start('save')}
      />
      {!isKeyboardShown && (
        <Button
          look="secondary"
          icon="share-outline"
          label="Share"
          disabled={isRunning}
          onPress={() => start('share')}
        />
      )}
    </>
  );

  return (
    <Page
      header={<SheetHeader title="Backup" onClose={navigation.goBack} />}
      footer={buttons}>
      <ScrollBody ref={scroller}>
        <JobStatus
          isCancellable
          job={runner}
          activity="Writing the backup"
          failure="The backup could not be made"
        />
        {!isRunning && <ProtectionFields protection={protection} />}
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
        </RowGroup>
      </ScrollBody>
    </Page>
  );
};

export default Backup;
