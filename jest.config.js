const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'react-redux',
  '@reduxjs',
  'immer',
  '@shopify/flash-list',
  '@notifee',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test/app', '<rootDir>/dev/app'],
  // From a cold cache, each extra worker would transform React Native again.
  maxWorkers: 1,
  // Includes that transform, since React Native loads its modules on first use.
  testTimeout: 180_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/app/setup.js',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
