import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

export const useIsKeyboardShown = (): boolean => {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    // Android sends no "will" events.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isShown;
};
