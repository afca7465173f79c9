import { keepStoredEntry } from '@/domain/backup/backupMerge';
import {
  type EntryChange,
  hasChange,
  type ImportStep,
  listEntryChanges,
  type StepSummary,
  summarizeSteps,
} from '@/domain/backup/importPlan';
import { EXPORT_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { applyMerge } from './applyMerge';
import { planImport } from './planImport';
import { type Backup, type BackupCounts, readBackup } from './readBackup';
import { assertAvailableSpace, classifyTransferError, type TransferOptions } from './transfer';

export type ImportSummary = StepSummary & BackupCounts;

export interface ImportPlan extends ImportSummary {
  changes: EntryChange[];
}

export interface ImportDecision {
  /** The entries of `ImportPlan.changes` that stay as this phone has them. */
  keptIds: ReadonlySet<string>;
}

export interface ImportOptions extends TransferOptions {
  /** Shows what the import will change. Resolves with null if the user cancels. */
  confirmImport: (plan: ImportPlan) => Promise<ImportDecision | null>;
}

export interface ImportReport extends ImportSummary {
  /** `stopped`: the user cancelled after the import had started. */
  status: 'completed' | 'stopped' | 'unchanged';
  /** The entries that the user chose to keep. `unchangedCount` excludes them. */
  keptCount: number;
}

async function mergeBackup(
  context: AppContext,
  { file, counts }: Backup,
  plannedSteps: ImportStep[],
  options: ImportOptions,
): Promise<ImportReport | null> {
  const summary = { ...summarizeSteps(plannedSteps), ...counts };
  if (!plannedSteps.some(hasChange)) return { ...summary, status: 'unchanged', keptCount: 0 };

  const decision = await options.confirmImport({
    ...summary,
    changes: listEntryChanges(plannedSteps),
  });
  if (!decision) return null;

  const steps = plannedSteps.map((step) =>
    step.storedEntry && decision.keptIds.has(step.entry.id)
      ? { ...step, ...keepStoredEntry(step.storedEntry) }
      : step,
  );
  const pendingSteps = steps.filter(hasChange);
  const appliedSteps = await applyMerge(context, file, pendingSteps, options);
  return {
    ...summary,
    ...summarizeSteps([...appliedSteps, ...steps.filter((step) => !hasChange(step))]),
    status: appliedSteps.length === pendingSteps.length ? 'completed' : 'stopped',
    unchangedCount: summary.unchangedCount,
    keptCount: decision.keptIds.size,
  };
}

async function importCachedArchive(
  context: AppContext,
  path: string,
  options: ImportOptions,
): Promise<ImportReport | null> {
  const file = await context.services.archive.openReader(path);
  try {
    const backup = await readBackup(context, file);
    const steps = await planImport(context, backup, options);
    return steps && (await mergeBackup(context, backup, steps, options));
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
    await logRejection(context, 'deleteTemporaryArchive', cache.deleteFile(path));
    await logRejection(context, 'clearPickerCopies', archive.clearPickerCopies());
  }
}
