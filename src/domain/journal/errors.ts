/** A write failed, or was refused, because the disk is full. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
