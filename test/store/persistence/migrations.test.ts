import {readFileSync} from 'node:fs';
import {FORMAT_VERSION} from '../../../src/store/persistence/migrations';
import {saveSettings} from '../../../src/tasks/save';
import {dataOn, restoreOn} from '../../support/backups';
import {aPhone, openStore, storedOn} from '../../support/phone';

// Each fixture is what that version wrote. Never edit one.
const FIRST_RELEASED = 5;
const VERSIONS = Array.from(
  {length: FORMAT_VERSION - FIRST_RELEASED + 1},
  (_, index) => FIRST_RELEASED + index,
);
const DAY_WRITTEN = 8;

/** Fields that a later version holds in another form. Each has a test of its own. */
const withoutReplacedFields = (field, value) =>
  field === 'adaptiveSince' ? undefined : value;

describe.each(VERSIONS)('version %d', version => {
  const fixture = (name, encoding = 'utf8') =>
    readFileSync(
      `${__dirname}/../../fixtures/version-${version}/${name}.json`,
      encoding,
    );

  const documents = Object.entries(JSON.parse(fixture('stored')));

  const {overruledSamples, ...unrenamed} = Object.fromEntries(
    Object.entries(JSON.parse(fixture('stored'), withoutReplacedFields))
      .filter(([key]) => key !== 'index')
      .map(([key, rows]) => [key.split('.')[0], rows]),
  );

  const collections = {tombstones: overruledSamples, ...unrenamed};

  const anOldPhone = () => {
    const phone = aPhone({day: DAY_WRITTEN});
    documents.forEach(([key, value]) =>
      phone.storage.write(key, JSON.stringify(value)),
    );
    return phone;
  };

  test('stored data opens whole', async () => {
    expect(await storedOn(anOldPhone())).toMatchObject(collections);
  });

  test('stored data is still whole after a save', async () => {
    const phone = anOldPhone();

    (await openStore(phone)).dispatch(saveSettings({theme: 'dark'}));

    expect(await storedOn(phone)).toMatchObject({
      ...collections,
      settings: {...collections.settings, theme: 'dark'},
    });
  });

  test('a save leaves none of its documents behind', async () => {
    const phone = anOldPhone();

    (await openStore(phone)).dispatch(saveSettings({theme: 'dark'}));

    expect(phone.storage.keys().join()).not.toContain('overruledSamples');
  });

  test('a backup restores whole', async () => {
    const {goals, checkpoints, weighIns, photos} = JSON.parse(
      fixture('backup'),
      withoutReplacedFields,
    );

    const phone = await restoreOn(
      aPhone({day: DAY_WRITTEN}),
      fixture('backup', 'latin1'),
    );

    expect(await dataOn(phone)).toMatchObject({
      goals,
      checkpoints,
      weighIns,
      photos: photos.map(({id, base64}) => ({id, bytes: atob(base64)})),
    });
  });
});
