import {dependencies} from '../../package.json';
import {exists, readXml} from './projectFiles';

const SOURCES = 'android/app/src';
const readManifest = path => readXml(path).manifest[0];
const main = readManifest(`${SOURCES}/main/AndroidManifest.xml`);
const release = readManifest(`${SOURCES}/release/AndroidManifest.xml`);
const libraries = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(exists)
  .map(readManifest);

const nameOf = element => element['android:name'];
const [application] = main.application;
const activityNamed = name =>
  application.activity.find(a => nameOf(a) === name);
const actionOf = element => nameOf(element['intent-filter'][0].action[0]);

const mergedPermissions = manifests => {
  const entries = manifests.flatMap(each => each['uses-permission'] ?? []);
  const removed = entries.filter(e => e['tools:node'] === 'remove').map(nameOf);
  return [...new Set(entries.map(nameOf))]
    .filter(name => !removed.includes(name))
    .map(name => name.replace('android.permission.', ''))
    .sort();
};

describe('permissions', () => {
  test('the release manifest removes INTERNET', () => {
    expect(release['uses-permission']).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'remove',
    });
  });

  test('a debug build keeps INTERNET, to reach Metro', () => {
    expect(mergedPermissions([main])).toContain('INTERNET');
  });

  test('a release and its npm libraries ask for these and no others', () => {
    expect(mergedPermissions([release, main, ...libraries])).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_WEIGHT',
      'health.WRITE_WEIGHT',
    ]);
  });
});

describe('system backups', () => {
  test('they are turned off', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'a %s leaves out every kind of storage',
    route => {
      const resource = application['android:dataExtractionRules'].slice(1);
      const file = readXml(`${SOURCES}/main/res/${resource}.xml`);
      const [{exclude}] = file['data-extraction-rules'][0][route];
      const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

      expect(exclude).toEqual(
        expect.arrayContaining(domains.map(domain => ({domain, path: '.'}))),
      );
    },
  );
});

describe('the main activity', () => {
  const activity = activityNamed('.MainActivity');

  test.each([
    'fontScale',
    'orientation',
    'screenLayout',
    'screenSize',
    'smallestScreenSize',
    'uiMode',
  ])('is not restarted by a change of %s', change => {
    expect(activity['android:configChanges'].split('|')).toContain(change);
  });

  test('is told of the keyboard, not panned by it', () => {
    expect(activity['android:windowSoftInputMode']).toBe('adjustResize');
  });
});

describe('Health Connect’s privacy link', () => {
  test('opens the rationale up to Android 13', () => {
    expect(actionOf(activityNamed('.HealthRationaleActivity'))).toBe(
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    );
  });

  test('opens the rationale from Android 14', () => {
    const alias = application['activity-alias'].find(
      each => actionOf(each) === 'android.intent.action.VIEW_PERMISSION_USAGE',
    );

    expect(alias).toMatchObject({
      'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      'android:targetActivity': '.HealthRationaleActivity',
    });
  });
});

test.each([application, ...application.activity].map(nameOf))(
  'the class %s exists',
  name => {
    const path = `${SOURCES}/main/java/app/weighstone/${name.slice(1)}.kt`;

    expect(exists(path)).toBe(true);
  },
);
