import { LOST_ROWS_MARKER_PATH } from '@/domain/journal/repairPaths';
import { EXPORT_DIRECTORY } from '@/domain/journal/storagePaths';
import type { LaunchStatus } from '@/stores/launch.store';

import { loadEntitlement } from '../billing/persistEntitlement';
import type { AppContext } from '../context';
import { restoreDraft } from '../draft/restoreDraft';
import { logRejection } from '../errorLog';
import { runJournalWrite } from '../journalWrite';
import { deleteStaleMontages } from '../montage/montageCache';
import { restoreNoteEdits } from '../noteEdits';
import { restoreBatch } from '../pastDays/startBatch';
import { rebuildMissingThumbnails } from '../photo/rebuildThumbnails';
import { clearPickerCache } from '../photo/unsavedPhotos';
import { loadSettings } from '../settings';
import { cleanUpOrphans } from './cleanUpOrphans';
import { openJournal } from './openJournal';
import { rebuildDatabase } from './rebuildDatabase';
import { readDatabaseFile } from './salvageEntries';

async function loadJournalAndDraft(context: AppContext): Promise<LaunchStatus> {
  const status = await openJournal(context);
  // Before the restores, which can start an encode.
  await logRejection(context, 'clearEncoderCache', context.services.images.clearEncoderCache());
  if (status === 'ready') {
    await restoreBatch(context);
    await restoreDraft(context);
  } else {
    // The picker's copies hold EXIF data. `restoreDraft` clears them otherwise.
    await clearPickerCache(context);
  }
  return status;
}

/** After a loss of rows, cleanup does not wait for maintenance, so that Home's notice is complete. */
async function recoverLostPhotos(context: AppContext): Promise<void> {
  if (await context.services.files.hasFile(LOST_ROWS_MARKER_PATH)) await cleanUpOrphans(context);
}

/** Loads what the first screen needs and sets the launch status. Never rejects. */
export async function launchApp(context: AppContext): Promise<void> {
  const [status] = await Promise.all([
    context.journalMutex.runExclusive(() => loadJournalAndDraft(context)),
    loadEntitlement(context),
    loadSettings(context),
  ]);
  if (status === 'ready') {
    await restoreNoteEdits(context);
    await logRejection(context, 'recoverLostPhotos', recoverLostPhotos(context));
  }
  context.stores.launch.getState().setStatus(status);
}

/** Rebuilds a database that fails to open for a reason other than known damage, and launches. */
export async function repairAndLaunch(context: AppContext): Promise<void> {
  await runJournalWrite(context, async () =>
    rebuildDatabase(context, await readDatabaseFile(context)),
  );
  await launchApp(context);
}

/** Runs once the journal is ready. Never rejects: the next launch repeats a step that failed. */
export async function runMaintenance(context: AppContext): Promise<void> {
  const { archive, cache, images } = context.services;
  await Promise.all([
    logRejection(context, 'deleteExports', cache.deleteDirectory(EXPORT_DIRECTORY)),
    logRejection(context, 'clearPickerCopies', archive.clearPickerCopies()),
    logRejection(context, 'clearDecoderCache', images.clearDecoderCache()),
    logRejection(context, 'cleanUpOrphans', cleanUpOrphans(context)),
    logRejection(
      context,
      'deleteStaleMontages',
      runJournalWrite(context, () => deleteStaleMontages(context)),
    ),
    logRejection(context, 'rebuildMissingThumbnails', rebuildMissingThumbnails(context)),
  ]);
}
