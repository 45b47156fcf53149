import type {Unit} from '../weights/weights';
import {listOfIds, oneRow, optionalRow, rowsOf, type Shape} from './checks';
import {
  CHECKPOINT_CHECKS,
  GOAL_CHECKS,
  HEALTH_SYNC_CHECKS,
  HELD_WEIGH_IN_CHECKS,
  KEPT_WEIGHT_CHECKS,
  LAST_IMPORT_CHECKS,
  MEASUREMENT_CHECKS,
  PHOTO_CHECKS,
  SETTINGS_CHECKS,
  TOMBSTONE_CHECKS,
  WEIGH_IN_CHECKS,
} from './recordChecks';
import {DEFAULT_SETTINGS, INITIAL_HEALTH_SYNC, type Records} from './records';

export type CollectionName = keyof Records;

type Collection<Value> = {
  /** What a fresh install has. */
  empty: Value;
  shape: Shape;
  /** False for what belongs to this phone alone. A restore leaves that empty. */
  isBackedUp: boolean;
  /** What the user calls a row, if they make them. Backup and Restore count these. */
  noun: Value extends {id: string}[] ? string | null : null;
};

/** The one list of what is stored. Saving, loading, backup and restore all follow it. */
export const COLLECTIONS: {
  [Name in CollectionName]: Collection<Records[Name]>;
} = {
  settings: {
    empty: DEFAULT_SETTINGS,
    shape: oneRow('settings', SETTINGS_CHECKS),
    isBackedUp: true,
    noun: null,
  },
  goals: {
    empty: [],
    shape: rowsOf('goal', GOAL_CHECKS),
    isBackedUp: true,
    noun: 'goal',
  },
  keptWeights: {
    empty: [],
    shape: rowsOf('kept weight', KEPT_WEIGHT_CHECKS),
    isBackedUp: true,
    noun: 'kept weight',
  },
  checkpoints: {
    empty: [],
    shape: rowsOf('checkpoint', CHECKPOINT_CHECKS),
    isBackedUp: true,
    noun: null,
  },
  weighIns: {
    empty: [],
    shape: rowsOf('weigh-in', WEIGH_IN_CHECKS),
    isBackedUp: true,
    noun: 'weigh-in',
  },
  measurements: {
    empty: [],
    shape: rowsOf('measurement', MEASUREMENT_CHECKS),
    isBackedUp: true,
    noun: 'measurement',
  },
  photos: {
    empty: [],
    shape: rowsOf('photo', PHOTO_CHECKS),
    isBackedUp: true,
    noun: 'photo',
  },
  heldWeighIns: {
    empty: [],
    shape: rowsOf('uncounted weigh-in', HELD_WEIGH_IN_CHECKS),
    isBackedUp: true,
    noun: null,
  },
  tombstones: {
    empty: [],
    shape: rowsOf('deleted weigh-in', TOMBSTONE_CHECKS),
    isBackedUp: true,
    noun: null,
  },
  healthQueue: {
    empty: [],
    shape: listOfIds('list of changes for Health'),
    isBackedUp: false,
    noun: null,
  },
  healthSync: {
    empty: INITIAL_HEALTH_SYNC,
    shape: oneRow('health sync', HEALTH_SYNC_CHECKS),
    isBackedUp: false,
    noun: null,
  },
  recoverableWeighIns: {
    empty: [],
    shape: rowsOf('recoverable weigh-in', WEIGH_IN_CHECKS),
    isBackedUp: false,
    noun: null,
  },
  lastImport: {
    empty: null,
    shape: optionalRow('import', LAST_IMPORT_CHECKS),
    isBackedUp: false,
    noun: null,
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

const recordsFrom = (
  valueOf: <Name extends CollectionName>(name: Name) => Records[Name],
): Records =>
  Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, valueOf(name)]),
  ) as Records;

/** Just the records, out of something that holds more. */
export const pickRecords = (holder: Records): Records =>
  recordsFrom(name => holder[name]);

export const emptyRecords = (defaultUnit: Unit): Records => ({
  ...recordsFrom(name => COLLECTIONS[name].empty),
  settings: {...DEFAULT_SETTINGS, defaultUnit},
});

type EntryList = {name: CollectionName; noun: string; rows: {id: string}[]};

/** The rows that the user made, a list for each kind. */
export const entryLists = (records: Records): EntryList[] =>
  COLLECTION_NAMES.flatMap(name => {
    const {noun} = COLLECTIONS[name];
    // The table's type allows a noun only where the rows have ids.
    return noun ? [{name, noun, rows: records[name] as {id: string}[]}] : [];
  });

export const hasEntries = (records: Records): boolean =>
  entryLists(records).some(({rows}) => rows.length > 0);
