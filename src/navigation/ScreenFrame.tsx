import {useIsFocused, useRoute} from '@react-navigation/native';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import DialogHost from '../components/feedback/DialogHost';
import Backdrop from '../components/layout/Backdrop';
import {InFrontContext} from '../contexts/InFrontContext';
import {VAULT_ROUTES} from '../routes';
import Lock from '../screens/Lock/Lock';
import {useAppSelector} from '../store/hooks';
import {
  selectHasAppLock,
  selectIsAppLocked,
  selectIsAway,
  selectIsVaultLocked,
} from '../store/slices/locks';

/**
 * Wraps every screen in the stack, and puts a lock in its place when one is
 * shut. A single cover over the stack would lie under native sheets.
 */
const ScreenFrame = ({children}: PropsWithChildren) => {
  const isFocused = useIsFocused();
  const {name} = useRoute();
  const isInVault = VAULT_ROUTES.some(route => route === name);
  const isAppLocked = useAppSelector(selectIsAppLocked);
  const isVaultLocked = useAppSelector(selectIsVaultLocked) && isInVault;
  const isLocked = isAppLocked || isVaultLocked;

  // On return, the last frame shows again before the lock has had its say.
  const mayLockOnReturn = useAppSelector(
    state => selectIsAway(state) && (selectHasAppLock(state) || isInVault),
  );

  // Once drawn, a screen is hidden rather than removed, so it keeps what was typed.
  const [hasBeenOpen, setHasBeenOpen] = useState(!isLocked);
  if (!isLocked && !hasBeenOpen) {
    setHasBeenOpen(true);
  }

  return (
    <>
      <View
        aria-hidden={isLocked}
        style={isLocked ? styles.hidden : styles.shown}>
        <InFrontContext value={isFocused && !isLocked}>
          {hasBeenOpen && <DialogHost>{children}</DialogHost>}
        </InFrontContext>
      </View>
      {mayLockOnReturn && <Backdrop />}
      {isFocused && isLocked && (
        <Lock guardsApp={isAppLocked} guardsVault={isVaultLocked} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
});

export default ScreenFrame;
