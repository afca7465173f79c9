import { useNavigation } from 'expo-router';
import { useStore } from 'zustand';

import { purchaseProduct, restorePurchases } from '@/actions/billing/purchases';
import type { Offer } from '@/domain/billing/offer';
import { getPurchaseMessage, getRestoreMessage } from '@/messages/billingMessages';
import { type AppMessage, showAndAnnounce } from '@/messages/flashMessages';
import type { BillingOperation } from '@/stores/entitlement.store';

import { useAppContext } from './useAppContext';

interface Purchases {
  activeOperation: BillingOperation | null;
  startPurchase: (offer: Offer) => void;
  startRestore: () => void;
}

/** Starts billing operations and shows the outcome of each as a message. */
export function usePurchases(): Purchases {
  const context = useAppContext();
  const navigation = useNavigation();

  /**
   * At the top of Settings, a message would cover the plan that it is about. At the bottom of any
   * other screen, it would cover the primary button.
   */
  function showOutcome(message: AppMessage | null): void {
    if (!message) return;
    // Read now, because the user can leave the screen while billing answers.
    const routes = navigation.getState()?.routes ?? [];
    // A success closes the Paywall, so its message appears on the screen beneath.
    const visibleRoute =
      message.type === 'success'
        ? routes.findLast(({ name }) => name !== 'paywall')
        : routes.at(-1);
    showAndAnnounce({ ...message, position: visibleRoute?.name === 'settings' ? 'bottom' : 'top' });
  }

  return {
    activeOperation: useStore(context.stores.entitlement, (state) => state.activeOperation),
    startPurchase(offer) {
      void purchaseProduct(context, offer.productId).then((outcome) =>
        showOutcome(getPurchaseMessage(outcome, offer)),
      );
    },
    startRestore() {
      void restorePurchases(context).then((outcome) => showOutcome(getRestoreMessage(outcome)));
    },
  };
}
