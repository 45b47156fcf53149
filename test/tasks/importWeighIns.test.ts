import {selectLastImport} from '../../src/store/slices/lastImport';
import {syncAllHealth} from '../../src/tasks/health/sync';
import {
  importWeighIns,
  takeBackLastImport,
} from '../../src/tasks/importWeighIns';
import {deleteWeighIn, editWeighIn} from '../../src/tasks/weighIns';
import {aWeighIn, weighInsOf} from '../support/builders';
import {openApp} from '../support/health';

const FILE = weighInsOf({'-3': 83, '-2': 82, '-1': 81});

let app;

beforeEach(async () => {
  app = await openApp();
});

const importRows = (rows = FILE) =>
  app.run(importWeighIns(rows, 'weights.csv'));
const correctFirst = weightKg =>
  app.run(editWeighIn(app.first(), {...app.first(), weightKg}));
const deleteFirst = () => app.run(deleteWeighIn(app.first()));

test('importing again brings back nothing that was corrected or deleted here', async () => {
  await importRows();
  await deleteFirst();
  await correctFirst(82.5);

  await importRows();

  expect(app.kgs()).toEqual([82.5, 81]);
});

test('our own export doesn’t bring back a typed weight that was deleted', async () => {
  await app.log(80);
  const exported = app.state().weighIns;
  await deleteFirst();

  await importRows(exported);

  expect(app.kgs()).toEqual([]);
});

test('twin rows in one file come in once', async () => {
  await importRows([...FILE, aWeighIn({day: -1, hour: 7.1, weightKg: 81.04})]);

  expect(app.kgs()).toEqual([83, 82, 81]);
});

describe('the last import', () => {
  test('is remembered after a restart, and after a second tap on Import', async () => {
    await importRows();
    await importRows();

    await app.relaunch();

    expect(selectLastImport(app.state())).toMatchObject({
      fileName: 'weights.csv',
      weighIns: app.state().weighIns,
    });
  });

  test('is taken back alone', async () => {
    await importRows(weighInsOf({'-9': 85}));
    await importRows();
    await app.log(80);

    await app.run(takeBackLastImport());

    expect(app.kgs()).toEqual([85, 80]);
    expect(selectLastImport(app.state())).toBeNull();
  });

  test('leaves behind a row that the user has corrected', async () => {
    await importRows();
    await correctFirst(83.5);

    await app.run(takeBackLastImport());

    expect(app.kgs()).toEqual([83.5]);
  });

  test('can be made again once it is undone', async () => {
    await app.run((await importRows()).undo);

    await importRows();

    expect(app.kgs()).toEqual([83, 82, 81]);
  });
});

describe.each([
  ['to the minute', 7],
  ['with no time', 0],
])('a row %s that Health also holds', (_, hour) => {
  beforeEach(async () => {
    await importRows([aWeighIn({hour, weightKg: 75})]);
    app.weigh(75.03, 0, 7.005);
    await app.sync();
  });

  test('isn’t doubled', () => {
    expect(app.kgs()).toEqual([75]);
  });

  test('stays deleted', async () => {
    await deleteFirst();

    await app.run(syncAllHealth());

    expect(app.kgs()).toEqual([]);
  });

  test('stays edited', async () => {
    await correctFirst(74);

    await app.run(syncAllHealth());

    expect(app.kgs()).toEqual([74]);
  });

  test('comes from Health once the import is taken back', async () => {
    await app.run(takeBackLastImport());

    expect(app.kgs()).toEqual([75.03]);
  });
});
