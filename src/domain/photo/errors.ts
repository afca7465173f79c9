/** The photo library cannot supply a picked photo, usually because it is only in the cloud. */
export class UnavailablePhotoError extends Error {
  override name = 'UnavailablePhotoError';
}
