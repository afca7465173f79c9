import { findPlan, type Purchase } from '@/domain/billing/product';
import { addPeriod, type Period } from '@/domain/calendar/period';

import type { PlayPurchase } from '../../../modules/native-billing';

/** Adds whole periods to `billingStart`, so that a start on the 31st survives short months. */
function getNextBillingBoundary(billingStart: number, unit: Period['unit'], now: number): number {
  let count = 1;
  while (addPeriod(billingStart, { unit, count }) <= now) count += 1;
  return addPeriod(billingStart, { unit, count });
}

/**
 * Returns null for a purchase that grants nothing. Play reports no expiry, so `expiresAt` is
 * estimated as the end of the trial or the next billing boundary.
 */
export function convertPurchase(
  playPurchase: PlayPurchase,
  trialEndsAt: number | null,
  now: number,
): Purchase | null {
  const { productIds, purchaseState, purchaseTime, isSuspended, isAutoRenewing } = playPurchase;
  const productId = productIds.find((id) => findPlan(id) !== null);
  if (productId === undefined || purchaseState !== 'purchased' || isSuspended) return null;

  const plan = findPlan(productId);
  if (plan === 'lifetime') {
    return { productId, isTrial: false, expiresAt: null, hasExactExpiry: false, willRenew: false };
  }

  const isTrial = trialEndsAt !== null && now < trialEndsAt;
  const unit = plan === 'annual' ? 'year' : 'month';
  const expiresAt = isTrial
    ? trialEndsAt
    : getNextBillingBoundary(trialEndsAt ?? purchaseTime, unit, now);
  return { productId, isTrial, expiresAt, hasExactExpiry: false, willRenew: isAutoRenewing };
}
