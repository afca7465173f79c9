import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { isHigherTier } from '@/domain/billing/entitlement';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useGoBack } from '@/hooks/useGoBack';

/**
 * Leaves the screen once the tier rises: by a purchase, a restore or a pending purchase's approval.
 * Waits for focus, because going back would otherwise close a legal screen above this one.
 */
export function useGoBackOnUpgrade(): void {
  const { tier } = useEntitlement();
  // A plan can lapse while the screen is open, and a lower plan is then an upgrade.
  const [lowestTier, setLowestTier] = useState(tier);
  if (isHigherTier(lowestTier, tier)) setLowestTier(tier);
  const shouldGoBack = useIsFocused() && isHigherTier(tier, lowestTier);
  const goBack = useEffectEvent(useGoBack());

  useEffect(() => {
    if (shouldGoBack) goBack();
  }, [shouldGoBack]);
}
