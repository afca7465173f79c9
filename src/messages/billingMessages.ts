import type { PurchaseOutcome, RestoreOutcome } from '@/actions/billing/purchases';
import type { Offer } from '@/domain/billing/offer';

import { type AppMessage, showAndAnnounce, showFailure, showInfo } from './flashMessages';

export const BILLING_UNAVAILABLE_TEXT = {
  title: 'Store unavailable, try again',
  description: 'Check your connection. Your journal works without one.',
};

/** At the top of Settings, a message would cover the plan that it is about. */
function showBelowPlan(type: AppMessage['type'], message: string, description?: string): void {
  showAndAnnounce({ type, message, description, position: 'bottom' });
}

export function showPurchaseOutcome(outcome: PurchaseOutcome, offer: Offer): void {
  switch (outcome) {
    case 'purchased':
      showBelowPlan(
        'success',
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
      showBelowPlan('success', 'Purchases restored');
      break;
    case 'empty':
      showBelowPlan(
        'info',
        'No purchases to restore',
        'This store account has no active Evenline plan.',
      );
      break;
    case 'cancelled':
      showBelowPlan('info', 'Restore cancelled', "Your plan hasn't changed.");
      break;
    case 'unavailable':
      showBelowPlan('danger', BILLING_UNAVAILABLE_TEXT.title, BILLING_UNAVAILABLE_TEXT.description);
      break;
    case 'busy':
      break;
  }
}
