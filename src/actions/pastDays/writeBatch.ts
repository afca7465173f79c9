import * as v from '@badrap/valita';

import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { type BatchRow, batchRowSchema, sortBatchRows } from '@/domain/pastDays/batch';

import type { AppContext } from '../context';
import { readPersistedValue, writePersistedValue } from '../persistedValues';
import { deleteUnneededFiles } from '../photo/unsavedPhotos';

const BATCH_STORAGE_KEY = 'batch';

const persistedBatchSchema = v.object({
  /** True while the system picker is open, during which Android may end the app. */
  isPicking: v.boolean(),
  rows: v.array(batchRowSchema),
});

type PersistedBatch = v.Infer<typeof persistedBatchSchema>;

export function readPersistedBatch(context: AppContext): Promise<PersistedBatch | null> {
  return readPersistedValue(context, BATCH_STORAGE_KEY, persistedBatchSchema);
}

export function persistBatch(context: AppContext, batch: PersistedBatch): Promise<boolean> {
  return writePersistedValue(context, BATCH_STORAGE_KEY, batch);
}

export function getBatchRows({ stores }: AppContext): BatchRow[] {
  return stores.batch.getState().rows;
}

function listPhotos(rows: BatchRow[]): UnsavedPhoto[] {
  return rows.map(({ photo }) => photo);
}

/**
 * Sets the rows at once, persists them, and then deletes the files that they no longer need. That
 * waits for `journalMutex`, so do not await it in `runJournalWrite`. Never rejects.
 */
export async function writeBatch(context: AppContext, rows: BatchRow[]): Promise<void> {
  const oldRows = getBatchRows(context);
  context.stores.batch.getState().setRows(rows);
  const isPersisted = await persistBatch(context, { isPicking: false, rows });
  // Without the write, a relaunch restores `oldRows`, which need their files.
  if (isPersisted || rows.length === 0) {
    await deleteUnneededFiles(context, listPhotos(oldRows), listPhotos(rows));
  }
}

/** Does nothing if no row has a photo with `id`. */
export async function updateBatchRow(
  context: AppContext,
  id: string,
  update: (row: BatchRow) => BatchRow,
): Promise<void> {
  const rows = getBatchRows(context);
  if (!rows.some(({ photo }) => photo.id === id)) return;
  const updatedRows = rows.map((row) => (row.photo.id === id ? update(row) : row));
  await writeBatch(context, sortBatchRows(updatedRows));
}

export function editBatchRow(
  context: AppContext,
  id: string,
  changes: Partial<Pick<BatchRow, 'entryDate' | 'note' | 'isChecked'>>,
): Promise<void> {
  return updateBatchRow(context, id, (row) => ({ ...row, ...changes }));
}

export function editBatchPhoto(
  context: AppContext,
  id: string,
  changes: Partial<UnsavedPhoto>,
): Promise<void> {
  return updateBatchRow(context, id, (row) => ({ ...row, photo: { ...row.photo, ...changes } }));
}

export function discardBatch(context: AppContext): Promise<void> {
  context.stores.batch.getState().abortMeasuring();
  return writeBatch(context, []);
}
