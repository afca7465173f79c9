import { type Draft, draftSchema } from '@/domain/draft';

import type { AppContext } from '../context';
import { readStoredValue } from '../storedValues';

const DRAFT_STORAGE_KEY = 'draft';

export function readPersistedDraft(context: AppContext): Promise<Draft | null> {
  return readStoredValue(context, DRAFT_STORAGE_KEY, draftSchema);
}

/**
 * Resolves with whether the current draft was written. Until it has been, a relaunch restores an
 * earlier draft, so the files of that draft must stay. Never rejects.
 */
export async function persistDraft({ services, stores }: AppContext): Promise<boolean> {
  const json = JSON.stringify(stores.draft.getState().draft);
  const [{ status }] = await Promise.allSettled([
    services.storage.setItem(DRAFT_STORAGE_KEY, json),
  ]);
  return status === 'fulfilled';
}
