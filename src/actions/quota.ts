import { isWithinQuota } from '@/domain/billing/quota';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from './context';

export function canAddEntry({ stores }: AppContext): boolean {
  const entryCount = stores.entries.getState().entries.length;
  return isWithinQuota(entryCount, selectIsPaid(stores.entitlement.getState()));
}
