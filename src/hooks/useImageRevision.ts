import { useStore } from 'zustand';

import { selectImageRevision } from '@/stores/entries.store';

import { useAppContext } from './useAppContext';

/** Changes when the photo or thumbnail of the entry with `entryId` is written again at its path. */
export function useImageRevision(entryId: string): number {
  return useStore(useAppContext().stores.entries, (state) => selectImageRevision(state, entryId));
}
