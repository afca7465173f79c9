import { mergeRecords } from '@/domain/backup/backupMerge';
import type { ImportStep } from '@/domain/backup/importPlan';
import { inspectJpeg } from '@/domain/backup/jpegStructure';
import { getToday } from '@/domain/calendar/entryDate';
import { PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { readCheckedEntries } from '../launch/checkedEntries';
import { findUsablePhoto } from './importedPhoto';
import type { Backup } from './readBackup';
import { assertAvailableSpace, runWithProgress, type TransferOptions } from './transfer';

/** Covers the thumbnail and the row that accompany a photo. */
const OVERHEAD_BYTES_PER_PHOTO = 100_000;

/** A read error fails the import, since the photo may be intact and must not be replaced. */
async function isIntactPhoto({ services }: AppContext, path: string): Promise<boolean> {
  return inspectJpeg(await services.files.readBytes(path)) !== null;
}

/**
 * Compares `backup` with the journal, and checks the bytes of every photo that the import would
 * write or replace. Changes nothing. Resolves with null if `options.signal` aborts.
 */
export async function planImport(
  context: AppContext,
  backup: Backup,
  options: TransferOptions,
): Promise<ImportStep[] | null> {
  const { entries } = await readCheckedEntries(context);
  const storedEntriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const storedPhotoPaths = new Set(await context.services.files.listFiles(PHOTO_DIRECTORY));
  const today = getToday();
  const candidates = backup.entries.map(({ records, photos }) => {
    const merge = mergeRecords(records, storedEntriesById.get(records[0].id) ?? null, today);
    const hasPhotoFile = merge.storedEntry !== null && storedPhotoPaths.has(merge.entry.photoPath);
    return { merge, photos, hasPhotoFile };
  });

  // Before the check, which can take minutes.
  const requiredBytes = candidates
    .flatMap(({ photos, hasPhotoFile }) => (hasPhotoFile ? [] : photos.slice(0, 1)))
    .reduce((sum, { item }) => sum + item.size + OVERHEAD_BYTES_PER_PHOTO, 0);
  if (requiredBytes > 0) await assertAvailableSpace(context, requiredBytes);

  const steps: ImportStep[] = [];
  await runWithProgress(
    'checking',
    candidates,
    options,
    async ({ merge, photos, hasPhotoFile }) => {
      const needsPhoto = !hasPhotoFile || !(await isIntactPhoto(context, merge.entry.photoPath));
      const photoItem = needsPhoto ? await findUsablePhoto(context, backup.file, photos) : null;
      steps.push({ ...merge, needsPhoto, photoItem });
    },
  );
  return options.signal.aborted ? null : steps;
}
