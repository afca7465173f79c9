import { getRemainingFreeEntries } from '@/domain/billing/quota';
import { isFutureDate } from '@/domain/calendar/entryDate';
import { compareWallOrder, type Entry } from '@/domain/journal/entry';
import { buildBatchEntry, listSelectedRows, type SavableRow } from '@/domain/pastDays/batch';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from '../context';
import { logError } from '../errorLog';
import { classifyWriteError, runJournalWrite } from '../journalWrite';
import { writePhotoFiles } from '../photo/preparePhoto';
import { editBatchPhoto, getBatchRows, writeBatch } from './writeBatch';

export interface BatchReport {
  savedEntries: Entry[];
  /** One for each selected row that was not saved. Those rows stay in the batch. */
  errors: unknown[];
}

function exceedsQuota({ stores }: AppContext, addedCount: number): boolean {
  if (selectIsPaid(stores.entitlement.getState())) return false;
  return addedCount > getRemainingFreeEntries(stores.entries.getState().entries.length);
}

async function insertRow(context: AppContext, row: SavableRow, index: number): Promise<Entry> {
  const { photo, entryDate } = row;
  if (isFutureDate(entryDate)) throw new Error(`entryDate ${entryDate} is after today`);
  const storedSize = photo.storedSize ?? (await writePhotoFiles(context, photo));
  if (!photo.storedSize) void editBatchPhoto(context, photo.id, { storedSize });

  const entry = buildBatchEntry({ ...row, photo: { ...photo, storedSize } }, index, Date.now());
  if (!(await context.services.files.hasFile(entry.photoPath))) {
    throw new Error(`Batch photo ${entry.photoPath} is missing`);
  }
  await context.repository.insertEntries([entry]);
  return entry;
}

/** One store update for all, since each costs the length of the journal. */
function publishEntries(context: AppContext, savedEntries: Entry[]): void {
  const { entries, setEntries } = context.stores.entries.getState();
  setEntries([...savedEntries, ...entries].sort(compareWallOrder));
  const savedIds = new Set(savedEntries.map(({ id }) => id));
  const remainingRows = getBatchRows(context).filter(({ photo }) => !savedIds.has(photo.id));
  void writeBatch(context, remainingRows);
}

/** Inserts each selected row on its own, so that a failure or a kill costs no other row. */
export function saveBatch(context: AppContext): Promise<BatchReport | 'quotaReached'> {
  // The button counted these rows. Others may finish measuring while the save waits for its turn.
  const selectedIds = new Set(listSelectedRows(getBatchRows(context)).map(({ photo }) => photo.id));
  return runJournalWrite(context, async () => {
    const rows = listSelectedRows(getBatchRows(context)).filter(({ photo }) =>
      selectedIds.has(photo.id),
    );
    if (exceedsQuota(context, rows.length)) return 'quotaReached';

    const report: BatchReport = { savedEntries: [], errors: [] };
    for (const [index, row] of rows.entries()) {
      try {
        report.savedEntries.push(await insertRow(context, row, index));
      } catch (error) {
        logError(context, 'saveBatchRow', error);
        report.errors.push(await classifyWriteError(context, error));
      }
    }
    publishEntries(context, report.savedEntries);
    return report;
  });
}
