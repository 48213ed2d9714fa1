/** Packages that publish ES modules or uncompiled sources. */
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@sentry',
  '@shopify',
  'i18n-js',
  'immer',
  'make-plural',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{js,ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  clearMocks: true,
  // The first render of a file includes compiling the modules that load lazily.
  testTimeout: 60_000,
};
