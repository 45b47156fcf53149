import {useEffect} from 'react';
import {nudgeCountsFrom} from '../rules/backup/nudge';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectToday} from '../store/slices/session';
import {selectSettings} from '../store/slices/settings';
import {dropFutureBackupDates} from '../tasks/backup/futureDates';

/** Looks again whenever the day changes, or a launch or a restore brings other dates. */
export const useBackupDatesFollowClock = (): void => {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const latest = useAppSelector(state =>
    nudgeCountsFrom(selectSettings(state)),
  );
  useEffect(() => {
    dispatch(dropFutureBackupDates());
  }, [dispatch, today, latest]);
};
