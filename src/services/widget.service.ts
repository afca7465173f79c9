import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { LOCKED_SNAPSHOT, type WidgetSnapshot } from '@/domain/journal/widgetSnapshot';
import type { Size } from '@/domain/photo/photoSize';
import { HorizonWidget } from '@/widget/HorizonWidget';
import identifiers from '@/widget/identifiers.json';

import { deletePathIfExists } from './files.service';

/** The storage that the home-screen widgets read. Paths are relative to its directory. */
export interface WidgetService {
  writeImage(path: string, jpegBytes: Uint8Array): Promise<void>;
  /** Does nothing if `path` does not exist. */
  deleteImage(path: string): Promise<void>;
  /** Writes `snapshot` and requests a redraw of every widget, without waiting for its outcome. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

const WIDGET_DIRECTORY = 'widget';
const SNAPSHOT_PATH = 'snapshot.json';

/** An iOS widget is a separate process, and can read only the App Group's container. */
function getWidgetDirectory(): Directory {
  const root =
    Platform.OS === 'ios' ? Paths.appleSharedContainers[identifiers.appGroup] : Paths.document;
  if (!root) throw new Error(`The app is not entitled to App Group ${identifiers.appGroup}`);
  return new Directory(root, WIDGET_DIRECTORY);
}

function writeWidgetFile(path: string, content: string | Uint8Array): void {
  const directory = getWidgetDirectory();
  directory.create({ idempotent: true });
  new File(directory, path).write(content);
}

/** Throws if the snapshot is unreadable. */
export function readSnapshot(): WidgetSnapshot {
  const file = new File(getWidgetDirectory(), SNAPSHOT_PATH);
  // A widget can be added before the first launch, when no snapshot and no purchase is known.
  return file.exists ? (JSON.parse(file.textSync()) as WidgetSnapshot) : LOCKED_SNAPSHOT;
}

export function createAndroidWidget(snapshot: WidgetSnapshot, size: Size): ReactElement {
  return createElement(HorizonWidget, {
    snapshot,
    getImageUri: (path) => new File(getWidgetDirectory(), path).uri,
    now: Date.now(),
    size,
  });
}

export function createWidgetService(): WidgetService {
  const { widgetName } = identifiers;

  return {
    writeImage: async (path, jpegBytes) => writeWidgetFile(path, jpegBytes),
    deleteImage: async (path) => deletePathIfExists(new File(getWidgetDirectory(), path)),
    async publishSnapshot(snapshot) {
      writeWidgetFile(SNAPSHOT_PATH, JSON.stringify(snapshot));
      if (Platform.OS === 'ios') {
        ExtensionStorage.reloadWidget(widgetName);
      } else {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (size) => createAndroidWidget(snapshot, size),
        });
      }
    },
  };
}
