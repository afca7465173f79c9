import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to Home when the screen was opened by a link. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
