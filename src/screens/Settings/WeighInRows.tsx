import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../components/forms/LinkRow';
import RowGroup from '../../components/layout/RowGroup';
import {useDevice} from '../../contexts/DeviceContext';
import type {Navigation} from '../../routes';
import type {Settings} from '../../rules/records/records';
import {timeOfDay} from '../../rules/time/dateText';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/slices/settings';

const healthSummary = ({
  healthConnected,
  healthRead,
  healthWrite,
}: Settings): string => {
  if (!healthConnected) {
    return 'Not connected';
  }
  if (healthRead) {
    return healthWrite ? 'Reading and writing' : 'Reading';
  }
  return healthWrite ? 'Writing' : 'Paused';
};

const WeighInRows = () => {
  const navigation = useNavigation<Navigation>();
  const settings = useAppSelector(selectSettings);
  const reminderTime = timeOfDay(
    settings.reminderMinute,
    useDevice().region.uses24Hours,
  );
  const isRefused = useAppSelector(state => state.reminders.isRefused);
  const reminderSummary = isRefused ? 'Not allowed' : reminderTime;
  return (
    <RowGroup title="Weigh-ins">
      <LinkRow
        icon="heart"
        label="Health"
        value={healthSummary(settings)}
        onPress={() => navigation.navigate('Health')}
      />
      <LinkRow
        icon="notifications"
        label="Reminders"
        value={settings.reminderMode === 'off' ? 'Off' : reminderSummary}
        onPress={() => navigation.navigate('Reminders')}
      />
    </RowGroup>
  );
};

export default WeighInRows;
