import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { selectIsPaid } from '@/stores/entitlement.store';

import { useAppContext } from './useAppContext';

/** Returns a function that opens the Paywall and runs `resumeAction` if the user comes back paid. */
export function usePaywall(): (resumeAction: () => void) => void {
  const { stores } = useAppContext();
  const router = useRouter();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const resumeAction = pendingAction.current;
      pendingAction.current = null;
      if (selectIsPaid(stores.entitlement.getState())) resumeAction?.();
    }, [stores]),
  );

  return (resumeAction) => {
    pendingAction.current = resumeAction;
    router.navigate('/paywall');
  };
}
