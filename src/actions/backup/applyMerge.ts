import { hasChange, type MergeStep } from '@/domain/backup/backupMerge';
import { compareWallOrder, type Entry } from '@/domain/journal/entry';
import { UnreadableImageError } from '@/domain/journal/errors';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';
import { deleteImageFiles, writeFileAtomically } from '../photoFiles';
import { writeThumbnail } from '../rebuildThumbnails';
import type { Backup } from './readBackup';
import type { TransferOptions } from './transfer';

async function writeImageFiles(
  context: AppContext,
  entry: Entry,
  photoBytes: Uint8Array,
): Promise<void> {
  await writeFileAtomically(context, entry.photoPath, photoBytes);
  try {
    await writeThumbnail(context, entry);
  } catch (error) {
    // A photo that was undecodable before its export must not block the entries after it.
    if (!(error instanceof UnreadableImageError)) throw error;
  }
}

/** Writes the files and then the row. Returns `step` as applied, without a photo that is damaged. */
async function applyStep(context: AppContext, backup: Backup, step: MergeStep): Promise<MergeStep> {
  const { repository } = context;
  const { entry, rowChange, photo } = step;
  const photoBytes = photo && (await backup.readPhoto(photo));
  try {
    if (photoBytes) await writeImageFiles(context, entry, photoBytes);
    if (rowChange === 'insert') await repository.insertEntries([entry]);
    if (rowChange === 'update') await repository.updateEntry(entry);
  } catch (error) {
    if (rowChange === 'insert') await deleteImageFiles(context, entry);
    throw error;
  }
  return photoBytes ? step : { ...step, photo: null };
}

function publishEntries({ stores }: AppContext, changedEntries: Entry[]): void {
  const { entries, setEntries } = stores.entries.getState();
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  // A new object makes an image that failed to load try again.
  for (const entry of changedEntries) entriesById.set(entry.id, { ...entry });
  setEntries([...entriesById.values()].sort(compareWallOrder));
}

/**
 * Commits `steps` one at a time, and returns those that ran before `signal` aborted. An
 * interruption keeps every finished entry, and importing again continues with the others.
 */
export function applyMerge(
  context: AppContext,
  backup: Backup,
  steps: MergeStep[],
  { signal, onProgress }: TransferOptions,
): Promise<MergeStep[]> {
  return runJournalWrite(context, async () => {
    // A damaged database can omit a row. Its insert would fail, and the undo would delete its photo.
    if (!(await context.repository.checkIntegrity()))
      throw new Error('PRAGMA integrity_check failed');
    const appliedSteps: MergeStep[] = [];
    try {
      for (const [index, step] of steps.entries()) {
        onProgress({ stage: 'importing', completedCount: index, totalCount: steps.length });
        await yieldToEventLoop();
        if (signal.aborted) break;
        appliedSteps.push(await applyStep(context, backup, step));
      }
      return appliedSteps;
    } finally {
      // A store update costs the length of the journal, so one per entry would be quadratic.
      const changedEntries = appliedSteps.filter(hasChange).map(({ entry }) => entry);
      publishEntries(context, changedEntries);
    }
  });
}
