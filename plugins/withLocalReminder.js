const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const ICON_FILE_NAME = 'notification_icon.xml';

/** The library's other components deliver an alarm, restore it after a reboot or handle a tap. */
const UNUSED_COMPONENTS = {
  service: ['app.notifee.core.ForegroundService'],
  receiver: [
    'app.notifee.core.AlarmPermissionBroadcastReceiver',
    'app.notifee.core.BlockStateBroadcastReceiver',
  ],
};

function withSmallIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, 'plugins/reminder', ICON_FILE_NAME),
        path.join(platformProjectRoot, 'app/src/main/res/drawable', ICON_FILE_NAME),
      );
      return modConfig;
    },
  ]);
}

function withoutUnusedComponents(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [tag, names] of Object.entries(UNUSED_COMPONENTS)) {
      const otherElements = (application[tag] ?? []).filter(
        ({ $ }) => !names.includes($['android:name']),
      );
      const removals = names.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      }));
      application[tag] = [...otherElements, ...removals];
    }
    return modConfig;
  });
}

/** Reduces react-native-notify-kit on Android to what a local, inexact reminder needs. */
module.exports = function withLocalReminder(config) {
  return withPlugins(config, [withSmallIcon, withoutUnusedComponents]);
};
