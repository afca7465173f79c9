import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';

/** Returns to Home once the draft has been saved or discarded, or if there never was one. */
export function useLeaveWithoutDraft(hasDraft: boolean): void {
  const router = useRouter();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !hasDraft) router.dismissTo('/');
  }, [isFocused, hasDraft, router]);
}
