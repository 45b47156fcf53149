import {consistentRecords} from '../../../src/rules/backup/consistency';
import {UserFacingError} from '../../../src/rules/errors';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  entryLists,
} from '../../../src/rules/records/collections';
import {validateRecords} from '../../../src/rules/records/validateRecords';
import {tombstoneOf} from '../../../src/rules/weighIns/tombstones';
import {recordsLoaded} from '../../../src/store/slices/session';
import {save} from '../../../src/tasks/save';
import {backupOf, restoreOn} from '../../support/backups';
import {
  aGoal,
  aMoment,
  aPhoto,
  aWeighIn,
  someRecords,
} from '../../support/builders';
import {aKeptWeight} from '../../support/keeping';
import {aMeasurementSet} from '../../support/measurements';
import {aPhone, openStore, storedOn} from '../../support/phone';

const weighIn = aWeighIn();

/** A new collection needs a row here, or the first test fails. */
const FULL = someRecords({
  settings: {theme: 'pink', lastBackupAt: aMoment(0, 12).takenAt},
  goals: [aGoal()],
  measurements: [aMeasurementSet()],
  keptWeights: [aKeptWeight()],
  weighIns: [weighIn],
  photos: [aPhoto({weighInId: weighIn.id})],
  heldWeighIns: [aWeighIn({weightKg: 62, source: 'health', status: 'not-me'})],
  tombstones: [tombstoneOf(aWeighIn({weightKg: 70}))],
  healthQueue: [weighIn.id],
  healthSync: {
    marker: '7',
    rereadFrom: 0,
    refused: ['write'],
    isRecoveryDeclined: true,
  },
  recoverableWeighIns: [aWeighIn({day: -1})],
  lastImport: {fileName: 'weights.csv', enteredAt: weighIn.enteredAt},
});

/** A restore gives each photo a new file. */
const withoutPaths = records => ({
  ...records,
  photos: records.photos.map(photo => ({...photo, filePath: ''})),
});

describe.each(COLLECTION_NAMES)('%s', name => {
  const {empty, isBackedUp} = COLLECTIONS[name];

  test('has something to lose in these tests', () => {
    expect(FULL[name]).not.toEqual(empty);
  });

  test('is whole after a save and a restart', async () => {
    const phone = aPhone();
    const store = await openStore(phone);
    store.dispatch(recordsLoaded(FULL));

    store.dispatch(save());

    expect((await openStore(phone)).getState()[name]).toEqual(FULL[name]);
  });

  test(isBackedUp ? 'moves to a new phone' : 'stays on its phone', async () => {
    const phone = await restoreOn(aPhone(), await backupOf(aPhone(FULL)));

    expect(withoutPaths(await storedOn(phone))[name]).toEqual(
      isBackedUp ? withoutPaths(FULL)[name] : empty,
    );
  });
});

test.each(COLLECTION_NAMES)('damage to %s is noticed', name => {
  expect(() => validateRecords({...FULL, [name]: [{id: 1}]})).toThrow(
    UserFacingError,
  );
});

test('damage to a goal’s changes is noticed', () => {
  expect(() =>
    validateRecords({...FULL, goals: [{...FULL.goals[0], changes: [{}]}]}),
  ).toThrow('“changes”');
});

test.each(entryLists(FULL))(
  'a backup with a $noun twice is refused',
  ({name, rows}) => {
    expect(() =>
      consistentRecords({...FULL, [name]: [...rows, ...rows]}),
    ).toThrow('share an id');
  },
);
