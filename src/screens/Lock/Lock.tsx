import {useNavigation} from '@react-navigation/native';
import {BackHandler} from 'react-native';
import SheetHeader from '../../components/SheetHeader';
import {useBackButton} from '../../components/useBackButton';
import {useAppDispatch} from '../../store/hooks';
import {locksChanged} from '../../store/locks';
import SecretCheck from './SecretCheck';

type LockProps = {guards: 'app' | 'vault'};

const Lock = ({guards}: LockProps) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const guardsApp = guards === 'app';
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
        dispatch(
          locksChanged(guardsApp ? {isAppOpen: true} : {isVaultOpen: true}),
        )
      }
    />
  );
};

export default Lock;
