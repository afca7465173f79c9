import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { logError } from '@/actions/errorLog';
import { useAppContext } from '@/hooks/useAppContext';
import { fontSources } from '@/theme/fonts';
import { colors } from '@/theme/tokens';

import { LaunchErrorScreen } from './LaunchErrorScreen';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function RootLayout(): ReactElement | null {
  const context = useAppContext();
  const status = useStore(context.stores.launch, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isMotionReduced = useReducedMotion();
  // The journal stays usable in the system font.
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  useEffect(() => {
    if (fontError) logError(context, 'loadFonts', fontError);
  }, [context, fontError]);

  if (isLoading) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      {status === 'ready' ? (
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="index" />
          {/* iOS 26 starts the back swipe anywhere, which would take these screens' own drags. */}
          <Stack.Screen name="preview" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="entry/[id]" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="montage/index" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="montage/play" options={{ fullScreenGestureEnabled: false }} />
          {/* Not a native modal: iOS cannot present the picker while one is being dismissed. */}
          <Stack.Screen
            name="paywall"
            options={{ animation: isMotionReduced ? 'fade' : 'fade_from_bottom' }}
          />
        </Stack>
      ) : (
        <LaunchErrorScreen failure={status} />
      )}
    </ThemeProvider>
  );
}
