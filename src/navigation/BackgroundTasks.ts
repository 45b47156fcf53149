import {useEffect} from 'react';
import type {Unsubscribe} from '../device/Unsubscribe';
import {nudgeCountsFrom} from '../rules/backup/nudge';
import {latestOn} from '../rules/weighIns/weighIns';
import type {Task} from '../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectGoals} from '../store/slices/goals';
import {selectKeptWeights} from '../store/slices/keptWeights';
import {selectToday} from '../store/slices/session';
import {selectSettings} from '../store/slices/settings';
import {selectWeighIns} from '../store/slices/weighIns';
import {dropFutureBackupDates} from '../tasks/backup/futureDates';
import {watchHealthAccess} from '../tasks/health/connection';
import {syncHealth, watchHealth} from '../tasks/health/sync';
import {cleanUpAtLaunch} from '../tasks/launch';
import {watchForAutoLock} from '../tasks/locks/autoLock';
import {inspectLocks} from '../tasks/locks/secret';
import {
  dismissReminder,
  refreshReminders,
  watchReminders,
} from '../tasks/reminders';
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
  const keptWeights = useAppSelector(selectKeptWeights);
  const weighIns = useAppSelector(selectWeighIns);
  const settings = useAppSelector(selectSettings);
  useEffect(() => {
    dispatch(refreshReminders());
  }, [dispatch, goals, keptWeights, weighIns, settings]);
};

/** A weigh-in for today answers the reminder, whether it was typed or came from a scale. */
const useWeighInDismissesReminder = (): void => {
  const dispatch = useAppDispatch();
  const todaysId = useAppSelector(
    ({weighIns, session}) => latestOn(weighIns, session.today)?.id,
  );
  useEffect(() => {
    if (todaysId) {
      dispatch(dismissReminder());
    }
  }, [dispatch, todaysId]);
};

/** Looks again whenever the day changes, or a launch or a restore brings other dates. */
const useBackupDatesFollowClock = (): void => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const latest = useAppSelector(state =>
    nudgeCountsFrom(selectSettings(state)),
  );
  useEffect(() => {
    dispatch(dropFutureBackupDates());
  }, [dispatch, today, latest]);
};

/** The work that goes on whichever screen is showing. */
const BackgroundTasks = () => {
  const isConnected = useAppSelector(state => state.settings.healthConnected);
  const isSyncDue = useAppSelector(state => state.healthStatus.isSyncDue);
  const hasLoaded = useAppSelector(state => state.session.data !== 'loading');
  useOnce(inspectLocks);
  useOnce(cleanUpAtLaunch, hasLoaded);
  useOnce(syncHealth, isConnected && isSyncDue);
  useWatcher(watchForAutoLock);
  useWatcher(watchToday);
  useWatcher(watchHealthAccess, hasLoaded);
  useWatcher(watchHealth, isConnected);
  useWatcher(watchReminders, hasLoaded);
  useRemindersFollowRecords();
  useWeighInDismissesReminder();
  useBackupDatesFollowClock();
  return null;
};

export default BackgroundTasks;
