import type { PurchaseOutcome, RestoreOutcome } from '@/actions/purchases';
import type { Offer } from '@/domain/billing/offer';

import { showFailure, showInfo, showSuccess } from './flashMessages';

export const BILLING_UNAVAILABLE_TEXT = {
  title: 'Store unavailable, try again',
  description: 'Check your connection. Your journal works without one.',
};

export function showPurchaseOutcome(outcome: PurchaseOutcome, offer: Offer): void {
  switch (outcome) {
    case 'purchased':
      showSuccess(
        'Everything is unlocked',
        offer.requiresCancellation
          ? 'Cancel your old plan under Manage subscription.'
          : 'Thank you for supporting Evenline.',
      );
      break;
    case 'cancelled':
      showInfo('Purchase cancelled', "Your plan hasn't changed.");
      break;
    case 'failed':
      showFailure('Purchase failed', 'Check your connection and payment method, then try again.');
      break;
    // The Paywall shows these two states for as long as they last.
    case 'pending':
    case 'busy':
      break;
  }
}

export function showRestoreOutcome(outcome: RestoreOutcome): void {
  switch (outcome) {
    case 'restored':
      showSuccess('Purchases restored');
      break;
    case 'empty':
      showInfo('No purchases to restore', 'This store account has no active Evenline plan.');
      break;
    case 'cancelled':
      showInfo('Restore cancelled', "Your plan hasn't changed.");
      break;
    case 'unavailable':
      showFailure(BILLING_UNAVAILABLE_TEXT.title, BILLING_UNAVAILABLE_TEXT.description);
      break;
    case 'busy':
      break;
  }
}
