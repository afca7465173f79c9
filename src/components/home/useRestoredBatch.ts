import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAppContext } from '@/hooks/useAppContext';

/** Opens Add past days, once, if the previous run left a batch unsaved. */
export function useRestoredBatch(): void {
  const context = useAppContext();
  const router = useRouter();

  useFocusEffect(
    useCallback(() => {
      const { isRestored, setIsRestored } = context.stores.batch.getState();
      if (!isRestored) return;
      setIsRestored(false);
      router.navigate('/past-days');
    }, [context, router]),
  );
}
