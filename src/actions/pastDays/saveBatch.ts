import { isFutureDate } from '@/domain/calendar/entryDate';
import { compareWallOrder, type Entry } from '@/domain/journal/entry';
import { getEntryPaths } from '@/domain/journal/storagePaths';
import {
  buildBatchEntry,
  listSelectedRows,
  type SavableRow,
  updateDuplicateSource,
} from '@/domain/pastDays/batch';

import type { AppContext } from '../context';
import { logError } from '../errorLog';
import { classifyWriteError, runJournalWrite } from '../journalWrite';
import { writePhotoFiles } from '../photo/preparePhoto';
import { canAddEntries } from '../quota';
import { editBatchPhoto, getBatchRows, writeBatch } from './writeBatch';

export interface BatchReport {
  savedEntries: Entry[];
  /** One for each selected row that was not saved. Those rows stay in the batch. */
  errors: unknown[];
}

async function isPhotoStored({ services }: AppContext, { photo }: SavableRow): Promise<boolean> {
  return photo.storedSize !== null && services.files.hasFile(getEntryPaths(photo.id).photoPath);
}

/** Repeats the write of a photo that could not be stored when it was measured. */
async function writeRowPhoto(context: AppContext, row: SavableRow): Promise<SavableRow> {
  const storedSize = await writePhotoFiles(context, row.photo);
  void editBatchPhoto(context, row.photo.id, { storedSize });
  return { ...row, photo: { ...row.photo, storedSize } };
}

async function insertRows(context: AppContext, rows: SavableRow[]): Promise<Entry[]> {
  const now = Date.now();
  const entries = rows.map((row, index) => buildBatchEntry(row, index, now));
  await context.repository.insertEntries(entries);
  return entries;
}

/**
 * The stored photos need only their rows, which take one transaction. Each other photo is then
 * written and inserted on its own, so that a full disk costs as few as possible.
 */
async function saveRows(context: AppContext, rows: SavableRow[]): Promise<BatchReport> {
  const storedFlags = await Promise.all(rows.map((row) => isPhotoStored(context, row)));
  const storedRows = rows.filter((_, index) => storedFlags[index]);
  const report: BatchReport = { savedEntries: await insertRows(context, storedRows), errors: [] };
  for (const row of rows.filter((_, index) => !storedFlags[index])) {
    try {
      report.savedEntries.push(...(await insertRows(context, [await writeRowPhoto(context, row)])));
    } catch (error) {
      logError(context, 'saveBatchRow', error);
      report.errors.push(await classifyWriteError(context, error));
    }
  }
  return report;
}

/** One store update for all, since each is O(entry count). */
function publishEntries(context: AppContext, savedEntries: Entry[]): void {
  const { entries, setEntries } = context.stores.entries.getState();
  setEntries([...savedEntries, ...entries].sort(compareWallOrder));
  const savedIds = new Set(savedEntries.map(({ id }) => id));
  const remainingRows = getBatchRows(context)
    .filter(({ photo }) => !savedIds.has(photo.id))
    .map((row) => updateDuplicateSource(row, savedEntries));
  void writeBatch(context, remainingRows);
}

/** Turns the selected rows into entries. A row that is not saved stays in the batch. */
export function saveBatch(
  context: AppContext,
): Promise<BatchReport | 'quotaReached' | 'futureDate'> {
  // The button counted these rows. Others may finish measuring while the save waits for its turn.
  const selectedIds = new Set(listSelectedRows(getBatchRows(context)).map(({ photo }) => photo.id));
  return runJournalWrite(context, async () => {
    const rows = listSelectedRows(getBatchRows(context)).filter(({ photo }) =>
      selectedIds.has(photo.id),
    );
    if (!canAddEntries(context, rows.length)) return 'quotaReached';
    if (rows.some(({ entryDate }) => isFutureDate(entryDate))) return 'futureDate';

    const report = await saveRows(context, rows);
    publishEntries(context, report.savedEntries);
    return report;
  });
}
