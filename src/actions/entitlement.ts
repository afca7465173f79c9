import pTimeout from 'p-timeout';
import { AppState } from 'react-native';
import * as v from 'valibot';

import {
  applyOfflineGrace,
  applyStoreReport,
  deriveEntitlement,
  type Entitlement,
  FREE_ENTITLEMENT,
  getHigherEntitlement,
  requiresReachableStore,
  TIERS,
} from '@/domain/billing/entitlement';
import type { Product } from '@/domain/billing/product';

import type { AppContext } from './context';
import { readStoredValue, writeStoredValue } from './storedValues';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';
export const BILLING_TIMEOUT_MS = 10_000;

const entitlementSchema = v.pipe(
  v.object({
    tier: v.picklist(TIERS),
    active: v.boolean(),
    expiresAt: v.nullable(v.number()),
    productId: v.nullable(v.string()),
    lastVerifiedAt: v.number(),
    willRenew: v.boolean(),
  }),
  v.check(({ tier, active }) => active === (tier !== 'free')),
);

/** Resolves with null if the store rejects `query` or exceeds `BILLING_TIMEOUT_MS`. */
function queryBilling<Result>(query: Promise<Result>): Promise<Result | null> {
  return pTimeout(query, { milliseconds: BILLING_TIMEOUT_MS }).catch(() => null);
}

/** Resolves with null if the store is unreachable. */
export function fetchProducts({ services }: AppContext): Promise<Product[] | null> {
  return queryBilling(services.billing.getProducts());
}

/**
 * Reads the cache, treating a missing, corrupt or unreadable one as the free tier. The expiry is
 * left to `reconcileEntitlement`: a subscription has usually renewed since it was cached.
 */
export async function loadEntitlement(context: AppContext): Promise<void> {
  const cached = await readStoredValue(context, ENTITLEMENT_STORAGE_KEY, entitlementSchema);
  context.stores.entitlement.getState().setEntitlement(cached ?? FREE_ENTITLEMENT);
}

export async function saveEntitlement(
  context: AppContext,
  entitlement: Entitlement,
): Promise<void> {
  context.stores.entitlement.getState().setEntitlement(entitlement);
  await writeStoredValue(context, ENTITLEMENT_STORAGE_KEY, entitlement);
}

async function fetchEntitlement(context: AppContext, cached: Entitlement): Promise<Entitlement> {
  const purchases = await queryBilling(context.services.billing.getActiveEntitlements());
  const now = Date.now();
  if (purchases === null) return applyOfflineGrace(cached, now);

  const reported = deriveEntitlement(purchases, now);
  const isTrusted =
    !requiresReachableStore(cached, reported, now) || (await fetchProducts(context)) !== null;
  if (isTrusted) return applyStoreReport(cached, reported);
  return getHigherEntitlement(applyOfflineGrace(cached, now), applyOfflineGrace(reported, now));
}

/** Never rejects: if the store is unreachable, the offline grace period applies. */
export async function reconcileEntitlement(context: AppContext): Promise<void> {
  const cached = context.stores.entitlement.getState().entitlement;
  const fetched = await fetchEntitlement(context, cached);

  // A purchase or another reconciliation that finished meanwhile may be newer than `fetched`.
  const isStale = context.stores.entitlement.getState().entitlement !== cached;
  await (isStale ? reconcileEntitlement(context) : saveEntitlement(context, fetched));
}

/** Reconciles now, on every foreground and on every store event, until the result is called. */
export function startEntitlementSync(context: AppContext): () => void {
  const reconcileInBackground = (): void => void reconcileEntitlement(context);

  const removeChangeListener = context.services.billing.addChangeListener(reconcileInBackground);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') reconcileInBackground();
  });
  reconcileInBackground();

  return () => {
    removeChangeListener();
    appStateSubscription.remove();
  };
}
