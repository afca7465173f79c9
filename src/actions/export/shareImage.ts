import { SHARED_IMAGE_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';

export type ShareOutcome = 'shared' | 'cancelled' | 'locked';

/** Writes `jpegBytes` to the cache as `fileName`, and opens the share sheet. */
export async function shareImage(
  context: AppContext,
  fileName: string,
  jpegBytes: Uint8Array,
): Promise<void> {
  const { cache, sharing } = context.services;
  const path = `${SHARED_IMAGE_DIRECTORY}/${fileName}`;
  await runJournalWrite(context, async () => {
    // A receiving app can read after the sheet closes, so an image stays until the next share,
    // delete or launch.
    await cache.deleteDirectory(SHARED_IMAGE_DIRECTORY);
    await cache.writeBytes(path, jpegBytes);
  });
  await sharing.shareFile(cache.getUri(path));
}
