import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { findPlan, type PendingPurchase, type Plan } from '@/domain/billing/product';

export type BillingOperation = 'purchase' | 'restore';

export interface EntitlementState {
  entitlement: Entitlement;
  pendingPurchase: PendingPurchase | null;
  /** The user's request in progress. The App Store and Play accept one at a time. */
  activeOperation: BillingOperation | null;
  setEntitlement: (entitlement: Entitlement) => void;
  setPendingPurchase: (pendingPurchase: PendingPurchase | null) => void;
  setActiveOperation: (activeOperation: BillingOperation | null) => void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(): EntitlementStore {
  return createStore<EntitlementState>()((set) => ({
    entitlement: FREE_ENTITLEMENT,
    pendingPurchase: null,
    activeOperation: null,
    setEntitlement: (entitlement) => set({ entitlement }),
    setPendingPurchase: (pendingPurchase) => set({ pendingPurchase }),
    setActiveOperation: (activeOperation) => set({ activeOperation }),
  }));
}

export function selectPendingPlan({ pendingPurchase }: EntitlementState): Plan | null {
  return pendingPurchase && findPlan(pendingPurchase.productId);
}

export function selectIsPaid(state: EntitlementState): boolean {
  return state.entitlement.active;
}
