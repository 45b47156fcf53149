import {basename, dirname, join} from 'node:path';
import plist from 'plist';
import {name as appName} from '../../app.json';
import {
  capturesOf,
  exists,
  filesIn,
  readBytes,
  readJson,
  readText,
  readXml,
} from './projectFiles';

const APP = 'ios/Weighstone';
const IMAGES = `${APP}/Images.xcassets`;
const readPlist = name => plist.parse(readText(`${APP}/${name}`));
const info = readPlist('Info.plist');
const sceneDelegate = readText(`${APP}/SceneDelegate.swift`);
const storyboard = readText(`${APP}/${info.UILaunchStoryboardName}.storyboard`);

test.each(
  filesIn(APP).filter(path =>
    /\.(entitlements|plist|storyboard|xcprivacy)$/.test(path),
  ),
)('%s is well formed', path => {
  expect(() => readXml(path)).not.toThrow();
});

describe('launch', () => {
  test('the scene manifest names the scene delegate', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [name] = capturesOf(/class (\w+):/g, sceneDelegate);

    expect(scene.UISceneDelegateClassName).toBe(
      `$(PRODUCT_MODULE_NAME).${name}`,
    );
  });

  test('the app starts the component that index.js registers', () => {
    expect(readText(`${APP}/AppDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('the bundled fonts and the icon font are registered', () => {
    const fonts = [
      ...filesIn('src/assets/fonts'),
      ...filesIn('node_modules/@react-native-vector-icons/ionicons/fonts'),
    ].filter(path => path.endsWith('.ttf'));

    expect(info.UIAppFonts).toEqual(fonts.map(path => basename(path)).sort());
  });

  test('an iPad turns all four ways, as Split View requires', () => {
    expect(new Set(info['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
  });
});

describe('privacy', () => {
  test('the app explains its use of these things and no others', () => {
    const keys = Object.keys(info).filter(key => /UsageDescription$/.test(key));

    expect(keys).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('HealthKit is the only entitlement', () => {
    expect(readPlist('Weighstone.entitlements')).toEqual({
      'com.apple.developer.healthkit': true,
    });
  });

  test('the camera is the only permission handler compiled in', () => {
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });

  test('the privacy manifest gives a reason for reading free disk space', () => {
    expect(
      readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });

  test('the Files app cannot see the vault', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });

  test.each(['sceneWillResignActive', 'sceneDidEnterBackground'])(
    '%s covers the app for the app switcher',
    event => {
      expect(sceneDelegate).toMatch(new RegExp(`func ${event}.*\\s+showCover`));
    },
  );
});

describe('pictures', () => {
  const listedImages = filesIn(IMAGES)
    .filter(path => path.endsWith('Contents.json'))
    .flatMap(path =>
      (readJson(path).images ?? []).map(image =>
        join(dirname(path), image.filename),
      ),
    );

  test.each(listedImages)('%s exists', path => {
    expect(exists(path)).toBe(true);
  });

  test.each(listedImages.filter(path => path.includes('AppIcon')))(
    '%s has no alpha channel',
    path => {
      const PNG_COLOUR_TYPE_OFFSET = 25;
      const RGB = 2;

      expect(readBytes(path)[PNG_COLOUR_TYPE_OFFSET]).toBe(RGB);
    },
  );

  test.each(capturesOf(/ image="(\w+)"/g, storyboard))(
    'the launch screen’s %s is in the asset catalogue',
    name => {
      expect(exists(`${IMAGES}/${name}.imageset`)).toBe(true);
    },
  );

  test('the launch screen’s constraints name views that it has', () => {
    const constrained = capturesOf(/(?:first|second)Item="(.+?)"/g, storyboard);

    expect(capturesOf(/ id="(.+?)"/g, storyboard)).toEqual(
      expect.arrayContaining(constrained),
    );
  });
});
