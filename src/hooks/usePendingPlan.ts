import { useStore } from 'zustand';

import type { Plan } from '@/domain/billing/product';
import { selectPendingPlan } from '@/stores/entitlement.store';

import { useAppContext } from './useAppContext';

export function usePendingPlan(): Plan | null {
  return useStore(useAppContext().stores.entitlement, selectPendingPlan);
}
