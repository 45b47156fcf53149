/** A layer may import the ones below it, never one above. */
const LAYERS = [
  ['test'],
  ['bench'],
  ['index.js'],
  ['dev'],
  ['src/App.tsx'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/contexts'],
  ['src/tasks'],
  ['src/store'],
  ['src/phone'],
  ['src/device'],
  ['src/rules'],
  ['src/theme', 'src/assets', 'src/routes.ts'],
];

const upwardImports = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run down the layers in .eslintrc.js, never up.',
}));

const adapterImports = {
  target: LAYERS.flat().filter(
    path => !['test', 'index.js', 'src/phone'].includes(path),
  ),
  from: 'src/phone',
  message: 'Only index.js imports the adapters. Use the Device.',
};

const phoneLibraries = {
  group: [
    '@kingstinct/react-native-healthkit',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-biometrics',
    'react-native-fs',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-health-connect',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-quick-crypto',
    'react-native-share',
  ],
  message: 'A library that needs a phone belongs in src/phone.',
};

const frameworks = {
  group: ['react', 'react-*', '@react-*', '@reduxjs/*', 'redux*'],
  message: 'Rules are pure: no React and no Redux.',
};

const NETWORK_CALLS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NO_NETWORK = 'Weighstone makes no network calls.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/build', '/android', '/ios', '!.*.js'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx', '.ios.ts']}},
  },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {zones: [...upwardImports, adapterImports]},
    ],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    'no-restricted-globals': [
      'error',
      ...NETWORK_CALLS.map(name => ({name, message: NO_NETWORK})),
    ],
    'no-restricted-properties': [
      'error',
      ...NETWORK_CALLS.map(property => ({property, message: NO_NETWORK})),
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/phone/log.ts'],
      rules: {'no-console': 'error'},
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/phone/**'],
      rules: {'no-restricted-imports': ['error', {patterns: [phoneLibraries]}]},
    },
    {
      files: ['src/rules/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [phoneLibraries, frameworks]},
        ],
      },
    },
    {files: ['dev/**'], rules: {'no-alert': 'off'}},
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
