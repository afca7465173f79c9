import type { DraftPhoto } from '@/domain/draft';
import type { Size } from '@/domain/photoSize';
import { getDraftPaths } from '@/domain/storagePaths';
import type { DecodedImage } from '@/services/images.service';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';
import { deleteImageFiles, encodePhoto, encodeThumbnail } from '../photoFiles';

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
  await deletePickerCopy(context, photo);
  return storedSize;
}

/** Never rejects: the next launch empties the picker's cache. */
export async function deletePickerCopy({ services }: AppContext, photo: DraftPhoto): Promise<void> {
  await Promise.allSettled([services.picker.deleteCachedCopy(photo.source.uri)]);
}

export function deleteDraftPhoto(context: AppContext, photo: DraftPhoto): Promise<void> {
  return runJournalWrite(context, async () => {
    await deletePickerCopy(context, photo);
    await deleteImageFiles(context, getDraftPaths(photo.id));
  });
}
