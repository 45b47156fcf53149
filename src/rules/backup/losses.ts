import {idsOf} from '../lists';
import {isObject} from '../records/checks';
import {entryLists, type CollectionName} from '../records/collections';
import type {Records} from '../records/records';
import {counted, listed} from '../words';
import type {Backup} from './restoring';

type Row = {id: string};

/** Fields that the app sets by itself, so that a difference in one is no edit. */
const BOOKKEEPING =
  /health|Offered$|^(filePath|weighInId|updatedAt|enteredAt)$/i;

const differs = (a: unknown, b: unknown): boolean =>
  isObject(a) && isObject(b)
    ? Object.keys({...a, ...b}).some(
        field => differs(a[field], b[field]) && !BOOKKEEPING.test(field),
      )
    : a !== b;

const absentFrom = <Entry extends Row>(kept: Row[], rows: Entry[]): Entry[] => {
  const keptIds = new Set(idsOf(kept));
  return rows.filter(({id}) => !keptIds.has(id));
};

const editedSince = (kept: Row[], rows: Row[]): Row[] => {
  const keptById = new Map(kept.map(row => [row.id, row]));
  return rows.filter(
    row => keptById.has(row.id) && differs(row, keptById.get(row.id)),
  );
};

const countedIfAny = (count: number, noun: string): string[] =>
  count > 0 ? [counted(count, noun)] : [];

type Comparison = {
  name: CollectionName;
  noun: string;
  rows: Row[];
  kept: Row[];
};

/** Each kind's rows on the phone, beside those that the backup has kept. */
const comparisons = (backup: Backup, phone: Records): Comparison[] => {
  const keptLists = entryLists(backup.records);
  return entryLists(phone).map((list, index) => ({
    ...list,
    kept: keptLists[index].rows,
  }));
};

const lostEntries = (backup: Backup, phone: Records): string => {
  const newer = absentFrom(backup.records.weighIns, phone.weighIns).filter(
    ({takenAt}) => takenAt > backup.exportedAt,
  ).length;
  const others = comparisons(backup, phone).flatMap(
    ({name, noun, rows, kept}) => {
      const count = absentFrom(kept, rows).length;
      return name === 'weighIns' && newer > 0
        ? countedIfAny(count - newer, `older ${noun}`)
        : countedIfAny(count, noun);
    },
  );
  return [
    newer > 0 && `${counted(newer, 'weigh-in')} newer than this backup`,
    others.length > 0 && `${listed(others)} not in this backup`,
  ]
    .filter(Boolean)
    .join(', and ');
};

const lostEdits = (backup: Backup, phone: Records): string => {
  const edits = comparisons(backup, phone).flatMap(({noun, rows, kept}) =>
    countedIfAny(editedSince(kept, rows).length, noun),
  );
  const {heightCm} = phone.settings;
  const losesHeight =
    heightCm !== null && heightCm !== backup.records.settings.heightCm;
  return listed(losesHeight ? [...edits, 'your height'] : edits);
};

/** What this phone has and the backup doesn't, in up to two sentences. */
export const lossSentences = (backup: Backup, phone: Records): string[] => {
  const entries = lostEntries(backup, phone);
  const edits = lostEdits(backup, phone);
  return [
    entries && `You will lose ${entries}.`,
    edits && `Your edits to ${edits} will be lost.`,
  ].filter(Boolean);
};
