import { findPlan, type Purchase } from './product';

/** In ascending rank: a user who owns several products has the last matching tier. */
export const TIERS = ['free', 'trial', 'monthly', 'annual', 'lifetime'] as const;

export type Tier = (typeof TIERS)[number];

export interface Entitlement {
  tier: Tier;
  /** True while the paid features are unlocked. */
  active: boolean;
  /** Epoch milliseconds. An estimate on Android, so it is never displayed. */
  expiresAt: number | null;
  /** The product that grants the tier. On the free tier, the product that lapsed, if any. */
  productId: string | null;
  lastVerifiedAt: number;
  /** False for a cancelled subscription, the lifetime product and the free tier. */
  willRenew: boolean;
}

const OFFLINE_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  active: false,
  expiresAt: null,
  productId: null,
  lastVerifiedAt: 0,
  willRenew: false,
};

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}

/** Returns `preferred` when the tiers are equal. */
export function getHigherEntitlement(preferred: Entitlement, other: Entitlement): Entitlement {
  return isHigherTier(other.tier, preferred.tier) ? other : preferred;
}

/** Returns the highest entitlement that `purchases` grant. Unknown product ids grant nothing. */
export function deriveEntitlement(purchases: Purchase[], now: number): Entitlement {
  return purchases
    .flatMap(({ productId, isTrial, expiresAt, willRenew }): Entitlement[] => {
      const plan = findPlan(productId);
      if (plan === null) return [];
      const tier = isTrial ? 'trial' : plan;
      return [{ tier, active: true, expiresAt, productId, lastVerifiedAt: now, willRenew }];
    })
    .reduce(getHigherEntitlement, { ...FREE_ENTITLEMENT, lastVerifiedAt: now });
}

/**
 * Both stores answer from a local cache when offline, where an unseen renewal looks like an
 * expiry. A downgrade or an overdue subscription is therefore trusted only from a reachable store.
 */
export function requiresReachableStore(
  cached: Entitlement,
  reported: Entitlement,
  now: number,
): boolean {
  const isOverdue = reported.expiresAt !== null && reported.expiresAt <= now;
  return isOverdue || isHigherTier(cached.tier, reported.tier);
}

/** Replaces `cached` with a trusted store report, keeping the id of a product that lapsed. */
export function applyStoreReport(cached: Entitlement, reported: Entitlement): Entitlement {
  return reported.active ? reported : { ...reported, productId: cached.productId };
}

/** Keeps `entitlement` until `OFFLINE_GRACE_PERIOD_MS` after its expiry, then drops it to free. */
export function applyOfflineGrace(entitlement: Entitlement, now: number): Entitlement {
  const { expiresAt, productId, lastVerifiedAt } = entitlement;
  if (expiresAt === null || now < expiresAt + OFFLINE_GRACE_PERIOD_MS) return entitlement;
  return { ...FREE_ENTITLEMENT, productId, lastVerifiedAt };
}
