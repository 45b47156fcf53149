import {useCallback, useEffect, useRef} from 'react';
import {useIsInFront} from '../contexts/InFrontContext';
import {useAppSelector} from '../store/hooks';
import {selectIsAway} from '../store/slices/locks';

/** Gives a way to wait until the user is back at this screen, past any lock, or has closed it. */
export const useUntilInFront = (): (() => Promise<void>) => {
  const isAway = useAppSelector(selectIsAway);
  const isHere = useIsInFront() && !isAway;
  const returned = useRef(Promise.resolve());

  useEffect(() => {
    if (!isHere) {
      let announceReturn = (): void => {};
      returned.current = new Promise(resolve => (announceReturn = resolve));
      return announceReturn;
    }
  }, [isHere]);

  return useCallback(() => returned.current, []);
};
