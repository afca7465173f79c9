import {
  DRAFT_DIRECTORY,
  getFileName,
  type ImagePaths,
  listImagePaths,
} from '@/domain/journal/storagePaths';
import { getThumbnailSize, type Size } from '@/domain/photo/photoSize';
import { getSubsampledBound } from '@/domain/photo/subsampling';
import type { DecodedImage } from '@/services/images.service';

import type { AppContext } from './context';
import { logRejection } from './errorLog';

const PHOTO_QUALITY = 0.9;
const THUMBNAIL_QUALITY = 0.8;

/** Decodes `source` within the stored limits, runs `task`, and frees the bitmap and its cache. */
export async function runWithDecodedImage<Result>(
  { services }: AppContext,
  source: Size & { uri: string },
  task: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  let image: DecodedImage | undefined;
  try {
    image = await services.images.decodeImage(source.uri, getSubsampledBound(source));
    return await task(image);
  } finally {
    image?.release();
    // The next launch clears the cache again.
    await logRejection({ services }, 'clearDecoderCache', services.images.clearDecoderCache());
  }
}

export function encodePhoto(image: DecodedImage): Promise<Uint8Array> {
  return image.encodeJpeg(image, PHOTO_QUALITY);
}

export function encodeThumbnail(image: DecodedImage): Promise<Uint8Array> {
  return image.encodeJpeg(getThumbnailSize(image), THUMBNAIL_QUALITY);
}

/** Skips a file that is not at `source`, so that an interrupted move can be repeated or undone. */
export async function moveImageFiles(
  { services: { files } }: AppContext,
  source: ImagePaths,
  destination: ImagePaths,
): Promise<void> {
  for (const field of ['photoPath', 'thumbPath'] as const) {
    if (await files.hasFile(source[field])) await files.moveFile(source[field], destination[field]);
  }
}

/** Never rejects: no row refers to these files, so launch cleanup deletes any that remain. */
export async function deleteImageFiles({ services }: AppContext, paths: ImagePaths): Promise<void> {
  await Promise.allSettled(listImagePaths(paths).map((path) => services.files.deleteFile(path)));
}

/** A partial file at `path` would never be replaced, so only a complete one is moved there. */
export async function writeFileAtomically(
  context: AppContext,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const { files } = context.services;
  const temporaryPath = `${DRAFT_DIRECTORY}/${getFileName(path)}.partial`;
  try {
    await files.writeBytes(temporaryPath, bytes);
    await files.moveFile(temporaryPath, path);
  } catch (error) {
    await logRejection(context, 'deletePartialFile', files.deleteFile(temporaryPath));
    throw error;
  }
}
