import {useState} from 'react';
import SheetHeader from '../../components/SheetHeader';
import {useShowToast} from '../../contexts/ToastContext';
import type {ScreenProps} from '../../routes';
import {hasAnyLock} from '../../rules/locks/lockChoices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsAway} from '../../store/lockSelectors';
import {selectSettings} from '../../store/selectors';
import {changeLocks} from '../../tasks/locks/secret';
import SecretCheck from '../Lock/SecretCheck';
import NewSecret from './NewSecret';

/** Makes a change to the locks, after asking for the old secret and a new one as needed. */
const ChangeLock = ({
  navigation,
  route: {params: changes},
}: ScreenProps<'ChangeLock'>) => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [hadSecret] = useState(hasAnyLock(useAppSelector(selectSettings)));
  const [isProved, setIsProved] = useState(false);
  // Whoever brings the app back may not be the one who gave the old secret.
  if (useAppSelector(selectIsAway) && isProved) {
    setIsProved(false);
  }

  const newKind = changes.lockMode === 'off' ? undefined : changes.lockMode;
  const title = 'photoLock' in changes && !newKind ? 'Photo lock' : 'App lock';
  const header = <SheetHeader title={title} onClose={navigation.goBack} />;

  const finish = (): void => {
    if (dispatch(changeLocks(changes))) {
      showToast({title: `${title} updated`});
    }
    navigation.goBack();
  };

  return hadSecret && !isProved ? (
    <SecretCheck
      header={header}
      onProved={newKind ? () => setIsProved(true) : finish}
    />
  ) : (
    <NewSecret header={header} fixedKind={newKind} onStored={finish} />
  );
};

export default ChangeLock;
