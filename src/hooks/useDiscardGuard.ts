import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useAsk} from '../contexts/DialogContext';

export type DiscardGuard = {
  /** Lets the screen close with no question. */
  markSaved: () => void;
  /** True while the screen closes, when a second tap on Save must do nothing. */
  isSaved: () => boolean;
};

/** Asks before a swipe, the back button or the close button drops what was typed. */
export const useDiscardGuard = (hasChanges: boolean): DiscardGuard => {
  const navigation = useNavigation();
  const ask = useAsk();
  const saved = useRef(false);

  usePreventRemove(hasChanges, ({data}) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) {
      leave();
      return;
    }
    ask({
      title: 'Discard your changes?',
      choices: [{label: 'Discard', isDestructive: true, onPress: leave}],
      cancelLabel: 'Keep editing',
    });
  });

  return {
    markSaved: () => {
      saved.current = true;
    },
    isSaved: () => saved.current,
  };
};
