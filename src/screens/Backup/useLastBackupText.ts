import {useDevice} from '../../contexts/DeviceContext';
import {lastBackupText} from '../../rules/backup/lastBackup';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

export const useLastBackupText = (): string => {
  const {clock} = useDevice();
  const today = useAppSelector(selectToday);
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);
  return lastBackupText(lastBackupAt, today, clock.zone);
};
