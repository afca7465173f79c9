import * as v from '@badrap/valita';

import { includesProduct } from '@/domain/billing/entitlement';
import type { PendingPurchase } from '@/domain/billing/product';

import type { AppContext } from '../context';
import { readPersistedValue, writePersistedValue } from '../persistedValues';
import { queryBilling } from './queryBilling';

const STORAGE_KEY = 'pendingPurchase';

const pendingPurchaseSchema = v.object({ productId: v.string(), startedAt: v.number() });

export async function loadPendingPurchase(context: AppContext): Promise<void> {
  const pendingPurchase = await readPersistedValue(context, STORAGE_KEY, pendingPurchaseSchema);
  context.stores.entitlement.getState().setPendingPurchase(pendingPurchase);
}

export async function persistPendingPurchase(
  context: AppContext,
  pendingPurchase: PendingPurchase | null,
): Promise<void> {
  context.stores.entitlement.getState().setPendingPurchase(pendingPurchase);
  await writePersistedValue(context, STORAGE_KEY, pendingPurchase);
}

/** Clears a pending purchase that has completed or no longer can. Keeps it on a billing error. */
export async function reconcilePendingPurchase(context: AppContext): Promise<void> {
  const { entitlement, pendingPurchase } = context.stores.entitlement.getState();
  if (!pendingPurchase) return;
  if (!includesProduct(entitlement, pendingPurchase.productId)) {
    const query = context.services.billing.isPurchasePending(pendingPurchase);
    if ((await queryBilling(context, 'isPurchasePending', query)) !== false) return;
  }
  await persistPendingPurchase(context, null);
}
