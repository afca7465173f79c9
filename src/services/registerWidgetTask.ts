import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { PLACEHOLDER_SNAPSHOT, type WidgetSnapshot } from '@/domain/journal/widgetSnapshot';

import type { LoggerService } from './logger.service';
import { createAndroidWidget, readSnapshot } from './widget.service';

/** Registers the headless task that Android runs to draw an added, resized or outdated widget. */
export function registerWidgetTask(logError: LoggerService['logError']): void {
  // Only Android has headless tasks. The iOS widget is the extension in targets/widget.
  if (Platform.OS !== 'android') return;

  function readSnapshotOrPlaceholder(): WidgetSnapshot {
    try {
      return readSnapshot();
    } catch (error) {
      // The next periodic redraw reads it again.
      logError('readWidgetSnapshot', error);
      return PLACEHOLDER_SNAPSHOT;
    }
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(createAndroidWidget(readSnapshotOrPlaceholder(), widgetInfo));
  });
}
