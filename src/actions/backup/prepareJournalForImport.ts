import type { Entry } from '@/domain/journal/entry';
import { PENDING_DATABASE_PATH } from '@/domain/journal/repairPaths';

import type { AppContext } from '../context';
import { logError } from '../errorLog';
import { isJournalOpen, readDatabaseFileOrEmpty } from '../launch/checkedEntries';
import { getLaunchFailure, loadEntries, loadNotices } from '../launch/openJournal';
import { rebuildDatabase } from '../launch/rebuildDatabase';

async function loadOrReplaceEntries(context: AppContext): Promise<Entry[]> {
  try {
    return await loadEntries(context);
  } catch (error) {
    const failure = await getLaunchFailure(context, error);
    if (isJournalOpen(context)) {
      // The next launch discards a half-built database, so nothing may be saved to it.
      const isHalfBuilt = await context.services.files.hasFile(PENDING_DATABASE_PATH);
      if (isHalfBuilt) context.stores.launch.getState().setStatus(failure);
      throw error;
    }
    if (failure === 'storageFull') throw error;
    logError(context, 'prepareJournalForImport', error);
    return rebuildDatabase(context, await readDatabaseFileOrEmpty(context));
  }
}

/**
 * Leaves an intact database, and its entries in their store. On the launch error screen, this also
 * rebuilds a database that is unreadable or too new. Call it in `runJournalWrite`.
 */
export async function prepareJournalForImport(context: AppContext): Promise<void> {
  context.stores.entries.getState().setEntries(await loadOrReplaceEntries(context));
  await loadNotices(context);
}
