import { getFileName, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';
import { exportArchive } from './exportArchive';
import type { TransferOptions } from './transfer';

/** Zips the photos in `directory` without the database. Resolves with null if the user cancels. */
export async function exportPhotos(
  context: AppContext,
  directory: string,
  options: TransferOptions,
): Promise<{ fileName: string; photoCount: number } | null> {
  const { files } = context.services;
  const paths = await files.listFiles(directory);
  const fileName = await exportArchive(
    context,
    {
      fileNamePrefix: 'Evenline-photos',
      sources: paths,
      sourceDirectory: directory,
      async addSource(zip, path) {
        await zip.addStoredItem(getFileName(path), await files.readBytes(path));
      },
    },
    options,
  );
  return fileName === null ? null : { fileName, photoCount: paths.length };
}

export function deleteRecoveredPhotos(context: AppContext): Promise<void> {
  return runJournalWrite(context, async () => {
    await context.services.files.deleteDirectory(RECOVERY_DIRECTORY);
    context.stores.launch.getState().setRecoveredPhotoCount(0);
  });
}
