import {useNavigation} from '@react-navigation/native';
import Notice from '../../components/feedback/Notice';
import {useDevice} from '../../contexts/DeviceContext';
import type {Navigation} from '../../routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsBackupOverdue} from '../../store/slices/settings';
import {saveSettings} from '../../tasks/save';

const BackupNudge = () => {
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const {clock} = useDevice();
  return (
    useAppSelector(selectIsBackupOverdue) && (
      <Notice
        icon="save-outline"
        title="Time for a backup"
        message="A month or more of your data is only on this phone."
        choices={[
          {label: 'Backup now', onPress: () => navigation.navigate('Backup')},
        ]}
        onDismiss={() =>
          dispatch(saveSettings({backupNudgeDismissedAt: clock.now()}))
        }
      />
    )
  );
};

export default BackupNudge;
