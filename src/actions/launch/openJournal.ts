import type { Entry } from '@/domain/journal/entry';
import { PENDING_DATABASE_PATH } from '@/domain/journal/repairPaths';
import { DamagedDatabaseError, NewerDatabaseError } from '@/services/repository/errors';
import type { LaunchFailure, LaunchStatus } from '@/stores/launch.store';

import type { AppContext } from '../context';
import { logError, logRejection } from '../errorLog';
import { isStorageFull } from '../journalWrite';
import { rebuildDatabase } from './rebuildDatabase';
import { loadRecoveredPhotoCount, markRowsLost } from './recoveryDirectory';
import { loadRepairState } from './repairReport';
import { readDatabaseFile } from './salvageEntries';

/** Checks the whole database and resolves with its version. An unfinished rebuild counts as damage. */
export async function checkJournal({ repository, services }: AppContext): Promise<number> {
  if (await services.files.hasFile(PENDING_DATABASE_PATH)) {
    throw new DamagedDatabaseError(`${PENDING_DATABASE_PATH} is left from an interrupted rebuild`);
  }
  return repository.checkDatabase();
}

/** Migrates or rebuilds the database as needed, and returns its entries. Hold `journalMutex`. */
export async function loadEntries(context: AppContext): Promise<Entry[]> {
  try {
    // Photos beside an empty database have lost their rows.
    if ((await checkJournal(context)) === 0) await markRowsLost(context);
    await context.repository.applyMigrations();
    return await context.repository.listEntries();
  } catch (error) {
    if (!(error instanceof DamagedDatabaseError)) throw error;
    logError(context, 'loadEntries', error);
    return rebuildDatabase(context, await readDatabaseFile(context));
  }
}

/** Loads what Home says about lost and repaired entries. Never rejects. */
export async function loadNotices(context: AppContext): Promise<void> {
  await logRejection(context, 'loadRepairState', loadRepairState(context));
  await logRejection(context, 'loadRecoveredPhotoCount', loadRecoveredPhotoCount(context));
}

export async function getLaunchFailure(
  context: AppContext,
  error: unknown,
): Promise<LaunchFailure> {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  return (await isStorageFull(context, error)) ? 'storageFull' : 'unreadable';
}

/** Loads the entries into their store. A database from a newer version is not written to. */
export async function openJournal(context: AppContext): Promise<LaunchStatus> {
  try {
    context.stores.entries.getState().setEntries(await loadEntries(context));
  } catch (error) {
    logError(context, 'openJournal', error);
    return getLaunchFailure(context, error);
  }
  await loadNotices(context);
  return 'ready';
}
