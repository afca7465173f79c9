import { type Draft, draftSchema } from '@/domain/draft';
import { getToday } from '@/domain/entryDate';
import { getDraftPaths, getEntryPaths } from '@/domain/storagePaths';
import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from '../context';
import { moveImageFiles } from '../photoFiles';
import { readStoredValue, writeStoredValue } from '../storedValues';
import { analyzePhoto } from './analyzePhoto';
import { importPhoto } from './pickPhoto';

const DRAFT_STORAGE_KEY = 'draft';

/** Persists every change of the draft, until the returned function is called. */
export function startDraftPersistence(context: AppContext): () => void {
  return context.stores.draft.subscribe(
    ({ draft }) => void writeStoredValue(context, DRAFT_STORAGE_KEY, draft),
  );
}

async function readUnsavedDraft(context: AppContext): Promise<Draft | null> {
  const draft = await readStoredValue(context, DRAFT_STORAGE_KEY, draftSchema);
  if (!draft?.photo) return draft;

  const { id } = draft.photo;
  // A save that was interrupted after its insert is complete. One interrupted earlier is undone.
  if (selectEntry(context.stores.entries.getState(), id)) return null;
  await Promise.allSettled([moveImageFiles(context, getEntryPaths(id), getDraftPaths(id))]);
  return draft;
}

/** Reopens the draft, or the pick, that the previous run left unfinished. Never rejects. */
export async function restoreDraft(context: AppContext): Promise<void> {
  const { picker } = context.services;
  const { setDraft } = context.stores.draft.getState();
  const draft = await readUnsavedDraft(context);
  const unstoredPhoto = draft?.photo?.storedSize === null ? draft.photo : null;

  // The cache is cleared first, because `getPendingPhoto` copies its result there.
  if (!unstoredPhoto) await Promise.allSettled([picker.clearCache()]);
  const pendingPhoto = await picker.getPendingPhoto().catch(() => null);

  if (pendingPhoto) {
    setDraft(draft ?? { entryDate: getToday(), note: '', photo: null });
    void importPhoto(context, pendingPhoto);
  } else {
    setDraft(draft?.photo ? draft : null);
    if (unstoredPhoto) void analyzePhoto(context, unstoredPhoto);
  }
  const hasRestoredDraft = context.stores.draft.getState().draft !== null;
  context.stores.launch.getState().setHasRestoredDraft(hasRestoredDraft);
}
