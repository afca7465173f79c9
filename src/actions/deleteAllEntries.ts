import { EXPORT_DIRECTORY, PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/storagePaths';

import type { AppContext } from './context';
import { runJournalWrite } from './journalWrite';

export function deleteAllEntries(context: AppContext): Promise<void> {
  const { files, cache } = context.services;
  return runJournalWrite(context, async () => {
    await context.repository.deleteAllEntries();
    context.stores.entries.getState().setEntries([]);
    // With the rows gone, launch cleanup deletes any file that remains.
    await Promise.allSettled([
      files.deleteDirectory(PHOTO_DIRECTORY),
      files.deleteDirectory(THUMBNAIL_DIRECTORY),
      cache.deleteDirectory(EXPORT_DIRECTORY),
    ]);
  });
}
