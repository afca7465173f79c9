import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the caller is mounted. The system suspends the app when it locks. */
export function useScreenWakeLock(): void {
  // Android rejects the release of the lock if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
