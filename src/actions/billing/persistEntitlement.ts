import * as v from '@badrap/valita';

import { type Entitlement, FREE_ENTITLEMENT, TIERS } from '@/domain/billing/entitlement';
import { createEnumSchema } from '@/utils/schemas';

import type { AppContext } from '../context';
import { readPersistedValue, writePersistedValue } from '../persistedValues';
import { loadPendingPurchase } from './pendingPurchase';

export const ENTITLEMENT_STORAGE_KEY = 'entitlement';

const entitlementSchema = v
  .object({
    tier: createEnumSchema(TIERS),
    active: v.boolean(),
    expiresAt: v.number().nullable(),
    hasExactExpiry: v.boolean().optional(() => false),
    productId: v.string().nullable(),
    lastVerifiedAt: v.number(),
    willRenew: v.boolean(),
    isUnconfirmed: v.boolean().optional(() => false),
  })
  .assert(({ tier, active }) => active === (tier !== 'free'));

/**
 * Reads the cache, treating a missing, corrupt or unreadable one as the free tier. The expiry is
 * left to `reconcileEntitlement`: a subscription has usually renewed since it was cached.
 */
export async function loadEntitlement(context: AppContext): Promise<void> {
  const [cached] = await Promise.all([
    readPersistedValue(context, ENTITLEMENT_STORAGE_KEY, entitlementSchema),
    loadPendingPurchase(context),
  ]);
  context.stores.entitlement.getState().setEntitlement(cached ?? FREE_ENTITLEMENT);
}

export async function persistEntitlement(
  context: AppContext,
  entitlement: Entitlement,
): Promise<void> {
  context.stores.entitlement.getState().setEntitlement(entitlement);
  await writePersistedValue(context, ENTITLEMENT_STORAGE_KEY, entitlement);
}
