import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import RowGroup from '../../components/RowGroup';
import type {Navigation} from '../../routes';
import type {Settings} from '../../rules/records';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';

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
  return (
    <RowGroup title="Weigh-ins">
      <LinkRow
        icon="heart"
        label="Health"
        value={healthSummary(settings)}
        onPress={() => navigation.navigate('Health')}
      />
    </RowGroup>
  );
};

export default WeighInRows;
