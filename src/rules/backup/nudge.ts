import type {Records, Settings} from '../records/records';
import {DAY_MS, dayOf, type Day, type Moment} from '../time/days';

const NUDGE_AFTER_DAYS = 30;

/** A backup starts the count again, and so does dismissing the nudge. */
export const nudgeCountsFrom = (settings: Settings): number =>
  Math.max(
    settings.lastBackupAt ?? -Infinity,
    settings.backupNudgeDismissedAt ?? -Infinity,
  );

/** Whether something 30 days old is in no backup. */
export const isBackupOverdue = (
  {
    weighIns,
    photos,
    measurements,
  }: Pick<Records, 'weighIns' | 'photos' | 'measurements'>,
  settings: Settings,
  today: Day,
): boolean => {
  const since = nudgeCountsFrom(settings);
  const isOverdue = (entry: Moment & {enteredAt: number}): boolean =>
    entry.enteredAt > since &&
    today - dayOf(entry) >= NUDGE_AFTER_DAYS &&
    // No backup or dismissal could come after an entry made while the clock was ahead.
    dayOf({...entry, takenAt: entry.enteredAt}) <= today;
  return (
    weighIns.some(isOverdue) ||
    photos.some(isOverdue) ||
    measurements.some(({date, enteredAt}) =>
      isOverdue({takenAt: date * DAY_MS, utcOffsetMinutes: 0, enteredAt}),
    )
  );
};
