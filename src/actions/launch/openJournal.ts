import { getFileName, PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { DATABASE_VERSION } from '@/services/repository/migrations';
import type { LaunchStatus } from '@/stores/launch.store';

import type { AppContext } from '../context';
import { isStorageFull } from '../journalWrite';

async function movePhotosToRecovery({ services: { files } }: AppContext): Promise<void> {
  for (const path of await files.listFiles(PHOTO_DIRECTORY)) {
    await files.moveFile(path, `${RECOVERY_DIRECTORY}/${getFileName(path)}`);
  }
}

/** Loads the entries. A database that is unreadable or too new is not written to. */
export async function openJournal(context: AppContext): Promise<LaunchStatus> {
  const { repository, services, stores } = context;
  try {
    const version = await repository.getVersion();
    if (version > DATABASE_VERSION) return 'newerVersion';
    // Photos beside an empty database have lost their rows, and cleanup would delete them. The
    // version stays 0 until all have moved, so an interrupted move resumes at the next launch.
    if (version === 0) await movePhotosToRecovery(context);
    await repository.applyMigrations();

    stores.entries.getState().setEntries(await repository.listEntries());
    const recoveredPaths = await services.files.listFiles(RECOVERY_DIRECTORY);
    stores.launch.getState().setRecoveredPhotoCount(recoveredPaths.length);
    return 'ready';
  } catch (error) {
    return isStorageFull(context, error) ? 'storageFull' : 'unreadable';
  }
}
