import {useEffect} from 'react';
import type {Unsubscribe} from '../device/Unsubscribe';
import type {Task} from '../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectGoals} from '../store/slices/goals';
import {selectSettings} from '../store/slices/settings';
import {selectWeighIns} from '../store/slices/weighIns';
import {watchHealthAccess} from '../tasks/health/access';
import {watchHealth} from '../tasks/health/sync';
import {cleanUpAtLaunch} from '../tasks/launch';
import {watchForAutoLock} from '../tasks/locks/autoLock';
import {inspectLocks} from '../tasks/locks/secret';
import {refreshReminders, watchReminders} from '../tasks/reminders';
import {watchToday} from '../tasks/today';

const useWatcher = (watch: () => Task<Unsubscribe>, isWanted = true): void => {
  const dispatch = useAppDispatch();
  useEffect(
    () => (isWanted ? dispatch(watch()) : undefined),
    [dispatch, watch, isWanted],
  );
};

const useOnce = (task: () => Task<unknown>, isDue = true): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (isDue) {
      dispatch(task());
    }
  }, [dispatch, task, isDue]);
};

const useRemindersFollowRecords = (): void => {
  const dispatch = useAppDispatch();
  const goals = useAppSelector(selectGoals);
  const weighIns = useAppSelector(selectWeighIns);
  const settings = useAppSelector(selectSettings);
  useEffect(() => {
    dispatch(refreshReminders());
  }, [dispatch, goals, weighIns, settings]);
};

/** The work that goes on whichever screen is showing. */
const BackgroundTasks = () => {
  const isConnected = useAppSelector(state => state.settings.healthConnected);
  const hasLoaded = useAppSelector(state => state.session.data !== 'loading');
  useOnce(inspectLocks);
  useOnce(cleanUpAtLaunch, hasLoaded);
  useWatcher(watchForAutoLock);
  useWatcher(watchToday);
  useWatcher(watchHealthAccess);
  useWatcher(watchHealth, isConnected);
  useWatcher(watchReminders, hasLoaded);
  useRemindersFollowRecords();
  return null;
};

export default BackgroundTasks;
