import {basename, join} from 'node:path';
import {parse} from '@bacons/xcode/json';
import {version} from '../../package.json';
import {capturesOf, exists, filesIn, readText} from './projectFiles';

const PROJECT = 'ios/Weighstone.xcodeproj';
const source = readText(`${PROJECT}/project.pbxproj`);
const {objects, rootObject} = parse(source);
const project = objects[rootObject];
const target = objects[project.targets[0]];

/** Leaves out what CocoaPods and the build make. */
const filesUnder = (id, parent) => {
  const {children, path = '', sourceTree} = objects[id];
  if (sourceTree !== '<group>' || path === 'Pods') {
    return [];
  }
  return children
    ? children.flatMap(child => filesUnder(child, join(parent, path)))
    : [join(parent, path)];
};

const namesInPhase = isa =>
  target.buildPhases
    .map(id => objects[id])
    .find(phase => phase.isa === isa)
    .files.map(id => basename(objects[objects[id].fileRef].path));

const namesIn = (folder, extension) =>
  filesIn(folder)
    .filter(path => path.endsWith(extension))
    .map(path => basename(path));

const unknownIdsIn = text =>
  capturesOf(/\b([0-9A-F]{24})\b/g, text).filter(id => !objects[id]);

test('every object that the project refers to is defined', () => {
  expect(unknownIdsIn(source)).toEqual([]);
});

test('the scheme names only targets that exist', () => {
  const scheme = `${PROJECT}/xcshareddata/xcschemes/Weighstone.xcscheme`;

  expect(unknownIdsIn(readText(scheme))).toEqual([]);
});

test.each(filesUnder(project.mainGroup, 'ios'))('%s exists', path => {
  expect(exists(path)).toBe(true);
});

test('every Swift file is compiled', () => {
  expect(namesInPhase('PBXSourcesBuildPhase').sort()).toEqual(
    namesIn('ios/Weighstone', '.swift').sort(),
  );
});

test.each([
  'Images.xcassets',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
  ...namesIn('src/assets/fonts', '.ttf'),
])('%s is copied into the app', name => {
  expect(namesInPhase('PBXResourcesBuildPhase')).toContain(name);
});

describe.each(['Debug', 'Release'])('the %s configuration', name => {
  const {buildSettings} = objects[
    target.buildConfigurationList
  ].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === name);

  test('signs with the entitlements', () => {
    expect(buildSettings.CODE_SIGN_ENTITLEMENTS).toBe(
      'Weighstone/Weighstone.entitlements',
    );
  });

  test('has the version in package.json', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(version);
  });

  test('builds for iPhone and iPad', () => {
    expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('1,2');
  });
});
