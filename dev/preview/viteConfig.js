import { fileURLToPath } from 'node:url';
import babel from '@babel/core';
import react from '@vitejs/plugin-react';

const inProject = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

// Libraries ship their own browser builds as .web.js.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

// React Native code keeps JSX in .js files, and its worklets need Babel.
const reactNativeSyntax = {
  name: 'react-native-syntax',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.js$/, exclude: /node_modules|\/core\/[^/]+$/ },
    },
    handler: (code, filename) =>
      babel.transformAsync(code, {
        filename,
        cwd: inProject(''),
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      }),
  },
};

export const viteConfig = ({ isRelease = false } = {}) => ({
  configFile: false,
  root: inProject('dev/web'),
  cacheDir: inProject('node_modules/.vite'),
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [reactNativeSyntax, react()],
  define: { global: 'globalThis', __DEV__: String(!isRelease) },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  // Reads a CommonJS library's default export as Metro does, not as Node does.
  legacy: { inconsistentCjsInterop: true },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [inProject('dev/web/index.html'), inProject('dev/web/app.html')],
      moduleTypes,
    },
  },
});

// The panel's own routes, under /dev, stay reachable.
const refuseWhileOffline = ({ url, headers }) =>
  headers.cookie?.includes('offline=true') && !url.startsWith('/api/dev/')
    ? false
    : undefined;

/** Serves on loopback, with the API under /api on the same origin. */
export const listenOptions = ({ serverUrl, port }) => ({
  host: '127.0.0.1',
  port,
  proxy: {
    '/api/': {
      target: serverUrl,
      bypass: refuseWhileOffline,
      rewrite: path => path.slice('/api'.length),
    },
  },
});
