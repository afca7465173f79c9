import type { Entry } from '@/domain/journal/entry';
import { SHARED_IMAGE_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from './context';
import { logRejection } from './errorLog';
import { runJournalWrite } from './journalWrite';
import { deleteStaleMontages } from './montage/montageCache';
import { deleteImageFiles } from './photo/photoFiles';

/** Deletes the row first, so that an interruption leaves orphan files and never a broken entry. */
export function deleteEntry(context: AppContext, entry: Entry): Promise<void> {
  const { cache } = context.services;
  return runJournalWrite(context, async () => {
    await context.repository.deleteEntry(entry.id);
    context.stores.entries.getState().removeEntry(entry.id);
    await Promise.all([
      deleteImageFiles(context, entry),
      logRejection(context, 'deleteSharedImages', cache.deleteDirectory(SHARED_IMAGE_DIRECTORY)),
      logRejection(context, 'deleteStaleMontages', deleteStaleMontages(context)),
    ]);
  });
}
