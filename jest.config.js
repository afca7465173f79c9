const { createAppProject, logicProject } = require('./tests/setup/projects');

/** The suites that run under the Android preset: the numbered checks, `Platform` branches and Back. */
const ANDROID_TEST_MATCH = [
  '<rootDir>/tests/acceptance/*.test.tsx',
  '<rootDir>/tests/features/{androidBack,platform}.test.tsx',
];

const iosProject = createAppProject('ios');

module.exports = {
  projects: [
    logicProject,
    {
      ...iosProject,
      testPathIgnorePatterns: [...iosProject.testPathIgnorePatterns, 'androidBack'],
    },
    { ...createAppProject('android'), testMatch: ANDROID_TEST_MATCH },
  ],
  // Jest's default is one worker on two cores. More workers repeat the transforms of a cold cache.
  maxWorkers: 2,
  // The first test of a run transforms every route.
  testTimeout: 180_000,
};
