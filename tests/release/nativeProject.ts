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

/** Returns the Expo modules that CocoaPods or Gradle would link. */
export async function listLinkedModules(
  projectRoot: string,
  platform: 'android' | 'apple',
): Promise<string[]> {
  const json = await runCommand(projectRoot, [
    'expo-modules-autolinking',
    'resolve',
    '--json',
    '--platform',
    platform,
  ]);
  const { modules } = JSON.parse(json) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}
