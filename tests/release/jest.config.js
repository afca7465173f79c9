const { logicProject } = require('../setup/projects');

module.exports = {
  ...logicProject,
  displayName: 'release',
  testMatch: ['<rootDir>/tests/release/*.test.ts'],
  // The set-up hooks run `expo prebuild` and `expo export`.
  testTimeout: 20 * 60 * 1000,
};
