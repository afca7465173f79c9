import { useStore } from 'zustand';

import { purchaseProduct, restorePurchases } from '@/actions/billing/purchases';
import type { Offer } from '@/domain/billing/offer';
import { showPurchaseOutcome, showRestoreOutcome } from '@/messages/billingMessages';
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

  return {
    activeOperation: useStore(context.stores.entitlement, (state) => state.activeOperation),
    startPurchase(offer) {
      void purchaseProduct(context, offer.productId).then((outcome) =>
        showPurchaseOutcome(outcome, offer),
      );
    },
    startRestore() {
      void restorePurchases(context).then(showRestoreOutcome);
    },
  };
}
