const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** From the top down. A layer may import only those after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'services',
  'api',
  'stores',
  'db',
  'i18n',
  'utils',
  'constants',
  'types',
];

const zones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  })),
  {
    target: APP_LAYERS.map((layer) => `./src/${layer}`),
    from: './src/device',
    message: 'An entry point hands device services in.',
  },
  { target: ['./src', './index.ts'], from: ['./server', './dev', './test'] },
  { target: './core', from: ['./src', './server', './dev', './test'] },
  { target: './server', from: ['./src', './dev', './test'] },
  { target: './dev', from: './test' },
  { target: './server/src/spanish', from: ['./server/src/http', './server/src/db'] },
];

const missingFromHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((use) => ({ ...use, message: 'Hermes lacks it.' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'test-results', 'android', 'ios'] },
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type check covers these, and they parse every package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**', 'core/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'Buffer', 'process'],
      'no-restricted-properties': ['error', ...missingFromHermes],
    },
  },
  {
    files: ['server/**', 'dev/server/**', 'test/**', '**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['test/**'],
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': 'off',
      'no-restricted-globals': 'off',
      'no-restricted-properties': 'off',
    },
  },
]);
