import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { isMeasuring, markDuplicate } from '@/domain/pastDays/batch';
import { MAX_DECODE_COUNT } from '@/stores/batch.store';

import type { AppContext } from '../context';
import { preparePhoto } from '../photo/preparePhoto';
import { deletePickerCopy } from '../photo/unsavedPhotos';
import { editBatchPhoto, getBatchRows, updateBatchRow } from './writeBatch';

function applyChanges(context: AppContext, id: string, changes: Partial<UnsavedPhoto>): void {
  void updateBatchRow(context, id, (row) => {
    const changedRow = { ...row, photo: { ...row.photo, ...changes } };
    // A photo that is measured again keeps the user's choice.
    if (!changes.fingerprint || row.photo.fingerprint) return changedRow;
    const { entries } = context.stores.entries.getState();
    return markDuplicate(changedRow, changes.fingerprint, entries, getBatchRows(context));
  });
}

async function prepareBatchPhoto(
  context: AppContext,
  photo: UnsavedPhoto,
  signal: AbortSignal,
): Promise<void> {
  const row = getBatchRows(context).find(({ photo: { id } }) => id === photo.id);
  if (signal.aborted || !row) return;
  // A write that was pending when a retry was queued has stored the photo and deleted its source.
  if (row.photo.storedSize) {
    if (isMeasuring(row)) applyChanges(context, photo.id, { analysis: photo.analysis });
    return;
  }
  await preparePhoto(context, photo, {
    signal,
    onChange(changes) {
      applyChanges(context, photo.id, changes);
      if (changes.analysis?.status === 'unreadable') void deletePickerCopy(context, photo);
    },
  });
}

/** Measures and writes `photos` in order, `MAX_DECODE_COUNT` at a time. Never rejects. */
export async function measureBatchPhotos(
  context: AppContext,
  photos: UnsavedPhoto[],
): Promise<void> {
  const { measureController, decodeSemaphore } = context.stores.batch.getState();
  await Promise.all(
    photos.map((photo, index) => {
      // The first photo runs alone, so that its row appears as fast as a single pick.
      const weight = index === 0 ? MAX_DECODE_COUNT : 1;
      const prepare = (): Promise<void> =>
        prepareBatchPhoto(context, photo, measureController.signal);
      return decodeSemaphore.runExclusive(prepare, weight);
    }),
  );
}

export async function retryBatchPhoto(context: AppContext, photo: UnsavedPhoto): Promise<void> {
  void editBatchPhoto(context, photo.id, { analysis: { status: 'measuring' } });
  await measureBatchPhotos(context, [photo]);
}
