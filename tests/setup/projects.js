const path = require('node:path');

/** Directories whose tests need no React Native runtime, and so run once. */
const LOGIC_DIRECTORIES = [
  'src/domain',
  'src/detection',
  'src/utils',
  'src/zip',
  'dev/scenes',
  'benchmarks',
];

/** Package name prefixes that are published as ES modules or untransformed source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@bacons',
  '@badrap',
  '@likashefqet',
  '@shopify',
  'color',
  'gifted-charts-core',
  'nativewind',
  'p-timeout',
  'standard-navigation',
];

/** The CommonJS builds among those packages, which Jest can load as they are. */
const COMMONJS_DIRECTORIES = [
  '@shopify/flash-list/dist/',
  'expo-router/build/(?!testing-library/)',
  'react-native-[^/]+/lib/commonjs/',
];

/** Omits the slow NativeWind and worklet transforms, which only the app and its zoom view need. */
const PLAIN_BABEL_OPTIONS = {
  babelrc: false,
  configFile: false,
  inputSourceMap: false,
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
};

const sharedOptions = {
  rootDir: path.resolve(__dirname, '../..'),
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/setup/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  // A global lookup is slow in Jest's sandbox, and pixel loops make millions.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['<rootDir>/tests/setup/locale.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    `/node_modules/(${COMMONJS_DIRECTORIES.join('|')}).*\\.js$`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: LOGIC_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
  transform: {
    '\\.[jt]s$': ['babel-jest', PLAIN_BABEL_OPTIONS],
  },
};

function createAppProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/setup/resolver.js',
    transform: {
      '/node_modules/(?!@likashefqet/).+\\.m?[jt]sx?$': [
        'babel-jest',
        { ...PLAIN_BABEL_OPTIONS, caller },
      ],
    },
    testEnvironment: '<rootDir>/tests/setup/skiaEnvironment.js',
    setupFiles: [...sharedOptions.setupFiles, '<rootDir>/tests/setup/nativeViews.js'],
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [...LOGIC_DIRECTORIES, 'tests/release'].map(
      (directory) => `<rootDir>/${directory}/`,
    ),
  };
}

module.exports = { createAppProject, logicProject };
