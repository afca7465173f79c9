const { withXcodeProject } = require('expo/config-plugins');

/**
 * Expo writes `ios.buildNumber` only to the app's Info.plist, whereas the widget takes it from
 * `CURRENT_PROJECT_VERSION`. This gives that build setting one value in every target.
 */
module.exports = function withBuildNumber(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.updateBuildProperty('CURRENT_PROJECT_VERSION', modConfig.ios.buildNumber);
    return modConfig;
  });
};
