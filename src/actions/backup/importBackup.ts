import {
  countSteps,
  hasChange,
  type ImportCounts,
  type MergeStep,
  planMerge,
} from '@/domain/backup/backupMerge';
import { EXPORT_DIRECTORY, PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { applyMerge } from './applyMerge';
import { type Backup, readBackup } from './readBackup';
import { assertAvailableSpace, classifyTransferError, type TransferOptions } from './transfer';

/** Covers the thumbnail and the row that accompany a photo. */
const OVERHEAD_BYTES_PER_PHOTO = 100_000;

export interface ImportOptions extends TransferOptions {
  /** Shows what the import will change, and resolves with whether the user agrees. */
  confirmImport: (plannedCounts: ImportCounts) => Promise<boolean>;
}

export interface ImportReport extends ImportCounts {
  /** `stopped`: the user cancelled after the import had started. */
  status: 'completed' | 'stopped' | 'unchanged';
}

function getRequiredBytes(backup: Backup, steps: MergeStep[]): number {
  return steps
    .map(({ photo }) => (photo ? backup.getPhotoByteCount(photo) + OVERHEAD_BYTES_PER_PHOTO : 0))
    .reduce((sum, byteCount) => sum + byteCount, 0);
}

async function mergeBackup(
  context: AppContext,
  backup: Backup,
  options: ImportOptions,
): Promise<ImportReport | null> {
  const photoPaths = new Set(await context.services.files.listFiles(PHOTO_DIRECTORY));
  if (options.signal.aborted) return null;

  const steps = planMerge(backup.records, context.stores.entries.getState().entries, photoPaths);
  const pendingSteps = steps.filter(hasChange);
  const plannedCounts = countSteps(steps, backup.invalidCount);
  if (pendingSteps.length === 0) return { status: 'unchanged', ...plannedCounts };

  await assertAvailableSpace(context, getRequiredBytes(backup, pendingSteps));
  if (!(await options.confirmImport(plannedCounts))) return null;

  const appliedSteps = await applyMerge(context, backup, pendingSteps, options);
  const skippedSteps = steps.filter((step) => !hasChange(step));
  return {
    status: appliedSteps.length === pendingSteps.length ? 'completed' : 'stopped',
    ...countSteps([...appliedSteps, ...skippedSteps], backup.invalidCount),
  };
}

async function importCachedArchive(
  context: AppContext,
  path: string,
  options: ImportOptions,
): Promise<ImportReport | null> {
  const file = await context.services.archive.openReader(path);
  try {
    return await mergeBackup(context, await readBackup(file), options);
  } finally {
    await logRejection(context, 'closeArchive', file.close());
  }
}

/**
 * Merges a backup that the user picks into the journal, whatever the free quota. Resolves with
 * null if the user cancels before anything changes.
 */
export async function importBackup(
  context: AppContext,
  options: ImportOptions,
): Promise<ImportReport | null> {
  const { archive, cache, device } = context.services;
  const path = `${EXPORT_DIRECTORY}/import-${device.createId()}.zip`;
  try {
    const pickedArchive = await archive.pickArchive();
    if (!pickedArchive) return null;

    const { uri, transferBytes } = pickedArchive;
    if (transferBytes > 0) await assertAvailableSpace(context, transferBytes);
    options.onProgress({ stage: 'reading' });
    await archive.transferToCache(uri, path);
    return await importCachedArchive(context, path, options);
  } catch (error) {
    throw await classifyTransferError(context, error);
  } finally {
    // The next launch repeats a deletion that fails.
    await Promise.allSettled([cache.deleteFile(path), archive.clearPickerCopies()]);
  }
}
