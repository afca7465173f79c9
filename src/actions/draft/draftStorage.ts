import { type Draft, draftSchema } from '@/domain/journal/draft';

import type { AppContext } from '../context';
import { readStoredValue, writeStoredValue } from '../storedValues';

const DRAFT_STORAGE_KEY = 'draft';

export function readPersistedDraft(context: AppContext): Promise<Draft | null> {
  return readStoredValue(context, DRAFT_STORAGE_KEY, draftSchema);
}

/**
 * Resolves with whether the current draft was written. Until it has been, a relaunch restores an
 * earlier draft, so the files of that draft must stay. Never rejects.
 */
export function persistDraft(context: AppContext): Promise<boolean> {
  return writeStoredValue(context, DRAFT_STORAGE_KEY, context.stores.draft.getState().draft);
}
