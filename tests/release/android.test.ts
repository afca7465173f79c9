import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { colors } from '@/theme/tokens';
import identifiers from '@/widget/identifiers.json';

import { setUpPrebuild } from './expoCli';
import {
  ANDROID_SOURCE_DIRECTORY,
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
  ])('removes %s from the merged manifest', async (permission) => {
    expect((await readPermissions(projectRoot)).removed).toContain(permission);
  });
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
    expect((await readApplication()).receiver).toMatchObject([
      { $: { 'android:name': `.widget.${identifiers.widgetName}`, 'android:exported': 'false' } },
    ]);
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
