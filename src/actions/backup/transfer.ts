import { InsufficientSpaceError, isInvalidArchiveError } from '@/domain/backup/backupErrors';

import type { AppContext } from '../context';
import { classifyWriteError } from '../journalWrite';

/** Stays free, so that a transfer leaves room for the database and the next entry. */
const RESERVED_BYTES = 32_000_000;

/** `reading` and `saving` are single native file operations, which report no progress. */
export type TransferProgress =
  | { stage: 'reading' | 'saving' }
  | { stage: 'exporting' | 'importing'; completedCount: number; totalCount: number };

/** How the caller follows and cancels an export or import. */
export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

export async function assertAvailableSpace(
  { services }: AppContext,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await services.files.getAvailableBytes();
  const missingBytes = requiredBytes + RESERVED_BYTES - availableBytes;
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}

/** Call it before the temporary archive is deleted, while a full disk is still full. */
export async function classifyTransferError(context: AppContext, error: unknown): Promise<unknown> {
  const hasKnownCause = error instanceof InsufficientSpaceError || isInvalidArchiveError(error);
  return hasKnownCause ? error : classifyWriteError(context, error);
}
