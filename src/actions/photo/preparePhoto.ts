import { getEntryPaths } from '@/domain/journal/storagePaths';
import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import type { Size } from '@/domain/photo/photoSize';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { classifyWriteError, runJournalWrite } from '../journalWrite';
import { type DecodedImage, runWithDecodedImage } from './decodeImage';
import { measurePhoto } from './measurePhoto';
import { deleteImageFiles, encodePhoto, encodeThumbnail } from './photoFiles';

export interface PrepareOptions {
  signal: AbortSignal;
  /** Receives the analysis with the fingerprint, and later `storedSize`. */
  onChange: (changes: Partial<UnsavedPhoto>) => void;
}

async function writeDecodedPhoto(
  context: AppContext,
  id: string,
  image: DecodedImage,
): Promise<Size> {
  const { files } = context.services;
  const paths = getEntryPaths(id);
  try {
    await files.writeBytes(paths.photoPath, await encodePhoto(image));
    await files.writeBytes(paths.thumbPath, await encodeThumbnail(image));
    return { width: image.width, height: image.height };
  } catch (error) {
    // Classified first, because deleting the partial files frees space.
    const classifiedError = await classifyWriteError(context, error);
    await deleteImageFiles(context, paths);
    throw classifiedError;
  }
}

/**
 * Writes the files of a photo that `preparePhoto` could not store, and resolves with their
 * `storedSize`. Call it in `runJournalWrite`.
 */
export function writePhotoFiles(context: AppContext, photo: UnsavedPhoto): Promise<Size> {
  return runWithDecodedImage(context, photo.source, (image) =>
    writeDecodedPhoto(context, photo.id, image),
  );
}

/**
 * Measures `photo`, and then writes it and its thumbnail at their final paths from the same decode.
 * A photo without a horizon is written too, so that the user can point to the horizon after the
 * picker's copy is gone. Never rejects: after a failed write, `storedSize` stays null.
 */
export async function preparePhoto(
  context: AppContext,
  photo: UnsavedPhoto,
  { signal, onChange }: PrepareOptions,
): Promise<void> {
  async function writeImage(image: DecodedImage): Promise<void> {
    // The result renders before the encode starts.
    await yieldToEventLoop();
    if (!signal.aborted)
      onChange({ storedSize: await writeDecodedPhoto(context, photo.id, image) });
  }

  let isDetected = false;
  const result = await measurePhoto(context, photo.source, {
    signal,
    async onDetected(detectedResult, image) {
      isDetected = true;
      // Queued before the result is shown, so that a save or a deletion runs after the write.
      const writing = runJournalWrite(context, () => writeImage(image));
      onChange(detectedResult);
      await logRejection(context, 'writePhoto', writing);
    },
  });
  if (result && !isDetected) onChange(result);
}
