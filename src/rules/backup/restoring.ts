import {entryLists} from '../records/collections';
import type {Records, Settings} from '../records/records';
import {counted, listed} from '../words';

/** A backup that has been read and checked. */
export type Backup = {records: Records; exportedAt: number};

/**
 * A backup holds no secret and no permissions, so the locks and the health
 * connection stay as this phone has them.
 */
export const restoredSettings = (
  {records, exportedAt}: Backup,
  phone: Settings,
  now: number,
): Settings => ({
  ...records.settings,
  lockMode: phone.lockMode,
  photoLock: phone.photoLock,
  biometricEnabled: phone.biometricEnabled,
  failedAttempts: phone.failedAttempts,
  lockoutUntil: phone.lockoutUntil,
  healthConnected: phone.healthConnected,
  healthRead: phone.healthRead,
  healthWrite: phone.healthWrite,
  lastHealthSyncAt: null,
  lastBackupAt: Math.min(exportedAt, now),
});

/** "2 goals, 310 weigh-ins and 6 photos" */
export const contentsText = (records: Records): string =>
  listed(entryLists(records).map(({rows, noun}) => counted(rows.length, noun)));

const absentFrom = <Row extends {id: string}>(
  kept: Row[],
  rows: Row[],
): Row[] => {
  const keptIds = new Set(kept.map(({id}) => id));
  return rows.filter(({id}) => !keptIds.has(id));
};

/** What is on this phone and not in the backup: "41 weigh-ins newer than this backup". */
export const losses = (
  {records, exportedAt}: Backup,
  phone: Records,
): string[] => {
  const weighIns = absentFrom(records.weighIns, phone.weighIns);
  const newer = weighIns.filter(({takenAt}) => takenAt > exportedAt).length;
  const phrase = (
    count: number,
    noun: string,
    where = 'not in this backup',
  ): string[] => (count > 0 ? [`${counted(count, noun)} ${where}`] : []);
  return [
    ...phrase(newer, 'weigh-in', 'newer than this backup'),
    ...phrase(weighIns.length - newer, 'older weigh-in'),
    ...entryLists(phone).flatMap(({name, noun, rows}, index) =>
      name === 'weighIns'
        ? []
        : phrase(
            absentFrom(entryLists(records)[index].rows, rows).length,
            noun,
          ),
    ),
  ];
};
