import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Draft } from '@/domain/journal/draft';

export interface DraftState {
  draft: Draft | null;
  /** Aborts the analysis of the draft's photo. */
  analysisController: AbortController | null;
  /** Only `writeDraft` and `restoreDraft` call this, so that the persisted draft matches. */
  setDraft(draft: Draft | null): void;
  setAnalysisController(analysisController: AbortController): void;
}

export function createDraftStore(): StoreApi<DraftState> {
  return createStore<DraftState>()((set) => ({
    draft: null,
    analysisController: null,
    setDraft: (draft) => set({ draft }),
    setAnalysisController: (analysisController) => set({ analysisController }),
  }));
}
