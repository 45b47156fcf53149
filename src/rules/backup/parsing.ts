import {UserFacingError} from '../errors';
import {isJpeg} from '../photos/photos';
import {isObject, type Unchecked} from '../records/checks';
import {COLLECTION_NAMES, COLLECTIONS} from '../records/collections';
import {textOfBytes} from '../utf8';
import {LARGEST_BACKUP_BYTES, MOST_RECORD_BYTES} from './format';
import {CUT_SHORT, DAMAGED_PHOTO, FOREIGN} from './problems';
import {backupKindOf, hasTelltaleField} from './recognition';

// Each of these throws a UserFacingError that names what is wrong with the file.

const NOT_UTF8 =
  'Its text isn’t UTF-8. Use the original file, or save it again as UTF-8.';

const UTF16_JSON = /^(\xFF\xFE|\xFE\xFF.)\{/;

/** How much of a file, photos apart, may pass with no sign that it is ours. */
const MOST_UNRECOGNISED_BYTES = 1_000_000;

export const checkSize = (bytes: number): void => {
  if (bytes > LARGEST_BACKUP_BYTES) {
    throw new UserFacingError(
      'It is over 2 GB, which is more than a backup can hold.',
    );
  }
};

export const checkHeld = (bytes: number): void => {
  if (bytes > MOST_RECORD_BYTES) {
    throw new UserFacingError(
      'It has over 50 MB of records, or a photo that large.',
    );
  }
};

/** Turns away a video, a spreadsheet or most other JSON without reading it all. */
export const checkFirstBytes = (bytes: string): void => {
  if (bytes.replace(/^\xEF\xBB\xBF/, '').trim() === '') {
    throw new UserFacingError('It is empty.');
  }
  if (backupKindOf(bytes) === null) {
    throw new UserFacingError(UTF16_JSON.test(bytes) ? NOT_UTF8 : FOREIGN);
  }
};

/**
 * Whether the records read so far are known to be a backup's. It gives up early
 * on other JSON that starts like one, since parsing takes many times its size.
 */
export const recogniseRecords = (bytes: string): boolean => {
  const isRecognised = hasTelltaleField(bytes);
  if (!isRecognised && bytes.length > MOST_UNRECOGNISED_BYTES) {
    throw new UserFacingError(FOREIGN);
  }
  return isRecognised;
};

const parsed = (json: string): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    throw new UserFacingError(CUT_SHORT);
  }
};

export const photoBase64 = (jsonString: string): string => {
  const base64 = String(parsed(jsonString));
  const padding = base64.indexOf('=');
  const isBase64 =
    base64.length % 4 === 0 &&
    !/[^A-Za-z0-9+/=]/.test(base64) &&
    (padding < 0 || /^==?$/.test(base64.slice(padding)));
  if (!isBase64 || !isJpeg(base64)) {
    throw new UserFacingError(DAMAGED_PHOTO);
  }
  return base64;
};

/** A photo's path is the file that the app made for it, never one written in the backup. */
const withFile = (photo: unknown, photoFiles: string[]): Unchecked => {
  const {base64: place, ...details} = isObject(photo) ? photo : {base64: null};
  if (typeof place !== 'number') {
    throw new UserFacingError(DAMAGED_PHOTO);
  }
  return {...details, filePath: photoFiles[place]};
};

/** The backup's contents, from what `PhotoExtractor` left and the files made of what it extracted. */
export const parseRemainder = (
  bytes: string,
  photoFiles: string[],
): Unchecked => {
  if (!hasTelltaleField(bytes)) {
    throw new UserFacingError(FOREIGN);
  }
  const text = textOfBytes(bytes);
  if (text === null) {
    throw new UserFacingError(
      bytes.trimEnd().endsWith('}') ? NOT_UTF8 : CUT_SHORT,
    );
  }
  // Trimming also drops a byte-order mark.
  const backup = parsed(text.trim());
  if (!isObject(backup) || !('formatVersion' in backup)) {
    throw new UserFacingError(FOREIGN);
  }
  const photos =
    Array.isArray(backup.photos) &&
    backup.photos.map(photo => withFile(photo, photoFiles));
  const leftEmpty = COLLECTION_NAMES.filter(
    name => !COLLECTIONS[name].isBackedUp,
  ).map(name => [name, COLLECTIONS[name].empty]);
  return {...backup, photos, ...Object.fromEntries(leftEmpty)};
};

export const exportTime = ({exportedAt}: Unchecked): number => {
  const time = typeof exportedAt === 'string' ? Date.parse(exportedAt) : NaN;
  if (Number.isNaN(time)) {
    throw new UserFacingError('It has no valid “exportedAt”.');
  }
  return time;
};
