const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the keys with which the development launcher finds Metro. The launcher leaves that to
 * a build phase, which does not reliably remove them (expo/expo#46099).
 */
module.exports = function withoutLocalNetworkKeys(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
};
