import type { Entry } from '@/domain/journal/entry';
import { SHARED_IMAGE_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from './context';
import { runJournalWrite } from './journalWrite';
import { deleteImageFiles } from './photoFiles';

/** Deletes the row first, so that an interruption leaves orphan files and never a broken entry. */
export function deleteEntry(context: AppContext, entry: Entry): Promise<void> {
  return runJournalWrite(context, async () => {
    await context.repository.deleteEntry(entry.id);
    context.stores.entries.getState().removeEntry(entry.id);
    await Promise.allSettled([
      deleteImageFiles(context, entry),
      context.services.cache.deleteDirectory(SHARED_IMAGE_DIRECTORY),
    ]);
  });
}
