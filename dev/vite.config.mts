import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

/** Libraries ship browser versions of some files, which must be found first. */
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const webFirst = [...extensions.map(ending => `.web${ending}`), ...extensions];

const OUR_FILES = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const SWIPEABLE_FILES = /ReanimatedSwipeable[\\/].*\.js$/;

/** Reanimated needs its Babel plugin, as it does under Metro. */
const worklets = (files: RegExp): Plugin => ({
  name: 'worklets',
  async transform(source, filename) {
    if (!files.test(filename)) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result?.code ?? source, map: result?.map};
  },
});

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  plugins: [worklets(OUR_FILES), worklets(SWIPEABLE_FILES)],
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: webFirst,
  },
  // The dev server bundles libraries ahead of time, without the settings above.
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: webFirst},
      plugins: [worklets(SWIPEABLE_FILES)],
    },
  },
}));
