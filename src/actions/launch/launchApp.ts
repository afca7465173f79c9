import { EXPORT_DIRECTORY } from '@/domain/journal/storagePaths';
import type { LaunchStatus } from '@/stores/launch.store';

import type { AppContext } from '../context';
import { restoreDraft } from '../draft/restoreDraft';
import { loadEntitlement } from '../entitlement';
import { logRejection } from '../errorLog';
import { rebuildMissingThumbnails } from '../rebuildThumbnails';
import { loadSettings } from '../settings';
import { deleteOrphans } from './deleteOrphans';
import { openJournal } from './openJournal';

async function loadJournalAndDraft(context: AppContext): Promise<LaunchStatus> {
  const status = await openJournal(context);
  // Before `restoreDraft`, which can start an encode.
  await logRejection(context, 'clearEncoderCache', context.services.images.clearEncoderCache());
  if (status === 'ready') await restoreDraft(context);
  return status;
}

/** Loads what the first screen needs and sets the launch status. Never rejects. */
export async function launchApp(context: AppContext): Promise<void> {
  const [status] = await Promise.all([
    context.journalMutex.runExclusive(() => loadJournalAndDraft(context)),
    loadEntitlement(context),
    loadSettings(context),
  ]);
  context.stores.launch.getState().setStatus(status);
}

/** Runs once the journal is ready. Never rejects: the next launch repeats a step that failed. */
export async function runMaintenance(context: AppContext): Promise<void> {
  const { archive, cache, images } = context.services;
  await Promise.allSettled([
    cache.deleteDirectory(EXPORT_DIRECTORY),
    archive.clearPickerCopies(),
    images.clearDecoderCache(),
    deleteOrphans(context),
    rebuildMissingThumbnails(context),
  ]);
}
