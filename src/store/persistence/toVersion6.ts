import {isObject, type Unchecked} from '../../rules/records/checks';

const migrateSettings = (settings: unknown): unknown =>
  isObject(settings) && {
    ...settings,
    // There is no telling whether the user chose the unit, so it is left alone.
    isUnitChosen: true,
  };

export const toVersion6 = (data: Unchecked): Unchecked => ({
  ...data,
  settings: migrateSettings(data.settings),
});
