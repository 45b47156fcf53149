import {UserFacingError} from '../../rules/errors';
import type {Records} from '../../rules/records/records';
import {
  isObject,
  validateRecords,
  type Unchecked,
} from '../../rules/records/validateRecords';

type Migration = (data: Unchecked) => Unchecked;

const addSettings =
  (added: Unchecked): Migration =>
  data => ({
    ...data,
    settings: isObject(data.settings) && {...data.settings, ...added},
  });

/** The first turns version 1 into 2, and so on. Add to the end; never edit one. */
const MIGRATIONS: Migration[] = [
  // 2: an optional height.
  addSettings({heightCm: null}),
  // 3: reminders.
  addSettings({
    reminderMode: 'off',
    reminderMinute: 420,
    remindersOffered: false,
  }),
  // 4: a weigh-in's source can be "import", which earlier versions would take for damage.
  data => data,
  // 5: when each photo was added.
  data => ({
    ...data,
    photos:
      Array.isArray(data.photos) &&
      data.photos.map(
        (photo: unknown) =>
          isObject(photo) && {...photo, enteredAt: photo.takenAt},
      ),
  }),
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Brings stored data or a backup of any version up to date, and checks it. */
export const migrateRecords = (data: Unchecked, version: unknown): Records => {
  if (
    typeof version !== 'number' ||
    !Number.isInteger(version) ||
    version < 1
  ) {
    throw new UserFacingError('It has no valid format version.');
  }
  if (version > FORMAT_VERSION) {
    throw new UserFacingError(
      'It comes from a newer version of Weighstone. Update the app, then try again.',
    );
  }
  const pending = MIGRATIONS.slice(version - 1);
  return validateRecords(pending.reduce((old, migrate) => migrate(old), data));
};
