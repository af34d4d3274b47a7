const { builtinModules } = require('node:module');

const ban = (message, group) => ({ message, group });
const folders = (...names) => names.map(name => `**/${name}/**`);

const noDev = ban(
  'Only dev/, test/ and bench/ import these folders.',
  folders('dev', 'test', 'bench'),
);
const noServer = ban('The app and the server share only core/.', [
  ...folders('server'),
  '@gablewise/server',
]);
const noApp = ban('The app and the server share only core/.', folders('src'));
const noDeviceFolder = ban(
  'An entry point hands the device services in.',
  folders('device'),
);
const noDeviceLibrary = ban('Import this only in src/services/device/.', [
  '@react-native-async-storage/async-storage',
  '@react-native-community/image-editor',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
]);
const noPlatform = ban('core/ is pure: no React, Node built-in or I/O.', [
  'react*',
  '@react*/*',
  'node:*',
  'axios',
  'pg',
  ...builtinModules.map(name => `/${name}`),
]);

const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const inApp = [noDev, noServer, noDeviceFolder, noDeviceLibrary];
const LAYERS = ['navigation', 'screens', 'hooks', 'stores', 'services'];
const noLayers = layers =>
  ban(`Imports run one way: ${LAYERS.join(' → ')}.`, folders(...layers));

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: ['android/', 'ios/', 'coverage/', '!.eslintrc.cjs'],
  env: { es2022: true },
  globals: { performance: 'readonly' },
  parserOptions: { ecmaVersion: 'latest' },
  rules: {
    'no-console': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    restrict(['index.js'], noDev, noServer),
    restrict(['App.js', 'src/**'], ...inApp),
    ...LAYERS.slice(1).map((layer, index) =>
      restrict(
        [`src/${layer}/**`],
        ...inApp,
        noLayers(LAYERS.slice(0, index + 1)),
      ),
    ),
    restrict(
      ['src/{components,constants,utils}/**'],
      ...inApp,
      noLayers(LAYERS),
    ),
    restrict(
      ['src/services/device/**'],
      noDev,
      noServer,
      noLayers(LAYERS.slice(0, -1)),
    ),
    restrict(['server/**'], noDev, noApp),
    restrict(['core/**'], noDev, noApp, noServer, noPlatform),
    { files: ['{server,dev,test,bench}/**', '*.cjs'], env: { node: true } },
    {
      files: ['server/**'],
      excludedFiles: ['server/settings.js'],
      rules: { 'no-process-env': 'error' },
    },
    {
      files: ['dev/web/**', 'test/{e2e,screens,support}/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['test/app/**'], env: { jest: true } },
    {
      files: [
        '{dev,bench,test}/**',
        'server/index.js',
        'server/**/*Command.js',
      ],
      rules: { 'no-console': 'off' },
    },
  ],
};
