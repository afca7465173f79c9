import {
  DRAFT_DIRECTORY,
  getDraftPaths,
  getEntryPaths,
  listImagePaths,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '@/domain/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';

function getReferencedPaths({ stores }: AppContext): Set<string> {
  const draftId = stores.draft.getState().draft?.photo?.id;
  // A failed save can leave the draft's files at either location.
  const draftImages = draftId ? [getDraftPaths(draftId), getEntryPaths(draftId)] : [];
  return new Set([...stores.entries.getState().entries, ...draftImages].flatMap(listImagePaths));
}

/** Deletes the files that no entry or draft refers to, unless the database is damaged. */
export function deleteOrphans(context: AppContext): Promise<void> {
  const { files } = context.services;
  return runJournalWrite(context, async () => {
    const directories = [PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY, DRAFT_DIRECTORY];
    const listings = await Promise.all(directories.map((directory) => files.listFiles(directory)));
    const referencedPaths = getReferencedPaths(context);
    const orphanPaths = listings.flat().filter((path) => !referencedPaths.has(path));

    // A damaged database can omit rows without an error, which makes their photos look orphaned.
    if (orphanPaths.length === 0 || !(await context.repository.checkIntegrity())) return;
    for (const path of orphanPaths) await files.deleteFile(path);
  });
}
