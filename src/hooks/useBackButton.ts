import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's back button while there is a handler. */
export const useBackButton = (onPress: (() => void) | null): void => {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, [onPress]);
};
