import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Analysis, Draft, DraftPhoto } from '@/domain/journal/draft';
import type { Size } from '@/domain/photo/photoSize';

export interface DraftState {
  draft: Draft | null;
  setDraft(draft: Draft | null): void;
  setEntryDate(entryDate: string): void;
  setNote(note: string): void;
  setPhoto(photo: DraftPhoto): void;
  setAnalysis(photoId: string, analysis: Analysis): void;
  setStoredSize(photoId: string, storedSize: Size): void;
}

export function createDraftStore(): StoreApi<DraftState> {
  return createStore<DraftState>()((set, get) => {
    function updateDraft(changes: Partial<Draft>): void {
      const { draft } = get();
      if (draft) set({ draft: { ...draft, ...changes } });
    }

    /** Ignores a late result for a photo that has been replaced or discarded. */
    function updatePhoto(photoId: string, changes: Partial<DraftPhoto>): void {
      const photo = get().draft?.photo;
      if (photo?.id === photoId) updateDraft({ photo: { ...photo, ...changes } });
    }

    return {
      draft: null,
      setDraft: (draft) => set({ draft }),
      setEntryDate: (entryDate) => updateDraft({ entryDate }),
      setNote: (note) => updateDraft({ note }),
      setPhoto: (photo) => updateDraft({ photo }),
      setAnalysis: (photoId, analysis) => updatePhoto(photoId, { analysis }),
      setStoredSize: (photoId, storedSize) => updatePhoto(photoId, { storedSize }),
    };
  });
}
