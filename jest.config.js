const path = require('node:path');

// These packages publish only ES modules or untranspiled sources.
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@notifee',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/apps', '<rootDir>/packages'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(__dirname, 'apps/mobile/babel.config.js') },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  globalSetup: '<rootDir>/test/buildTestServer.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.js'],
  clearMocks: true,
  // A test of the whole app transforms React Native on first use and talks to a real server.
  testTimeout: 60_000,
};
