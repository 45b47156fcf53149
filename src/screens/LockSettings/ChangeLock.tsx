import {useState} from 'react';
import SheetHeader from '../../components/layout/SheetHeader';
import {useShowToast} from '../../contexts/ToastContext';
import type {ScreenProps} from '../../routes';
import {hasAnyLock} from '../../rules/locks/lockChoices';
import {SECRET_NAMES, type SecretKind} from '../../rules/locks/secret';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsAway} from '../../store/slices/locks';
import {selectSettings} from '../../store/slices/settings';
import {changeLocks, changeLocksAndSecret} from '../../tasks/locks/secret';
import SecretCheck from '../Lock/SecretCheck';
import NewSecret from './NewSecret';

/** Makes a change to the locks, after asking for the old secret and a new one as needed. */
const ChangeLock = ({navigation, route}: ScreenProps<'ChangeLock'>) => {
  const {changes, newKind} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [hadSecret] = useState(hasAnyLock(useAppSelector(selectSettings)));
  const [isProved, setIsProved] = useState(false);
  // Whoever brings the app back may not be the one who gave the old secret.
  if (useAppSelector(selectIsAway) && isProved) {
    setIsProved(false);
  }

  const title = 'photoLock' in changes && !newKind ? 'Photo lock' : 'App lock';
  const header = <SheetHeader title={title} onClose={navigation.goBack} />;

  const finish = (): void => {
    dispatch(changeLocks(changes));
    navigation.goBack();
  };

  const finishWithSecret = async (
    kind: SecretKind,
    text: string,
  ): Promise<void> => {
    if (await dispatch(changeLocksAndSecret(changes, kind, text))) {
      showToast({title: `Your ${SECRET_NAMES[kind]} is set`});
    }
    // The sheet may have been closed while the keystore was at work.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return hadSecret && !isProved ? (
    <SecretCheck
      header={header}
      onProved={newKind ? () => setIsProved(true) : finish}
    />
  ) : (
    <NewSecret
      header={header}
      fixedKind={newKind}
      onChosen={finishWithSecret}
    />
  );
};

export default ChangeLock;
