import {dayOf, type Day, type Moment} from '../days';
import type {Photo, Settings, WeighIn} from '../records';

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
  const isOld = (moment: Moment): boolean =>
    today - dayOf(moment) >= NUDGE_AFTER_DAYS;
  return (
    weighIns.some(weighIn => weighIn.enteredAt > since && isOld(weighIn)) ||
    photos.some(photo => photo.takenAt > since && isOld(photo))
  );
};
