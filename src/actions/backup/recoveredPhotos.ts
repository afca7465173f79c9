import { getFileName, RECOVERY_DIRECTORY } from '@/domain/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';
import { exportArchive } from './exportArchive';
import type { TransferOptions } from './transfer';

/** Resolves with the zip's file name, or null if the user cancels. The photos stay in the app. */
export async function exportRecoveredPhotos(
  context: AppContext,
  options: TransferOptions,
): Promise<string | null> {
  const { files } = context.services;
  return exportArchive(
    context,
    {
      fileNamePrefix: 'Evenline-photos',
      sources: await files.listFiles(RECOVERY_DIRECTORY),
      sourceDirectory: RECOVERY_DIRECTORY,
      async addSource(zip, path) {
        await zip.addStoredItem(getFileName(path), await files.readBytes(path));
      },
    },
    options,
  );
}

export function deleteRecoveredPhotos(context: AppContext): Promise<void> {
  return runJournalWrite(context, async () => {
    await context.services.files.deleteDirectory(RECOVERY_DIRECTORY);
    context.stores.launch.getState().setRecoveredPhotoCount(0);
  });
}
