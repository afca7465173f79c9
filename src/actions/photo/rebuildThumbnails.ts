import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import { THUMBNAIL_DIRECTORY } from '@/domain/journal/storagePaths';
import { getThumbnailSize } from '@/domain/photo/photoSize';
import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { runJournalWrite } from '../journalWrite';
import { runWithDecodedImage } from './decodeImage';
import { encodeThumbnail, writeFileAtomically } from './photoFiles';

/** Creates the thumbnail from the stored photo. Call it in `runJournalWrite`. */
export async function writeThumbnail(context: AppContext, entry: Entry): Promise<void> {
  const { files } = context.services;
  const photoSize = getPhotoSize(entry);
  const { width, height } = getThumbnailSize(photoSize);
  // The decoder subsamples to this bound, instead of filling a bitmap of up to 52 MB.
  const maxSidePx = Math.max(width, height);
  const source = { uri: files.getUri(entry.photoPath), ...photoSize, maxSidePx };
  const thumbnail = await runWithDecodedImage(context, source, encodeThumbnail);
  await writeFileAtomically(context, entry.thumbPath, thumbnail);
}

function rebuildThumbnail(context: AppContext, id: string): Promise<void> {
  return runJournalWrite(context, async () => {
    const entriesState = context.stores.entries.getState();
    const entry = selectEntry(entriesState, id);
    if (!entry) return;
    await writeThumbnail(context, entry);
    entriesState.incrementImageRevisions([id]);
  });
}

/** Skips an entry whose photo is missing too. One at a time, so that a save need not wait for all. */
export async function rebuildMissingThumbnails(context: AppContext): Promise<void> {
  const { entries } = context.stores.entries.getState();
  const existingPaths = new Set(await context.services.files.listFiles(THUMBNAIL_DIRECTORY));
  for (const { id, thumbPath } of entries) {
    if (!existingPaths.has(thumbPath))
      await logRejection(context, 'rebuildThumbnail', rebuildThumbnail(context, id));
  }
}
