const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The changes that Expo's template leaves out. */
const CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
];

/**
 * Stops Android from recreating the activity for a configuration change. Expo does not register
 * its activity result launchers again afterwards, so every picker would fail (expo/expo#50386).
 */
module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
