import {
  EXPORT_DIRECTORY,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '@/domain/journal/storagePaths';

import type { AppContext } from './context';
import { returnFilesToDraft } from './draft/draftFiles';
import { runJournalWrite } from './journalWrite';

async function deleteImageDirectories(context: AppContext): Promise<void> {
  const draftPhoto = context.stores.draft.getState().draft?.photo;
  // A failed save can leave the draft's files in these directories.
  if (draftPhoto) await returnFilesToDraft(context, draftPhoto.id);
  await context.services.files.deleteDirectory(PHOTO_DIRECTORY);
  await context.services.files.deleteDirectory(THUMBNAIL_DIRECTORY);
}

export function deleteAllEntries(context: AppContext): Promise<void> {
  return runJournalWrite(context, async () => {
    await context.repository.deleteAllEntries();
    context.stores.entries.getState().setEntries([]);
    // With the rows gone, launch cleanup deletes any file that remains.
    await Promise.allSettled([
      deleteImageDirectories(context),
      context.services.cache.deleteDirectory(EXPORT_DIRECTORY),
      context.services.archive.clearPickerCopies(),
    ]);
  });
}
