import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../components/forms/LinkRow';
import SwitchRow from '../../components/forms/SwitchRow';
import RowGroup from '../../components/layout/RowGroup';
import type {Navigation} from '../../routes';
import {LOCK_MODE_NAMES} from '../../rules/locks/lockChoices';
import {SECRET_NAMES} from '../../rules/locks/secret';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';

const selectLockSummary = ({
  settings: {lockMode, biometricEnabled},
  locks,
}: RootState): string =>
  lockMode !== 'off' && biometricEnabled && locks.biometricMethod
    ? `${locks.biometricMethod} and ${SECRET_NAMES[lockMode]}`
    : LOCK_MODE_NAMES[lockMode];

const PrivacyRows = () => {
  const navigation = useNavigation<Navigation>();
  return (
    <RowGroup title="Privacy">
      <LinkRow
        icon="lock-closed"
        label="App lock"
        value={useAppSelector(selectLockSummary)}
        onPress={() => navigation.navigate('LockSettings')}
      />
      <SwitchRow
        icon="images"
        label="Photo lock"
        isOn={useAppSelector(state => state.settings.photoLock)}
        onChange={photoLock =>
          navigation.navigate('ChangeLock', {changes: {photoLock}})
        }
      />
      <LinkRow
        icon="shield-checkmark"
        label="About privacy"
        onPress={() => navigation.navigate('AboutPrivacy')}
      />
    </RowGroup>
  );
};

export default PrivacyRows;
