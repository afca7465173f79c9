const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'benchmarks/{journal,photos}/**'];
const SHIPPED_FILES = ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'];

/** From the top layer down. A directory imports only from its own row and the rows below it. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/messages'],
  ['src/actions'],
  ['src/stores', 'src/services', 'src/widget'],
  ['src/rendering'],
  ['src/theme'],
  ['src/domain', 'src/detection', 'src/zip'],
  ['src/utils'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: routes, screens, actions, stores and services, domain.',
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

const NATIVE_IO_PACKAGES = [
  '@react-native-async-storage/*',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-mail-composer',
  'expo-sharing',
  'expo-sqlite',
  'react-native-notify-kit',
];

module.exports = defineConfig(
  globalIgnores(['**/.expo', 'android', 'ios', '**/dist', 'output', 'dev/public']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks this, and the rule parses every imported package.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: '.',
              from: ['dev', 'tests', 'benchmarks'],
              message: 'Shipped code must not import from dev/, tests/ or benchmarks/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: NATIVE_IO_PACKAGES, message: 'Only services call native I/O.' }] },
      ],
    },
  },
  {
    files: ['src/{domain,detection,utils,zip}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^[^.]*(react|expo|zustand)', message: 'This layer is pure TypeScript.' },
          ],
        },
      ],
    },
  },
);
