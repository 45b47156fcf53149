// Builds both release bundles and compiles them with Hermes, which catches
// code that only a browser or Node accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {join, relative, sep} from 'node:path';

const FOLDER = join('build', 'bundles');
const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench'];
const HERMES_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;

const run = (command: string, args: string[]): void => {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
};

const checkOnlyAppCodeIsIn = (sourceMap: string): void => {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  const files = sources.map(source => relative('.', source));
  const strays = files.filter(file =>
    UNSHIPPED_FOLDERS.includes(file.split(sep)[0]),
  );
  if (!files.includes(join('src', 'App.tsx'))) {
    throw new Error(`${sourceMap} doesn't list the app's own files`);
  }
  if (strays.length > 0) {
    throw new Error(`The release bundle holds ${strays.join(', ')}`);
  }
};

mkdirSync(FOLDER, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundle = join(FOLDER, `${platform}.js`);
  run('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--assets-dest=${FOLDER}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  checkOnlyAppCodeIsIn(`${bundle}.map`);
  run(HERMESC, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  console.log(`${platform}: compiles, and holds nothing from dev/`);
}
