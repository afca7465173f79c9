import { isWithinQuota } from '@/domain/billing/quota';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from './context';

export function canAddEntries({ stores }: AppContext, addedCount = 1): boolean {
  const entryCount = stores.entries.getState().entries.length;
  return isWithinQuota(entryCount, selectIsPaid(stores.entitlement.getState()), addedCount);
}
