import type {Settings} from '../records/records';
import {dayAt, type Day, type Zone} from '../time/days';
import {counted} from '../words';

/** Stands for a backup whose time isn't known. It comes before all data, so it covers none. */
const UNKNOWN_TIME = 0;

/**
 * The changes that drop dates which a wrong clock left in the future. Merely
 * ignoring them wouldn't do, since they would count once their day came.
 */
export const futureDateFixes = (
  {lastBackupAt, backupNudgeDismissedAt}: Settings,
  now: number,
): Partial<Settings> => ({
  ...((lastBackupAt ?? now) > now && {lastBackupAt: UNKNOWN_TIME}),
  ...((backupNudgeDismissedAt ?? now) > now && {backupNudgeDismissedAt: null}),
});

export const lastBackupText = (
  lastBackupAt: number | null,
  today: Day,
  zone: Zone,
): string => {
  if (lastBackupAt === null) {
    return 'None yet';
  }
  const days = today - dayAt(lastBackupAt, zone);
  if (lastBackupAt === UNKNOWN_TIME || days < 0) {
    return 'Date unknown';
  }
  return days > 0 ? `${counted(days, 'day')} ago` : 'Today';
};
