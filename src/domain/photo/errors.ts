/** The photo library cannot supply a picked photo, usually because it is only in the cloud. */
export class UnavailablePhotoError extends Error {
  override name = 'UnavailablePhotoError';
}

/** The platform cannot decode a file as an image. */
export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';
}
