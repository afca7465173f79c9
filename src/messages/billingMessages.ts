import type { PurchaseOutcome, RestoreOutcome } from '@/actions/billing/purchases';
import type { Offer } from '@/domain/billing/offer';

import type { AppMessage } from './flashMessages';

export const BILLING_UNAVAILABLE_TEXT = {
  title: 'Store unavailable, try again',
  description: 'Check your connection. Your journal works without one.',
};

/** What a screen reader says for the lock icon of a control. */
export const LOCKED_HINT = 'Needs the paid plan';

const UNCHANGED_PLAN_TEXT = "Your plan hasn't changed.";

export function getPurchaseMessage(outcome: PurchaseOutcome, offer: Offer): AppMessage | null {
  switch (outcome) {
    case 'purchased':
      return {
        type: 'success',
        message: 'Everything is unlocked',
        description: offer.requiresCancellation
          ? 'Cancel your old plan under Manage subscription.'
          : 'Thank you for supporting Evenline.',
      };
    case 'cancelled':
      return { type: 'info', message: 'Purchase cancelled', description: UNCHANGED_PLAN_TEXT };
    case 'failed':
      return {
        type: 'danger',
        message: 'Purchase failed',
        description: 'Check your connection and payment method, then try again.',
      };
    // The Paywall shows these two states for as long as they last.
    case 'pending':
    case 'busy':
      return null;
  }
}

export function getRestoreMessage(outcome: RestoreOutcome): AppMessage | null {
  switch (outcome) {
    case 'restored':
      return { type: 'success', message: 'Purchases restored' };
    case 'empty':
      return {
        type: 'info',
        message: 'No purchases to restore',
        description: 'This store account has no active Evenline plan.',
      };
    case 'cancelled':
      return { type: 'info', message: 'Restore cancelled', description: UNCHANGED_PLAN_TEXT };
    case 'unavailable':
      return {
        type: 'danger',
        message: BILLING_UNAVAILABLE_TEXT.title,
        description: BILLING_UNAVAILABLE_TEXT.description,
      };
    case 'busy':
      return null;
  }
}
