import {AccessibilityInfo} from 'react-native';
import {spoken} from '../rules/words';

/** Has a screen reader say the text now, with its units in words. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibility(spoken(text));
