import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { colors } from '@/theme/tokens';
import identifiers from '@/widget/identifiers.json';

import { setUpPrebuild } from './expoCli';
import {
  ANDROID_SOURCE_DIRECTORY,
  listAndroidLibraryDirectories,
  listLinkedModules,
  readCompactXml,
  readManifest,
  readPermissions,
  readText,
} from './nativeProject';

const projectRoot = setUpPrebuild('android');

function readResource(resourcePath: string): string {
  return readCompactXml(projectRoot, ANDROID_SOURCE_DIRECTORY, 'res', resourcePath);
}

function readExtractionRules(section: string): string | undefined {
  return new RegExp(`<${section}>(.*)</${section}>`).exec(
    readResource('xml/data_extraction_rules.xml'),
  )?.[1];
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest(projectRoot));
}

describe('permissions', () => {
  test('requests only vibration and the storage permissions of Android 12 and older', async () => {
    const { requested } = await readPermissions(projectRoot);

    expect(requested).toEqual(['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
  });

  test.each([
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_MEDIA_LOCATION',
    'SYSTEM_ALERT_WINDOW',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'FOREGROUND_SERVICE',
    'ACCESS_NOTIFICATION_POLICY',
  ])('removes %s from the merged manifest', async (permission) => {
    expect((await readPermissions(projectRoot)).removed).toContain(permission);
  });
});

describe('linked libraries', () => {
  let directories: string[];

  function readLibraryFiles(filePath: string): string[] {
    const filePaths = directories.map((directory) => path.join(directory, filePath));
    return filePaths.filter(fs.existsSync).map((existingPath) => readText(existingPath));
  }

  beforeAll(async () => {
    directories = await listAndroidLibraryDirectories(projectRoot);
  });

  test('add only the permissions that the app uses', async () => {
    const { removed } = await readPermissions(projectRoot);
    const manifests = readLibraryFiles('src/main/AndroidManifest.xml').join('');
    const matches = manifests.matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"/g);
    const permissions = new Set(Array.from(matches, ([, name]) => name));

    expect([...permissions].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('do not depend on Firebase', () => {
    const buildFiles = ['build.gradle', 'build.gradle.kts'].flatMap(readLibraryFiles);

    expect(buildFiles).toHaveLength(directories.length);
    expect(buildFiles.filter((text) => /firebase|google-services/i.test(text))).toEqual([]);
  });
});

describe('reminder', () => {
  test('has its small icon', () => {
    expect(readResource('drawable/notification_icon.xml')).toContain('<vector');
  });

  test("keeps only the library's components for an alarm, a reboot and a tap", async () => {
    const { service, receiver } = await readApplication();
    const removedNames = [...service, ...receiver]
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);
    const libraryNames = readText(
      projectRoot,
      'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
    ).match(/app\.notifee\.core\.\w+/g);

    expect(libraryNames.filter((name) => !removedNames.includes(name)).sort()).toEqual([
      'app.notifee.core.NotificationAlarmReceiver',
      'app.notifee.core.NotificationReceiverActivity',
      'app.notifee.core.RebootBroadcastReceiver',
      'app.notifee.core.ReceiverService',
    ]);
  });
});

describe('R8', () => {
  test.each([
    ['is enabled', 'gradle.properties', 'android.enableMinifyInReleaseBuilds=true'],
    ['optimizes', 'app/build.gradle', 'getDefaultProguardFile("proguard-android-optimize.txt")'],
    [
      "keeps Skia's classes",
      'app/proguard-rules.pro',
      '-keep class com.shopify.reactnative.skia.**',
    ],
  ])('%s', (_name, filePath, expectedText) => {
    expect(readText(projectRoot, 'android', filePath)).toContain(expectedText);
  });
});

test.each([
  'fontScale',
  'density',
  'locale',
  'layoutDirection',
  'fontWeightAdjustment',
  'orientation',
])('keeps the activity when %s changes', async (change) => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest(projectRoot));

  expect(activity.$['android:configChanges'].split('|')).toContain(change);
});

describe('backup', () => {
  test('references both rule files from the manifest', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
  });

  describe.each(['file', 'database', 'sharedpref'])('of the %s domain', (domain) => {
    const exclusion = `<exclude domain="${domain}" path="." />`;

    test('excludes the cloud on Android 12 and newer', () => {
      expect(readExtractionRules('cloud-backup')).toContain(exclusion);
    });

    test('allows a device transfer on Android 12 and newer', () => {
      expect(readExtractionRules('device-transfer')).not.toContain(exclusion);
    });

    test('allows only a device transfer on Android 9 to 11', () => {
      expect(readResource('xml-v28/full_backup_content.xml')).toContain(
        `<include domain="${domain}" path="." requireFlags="deviceToDeviceTransfer" />`,
      );
    });

    test('is disabled on Android 7 and 8', () => {
      expect(readResource('xml/full_backup_content.xml')).toContain(exclusion);
    });
  });
});

describe('widget', () => {
  test('has a private receiver with the name that the app updates', async () => {
    expect((await readApplication()).receiver).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({
          'android:name': `.widget.${identifiers.widgetName}`,
          'android:exported': 'false',
        }),
      }),
    );
  });

  test('redraws every 30 minutes, so that it locks while the app is closed', () => {
    expect(readResource('xml/widgetprovider_latesthorizon.xml')).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test.each([
    'assets/fonts/Inter_600SemiBold.ttf',
    'assets/fonts/MaterialCommunityIcons.ttf',
    'res/drawable/latesthorizon_preview.png',
  ])('bundles %s', (assetPath) => {
    expect(fs.existsSync(path.join(projectRoot, ANDROID_SOURCE_DIRECTORY, assetPath))).toBe(true);
  });

  test('builds from library source that is patched to use random image names', () => {
    const source = readText(
      projectRoot,
      'node_modules/react-native-android-widget/android/src/main/java',
      'com/reactnativeandroidwidget/RNWidget.java',
    );

    expect(source).toContain('String fileName = prefix + UUID.randomUUID() + ".png";');
  });
});

test('opens evenline: links', async () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest(projectRoot))).toEqual([
    'evenline',
  ]);
});

test.each(['splashscreen_background', 'activityBackground'])('launches with a dark %s', (name) => {
  expect(readResource('values/colors.xml')).toContain(
    `<color name="${name}">${colors.background}</color>`,
  );
});

test.each(['background', 'foreground', 'monochrome'])(
  'has an adaptive icon with a %s layer',
  (layer) => {
    expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      `@mipmap/ic_launcher_${layer}`,
    );
  },
);

test('links the billing module', async () => {
  expect(await listLinkedModules(projectRoot, 'android')).toContain('native-billing');
});
