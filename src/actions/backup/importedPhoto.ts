import { EXPORT_DIRECTORY } from '@/domain/journal/storagePaths';
import { UnreadableImageError } from '@/domain/photo/errors';
import {
  inspectJpeg,
  isUprightJpeg,
  type JpegStructure,
  removeJpegMetadata,
} from '@/domain/photo/jpegStructure';
import { getDecodeBound, type Size } from '@/domain/photo/photoSize';
import { InvalidZipError } from '@/zip/zipErrors';
import type { ZipItem } from '@/zip/zipFormat';
import { readZipItem, type ZipInput } from '@/zip/zipReader';

import type { AppContext } from '../context';
import { logError, logRejection } from '../errorLog';
import { type DecodedImage, runWithDecodedImage } from '../photo/decodeImage';
import { encodePhoto } from '../photo/photoFiles';
import type { ArchivedPhoto } from './readBackup';

const UNKNOWN_SIZE: Size = { width: 0, height: 0 };
/** Rounding changes the shape of a stored photo slightly, and with it the bound for that shape. */
const BOUND_TOLERANCE = 1.01;

/** An upright JPEG within the stored limits, without EXIF data. */
export interface StorablePhoto extends Size {
  bytes: Uint8Array;
}

/** Resolves with null if the photo is damaged, so that the other photos can still be imported. */
async function runUnlessDamaged<Result>(
  context: AppContext,
  task: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await task();
  } catch (error) {
    if (!(error instanceof InvalidZipError || error instanceof UnreadableImageError)) throw error;
    logError(context, 'readArchivedPhoto', error);
    return null;
  }
}

/** The platform decodes only files, so `bytes` passes through the cache. */
async function runWithDecodedBytes<Result>(
  context: AppContext,
  bytes: Uint8Array,
  task: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const { cache, device } = context.services;
  const path = `${EXPORT_DIRECTORY}/${device.createId()}.jpg`;
  const { width, height } = inspectJpeg(bytes) ?? UNKNOWN_SIZE;
  try {
    await cache.writeBytes(path, bytes);
    return await runWithDecodedImage(context, { uri: cache.getUri(path), width, height }, task);
  } finally {
    // The next launch empties the directory if this fails.
    await logRejection(context, 'deleteArchivedPhotoCopy', cache.deleteFile(path));
  }
}

function hasStorablePixels(jpeg: JpegStructure): boolean {
  const longSide = Math.max(jpeg.width, jpeg.height);
  return isUprightJpeg(jpeg) && longSide <= getDecodeBound(jpeg) * BOUND_TOLERANCE;
}

/** Returns the first of `photos` that is intact or at least decodes, and changes nothing. */
export async function findUsablePhoto(
  context: AppContext,
  file: ZipInput,
  photos: ArchivedPhoto[],
): Promise<ZipItem | null> {
  for (const { item, isAsExported } of photos) {
    const isUsable = await runUnlessDamaged(context, async () => {
      const bytes = await readZipItem(file, item);
      // A decode costs far more than both checks, and the app's own JPEG needs none.
      if (isAsExported && inspectJpeg(bytes)) return true;
      return runWithDecodedBytes(context, bytes, async () => true);
    });
    if (isUsable) return item;
  }
  return null;
}

/**
 * `item` comes from `findUsablePhoto`. Keeps a JPEG's pixels where it can, since each encode loses
 * quality. Resolves with null if the decoder refuses it after all.
 */
export function readStorablePhoto(
  context: AppContext,
  file: ZipInput,
  item: ZipItem,
): Promise<StorablePhoto | null> {
  return runUnlessDamaged(context, async () => {
    const bytes = await readZipItem(file, item, { isVerified: true });
    const jpeg = inspectJpeg(bytes);
    if (jpeg && hasStorablePixels(jpeg)) {
      return { bytes: removeJpegMetadata(jpeg), width: jpeg.width, height: jpeg.height };
    }
    return runWithDecodedBytes(context, bytes, async (image) => ({
      bytes: await encodePhoto(image),
      width: image.width,
      height: image.height,
    }));
  });
}
