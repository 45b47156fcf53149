import {UserFacingError} from '../../rules/errors';
import type {Unchecked} from '../../rules/records/checks';
import type {Records} from '../../rules/records/records';
import {validateRecords} from '../../rules/records/validateRecords';
import {toVersion6} from './toVersion6';

type Migration = (data: Unchecked) => Unchecked;

const FIRST_RELEASED_VERSION = 5;

/** Each raises the version by one. Add to the end, and never edit one that was released. */
const MIGRATIONS: Migration[] = [toVersion6];

export const FORMAT_VERSION = FIRST_RELEASED_VERSION + MIGRATIONS.length;

/** Brings stored data or a backup of any version up to date, and checks it. */
export const migrateRecords = (data: Unchecked, version: unknown): Records => {
  if (
    typeof version !== 'number' ||
    !Number.isInteger(version) ||
    version < FIRST_RELEASED_VERSION
  ) {
    throw new UserFacingError('It has no valid format version.');
  }
  if (version > FORMAT_VERSION) {
    throw new UserFacingError(
      'It comes from a newer version of Weighstone. Update the app, then try again.',
    );
  }
  const pending = MIGRATIONS.slice(version - FIRST_RELEASED_VERSION);
  return validateRecords(pending.reduce((old, migrate) => migrate(old), data));
};
