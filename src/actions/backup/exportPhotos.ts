import { getFileName } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { exportArchive } from './exportArchive';
import type { TransferOptions } from './transfer';

/** Maps file names to paths. Where a name repeats, the first of `directories` counts. */
export async function listPhotosByName(
  { services: { files } }: AppContext,
  directories: string[],
): Promise<Map<string, string>> {
  const listings = await Promise.all(directories.map((directory) => files.listFiles(directory)));
  return new Map(
    listings
      .toReversed()
      .flat()
      .map((path) => [getFileName(path), path]),
  );
}

/** Zips the photos in `directories` without the database. Resolves with null if the user cancels. */
export async function exportPhotos(
  context: AppContext,
  directories: string[],
  options: TransferOptions,
): Promise<{ fileName: string; photoCount: number } | null> {
  const { files } = context.services;
  const paths = [...(await listPhotosByName(context, directories)).values()];
  const fileName = await exportArchive(
    context,
    {
      fileNamePrefix: 'Evenline-photos',
      sources: paths,
      sourceDirectories: directories,
      async addSource(zip, path) {
        await zip.addStoredItem(getFileName(path), await files.readBytes(path));
      },
    },
    options,
  );
  return fileName === null ? null : { fileName, photoCount: paths.length };
}
