const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

function withRuleResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, 'plugins/backupRules'),
        path.join(platformProjectRoot, 'app/src/main/res'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return modConfig;
  });
}

/**
 * Excludes the journal from Android's cloud backup and includes it in a device-to-device transfer.
 * `allowBackup: false` would also disable the transfer on Android 11 and older.
 */
module.exports = function withBackupRules(config) {
  return withPlugins(config, [withRuleResources, withRuleAttributes]);
};
