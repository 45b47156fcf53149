import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../components/forms/LinkRow';
import RowGroup from '../../components/layout/RowGroup';
import type {Navigation} from '../../routes';
import {useLastBackupText} from '../Backup/useLastBackupText';

const DataRows = () => {
  const navigation = useNavigation<Navigation>();
  return (
    <RowGroup title="Your data">
      <LinkRow
        icon="save"
        label="Backup now"
        value={useLastBackupText()}
        onPress={() => navigation.navigate('Backup')}
      />
      <LinkRow
        icon="refresh"
        label="Restore"
        onPress={() => navigation.navigate('Restore')}
      />
      <LinkRow
        icon="swap-vertical"
        label="Import or export weights"
        onPress={() => navigation.navigate('WeightFiles')}
      />
    </RowGroup>
  );
};

export default DataRows;
