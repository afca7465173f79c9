const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies `fontPath` into the iOS widget's directory, all of which Xcode bundles with the extension.
 * The extension is a separate process, so it cannot use the fonts that the app loads at run time.
 */
module.exports = function withWidgetFont(config, { fontPath }) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      await fs.copyFile(
        path.join(projectRoot, fontPath),
        path.join(projectRoot, 'targets/widget', path.basename(fontPath)),
      );
      return modConfig;
    },
  ]);
};
