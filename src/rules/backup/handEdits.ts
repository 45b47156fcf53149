import {UserFacingError} from '../errors';
import {isObject, type Unchecked} from '../records/checks';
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

/** Every field of a record has a check, so a row's own fields are those that its validator reads. */
const fieldsReadBy = (
  validate: (row: Unchecked) => void,
  row: Unchecked,
): Set<string> => {
  const fields = new Set<string>();
  const get = (_: Unchecked, field: string): unknown => {
    fields.add(field);
    return row[field];
  };
  validate(new Proxy(row, {get}));
  return fields;
};

const only = (fields: Set<string>, row: Unchecked): Unchecked =>
  Object.fromEntries(
    Object.entries(row).filter(([field]) => fields.has(field)),
  );

const pruned = (
  collection: unknown,
  validate: (collection: unknown) => void,
): unknown => {
  if (!Array.isArray(collection)) {
    return isObject(collection)
      ? only(fieldsReadBy(validate, collection), collection)
      : collection;
  }
  if (!isObject(collection[0])) {
    return collection;
  }
  const fields = fieldsReadBy(row => validate([row]), collection[0]);
  return collection.map(row => only(fields, row));
};

/** Left in, they would be stored unseen and go out with every later backup. */
export const withoutUnknownFields = (records: Records): Records => ({
  ...records,
  ...Object.fromEntries(
    COLLECTION_NAMES.filter(name => COLLECTIONS[name].isBackedUp).map(name => [
      name,
      pruned(records[name], COLLECTIONS[name].validate),
    ]),
  ),
});
