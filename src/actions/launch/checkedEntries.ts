import { listDraftPhotos } from '@/domain/journal/draft';
import type { Entry } from '@/domain/journal/entry';
import { getEntryPaths, PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';
import { DamagedDatabaseError } from '@/services/repository/errors';

import type { AppContext } from '../context';
import { readPersistedDraft } from '../draft/writeDraft';
import { logError, logRejection } from '../errorLog';
import { readPersistedBatch } from '../pastDays/writeBatch';
import { checkJournal } from './openJournal';
import { readDatabaseFile, salvageEntries } from './salvageEntries';

export interface CheckedEntries {
  /** In wall order. */
  entries: Entry[];
  /** The photos whose rows could not be read. 0 for an intact database. */
  unreadableCount: number;
}

export function isJournalOpen({ stores }: AppContext): boolean {
  return stores.launch.getState().status === 'ready';
}

/** A file that cannot be read must not block the export of photos or the import of a backup. */
export async function readDatabaseFileOrEmpty(context: AppContext): Promise<Uint8Array> {
  const fileBytes = await logRejection(context, 'readDatabaseFile', readDatabaseFile(context));
  return fileBytes ?? new Uint8Array();
}

/** From AsyncStorage, because a launch that failed has not restored them to their stores. */
async function readUnsavedPhotoIds(context: AppContext): Promise<string[]> {
  const draftPhotos = listDraftPhotos(await readPersistedDraft(context));
  const batchRows = (await readPersistedBatch(context))?.rows ?? [];
  return [...draftPhotos, ...batchRows.map(({ photo }) => photo)].map(({ id }) => id);
}

async function readSalvagedEntries(context: AppContext): Promise<CheckedEntries> {
  const { entries } = await salvageEntries(context, await readDatabaseFileOrEmpty(context));
  const photoPaths = await context.services.files.listFiles(PHOTO_DIRECTORY);
  const ownerIds = [...entries.map(({ id }) => id), ...(await readUnsavedPhotoIds(context))];
  const ownedPaths = new Set(ownerIds.map((id) => getEntryPaths(id).photoPath));
  return { entries, unreadableCount: photoPaths.filter((path) => !ownedPaths.has(path)).length };
}

/**
 * Returns the entries of a database that passes every check, or else those that can be salvaged.
 * Works at any launch status, and writes nothing. Takes `journalMutex`.
 */
export function readCheckedEntries(context: AppContext): Promise<CheckedEntries> {
  return context.journalMutex.runExclusive(async () => {
    try {
      await checkJournal(context);
      return { entries: await context.repository.listEntries(), unreadableCount: 0 };
    } catch (error) {
      if (isJournalOpen(context) && !(error instanceof DamagedDatabaseError)) throw error;
      logError(context, 'readCheckedEntries', error);
      return readSalvagedEntries(context);
    }
  });
}
