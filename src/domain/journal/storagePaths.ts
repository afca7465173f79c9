import type { Entry } from './entry';

/** Directories under the documents directory. */
export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
/** Holds partial files. Cleanup empties it. */
export const TEMPORARY_DIRECTORY = 'draft';
export const RECOVERY_DIRECTORY = 'recovery';

/** Directory under the cache directory, for files handed to other apps. Emptied at launch. */
export const EXPORT_DIRECTORY = 'exports';
export const SHARED_IMAGE_DIRECTORY = `${EXPORT_DIRECTORY}/images`;

/** Directory under the cache directory, into which expo-image-picker copies each pick. */
export const PICKER_DIRECTORY = 'ImagePicker';

export type ImagePaths = Pick<Entry, 'photoPath' | 'thumbPath'>;

export function getEntryPaths(id: string): ImagePaths {
  return {
    photoPath: `${PHOTO_DIRECTORY}/${id}.jpg`,
    thumbPath: `${THUMBNAIL_DIRECTORY}/${id}.jpg`,
  };
}

/** Where version 1.0.0 kept a draft's files. A launch moves them to `getEntryPaths`. */
export function getLegacyDraftPaths(id: string): ImagePaths {
  return {
    photoPath: `${TEMPORARY_DIRECTORY}/${id}.jpg`,
    thumbPath: `${TEMPORARY_DIRECTORY}/${id}.thumbnail.jpg`,
  };
}

export function listImagePaths({ photoPath, thumbPath }: ImagePaths): string[] {
  return [photoPath, thumbPath];
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
