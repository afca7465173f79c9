import {
  InsufficientSpaceError,
  isInvalidArchiveError,
  PartialFileError,
} from '@/domain/backup/backupErrors';
import { createTimeSlicedYield } from '@/utils/yieldToEventLoop';

import type { AppContext } from '../context';
import { classifyWriteError } from '../journalWrite';

/** Stays free, so that a transfer leaves room for the database and the next entry. */
const RESERVED_BYTES = 32_000_000;

/** The longest that a transfer keeps touches and renders waiting, apart from one entry's work. */
const TIME_SLICE_MS = 16;

type CountedStage = 'exporting' | 'checking' | 'importing';

/** `reading` and `saving` are single native file operations, which report no progress. */
export type TransferProgress =
  | { stage: 'reading' | 'saving' }
  | { stage: CountedStage; completedCount: number; totalCount: number };

/** How the caller follows and cancels an export or import. */
export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

/** Runs `task` for each of `items` in turn, and returns early if `signal` aborts. */
export async function runWithProgress<Item>(
  stage: CountedStage,
  items: Item[],
  { signal, onProgress }: TransferOptions,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const yieldIfDue = createTimeSlicedYield(TIME_SLICE_MS);
  for (const [index, item] of items.entries()) {
    onProgress({ stage, completedCount: index, totalCount: items.length });
    await yieldIfDue();
    if (signal.aborted) return;
    await task(item);
  }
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
  const hasKnownCause =
    error instanceof InsufficientSpaceError ||
    error instanceof PartialFileError ||
    isInvalidArchiveError(error);
  return hasKnownCause ? error : classifyWriteError(context, error);
}
