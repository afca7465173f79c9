import { type Draft, draftSchema, listDraftPhotos } from '@/domain/journal/draft';

import type { AppContext } from '../context';
import { readPersistedValue, writePersistedValue } from '../persistedValues';
import { deleteUnneededFiles } from '../photo/unsavedPhotos';

const DRAFT_STORAGE_KEY = 'draft';

export function readPersistedDraft(context: AppContext): Promise<Draft | null> {
  return readPersistedValue(context, DRAFT_STORAGE_KEY, draftSchema);
}

/**
 * The only way to change the draft. Sets it at once, persists it, and then deletes the files that
 * it no longer needs. That waits for `journalMutex`, so do not await it in `runJournalWrite`. Never
 * rejects.
 */
export async function writeDraft(context: AppContext, newDraft: Draft | null): Promise<void> {
  const { draft: oldDraft, analysisController, setDraft } = context.stores.draft.getState();
  if (newDraft?.photo?.id !== oldDraft?.photo?.id) analysisController?.abort();
  setDraft(newDraft);

  const isPersisted = await writePersistedValue(context, DRAFT_STORAGE_KEY, newDraft);
  // Without the write, a relaunch restores `oldDraft`, which needs its files. A discarded draft
  // loses them in any case, which is how a relaunch then knows that it was discarded.
  if (isPersisted || newDraft === null) {
    await deleteUnneededFiles(context, listDraftPhotos(oldDraft), listDraftPhotos(newDraft));
  }
}

/** Does nothing without a draft. */
export async function updateDraft(
  context: AppContext,
  update: (draft: Draft) => Draft,
): Promise<void> {
  const { draft } = context.stores.draft.getState();
  if (draft) await writeDraft(context, update(draft));
}
