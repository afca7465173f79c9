import { REPAIR_DIRECTORY } from '@/domain/journal/repairPaths';
import {
  EXPORT_DIRECTORY,
  PHOTO_DIRECTORY,
  RECOVERY_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '@/domain/journal/storagePaths';
import { MONTAGE_CACHE_DIRECTORY } from '@/domain/montage/montageCachePath';

import type { AppContext } from './context';
import { logRejection } from './errorLog';
import { runJournalWrite } from './journalWrite';
import { discardAllNoteEdits } from './noteEdits';
import { listUnsavedPaths } from './photo/unsavedPhotos';

/** Deletes what no later launch would: damaged databases, recovered photos, montages and the log. */
async function deleteRecoveryAndCacheFiles({ services, stores }: AppContext): Promise<void> {
  const { setHasDamagedDatabase, setRecoveredPhotoCount, setRepairReport } =
    stores.launch.getState();
  await services.files.deleteDirectory(REPAIR_DIRECTORY);
  setHasDamagedDatabase(false);
  setRepairReport(null);
  await services.files.deleteDirectory(RECOVERY_DIRECTORY);
  setRecoveredPhotoCount(0);
  await services.cache.deleteDirectory(MONTAGE_CACHE_DIRECTORY);
  await services.logger.clearLog();
}

/** Spares the files of unsaved photos, which share `directory` with the entries. */
async function deleteEntryImages(context: AppContext, directory: string): Promise<void> {
  const { files } = context.services;
  const unsavedPaths = listUnsavedPaths(context);
  // One native call in place of thousands.
  if (unsavedPaths.length === 0) return files.deleteDirectory(directory);
  for (const path of await files.listFiles(directory)) {
    if (!unsavedPaths.includes(path)) await files.deleteFile(path);
  }
}

export function deleteAllEntries(context: AppContext): Promise<void> {
  const { archive, cache } = context.services;
  return runJournalWrite(context, async () => {
    // First, so that after an interruption the entries still show, and the user deletes again.
    await deleteRecoveryAndCacheFiles(context);
    await context.repository.deleteAllEntries();
    context.stores.entries.getState().setEntries([]);
    discardAllNoteEdits(context);
    // With the rows gone, the next launch deletes any of these files that remain.
    await Promise.all([
      logRejection(context, 'deletePhotos', deleteEntryImages(context, PHOTO_DIRECTORY)),
      logRejection(context, 'deleteThumbnails', deleteEntryImages(context, THUMBNAIL_DIRECTORY)),
      logRejection(context, 'deleteExports', cache.deleteDirectory(EXPORT_DIRECTORY)),
      logRejection(context, 'clearPickerCopies', archive.clearPickerCopies()),
    ]);
  });
}
