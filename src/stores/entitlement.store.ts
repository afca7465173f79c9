import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/billing/entitlement';

export type BillingOperation = 'purchase' | 'restore';

export interface EntitlementState {
  entitlement: Entitlement;
  /** The user-initiated store request in progress. The stores accept one at a time. */
  activeOperation: BillingOperation | null;
  setEntitlement: (entitlement: Entitlement) => void;
  setActiveOperation: (activeOperation: BillingOperation | null) => void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(): EntitlementStore {
  return createStore<EntitlementState>()((set) => ({
    entitlement: FREE_ENTITLEMENT,
    activeOperation: null,
    setEntitlement: (entitlement) => set({ entitlement }),
    setActiveOperation: (activeOperation) => set({ activeOperation }),
  }));
}

export function selectIsPaid(state: EntitlementState): boolean {
  return state.entitlement.active;
}
