import type { Entry } from '@/domain/journal/entry';
import {
  DRAFT_DIRECTORY,
  getDraftPaths,
  getEntryPaths,
  listImagePaths,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';

function findOrphans({ stores }: AppContext, paths: string[], entries: Entry[]): string[] {
  const draftId = stores.draft.getState().draft?.photo?.id;
  // A failed save can leave the draft's files at either location.
  const draftImages = draftId ? [getDraftPaths(draftId), getEntryPaths(draftId)] : [];
  const referencedPaths = new Set([...entries, ...draftImages].flatMap(listImagePaths));
  return paths.filter((path) => !referencedPaths.has(path));
}

/** Deletes the files that no entry or draft refers to, unless the database is damaged. */
export function deleteOrphans(context: AppContext): Promise<void> {
  const { repository, stores } = context;
  const { files } = context.services;
  return runJournalWrite(context, async () => {
    const directories = [PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY, DRAFT_DIRECTORY];
    const listings = await Promise.all(directories.map((directory) => files.listFiles(directory)));
    const candidatePaths = findOrphans(context, listings.flat(), stores.entries.getState().entries);

    // A damaged database can omit rows without an error, which makes their photos look orphaned.
    if (candidatePaths.length === 0 || !(await repository.checkIntegrity())) return;
    // The store lacks the rows that an action of a destroyed activity inserted since launch.
    const orphanPaths = findOrphans(context, candidatePaths, await repository.listEntries());
    for (const path of orphanPaths) await files.deleteFile(path);
  });
}
