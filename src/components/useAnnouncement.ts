import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {spoken} from '../rules/words';

/** Has a screen reader say the text whenever it changes. */
export const useAnnouncement = (text: string | null | undefined): void => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(spoken(text));
    }
  }, [text]);
};
