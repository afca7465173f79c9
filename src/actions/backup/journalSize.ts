import { PHOTO_DIRECTORY, THUMBNAIL_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';

export async function getJournalBytes({ services: { files } }: AppContext): Promise<number> {
  const photoBytes = await files.getDirectoryBytes(PHOTO_DIRECTORY);
  return photoBytes + (await files.getDirectoryBytes(THUMBNAIL_DIRECTORY));
}
