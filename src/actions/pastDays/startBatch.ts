import { getEntryPaths } from '@/domain/journal/storagePaths';
import { createUnsavedPhoto, type PickedPhoto } from '@/domain/journal/unsavedPhoto';
import { type BatchRow, createBatchRow, sortBatchRows } from '@/domain/pastDays/batch';
import { MAX_PICK_COUNT } from '@/services/picker.service';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { classifyWriteError } from '../journalWrite';
import { clearPickerCache } from '../photo/unsavedPhotos';
import { measureBatchPhotos } from './measureBatch';
import { persistBatch, readPersistedBatch, writeBatch } from './writeBatch';

function createRows({ services }: AppContext, sources: PickedPhoto[]): BatchRow[] {
  const photos = sources.map((source) => createUnsavedPhoto(services.device.createId(), source));
  return sortBatchRows(photos.map(createBatchRow));
}

/** Makes `rows` the batch, and measures in the background those whose photo is not stored. */
function startBatch(context: AppContext, rows: BatchRow[]): void {
  void writeBatch(context, rows);
  const pendingPhotos = rows
    .map(({ photo }) => photo)
    .filter(({ storedSize, analysis }) => !storedSize && analysis.status !== 'unreadable');
  void measureBatchPhotos(context, pendingPhotos);
}

/** Opens the picker for a new batch. Resolves with whether any photo was picked. */
export async function pickBatch(context: AppContext): Promise<boolean> {
  void persistBatch(context, { isPicking: true, rows: [] });
  try {
    const sources = await context.services.picker.pickPhotos(MAX_PICK_COUNT);
    startBatch(context, createRows(context, sources));
    return sources.length > 0;
  } catch (error) {
    // Classified first, because deleting the partial copies frees space.
    const classifiedError = await classifyWriteError(context, error);
    await clearPickerCache(context);
    await writeBatch(context, []);
    throw classifiedError;
  }
}

/** False for a row that an interrupted save has inserted, or an interrupted discard has emptied. */
async function isUnsaved(context: AppContext, { photo }: BatchRow): Promise<boolean> {
  if (context.stores.entries.getState().entries.some(({ id }) => id === photo.id)) return false;
  if (!photo.storedSize) return true;
  const checking = context.services.files.hasFile(getEntryPaths(photo.id).photoPath);
  return (await logRejection(context, 'findBatchPhoto', checking)) !== false;
}

async function readUnsavedRows(context: AppContext): Promise<BatchRow[] | null> {
  const batch = await readPersistedBatch(context);
  if (batch?.isPicking) {
    const picking = context.services.picker.getPendingPhotos();
    return createRows(context, (await logRejection(context, 'getPendingPhotos', picking)) ?? []);
  }
  if (!batch?.rows.length) return null;
  const unsavedFlags = await Promise.all(batch.rows.map((row) => isUnsaved(context, row)));
  return batch.rows.filter((_, index) => unsavedFlags[index]);
}

/**
 * Resumes the batch, or the pick, that the previous run left unfinished. Call it after the entries
 * have loaded, and before anything clears the picker's cache. Never rejects.
 */
export async function restoreBatch(context: AppContext): Promise<void> {
  const rows = await readUnsavedRows(context);
  if (!rows) return;
  startBatch(context, rows);
  context.stores.batch.getState().setIsRestored(rows.length > 0);
}
