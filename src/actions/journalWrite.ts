import { StorageFullError } from '@/domain/journal/errors';
import { UnavailablePhotoError, UnreadableImageError } from '@/domain/photo/errors';

import type { AppContext, ServicesContext } from './context';
import { logRejection } from './errorLog';

/** Room for one stored photo, its encoder output and a database journal. */
const MIN_AVAILABLE_BYTES = 16 * 1024 * 1024;
const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|No space left/;

/** File errors have no disk-full code and iOS localizes them, so free space is checked too. */
export async function isStorageFull(context: ServicesContext, error: unknown): Promise<boolean> {
  // These have a cause of their own, however little space is free.
  if (error instanceof UnreadableImageError || error instanceof UnavailablePhotoError) return false;
  if (error instanceof StorageFullError || STORAGE_FULL_PATTERN.test(String(error))) return true;
  const query = context.services.files.getAvailableBytes();
  const availableBytes = await logRejection(context, 'getAvailableBytes', query);
  return availableBytes !== null && availableBytes < MIN_AVAILABLE_BYTES;
}

/** Returns a `StorageFullError` if a full disk caused `error`, and otherwise `error` itself. */
export async function classifyWriteError(context: AppContext, error: unknown): Promise<unknown> {
  if (!(await isStorageFull(context, error))) return error;
  return new StorageFullError('Write failed because the disk is full', { cause: error });
}

/**
 * Runs `task` after every earlier change to the journal's files and rows has finished, so that
 * cleanup never sees a half-finished save. Not reentrant. A full disk rejects with
 * `StorageFullError`.
 */
export function runJournalWrite<Result>(
  context: AppContext,
  task: () => Promise<Result>,
): Promise<Result> {
  return context.journalMutex.runExclusive(async () => {
    try {
      return await task();
    } catch (error) {
      throw await classifyWriteError(context, error);
    }
  });
}
