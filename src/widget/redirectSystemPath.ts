import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

interface SystemLink {
  path: string;
  initial: boolean;
}

/**
 * Supplies the URL of the widget tap that launched the app. On Android, Expo Router drops that URL
 * after a 150 ms timeout, and reads the previous intent if the activity is restored from Recents.
 * expo-linking records the latest intent and returns its URL synchronously.
 */
export function redirectSystemPath({ path, initial }: SystemLink): string {
  if (Platform.OS !== 'android') return path;

  const launchUrl = initial ? getLinkingURL() : null;
  // The recorded URL outlives the activity, so a later launch from the app icon would reopen it.
  clearInitialURL();
  return launchUrl ?? path;
}
