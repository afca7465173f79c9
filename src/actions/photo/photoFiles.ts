import {
  getFileName,
  type ImagePaths,
  listImagePaths,
  TEMPORARY_DIRECTORY,
} from '@/domain/journal/storagePaths';
import { getThumbnailSize } from '@/domain/photo/photoSize';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import type { DecodedImage } from './decodeImage';

const PHOTO_QUALITY = 0.9;
const THUMBNAIL_QUALITY = 0.8;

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
export async function deleteImageFiles(context: AppContext, paths: ImagePaths): Promise<void> {
  for (const path of listImagePaths(paths)) {
    await logRejection(context, 'deleteImageFile', context.services.files.deleteFile(path));
  }
}

/** A partial file at `path` would never be replaced, so only a complete one is moved there. */
export async function writeFileAtomically(
  context: AppContext,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const { files } = context.services;
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${getFileName(path)}.partial`;
  try {
    await files.writeBytes(temporaryPath, bytes);
    await files.moveFile(temporaryPath, path);
  } catch (error) {
    await logRejection(context, 'deletePartialFile', files.deleteFile(temporaryPath));
    throw error;
  }
}
