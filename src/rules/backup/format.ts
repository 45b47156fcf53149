import {NO_WRONG_TRIES} from '../locks/tries';
import {COLLECTION_NAMES, COLLECTIONS} from '../records/collections';
import type {Photo, Records} from '../records/records';
import {isoDate} from '../time/dateText';
import type {Day} from '../time/days';
import {bytesOfText} from '../utf8';

// A backup is written in pieces, as binary strings: the opening, each photo,
// then the closing. Together they are one JSON object.

export const BACKUP_TYPE = 'application/json';

/** Positions in a file are 32-bit numbers on the phone. */
export const LARGEST_BACKUP_BYTES = 2_000_000_000;

export const BACKUP_CLOSING = ']}\n';

export const backupFileName = (today: Day): string =>
  `weighstone-backup-${isoDate(today)}.json`;

const unclosed = (object: object): string =>
  bytesOfText(JSON.stringify(object).slice(0, -1));

/** Photos come last, one at a time. */
const OPENING_COLLECTIONS = COLLECTION_NAMES.filter(
  name => COLLECTIONS[name].isBackedUp && name !== 'photos',
);

export const backupOpening = (
  records: Records,
  formatVersion: number,
  now: number,
): string =>
  `${unclosed({
    formatVersion,
    exportedAt: new Date(now).toISOString(),
    ...Object.fromEntries(
      OPENING_COLLECTIONS.map(name => [name, records[name]]),
    ),
    settings: {...records.settings, ...NO_WRONG_TRIES, lastHealthSyncAt: null},
  })},"photos":[`;

export const photoPiece = (
  photo: Photo,
  base64: string,
  index: number,
): string => `${index > 0 ? ',' : ''}${unclosed(photo)},"base64":"${base64}"}`;

export const base64Length = (bytes: number): number => Math.ceil(bytes / 3) * 4;
