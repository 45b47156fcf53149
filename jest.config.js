const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  '@scure',
  'age-encryption',
  'crypto-es',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const onPlatform = (platform, folders) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    // It has an `export * as`, which React Native's preset doesn't compile.
    'age-encryption': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-export-namespace-from']},
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  testMatch: [`<rootDir>/test/${folders}/**/*.test.ts?(x)`],
});

const rulesInZone = timeZone => ({
  displayName: timeZone,
  testEnvironment: '<rootDir>/test/support/zoneEnvironment.js',
  testEnvironmentOptions: {timeZone},
  testMatch: ['<rootDir>/test/rules/**/*.test.ts'],
});

module.exports = {
  // The first screen test of a run also compiles React Native.
  testTimeout: 120000,
  projects: [
    rulesInZone('Pacific/Auckland'),
    rulesInZone('America/Los_Angeles'),
    onPlatform('ios', '!(rules|android)'),
    onPlatform('android', '@(acceptance|android)'),
  ],
};
