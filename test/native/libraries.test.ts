import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {dependencies} from '../../package.json';
import {capturesOf, exists, filesIn, readText, ROOT} from './projectFiles';

describe('autolinking', () => {
  const names = Object.keys(dependencies);
  const hasPod = name =>
    readdirSync(join(ROOT, 'node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    );
  let linked;

  beforeAll(() => {
    const config = execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      {cwd: ROOT},
    );
    linked = JSON.parse(config).dependencies;
  });

  test('every library with a pod is linked on iOS', () => {
    expect(names.filter(name => linked[name]?.platforms.ios)).toEqual(
      names.filter(name => name !== 'react-native' && hasPod(name)),
    );
  });

  test('every library with Android sources is linked on Android', () => {
    expect(names.filter(name => linked[name]?.platforms.android)).toEqual(
      names.filter(name =>
        ['src', 'CMakeLists.txt'].some(part =>
          exists(`node_modules/${name}/android/${part}`),
        ),
      ),
    );
  });
});

describe.each(filesIn('patches').filter(path => path.endsWith('.patch')))(
  '%s',
  patch => {
    const parts = basename(patch, '.patch').split('+');
    const [library, version] = [parts.slice(0, -1).join('/'), parts.at(-1)];
    const changes = readText(patch)
      .split(/^\+\+\+ b\//m)
      .slice(1)
      .map(diff => [diff.split('\n')[0], capturesOf(/^\+(.*)$/gm, diff)]);

    test('is for the version in package.json', () => {
      expect(dependencies[library]).toBe(version);
    });

    test.each(changes)('is applied to %s', (path, addedLines) => {
      expect(readText(path).split('\n')).toEqual(
        expect.arrayContaining(addedLines),
      );
    });
  },
);

test('Swift’s way into Nitro uses no call that iOS 15 to 17 lack', () => {
  expect(
    readText(
      'node_modules/react-native-nitro-modules/ios/utils/RuntimeError.hpp',
    ),
  ).not.toContain('make_exception_ptr');
});

test('Android’s share result is not addressed by class', () => {
  expect(
    readText(
      'node_modules/react-native-share/android/src/main/java/cl/json/social/TargetChosenReceiver.java',
    ),
  ).not.toContain('setClass');
});
