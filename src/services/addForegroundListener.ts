import { AppState } from 'react-native';

/** Calls `listener` each time that the app becomes active, until the result is called. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
