import { findPlan, type Purchase } from './product';

/** In ascending rank: a user who owns several products has the last matching tier. */
export const TIERS = ['free', 'trial', 'monthly', 'annual', 'lifetime'] as const;

export type Tier = (typeof TIERS)[number];

export interface Entitlement {
  tier: Tier;
  /** True while the paid features are unlocked. */
  active: boolean;
  /** Epoch milliseconds. Displayed only with `hasExactExpiry`. */
  expiresAt: number | null;
  hasExactExpiry: boolean;
  /** The product that grants the tier. On the free tier, the product that lapsed, if any. */
  productId: string | null;
  lastVerifiedAt: number;
  /** True while a subscription renews. On the lifetime tier, that is one left running beside it. */
  willRenew: boolean;
  /** True if the tier dropped to free because the offline grace period ended. */
  isUnconfirmed: boolean;
}

const OFFLINE_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  active: false,
  expiresAt: null,
  hasExactExpiry: false,
  productId: null,
  lastVerifiedAt: 0,
  willRenew: false,
  isUnconfirmed: false,
};

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}

/** True if `entitlement` comes from `productId` or from a higher plan. */
export function includesProduct(entitlement: Entitlement, productId: string): boolean {
  const ownedPlan = entitlement.active ? findPlan(entitlement.productId) : null;
  return !isHigherTier(findPlan(productId) ?? 'free', ownedPlan ?? 'free');
}

/** Returns the one with the higher tier, or `preferred` when the tiers are equal. */
export function mergeEntitlements(preferred: Entitlement, other: Entitlement): Entitlement {
  const higher = isHigherTier(other.tier, preferred.tier) ? other : preferred;
  // One subscription replaces another, but the lifetime product replaces none.
  if (higher.tier !== 'lifetime') return higher;
  return { ...higher, willRenew: preferred.willRenew || other.willRenew };
}

/** Returns the highest entitlement that `purchases` grant. Unknown product ids grant nothing. */
export function deriveEntitlement(purchases: Purchase[], now: number): Entitlement {
  const freeEntitlement = { ...FREE_ENTITLEMENT, lastVerifiedAt: now };
  return purchases
    .flatMap(({ isTrial, ...terms }): Entitlement[] => {
      const plan = findPlan(terms.productId);
      if (plan === null) return [];
      return [{ ...freeEntitlement, ...terms, tier: isTrial ? 'trial' : plan, active: true }];
    })
    .reduce(mergeEntitlements, freeEntitlement);
}

/**
 * The App Store and Play answer from a local cache when offline, where an unseen renewal looks like
 * an expiry. A report that ends a plan, or extends an overdue one, therefore needs a connection.
 */
export function requiresReachableBilling(
  cached: Entitlement,
  reported: Entitlement,
  now: number,
): boolean {
  const isOverdue = reported.expiresAt !== null && reported.expiresAt <= now;
  const confirmsLapse = cached.isUnconfirmed && !reported.active;
  return isOverdue || confirmsLapse || isHigherTier(cached.tier, reported.tier);
}

/** Replaces `cached` with a trusted report, keeping the id of a product that lapsed. */
export function applyBillingReport(cached: Entitlement, reported: Entitlement): Entitlement {
  return reported.active ? reported : { ...reported, productId: cached.productId };
}

/** Keeps `entitlement` until `OFFLINE_GRACE_PERIOD_MS` after its expiry, then drops it to free. */
export function applyOfflineGrace(entitlement: Entitlement, now: number): Entitlement {
  const { expiresAt, productId, lastVerifiedAt } = entitlement;
  if (expiresAt === null || now < expiresAt + OFFLINE_GRACE_PERIOD_MS) return entitlement;
  return { ...FREE_ENTITLEMENT, productId, lastVerifiedAt, isUnconfirmed: true };
}

/** Returns the expiry or the end of the grace period, whichever comes next after `now`. */
export function getNextDeadline({ expiresAt }: Entitlement, now: number): number | null {
  if (expiresAt === null) return null;
  return [expiresAt, expiresAt + OFFLINE_GRACE_PERIOD_MS].find((time) => time > now) ?? null;
}
