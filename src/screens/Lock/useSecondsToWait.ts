import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectTries} from '../../store/slices/locks';
import {checkWait} from '../../tasks/locks/unlocking';

const TICK_MS = 250;

/** Counts down the wait that follows five wrong tries. */
export const useSecondsToWait = (): number => {
  const dispatch = useAppDispatch();
  const isWaiting = useAppSelector(
    state => selectTries(state).lockoutUntil !== null,
  );
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const tick = (): void => setSeconds(dispatch(checkWait()));
    tick();
    if (isWaiting) {
      const timer = setInterval(tick, TICK_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, isWaiting]);

  return seconds;
};
