import {UserFacingError} from '../errors';
import {isObject} from '../records/checks';
import {COLLECTION_NAMES, COLLECTIONS} from '../records/collections';
import {LONGEST_NOTE, type Records} from '../records/records';

// What a text editor can put in a backup, and the app itself never would.

export const checkNotes = ({weighIns}: Records): void => {
  const index = weighIns.findIndex(({note}) => note.length > LONGEST_NOTE);
  if (index >= 0) {
    throw new UserFacingError(
      `Its weigh-in record ${index + 1} has a note of over ${LONGEST_NOTE} characters.`,
    );
  }
};

const pruned = (value: unknown, fields: string[]): unknown => {
  if (Array.isArray(value)) {
    return value.map(row => pruned(row, fields));
  }
  return isObject(value)
    ? Object.fromEntries(fields.map(field => [field, value[field]]))
    : value;
};

/** Left in, they would be stored unseen and go out with every later backup. */
export const withoutUnknownFields = (records: Records): Records => ({
  ...records,
  ...Object.fromEntries(
    COLLECTION_NAMES.filter(name => COLLECTIONS[name].isBackedUp).map(name => [
      name,
      pruned(records[name], COLLECTIONS[name].shape.fields),
    ]),
  ),
});
