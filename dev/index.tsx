import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { registerWidgetTask } from '@/services/registerWidgetTask';

import { loadCanvasKit } from './browser/loadCanvasKit';

/** Wider than a phone in landscape and a tablet in portrait. */
const MIN_FRAMED_WINDOW_WIDTH = 1000;

async function loadRoot(): Promise<{ default: ComponentType }> {
  if (Platform.OS !== 'web') {
    const { DevelopmentBuild } = await import('./DevelopmentBuild');
    return { default: DevelopmentBuild };
  }
  // Skia binds to CanvasKit when it is imported, so the app is imported afterwards.
  await loadCanvasKit();
  if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    const { PhoneFrame } = await import('./browser/PhoneFrame');
    return { default: PhoneFrame };
  }
  const { createBrowserApp } = await import('./browser/createBrowserApp');
  return { default: await createBrowserApp() };
}

const Root = lazy(loadRoot);

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
registerWidgetTask(console.error);
