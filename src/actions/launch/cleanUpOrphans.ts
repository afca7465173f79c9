import type { Entry } from '@/domain/journal/entry';
import { LOST_ROWS_MARKER_PATH } from '@/domain/journal/repairPaths';
import {
  listImagePaths,
  PHOTO_DIRECTORY,
  TEMPORARY_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';
import { listUnsavedPaths } from '../photo/unsavedPhotos';
import { checkJournal } from './openJournal';
import { movePhotosToRecovery } from './recoveryDirectory';

/** Returns the `paths` that neither one of `entries` nor an unsaved photo refers to. */
function findOrphans(context: AppContext, paths: string[], entries: Entry[]): string[] {
  const referencedPaths = new Set([
    ...entries.flatMap(listImagePaths),
    ...listUnsavedPaths(context),
  ]);
  return paths.filter((path) => !referencedPaths.has(path));
}

async function listImageFiles({ services: { files } }: AppContext): Promise<string[]> {
  const directories = [PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY, TEMPORARY_DIRECTORY];
  return (await Promise.all(directories.map((directory) => files.listFiles(directory)))).flat();
}

function isPhotoPath(path: string): boolean {
  return path.startsWith(`${PHOTO_DIRECTORY}/`);
}

async function removeOrphans(context: AppContext, hasLostRows: boolean): Promise<void> {
  const { repository, services, stores } = context;
  const paths = await listImageFiles(context);
  if (findOrphans(context, paths, stores.entries.getState().entries).length === 0) return;

  // Both reject if the database has been damaged since launch. The next launch then rebuilds it.
  await checkJournal(context);
  // The store lacks the rows that an action of a destroyed activity inserted since launch.
  const entries = await repository.listEntries();

  const orphanPaths = findOrphans(context, paths, entries);
  const existingPaths = new Set(paths);
  // An orphan may be the missing photo under a damaged name.
  const isPhotoMissing = entries.some(({ photoPath }) => !existingPaths.has(photoPath));
  if (hasLostRows || isPhotoMissing) {
    await movePhotosToRecovery(context, orphanPaths.filter(isPhotoPath));
  }
  // Deleting a path whose photo has moved does nothing.
  for (const path of orphanPaths) await services.files.deleteFile(path);
}

/**
 * Deletes the files that no entry or unsaved photo refers to. Unless every photo and row is
 * accounted for, a photo moves to the recovery directory instead. Call it after `restoreDraft`.
 */
export function cleanUpOrphans(context: AppContext): Promise<void> {
  const { files } = context.services;
  return runJournalWrite(context, async () => {
    const hasLostRows = await files.hasFile(LOST_ROWS_MARKER_PATH);
    await removeOrphans(context, hasLostRows);
    if (hasLostRows) await files.deleteFile(LOST_ROWS_MARKER_PATH);
  });
}
