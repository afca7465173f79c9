import { useState } from 'react';
import { useStore } from 'zustand';

import { purchaseProduct, restorePurchases } from '@/actions/purchases';
import type { Offer } from '@/domain/billing/offer';
import { showPurchaseOutcome, showRestoreOutcome } from '@/messages/billingMessages';
import type { BillingOperation } from '@/stores/entitlement.store';

import { useAppContext } from './useAppContext';

interface Purchases {
  activeOperation: BillingOperation | null;
  /** True if the last purchase started through this hook awaits approval or payment. */
  isPurchasePending: boolean;
  startPurchase: (offer: Offer) => void;
  startRestore: () => void;
}

/** Starts store operations and shows the outcome of each as a message. */
export function usePurchases(): Purchases {
  const context = useAppContext();
  const [isPurchasePending, setIsPurchasePending] = useState(false);

  return {
    activeOperation: useStore(context.stores.entitlement, (state) => state.activeOperation),
    isPurchasePending,
    startPurchase(offer) {
      void purchaseProduct(context, offer.productId).then((outcome) => {
        setIsPurchasePending(outcome === 'pending');
        showPurchaseOutcome(outcome, offer);
      });
    },
    startRestore() {
      void restorePurchases(context).then(showRestoreOutcome);
    },
  };
}
