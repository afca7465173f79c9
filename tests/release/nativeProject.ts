import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runCommand } from './expoCli';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

export function readText(...pathSegments: string[]): string {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

/** Reads an XML file or a property list without the whitespace between its tags. */
export function readCompactXml(...pathSegments: string[]): string {
  return readText(...pathSegments).replace(/>\s+</g, '><');
}

export function readManifest(projectRoot: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectRoot, ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml'),
  );
}

interface Permissions {
  requested: string[];
  /** Gradle's manifest merger drops these, also when a library requests them. */
  removed: string[];
}

export async function readPermissions(projectRoot: string): Promise<Permissions> {
  const { manifest } = await readManifest(projectRoot);
  const permissions: Permissions = { requested: [], removed: [] };
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    const group = attributes['tools:node'] === 'remove' ? 'removed' : 'requested';
    permissions[group].push(attributes['android:name'].replace('android.permission.', ''));
  }
  return permissions;
}

function runAutolinking(projectRoot: string, command: string, platform: string) {
  const commandLine = ['expo-modules-autolinking', command, '--json', '--platform', platform];
  return runCommand(projectRoot, commandLine).then(JSON.parse);
}

/** Returns the Expo modules that CocoaPods or Gradle would link. */
export async function listLinkedModules(
  projectRoot: string,
  platform: 'android' | 'apple',
): Promise<string[]> {
  const { modules } = await runAutolinking(projectRoot, 'resolve', platform);
  return modules.map(({ packageName }) => packageName);
}

/** Returns the packages that autolinking compiles although they ship a binary. */
export async function listPackagesBuiltFromSource(
  projectRoot: string,
  platform: 'android' | 'apple',
): Promise<string[]> {
  const { configuration } = await runAutolinking(projectRoot, 'resolve', platform);
  return configuration.buildFromSource;
}

/** Returns the Gradle source directory of every linked Expo module and React Native library. */
export async function listAndroidLibraryDirectories(projectRoot: string): Promise<string[]> {
  const { modules } = await runAutolinking(projectRoot, 'resolve', 'android');
  const { dependencies } = await runAutolinking(projectRoot, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Returns the podspec of every linked Expo module and React Native library. */
export async function listPodspecPaths(projectRoot: string): Promise<string[]> {
  const { modules } = await runAutolinking(projectRoot, 'resolve', 'apple');
  const { dependencies } = await runAutolinking(projectRoot, 'react-native-config', 'ios');
  return [
    ...modules
      .flatMap(({ pods }) => pods)
      .map(({ podName, podspecDir }) => path.join(podspecDir, `${podName}.podspec`)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.ios.podspecPath),
  ];
}
