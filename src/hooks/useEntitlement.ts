import { useStore } from 'zustand';

import type { Entitlement } from '@/domain/billing/entitlement';

import { useAppContext } from './useAppContext';

export function useEntitlement(): Entitlement {
  return useStore(useAppContext().stores.entitlement, (state) => state.entitlement);
}
