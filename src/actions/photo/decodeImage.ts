import { UnreadableImageError } from '@/domain/photo/errors';
import { isTruncatedImage } from '@/domain/photo/imageTruncation';
import { getBoundedSize, type Size } from '@/domain/photo/photoSize';
import { getResizeSteps } from '@/domain/photo/resizeSteps';
import { getSubsampledBound } from '@/domain/photo/subsampling';
import type { Bitmap } from '@/services/images.service';

import type { ServicesContext } from '../context';
import { logError, logRejection } from '../errorLog';

export interface ImageSource extends Size {
  uri: string;
  /** Bounds both sides of the decode. Defaults to the limit of a stored photo. */
  maxSidePx?: number;
}

/** An upright image that is valid until the task that received it ends. */
export interface DecodedImage extends Size {
  /**
   * Encodes from pixels, so the result holds no metadata of the source. `quality` is 0 to 1, and
   * `maxResizeFactor` is the `maxFactor` of `getResizeSteps`.
   */
  encodeJpeg(size: Size, quality: number, maxResizeFactor?: number): Promise<Uint8Array>;
}

async function decodeBitmap(
  context: ServicesContext,
  uri: string,
  maxSidePx: number,
): Promise<Bitmap> {
  const { images } = context.services;
  // Phone decoders fill missing rows with one colour, whose edge would measure as a level horizon.
  if (await images.inspectFile(uri, isTruncatedImage)) {
    throw new UnreadableImageError('The image file is truncated');
  }
  try {
    return await images.decodeImage(uri, maxSidePx);
  } catch (error) {
    if (error instanceof UnreadableImageError) throw error;
    // Android gives no bitmap for an animated image. expo-image's `isAnimated` cannot predict
    // that: it misses AVIF on Android, and decodes every frame on iOS.
    logError(context, 'decodeImage', error);
    return images.decodeFirstFrame(uri).catch((cause: unknown) => {
      throw new UnreadableImageError('decodeFirstFrame failed', { cause });
    });
  }
}

async function encodeWholeJpeg(
  bitmap: Bitmap,
  resizeSteps: Size[],
  quality: number,
): Promise<Uint8Array> {
  const bytes = await bitmap.encodeJpeg(resizeSteps, quality);
  // Android ignores a failed write, so a full disk yields a file without the end marker.
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) {
    throw new Error(`Encoded JPEG is truncated at ${bytes.length} bytes`);
  }
  return bytes;
}

/**
 * Decodes `source`, runs `task`, and frees the bitmap and the decoder's cache. Rejects with
 * `UnreadableImageError` if the file is missing, truncated or in an unknown format.
 */
export async function runWithDecodedImage<Result>(
  context: ServicesContext,
  source: ImageSource,
  task: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const maxSidePx = source.maxSidePx ?? getSubsampledBound(source);
  try {
    const bitmap = await decodeBitmap(context, source.uri, maxSidePx);
    try {
      return await task({
        // A first frame can exceed `maxSidePx`.
        ...getBoundedSize(bitmap, maxSidePx),
        encodeJpeg: (size, quality, maxResizeFactor) =>
          encodeWholeJpeg(bitmap, getResizeSteps(bitmap, size, maxResizeFactor), quality),
      });
    } finally {
      bitmap.release();
    }
  } finally {
    // The next launch clears the cache again.
    await logRejection(context, 'clearDecoderCache', context.services.images.clearDecoderCache());
  }
}
