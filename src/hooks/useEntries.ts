import { useStore } from 'zustand';

import type { Entry } from '@/domain/journal/entry';

import { useAppContext } from './useAppContext';

/** Returns every entry in wall order. */
export function useEntries(): Entry[] {
  return useStore(useAppContext().stores.entries, (state) => state.entries);
}
