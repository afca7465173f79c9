import {
  deriveEntitlement,
  type Entitlement,
  mergeEntitlements,
} from '@/domain/billing/entitlement';
import type { Product } from '@/domain/billing/product';
import type { PurchaseResult } from '@/services/billing.service';
import { RestoreCancelledError } from '@/services/billing/errors';
import type { BillingOperation } from '@/stores/entitlement.store';

import type { AppContext } from '../context';
import { logError } from '../errorLog';
import { persistPendingPurchase, reconcilePendingPurchase } from './pendingPurchase';
import { persistEntitlement } from './persistEntitlement';
import { queryBilling } from './queryBilling';
import { reconcileEntitlement } from './reconcileEntitlement';

export type PurchaseOutcome = PurchaseResult['status'] | 'busy';
export type RestoreOutcome = 'restored' | 'empty' | 'cancelled' | 'unavailable' | 'busy';

/** Resolves with `busy`, without running `task`, while another operation is in progress. */
async function runExclusiveOperation<Outcome>(
  { stores }: AppContext,
  operation: BillingOperation,
  task: () => Promise<Outcome>,
): Promise<Outcome | 'busy'> {
  const { activeOperation, setActiveOperation } = stores.entitlement.getState();
  if (activeOperation !== null) return 'busy';
  setActiveOperation(operation);
  try {
    return await task();
  } finally {
    setActiveOperation(null);
  }
}

/** Never lowers the tier. Only `reconcileEntitlement` does. */
async function grantEntitlement(context: AppContext, granted: Entitlement): Promise<void> {
  const { entitlement } = context.stores.entitlement.getState();
  await persistEntitlement(context, mergeEntitlements(granted, entitlement));
  await reconcilePendingPurchase(context);
}

/**
 * Resolves with null if billing is unreachable. It also reconciles the entitlement, so that the
 * Paywall never offers a plan that the user owns.
 */
export async function fetchProducts(context: AppContext): Promise<Product[] | null> {
  const query = Promise.all([
    context.services.billing.getProducts(),
    reconcileEntitlement(context),
  ]);
  const [products] = (await queryBilling(context, 'fetchProducts', query)) ?? [null];
  return products;
}

/** Has no timeout, because the user can keep the payment sheet open for any length of time. */
export function purchaseProduct(context: AppContext, productId: string): Promise<PurchaseOutcome> {
  return runExclusiveOperation(context, 'purchase', async () => {
    const result = await context.services.billing.purchase(productId);
    if (result.status === 'purchased') {
      await grantEntitlement(context, deriveEntitlement([result.purchase], Date.now()));
    } else if (result.status === 'pending') {
      await persistPendingPurchase(context, { productId, startedAt: Date.now() });
    }
    return result.status;
  }).catch((error) => {
    logError(context, 'purchaseProduct', error);
    return 'failed';
  });
}

/** Has no timeout, because the App Store prompts for sign-in. */
export function restorePurchases(context: AppContext): Promise<RestoreOutcome> {
  return runExclusiveOperation<RestoreOutcome>(context, 'restore', async () => {
    const restored = deriveEntitlement(await context.services.billing.restore(), Date.now());
    if (!restored.active) {
      await reconcileEntitlement(context);
      return 'empty';
    }
    await grantEntitlement(context, restored);
    return 'restored';
  }).catch((error) => {
    if (error instanceof RestoreCancelledError) return 'cancelled';
    logError(context, 'restorePurchases', error);
    return 'unavailable';
  });
}

export async function openManageSubscriptions(context: AppContext): Promise<void> {
  await context.services.billing.openManageSubscriptions();
  // The iOS sheet closes without a foreground event, and a cancellation is not a transaction.
  void reconcileEntitlement(context);
}
