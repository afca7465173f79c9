/** A write failed, or was refused, because the disk is full. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The platform cannot decode a file as an image. */
export class UnreadableImageError extends Error {
  override name = 'UnreadableImageError';
}
