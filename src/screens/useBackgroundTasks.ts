import {useEffect} from 'react';
import type {Unsubscribe} from '../device/Unsubscribe';
import type {Task} from '../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {watchHealth} from '../tasks/health/sync';
import {watchToday} from '../tasks/today';

const useWatcher = (watch: () => Task<Unsubscribe>, isWanted = true): void => {
  const dispatch = useAppDispatch();
  useEffect(
    () => (isWanted ? dispatch(watch()) : undefined),
    [dispatch, watch, isWanted],
  );
};

/** The work that goes on whichever screen is showing. */
export const useBackgroundTasks = (): void => {
  const isConnected = useAppSelector(state => state.settings.healthConnected);
  useWatcher(watchToday);
  useWatcher(watchHealth, isConnected);
};
