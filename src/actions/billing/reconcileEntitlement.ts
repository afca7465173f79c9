import {
  applyBillingReport,
  applyOfflineGrace,
  deriveEntitlement,
  type Entitlement,
  isHigherTier,
  mergeEntitlements,
  requiresReachableBilling,
} from '@/domain/billing/entitlement';

import type { AppContext } from '../context';
import { reconcilePendingPurchase } from './pendingPurchase';
import { persistEntitlement } from './persistEntitlement';
import { queryBilling } from './queryBilling';

async function verifyReport(
  context: AppContext,
  cached: Entitlement,
  reported: Entitlement,
): Promise<boolean> {
  if (!requiresReachableBilling(cached, reported, Date.now())) return true;

  const { billing } = context.services;
  if (!(await queryBilling(context, 'getProducts', billing.getProducts()))) return false;
  if (cached.productId === null || !isHigherTier(cached.tier, reported.tier)) return true;

  const query = billing.hasPurchaseEnded(cached.productId);
  return (await queryBilling(context, 'hasPurchaseEnded', query)) ?? false;
}

async function fetchEntitlement(context: AppContext, cached: Entitlement): Promise<Entitlement> {
  const query = context.services.billing.getActiveEntitlements();
  const purchases = await queryBilling(context, 'getActiveEntitlements', query);
  const now = Date.now();
  if (purchases === null) return applyOfflineGrace(cached, now);

  const reported = deriveEntitlement(purchases, now);
  if (await verifyReport(context, cached, reported)) return applyBillingReport(cached, reported);
  return mergeEntitlements(applyOfflineGrace(cached, now), applyOfflineGrace(reported, now));
}

/** Never rejects: if billing is unreachable, the offline grace period applies. */
export async function reconcileEntitlement(context: AppContext): Promise<void> {
  const cached = context.stores.entitlement.getState().entitlement;
  const fetched = await fetchEntitlement(context, cached);

  // A purchase or another reconciliation that finished meanwhile may be newer than `fetched`.
  const isStale = context.stores.entitlement.getState().entitlement !== cached;
  if (isStale) return reconcileEntitlement(context);

  await persistEntitlement(context, fetched);
  await reconcilePendingPurchase(context);
}
