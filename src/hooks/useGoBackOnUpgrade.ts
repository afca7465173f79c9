import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { isHigherTier } from '@/domain/billing/entitlement';

import { useEntitlement } from './useEntitlement';
import { useGoBack } from './useGoBack';

/**
 * Leaves the screen once the tier rises: by a purchase, a restore or a pending purchase's approval.
 * Waits for focus, because going back would otherwise close a legal screen above this one.
 */
export function useGoBackOnUpgrade(): void {
  const { tier } = useEntitlement();
  const [initialTier] = useState(tier);
  const shouldGoBack = useIsFocused() && isHigherTier(tier, initialTier);
  const goBack = useEffectEvent(useGoBack());

  useEffect(() => {
    if (shouldGoBack) goBack();
  }, [shouldGoBack]);
}
