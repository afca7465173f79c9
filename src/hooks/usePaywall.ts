import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

import { selectIsPaid } from '@/stores/entitlement.store';

import { useAppContext } from './useAppContext';

/** Returns a function that opens the Paywall and runs `resumeAction` if the user comes back paid. */
export function usePaywall(): (resumeAction: () => void) => void {
  const { stores } = useAppContext();
  const router = useRouter();
  const navigation = useNavigation();
  const pendingAction = useRef<(() => void) | null>(null);

  // Not `useFocusEffect`, which renders the calling screen a second time after it mounts.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const resumeAction = pendingAction.current;
        pendingAction.current = null;
        if (selectIsPaid(stores.entitlement.getState())) resumeAction?.();
      }),
    [navigation, stores],
  );

  return (resumeAction) => {
    pendingAction.current = resumeAction;
    router.navigate('/paywall');
  };
}
