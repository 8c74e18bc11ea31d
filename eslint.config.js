const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A feature imports only those after it, so features form no cycle. */
const FEATURE_ORDER = [
  'shell',
  'auth',
  'settings',
  'reader',
  'library',
  'catalogue',
  'insights',
  'personality',
  'reflection',
  'summaries',
  'annotations',
  'stats',
  'sync',
  'import',
  'books',
];

const unorderedFeature = readdirSync('src/features').find((name) => !FEATURE_ORDER.includes(name));
if (unorderedFeature) throw new Error(`Add "${unorderedFeature}" to FEATURE_ORDER.`);

/** A directory imports only those after it. */
const LAYER_ORDER = [
  'app',
  ...FEATURE_ORDER.map((name) => `src/features/${name}`),
  'src/storage',
  'src/components',
  'src/services',
  'src/webview',
  'src/epub',
  'contracts',
];

const SHIPPED_FILES = ['index.tsx', '{app,src,contracts,functions/src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const IMPORT_ZONES = [
  ...LAYER_ORDER.slice(1).map((target, index) => ({
    target,
    from: LAYER_ORDER.slice(0, index + 1),
    message: 'Imports follow LAYER_ORDER in eslint.config.js.',
  })),
  { target: '.', from: ['dev', 'e2e', 'bench'], message: 'A release works without it.' },
  { target: '.', from: '**/testing/**', message: 'Only tests import test helpers.' },
  { target: 'functions', from: ['app', 'src'], message: 'Share code through contracts/.' },
  { target: ['app', 'src', 'contracts'], from: 'functions', message: 'It is server code.' },
];

/** The type checker, Jest and the browser preview all accept these. */
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/{.data,.expo,dist,generated}/', 'functions/lib/', 'android/', 'ios/']),
  expoConfig,
  {
    // These parse every imported package to repeat what the type checker reports.
    rules: {
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands its stand-ins in through Services.' },
      ],
    },
  },
  {
    files: ['{app,src,contracts}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES] },
  },
  {
    files: ['src/epub/**', 'contracts/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    // A `jest.mock` factory cannot refer to an import.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // The baselines are installed by `npm run bench`, not by `npm ci`.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
]);
