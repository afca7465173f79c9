const path = require('node:path');

/** Directories whose tests need no React Native runtime, and so run once. */
const LOGIC_DIRECTORIES = ['src/domain', 'src/detection', 'dev/scenes', 'plugins', 'benchmarks'];

/** Package name prefixes that are published as ES modules or untransformed source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@bacons',
  '@likashefqet',
  '@shopify',
  'color',
  'gifted-charts-core',
  'nativewind',
  'p-timeout',
  'standard-navigation',
];

const sharedOptions = {
  rootDir: path.resolve(__dirname, '../..'),
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/setup/emptyModule.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  // A global lookup is slow in Jest's sandbox, and pixel loops make millions.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: LOGIC_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
  transform: {
    '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
};

function createAppProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testEnvironment: '<rootDir>/tests/setup/skiaEnvironment.js',
    setupFiles: ['<rootDir>/tests/setup/nativeViews.js'],
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [...LOGIC_DIRECTORIES, 'tests/release'].map(
      (directory) => `<rootDir>/${directory}/`,
    ),
  };
}

module.exports = { createAppProject, logicProject };
