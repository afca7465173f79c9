import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { loadAndroidWidget } from '@/services/widget.service';

/** Registers the headless task that Android runs to draw an added, resized or outdated widget. */
export function registerWidgetTask(): void {
  // Only Android has headless tasks. The iOS widget is the extension in targets/widget.
  if (Platform.OS !== 'android') return;

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(loadAndroidWidget(widgetInfo));
  });
}
