import fs from 'node:fs';
import path from 'node:path';

import {
  DEFAULT_PHOTO_LAYOUT,
  LOCKED_SNAPSHOT,
  PLACEHOLDER_SNAPSHOT,
} from '@/domain/journal/widgetSnapshot';
import identifiers from '@/widget/identifiers.json';

import { RELEASE_ENVIRONMENT, setUpPrebuild } from './expoCli';
import { listLinkedModules, listPodspecPaths, readCompactXml, readText } from './nativeProject';

const projectRoot = setUpPrebuild('ios');
const widgetDirectory = path.join(projectRoot, 'targets/widget');

function readAppPlist(fileName: string): string {
  return readCompactXml(projectRoot, 'ios/Evenline', fileName);
}

function readXcodeProject(): string {
  return readText(projectRoot, 'ios/Evenline.xcodeproj/project.pbxproj');
}

function readWidgetSource(): string {
  const swiftFiles = fs.readdirSync(widgetDirectory).filter((name) => name.endsWith('.swift'));
  return swiftFiles.map((name) => readText(widgetDirectory, name)).join('\n');
}

/** Returns the distinct values of the first capture group of `pattern`. */
function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, capture]) => capture))];
}

describe('app', () => {
  test('adopts the scene life cycle', () => {
    expect(readAppPlist('Info.plist')).toContain('<key>UIApplicationSceneManifest</key>');
  });

  test('is always dark', () => {
    expect(readAppPlist('Info.plist')).toContain(
      '<key>UIUserInterfaceStyle</key><string>Dark</string>',
    );
  });

  test.each(['PhotoLibrary', 'PhotoLibraryAdd', 'Camera'])(
    'has its own %s usage string',
    (name) => {
      expect(readAppPlist('Info.plist')).toContain(
        `<key>NS${name}UsageDescription</key><string>Evenline`,
      );
    },
  );

  test('declares no microphone or location use', () => {
    expect(readAppPlist('Info.plist')).not.toMatch(/NS(Microphone|Location)/);
  });

  test("has none of the development launcher's local network keys", () => {
    expect(readAppPlist('Info.plist')).not.toMatch(/NSBonjourServices|NSLocalNetwork/);
  });

  test('has no push entitlement', () => {
    expect(readAppPlist('Evenline.entitlements')).not.toContain('aps-environment');
  });

  test('has no background mode', () => {
    expect(readAppPlist('Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('links no pod that depends on Firebase', async () => {
    const podspecPaths = await listPodspecPaths(projectRoot);

    expect(podspecPaths).toContainEqual(expect.stringContaining('RNNotifee'));
    expect(podspecPaths.filter((podspecPath) => /firebase/i.test(readText(podspecPath)))).toEqual(
      [],
    );
  });

  test.each(['native-billing', '@bacons/apple-targets'])('links %s', async (moduleName) => {
    expect(await listLinkedModules(projectRoot, 'apple')).toContain(moduleName);
  });

  test('builds from image picker source that is patched for iOS 27.1', () => {
    expect(
      readText(projectRoot, 'node_modules/expo-image-picker/ios/MediaHandler.swift'),
    ).toContain('if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject');
  });
});

describe('privacy manifest', () => {
  test('declares no tracking', () => {
    expect(readAppPlist('PrivacyInfo.xcprivacy')).toContain('<key>NSPrivacyTracking</key><false/>');
  });

  test('declares no collected data', () => {
    expect(readAppPlist('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  test.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'declares the %s API category',
    (category) => {
      expect(readAppPlist('PrivacyInfo.xcprivacy')).toContain(
        `NSPrivacyAccessedAPICategory${category}`,
      );
    },
  );
});

describe('signing', () => {
  test('uses the configured team', () => {
    expect(listCaptures(readXcodeProject(), /DEVELOPMENT_TEAM = (\w+);/g)).toEqual([
      RELEASE_ENVIRONMENT.EVENLINE_APPLE_TEAM_ID,
    ]);
  });

  test('entitles the app and the widget to the App Group', () => {
    const entitlements = listCaptures(readXcodeProject(), /CODE_SIGN_ENTITLEMENTS = (.+);/g).map(
      (filePath) => readCompactXml(projectRoot, `ios/${filePath}`),
    );

    const expected = expect.stringContaining(
      `<key>com.apple.security.application-groups</key><array><string>${identifiers.appGroup}</string>`,
    );
    expect(entitlements).toEqual([expected, expected]);
  });
});

describe('widget', () => {
  test('is embedded in the app', () => {
    expect(readXcodeProject()).toContain('EvenlineWidget.appex in Embed Foundation Extensions');
  });

  test.each(['IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION'])("has the app's %s", (setting) => {
    expect(listCaptures(readXcodeProject(), new RegExp(`${setting} = (.+);`, 'g'))).toHaveLength(1);
  });

  test("has the app's build number", () => {
    const widgetSettings = /CURRENT_PROJECT_VERSION = (.+);[^}]*?targets\/widget\/Info\.plist/g;

    expect(listCaptures(readXcodeProject(), widgetSettings)).toEqual(
      listCaptures(readAppPlist('Info.plist'), /CFBundleVersion<\/key><string>(\d+)/g),
    );
  });

  test('bundles the font that it registers', () => {
    const [fontFile] = listCaptures(readText(widgetDirectory, 'Info.plist'), /(\w+\.ttf)/g);

    expect(fs.readdirSync(widgetDirectory)).toContain(fontFile);
  });

  test('has an asset for each colour that its source names', () => {
    const assetNames = fs.readdirSync(path.join(widgetDirectory, 'Assets.xcassets')).join(' ');

    expect(listCaptures(readWidgetSource(), /Color\("(\w+)"\)/g).sort()).toEqual(
      listCaptures(assetNames, /(theme\w+)\.colorset/g).sort(),
    );
  });

  test.each([
    identifiers.appGroup,
    identifiers.widgetName,
    LOCKED_SNAPSHOT.label,
    PLACEHOLDER_SNAPSHOT.label,
  ])('shares the string "%s" with the app', (value) => {
    expect(readWidgetSource()).toContain(`"${value}"`);
  });

  test('decodes every field of the snapshot', () => {
    const source = readText(widgetDirectory, 'WidgetSnapshot.swift');

    expect(listCaptures(source, /var (\w+): \w+\??$/gm)).toEqual([
      ...Object.keys(DEFAULT_PHOTO_LAYOUT),
      ...Object.keys(LOCKED_SNAPSHOT),
    ]);
  });
});
