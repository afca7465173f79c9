const { createAppProject, logicProject } = require('./tests/setup/projects');

module.exports = {
  projects: [logicProject, createAppProject('ios'), createAppProject('android')],
  // The first test of a run transforms every route.
  testTimeout: 180_000,
};
