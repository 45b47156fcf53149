import {useEffect} from 'react';
import {announce} from '../contexts/announce';

/** Has a screen reader say the text whenever it changes. */
export const useAnnouncement = (text: string | null | undefined): void => {
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
};
