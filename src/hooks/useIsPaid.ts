import { useStore } from 'zustand';

import { selectIsPaid } from '@/stores/entitlement.store';

import { useAppContext } from './useAppContext';

export function useIsPaid(): boolean {
  return useStore(useAppContext().stores.entitlement, selectIsPaid);
}
