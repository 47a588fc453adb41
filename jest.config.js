const esmPackages = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@rapideditor',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'geokdbush',
  'immer',
  'kdbush',
  'p-limit',
  'react-redux',
  'tinyqueue',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setUpJest.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/server/',
    '<rootDir>/test/(browser|lan)/',
  ],
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')})/)`],
};
