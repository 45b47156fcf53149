import {isObject, type Unchecked} from '../../rules/records/checks';
import {goalsToVersion6} from './goalsToVersion6';
import {healthToVersion6} from './healthToVersion6';

const migrateSettings = (settings: unknown): unknown =>
  isObject(settings) && {
    ...settings,
    // There is no telling whether the user chose the unit, so it is left alone.
    isUnitChosen: true,
  };

export const toVersion6 = (data: Unchecked): Unchecked => ({
  ...data,
  ...goalsToVersion6(data),
  ...healthToVersion6(data),
  keptWeights: [],
  measurements: [],
  settings: migrateSettings(data.settings),
});
