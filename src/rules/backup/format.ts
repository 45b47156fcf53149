import {NO_WRONG_TRIES} from '../locks/tries';
import {COLLECTION_NAMES, COLLECTIONS} from '../records/collections';
import type {Photo, Records} from '../records/records';
import {isoDate} from '../time/dateText';
import type {Day} from '../time/days';
import {bytesOfText} from '../utf8';
import {payloadOverhead} from './age/payload';
import {FIRST_BYTES, type BackupKind} from './recognition';

// A backup is written in pieces, as binary strings: the opening, each photo,
// then the closing. Together they are one JSON object, which a protected
// backup holds inside an age file.

const FILE_TYPES = {
  plain: {extension: 'json', mimeType: 'application/json'},
  protected: {extension: 'json.age', mimeType: 'application/octet-stream'},
};

/** Positions in a file are 32-bit numbers on the phone. */
export const LARGEST_BACKUP_BYTES = 2_000_000_000;

/** Five times the records of a century. Parsing them takes ten times as much memory. */
export const MOST_RECORD_BYTES = 50_000_000;

export const BACKUP_CLOSING = ']}\n';

export const backupFile = (
  kind: BackupKind,
  today: Day,
): {name: string; mimeType: string} => {
  const {extension, mimeType} = FILE_TYPES[kind];
  return {name: `weighstone-backup-${isoDate(today)}.${extension}`, mimeType};
};

/** The most that a file with that much JSON takes. An age header lies within the first bytes. */
export const backupSize = (kind: BackupKind, jsonBytes: number): number =>
  kind === 'plain'
    ? jsonBytes
    : FIRST_BYTES + jsonBytes + payloadOverhead(jsonBytes);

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
