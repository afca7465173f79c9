import { listDraftPhotos } from '@/domain/journal/draft';
import {
  getEntryPaths,
  getFileName,
  getLegacyDraftPaths,
  listImagePaths,
  PICKER_DIRECTORY,
} from '@/domain/journal/storagePaths';
import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import type { ImageSource } from './decodeImage';
import { deleteImageFiles } from './photoFiles';

/** The photos that have files, or need the picker's copy, although no entry refers to them. */
export function listUnsavedPhotos({ stores }: AppContext): UnsavedPhoto[] {
  const batchPhotos = stores.batch.getState().rows.map(({ photo }) => photo);
  return [...listDraftPhotos(stores.draft.getState().draft), ...batchPhotos];
}

/** The paths that cleanup must spare. A launch that cannot move a legacy draft leaves it in place. */
export function listUnsavedPaths(context: AppContext): string[] {
  return listUnsavedPhotos(context)
    .flatMap(({ id }) => [getEntryPaths(id), getLegacyDraftPaths(id)])
    .flatMap(listImagePaths);
}

/** Returns the stored photo, or the picker's copy until there is one. */
export function getUnsavedPhotoSource({ services }: AppContext, photo: UnsavedPhoto): ImageSource {
  if (!photo.storedSize) return photo.source;
  return { uri: services.files.getUri(getEntryPaths(photo.id).photoPath), ...photo.storedSize };
}

async function deleteUnneededCopies(context: AppContext): Promise<void> {
  const { cache, picker } = context.services;
  const neededNames = listUnsavedPhotos(context)
    .filter(({ storedSize }) => storedSize === null)
    .map(({ source }) => getFileName(source.uri));
  if (neededNames.length === 0) return picker.clearCache();
  for (const path of await cache.listFiles(PICKER_DIRECTORY)) {
    if (!neededNames.includes(getFileName(path))) await cache.deleteFile(path);
  }
}

/** Deletes the picker's copies, except of unsaved photos that are not stored yet. Never rejects. */
export async function clearPickerCache(context: AppContext): Promise<void> {
  await logRejection(context, 'clearPickerCache', deleteUnneededCopies(context));
}

/** Never rejects: the next launch empties the picker's cache. */
export async function deletePickerCopy(context: AppContext, photo: UnsavedPhoto): Promise<void> {
  const deleting = context.services.picker.deleteCachedCopy(photo.source.uri);
  await logRejection(context, 'deletePickerCopy', deleting);
}

/** Deletes the picker's copy of `photo`, and its files unless it has become an entry. */
function deleteUnsavedPhoto(context: AppContext, photo: UnsavedPhoto): Promise<void> {
  return context.journalMutex.runExclusive(async () => {
    await deletePickerCopy(context, photo);
    if (selectEntry(context.stores.entries.getState(), photo.id)) return;
    await deleteImageFiles(context, getEntryPaths(photo.id));
  });
}

/**
 * Deletes the files that `oldPhotos` needed and `newPhotos` do not. Call it once `newPhotos` are
 * persisted. It waits for `journalMutex`, and never rejects.
 */
export async function deleteUnneededFiles(
  context: AppContext,
  oldPhotos: UnsavedPhoto[],
  newPhotos: UnsavedPhoto[],
): Promise<void> {
  for (const oldPhoto of oldPhotos) {
    const newPhoto = newPhotos.find(({ id }) => id === oldPhoto.id);
    if (!newPhoto) await deleteUnsavedPhoto(context, oldPhoto);
    else if (newPhoto.storedSize && !oldPhoto.storedSize) await deletePickerCopy(context, newPhoto);
  }
}
