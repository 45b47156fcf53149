import type {Photo, Settings, WeighIn} from '../records/records';
import {dayOf, type Day} from '../time/days';

const NUDGE_AFTER_DAYS = 30;

/** Whether something 30 days old is in no backup. Dismissing the nudge starts the count again. */
export const isBackupOverdue = (
  weighIns: WeighIn[],
  photos: Photo[],
  settings: Settings,
  today: Day,
): boolean => {
  const since = Math.max(
    settings.lastBackupAt ?? -Infinity,
    settings.backupNudgeDismissedAt ?? -Infinity,
  );
  const isOverdue = (entry: WeighIn | Photo): boolean =>
    entry.enteredAt > since && today - dayOf(entry) >= NUDGE_AFTER_DAYS;
  return weighIns.some(isOverdue) || photos.some(isOverdue);
};
