import type { Period } from '../calendar/period';

/** In display order. */
export const PLANS = ['monthly', 'annual', 'lifetime'] as const;

export type Plan = (typeof PLANS)[number];

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  annual: 'Annual',
  lifetime: 'Lifetime',
};

/** The same ids are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'app.evenline.journal.monthly',
  annual: 'app.evenline.journal.annual',
  lifetime: 'app.evenline.journal.lifetime',
};

export interface Product {
  id: string;
  plan: Plan;
  /** The recurring or one-time price, formatted for the user's storefront. */
  displayPrice: string;
  /** `displayPrice` in currency units. Used only to compare plans. */
  price: number;
  /** Null unless the product has a free introductory period and this user is eligible for it. */
  freeTrial: Period | null;
}

/** A product that the App Store or Play reports as currently owned. */
export interface Purchase {
  productId: string;
  isTrial: boolean;
  /** End of the current billing period in epoch milliseconds. Null for the lifetime product. */
  expiresAt: number | null;
  /** False on Play, which reports no expiry, so that `expiresAt` is an estimate. */
  hasExactExpiry: boolean;
  willRenew: boolean;
}

/** A purchase that awaits a parent's approval or a cash payment. */
export interface PendingPurchase {
  productId: string;
  startedAt: number;
}

export function findPlan(productId: string | null): Plan | null {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;
}
