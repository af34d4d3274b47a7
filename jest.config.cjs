// Published as ES modules, Flow or raw JSX, so Babel must see them.
const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'd3-[^/]+',
  'internmap',
  'p-limit',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  // React Native loads lazily, so a cold cache compiles it inside the first test.
  testTimeout: 60_000,
  // Each worker runs a server, and PostgreSQL takes only 100 connections.
  maxWorkers: 3,
};
