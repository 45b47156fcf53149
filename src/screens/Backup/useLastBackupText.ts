import {useDevice} from '../../contexts/DeviceContext';
import {dayAt} from '../../rules/time/days';
import {counted} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';

export const useLastBackupText = (): string => {
  const {clock} = useDevice();
  const today = useAppSelector(selectToday);
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);
  if (lastBackupAt === null) {
    return 'None yet';
  }
  const days = today - dayAt(lastBackupAt, clock.zone);
  return days > 0 ? `${counted(days, 'day')} ago` : 'Today';
};
