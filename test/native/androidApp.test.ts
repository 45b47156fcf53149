import {basename, join, parse} from 'node:path';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {PALETTES} from '../../src/theme/palettes';
import {FONTS} from '../../src/theme/typography';
import {capturesOf, exists, filesIn, readText, readXml} from './projectFiles';

const MAIN = 'android/app/src/main';
const xmlFiles = filesIn('android/app/src').filter(p => p.endsWith('.xml'));

describe('resources', () => {
  const resourcesOf = path => {
    const {dir, name} = parse(path);
    const [type] = basename(dir).split('-');
    if (type !== 'values') {
      return [`${type}/${name}`];
    }
    const [values] = readXml(path).resources;
    return ['color', 'string', 'style'].flatMap(kind =>
      (values[kind] ?? []).map(value => `${kind}/${value.name}`),
    );
  };
  const resources = filesIn(`${MAIN}/res`)
    .filter(path => /\.(png|xml)$/.test(path))
    .flatMap(resourcesOf);
  const named = capturesOf(/@(\w+\/[\w.]+)/g, xmlFiles.map(readText).join());

  test.each(xmlFiles)('%s is well formed', path => {
    expect(() => readXml(path)).not.toThrow();
  });

  test.each([...new Set(named)])('%s exists', resource => {
    expect(resources).toContain(resource);
  });

  test('the small icon that reminders ask for exists', () => {
    expect(resources).toContain('drawable/ic_notification');
  });

  test.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ])('the colours in %s are those of the %s palette', (folder, theme) => {
    const [{color}] = readXml(`${MAIN}/res/${folder}/colors.xml`).resources;

    expect(PALETTES[theme]).toMatchObject(
      Object.fromEntries(color.map(each => [each.name, each['#text']])),
    );
  });
});

describe('the main activity', () => {
  const source = readText(`${MAIN}/java/app/weighstone/MainActivity.kt`);

  test('starts the component that index.js registers', () => {
    expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  test('is hidden from the app switcher', () => {
    expect(source).toMatch(/^\s+window\.addFlags\(.*FLAG_SECURE\)/m);
  });

  test('is ready for Health Connect’s permission request', () => {
    expect(source).toContain('.setPermissionDelegate(this)');
  });

  test('discards restored screens before Android rebuilds them', () => {
    expect(source).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });
});

describe('the build', () => {
  const script = readText('android/app/build.gradle');

  test('has the version in package.json', () => {
    expect(capturesOf(/versionName "(.+)"/g, script)).toEqual([version]);
  });

  test('needs an Android new enough for Health Connect', () => {
    const rootScript = readText('android/build.gradle');
    const [minSdk] = capturesOf(/minSdkVersion = (\d+)/g, rootScript);

    expect(Number(minSdk)).toBeGreaterThanOrEqual(26);
  });

  test('signs a release with the release key or not at all', () => {
    expect(capturesOf(/signingConfig\b[ =]*(.+)/g, script)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });

  test.each(['storePassword', 'keyAlias', 'keyPassword'])(
    'reads its %s from the environment',
    setting => {
      expect(script).toContain(`${setting} System.getenv(`);
    },
  );

  test.each(Object.values(FONTS))('bundles the font %s', font => {
    const [assets] = capturesOf(/assets\.srcDir "(.+)"/g, script);

    expect(exists(join('android/app', assets, `fonts/${font}.ttf`))).toBe(true);
  });

  test('draws edge to edge on every Android version', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
  });
});
