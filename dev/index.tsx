import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ComponentType, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { registerWidgetTask } from '@/widget/registerWidgetTask';

import { loadCanvasKit } from './browser/loadCanvasKit';

async function loadRoot(): Promise<{ default: ComponentType }> {
  if (Platform.OS !== 'web') {
    const { DevelopmentBuild } = await import('./DevelopmentBuild');
    return { default: DevelopmentBuild };
  }
  // Skia binds to CanvasKit when it is imported, so the app is imported afterwards.
  await loadCanvasKit();
  const { createBrowserApp } = await import('./browser/createBrowserApp');
  return { default: await createBrowserApp() };
}

const Root = lazy(loadRoot);

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
registerWidgetTask();
