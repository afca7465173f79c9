import type { Entry } from '@/domain/journal/entry';
import { getKeptDatabasePath, PENDING_DATABASE_PATH } from '@/domain/journal/repairPaths';

import type { AppContext } from '../context';
import { markRowsLost, returnRecoveredPhotos } from './recoveryDirectory';
import { writeRepairReport } from './repairReport';
import { salvageEntries } from './salvageEntries';

/**
 * Replaces the database with one that holds the entries in `fileBytes`, and keeps the old file.
 * That file is only ever renamed, and stays at `PENDING_DATABASE_PATH` until the last step. So
 * after a kill or a full disk, the next launch starts again from it. Hold `journalMutex`.
 */
export async function rebuildDatabase(
  context: AppContext,
  fileBytes: Uint8Array,
): Promise<Entry[]> {
  const { repository, services } = context;
  const { database, device, files } = services;
  const { entries, reviewIds } = await salvageEntries(context, fileBytes);

  await repository.runWithClosedFile(async () => {
    const isPartialCopy = await files.hasFile(PENDING_DATABASE_PATH);
    await (isPartialCopy ? database.deleteFile() : database.moveFile(PENDING_DATABASE_PATH));
  });
  await repository.applyMigrations();
  await repository.insertEntries(entries);

  await returnRecoveredPhotos(context, entries);
  await markRowsLost(context);
  await writeRepairReport(context, { entryCount: entries.length, reviewIds });
  await files.moveFile(PENDING_DATABASE_PATH, getKeptDatabasePath(device.createId()));
  return entries;
}
