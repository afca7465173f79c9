import { InsufficientSpaceError } from '@/domain/backupErrors';

import type { AppContext } from '../context';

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

export function assertAvailableSpace({ services }: AppContext, requiredBytes: number): void {
  const availableBytes = services.files.getAvailableBytes();
  if (availableBytes === null) return;
  const missingBytes = requiredBytes + RESERVED_BYTES - availableBytes;
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
