import { getToday } from '@/domain/calendar/entryDate';
import type { Draft, DraftPhoto } from '@/domain/journal/draft';
import { isAdjusted } from '@/domain/journal/entry';
import { getDraftPaths } from '@/domain/journal/storagePaths';
import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from '../context';
import { analyzePhoto } from './analyzePhoto';
import { clearPickerCache, returnFilesToDraft } from './draftFiles';
import { persistDraft, readPersistedDraft } from './draftStorage';
import { importPhoto } from './pickPhoto';

/** Persists every change of the draft, until the returned function is called. */
export function startDraftPersistence(context: AppContext): () => void {
  return context.stores.draft.subscribe(() => void persistDraft(context));
}

async function readUnsavedDraft(context: AppContext): Promise<Draft | null> {
  const draft = await readPersistedDraft(context);
  if (!draft?.photo) return draft;

  const { id, storedSize } = draft.photo;
  // A save that was interrupted after its insert is complete. One interrupted earlier is undone.
  if (selectEntry(context.stores.entries.getState(), id)) return null;
  try {
    await returnFilesToDraft(context, id);
    // A stored photo is gone only if the user discarded the draft or deleted its entry.
    const hasPhotoFile = await context.services.files.hasFile(getDraftPaths(id).photoPath);
    return storedSize && !hasPhotoFile ? null : draft;
  } catch {
    // Save finds the files at either location.
    return draft;
  }
}

/** The analysis also stores the photo, but would replace an angle that the user has corrected. */
function requiresAnalysis({ storedSize, analysis }: DraftPhoto): boolean {
  return storedSize === null && !(analysis.status === 'measured' && isAdjusted(analysis));
}

/** Reopens the draft, or the pick, that the previous run left unfinished. Never rejects. */
export async function restoreDraft(context: AppContext): Promise<void> {
  const { setDraft } = context.stores.draft.getState();
  const draft = await readUnsavedDraft(context);

  // The cache is cleared first, because `getPendingPhoto` copies its result there.
  await clearPickerCache(context, draft);
  const pendingPhoto = await context.services.picker.getPendingPhoto().catch(() => null);

  if (pendingPhoto) {
    setDraft(draft ?? { entryDate: getToday(), note: '', photo: null });
    void importPhoto(context, pendingPhoto);
  } else {
    setDraft(draft?.photo ? draft : null);
    if (draft?.photo && requiresAnalysis(draft.photo)) void analyzePhoto(context, draft.photo);
  }
  const hasRestoredDraft = context.stores.draft.getState().draft !== null;
  context.stores.launch.getState().setHasRestoredDraft(hasRestoredDraft);
}
