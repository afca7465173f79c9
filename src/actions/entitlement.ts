import { AppState } from 'react-native';
import * as v from 'valibot';

import {
  applyBillingReport,
  applyOfflineGrace,
  deriveEntitlement,
  type Entitlement,
  FREE_ENTITLEMENT,
  getNextDeadline,
  isHigherTier,
  mergeEntitlements,
  requiresReachableBilling,
  TIERS,
} from '@/domain/billing/entitlement';

import { loadPendingPurchase, reconcilePendingPurchase } from './billing/pendingPurchase';
import { queryBilling } from './billing/queryBilling';
import type { AppContext } from './context';
import { readStoredValue, writeStoredValue } from './storedValues';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

/** A longer delay overflows `setTimeout`, and a month is longer. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const entitlementSchema = v.pipe(
  v.object({
    tier: v.picklist(TIERS),
    active: v.boolean(),
    expiresAt: v.nullable(v.number()),
    hasExactExpiry: v.optional(v.boolean(), false),
    productId: v.nullable(v.string()),
    lastVerifiedAt: v.number(),
    willRenew: v.boolean(),
    isUnconfirmed: v.optional(v.boolean(), false),
  }),
  v.check(({ tier, active }) => active === (tier !== 'free')),
);

/**
 * Reads the cache, treating a missing, corrupt or unreadable one as the free tier. The expiry is
 * left to `reconcileEntitlement`: a subscription has usually renewed since it was cached.
 */
export async function loadEntitlement(context: AppContext): Promise<void> {
  const [cached] = await Promise.all([
    readStoredValue(context, ENTITLEMENT_STORAGE_KEY, entitlementSchema),
    loadPendingPurchase(context),
  ]);
  context.stores.entitlement.getState().setEntitlement(cached ?? FREE_ENTITLEMENT);
}

export async function persistEntitlement(
  context: AppContext,
  entitlement: Entitlement,
): Promise<void> {
  context.stores.entitlement.getState().setEntitlement(entitlement);
  await writeStoredValue(context, ENTITLEMENT_STORAGE_KEY, entitlement);
}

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

/**
 * Reconciles now, on every foreground, on every billing event, at the expiry and at the end of the
 * grace period, until the result is called.
 */
export function startEntitlementSync(context: AppContext): () => void {
  const { services, stores } = context;
  const reconcileInBackground = (): void => void reconcileEntitlement(context);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextDeadline(): void {
    clearTimeout(timer);
    const deadline = getNextDeadline(stores.entitlement.getState().entitlement, Date.now());
    if (deadline === null) return;
    timer = setTimeout(reconcileInBackground, Math.min(deadline - Date.now(), MAX_TIMER_DELAY_MS));
  }

  // Every reconciliation notifies the subscribers, even if the entitlement is unchanged.
  const unsubscribe = stores.entitlement.subscribe(scheduleNextDeadline);
  const removeChangeListener = services.billing.addChangeListener(reconcileInBackground);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') reconcileInBackground();
  });
  reconcileInBackground();

  return () => {
    unsubscribe();
    removeChangeListener();
    appStateSubscription.remove();
    clearTimeout(timer);
  };
}
