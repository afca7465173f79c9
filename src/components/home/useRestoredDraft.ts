import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAppContext } from '@/hooks/useAppContext';

/** Opens Preview, once, if the previous run left a draft unsaved. */
export function useRestoredDraft(): void {
  const { stores } = useAppContext();
  const router = useRouter();

  useFocusEffect(
    useCallback(() => {
      const { hasRestoredDraft, setHasRestoredDraft } = stores.launch.getState();
      if (!hasRestoredDraft) return;
      setHasRestoredDraft(false);
      router.navigate('/preview');
    }, [router, stores]),
  );
}
