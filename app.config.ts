// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { colors } from './src/theme/tokens';
import { appGroup, widgetName } from './src/widget/identifiers.json';

const APPLICATION_ID = 'app.evenline.journal';

/** The App Store and Play require a higher number for every upload. */
const BUILD_NUMBER = 2;

const WIDGET_TEXT_FONT =
  './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
const WIDGET_ICON_FONT =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

/** Removed from the merged manifest, whichever library requests them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.CAMERA',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
];

/** Metro and the developer menu need these. Purchases go through the Play Store app instead. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/**
 * Skia calls its Java classes from C++ and ships no rules. The rules of Expo, Play Billing and
 * WorkManager cover the billing module and the widget's task, and the manifest keeps its receiver.
 */
const R8_KEEP_RULES = '-keep class com.shopify.reactnative.skia.** { *; }';

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [WIDGET_TEXT_FONT, WIDGET_ICON_FONT],
  widgets: [
    {
      name: widgetName,
      label: 'Latest horizon',
      description: 'Your latest horizon and its tilt.',
      previewImage: './assets/images/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Android's shortest period. A periodic redraw is what locks the widget after `lockAt`.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

function getRequiredVariable(name: string): string {
  const environment = process.env;
  const value = environment[name];
  if (!value) throw new Error(`Environment variable ${name} is not set. See docs/release.md.`);
  return value;
}

export default function createAppConfig(): ExpoConfig {
  const isDevelopment = process.env.EVENLINE_VARIANT === 'development';

  return {
    name: 'Evenline',
    slug: 'evenline',
    scheme: 'evenline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    primaryColor: colors.primary,
    icon: './assets/images/icon.png',
    extra: { supportAddress: getRequiredVariable('EVENLINE_SUPPORT_ADDRESS') },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: getRequiredVariable('EVENLINE_APPLE_TEAM_ID'),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The share sheet's Save Image runs in the app's process.
        NSPhotoLibraryAddUsageDescription:
          'Evenline adds an image to your library when you choose Save Image.',
      },
      entitlements: { 'com.apple.security.application-groups': [appGroup] },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        backgroundImage: './assets/images/adaptive-icon-background.png',
        foregroundImage: './assets/images/adaptive-icon-foreground.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      },
      blockedPermissions: [
        ...UNUSED_PERMISSIONS,
        ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS),
      ],
    },
    plugins: [
      // Listed first, because the edits of plugins run in reverse order.
      ...(isDevelopment ? [] : ['./plugins/withoutLocalNetworkKeys']),
      'expo-router',
      'expo-mail-composer',
      [
        'expo-build-properties',
        {
          android: { enableMinifyInReleaseBuilds: true, extraProguardRules: R8_KEEP_RULES },
          // iOS 27 terminates an app without the UIScene life cycle. Expo SDK 58 has it by default.
          ios: { enableSceneSupport: true },
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Evenline measures the horizon in the photo you pick and keeps a copy in your journal. It uploads nothing.',
          // App Store Connect rejects a binary that links the camera API without it (ITMS-90683).
          cameraPermission:
            "Evenline's photo picker includes camera support, but Evenline never opens the camera. It measures only photos you pick from your library.",
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 192,
          backgroundColor: colors.background,
        },
      ],
      ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
      './plugins/withBackupRules',
      './plugins/withConfigChanges',
      './plugins/withLocalReminder',
      './plugins/withR8Optimization',
      ['./plugins/withWidgetFont', { fontPath: WIDGET_TEXT_FONT }],
      '@bacons/apple-targets',
    ],
  };
}
