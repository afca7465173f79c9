const { withAppBuildGradle } = require('expo/config-plugins');

/** The template's default rules contain `-dontoptimize`, and Google Play requires optimization. */
module.exports = function withR8Optimization(config) {
  return withAppBuildGradle(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = modResults.contents.replace(
      '"proguard-android.txt"',
      '"proguard-android-optimize.txt"',
    );
    return modConfig;
  });
};
