import {useNavigation} from '@react-navigation/native';
import {BackHandler} from 'react-native';
import SheetHeader from '../../components/layout/SheetHeader';
import {useBackButton} from '../../hooks/useBackButton';
import {useAppDispatch} from '../../store/hooks';
import {locksChanged} from '../../store/slices/locks';
import SecretCheck from './SecretCheck';

/** Where both locks are shut, one right answer opens both. */
type LockProps = {guardsApp: boolean; guardsVault: boolean};

const Lock = ({guardsApp, guardsVault}: LockProps) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useBackButton(guardsApp ? BackHandler.exitApp : null);
  return (
    <SecretCheck
      allowsBiometrics
      header={
        !guardsApp && (
          <SheetHeader title="Photo lock" onClose={navigation.goBack} />
        )
      }
      onProved={() =>
        dispatch(locksChanged({isAppOpen: true, isVaultOpen: guardsVault}))
      }
    />
  );
};

export default Lock;
