import type { Draft, DraftPhoto } from '@/domain/journal/draft';
import {
  getDraftPaths,
  getEntryPaths,
  getFileName,
  PICKER_DIRECTORY,
} from '@/domain/journal/storagePaths';
import type { Size } from '@/domain/photo/photoSize';
import type { DecodedImage } from '@/services/images.service';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { runJournalWrite } from '../journalWrite';
import { deleteImageFiles, encodePhoto, encodeThumbnail, moveImageFiles } from '../photoFiles';
import { persistDraft } from './draftStorage';

/** Writes the photo and its thumbnail to the draft directory. Call it in `runJournalWrite`. */
export async function storeDraftPhoto(
  context: AppContext,
  photo: DraftPhoto,
  image: DecodedImage,
): Promise<Size> {
  const { services, stores } = context;
  const { photoPath, thumbPath } = getDraftPaths(photo.id);
  await services.files.writeBytes(photoPath, await encodePhoto(image));
  await services.files.writeBytes(thumbPath, await encodeThumbnail(image));

  const storedSize = { width: image.width, height: image.height };
  stores.draft.getState().setStoredSize(photo.id, storedSize);
  if (await persistDraft(context)) await deletePickerCopy(context, photo);
  return storedSize;
}

/** Undoes the moves of a save that inserted no row. Call it while holding `journalMutex`. */
export function returnFilesToDraft(context: AppContext, photoId: string): Promise<void> {
  return moveImageFiles(context, getEntryPaths(photoId), getDraftPaths(photoId));
}

async function deleteOtherPickerCopies(
  { services: { cache } }: AppContext,
  photo: DraftPhoto,
): Promise<void> {
  for (const path of await cache.listFiles(PICKER_DIRECTORY)) {
    if (getFileName(path) !== getFileName(photo.source.uri)) await cache.deleteFile(path);
  }
}

/** Keeps the copy of the photo of `draft` while that photo is not stored. Never rejects. */
export async function clearPickerCache(context: AppContext, draft: Draft | null): Promise<void> {
  await logRejection(
    context,
    'clearPickerCache',
    draft?.photo?.storedSize === null
      ? deleteOtherPickerCopies(context, draft.photo)
      : context.services.picker.clearCache(),
  );
}

/** Never rejects: the next launch empties the picker's cache. */
export async function deletePickerCopy({ services }: AppContext, photo: DraftPhoto): Promise<void> {
  await logRejection(
    { services },
    'deletePickerCopy',
    services.picker.deleteCachedCopy(photo.source.uri),
  );
}

export function deleteDraftPhoto(context: AppContext, photo: DraftPhoto): Promise<void> {
  return runJournalWrite(context, async () => {
    await deletePickerCopy(context, photo);
    await deleteImageFiles(context, getDraftPaths(photo.id));
  });
}
