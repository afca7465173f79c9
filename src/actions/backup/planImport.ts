import { mergeRecords, type RowMerge } from '@/domain/backup/backupMerge';
import type { ImportStep } from '@/domain/backup/importPlan';
import { getToday } from '@/domain/calendar/entryDate';
import { PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';
import { inspectJpeg } from '@/domain/photo/jpegStructure';
import { computeCrc32 } from '@/utils/crc32';
import type { ZipInput } from '@/zip/zipReader';

import type { AppContext } from '../context';
import { readCheckedEntries } from '../launch/checkedEntries';
import { findUsablePhoto } from './importedPhoto';
import { readPhotoChecksums } from './photoChecksums';
import type { ArchivedPhoto, Backup } from './readBackup';
import { assertAvailableSpace, runWithProgress, type TransferOptions } from './transfer';

/** Covers the thumbnail and the row that accompany a photo. */
const OVERHEAD_BYTES_PER_PHOTO = 100_000;

interface Candidate {
  merge: RowMerge;
  photos: ArchivedPhoto[];
  hasPhotoFile: boolean;
}

type PhotoPlan = Pick<ImportStep, 'needsPhoto' | 'photoItem'>;

/** A read error fails the import, since the photo may be intact and must not be replaced. */
async function planStoredPhoto(
  context: AppContext,
  file: ZipInput,
  { merge, photos }: Candidate,
  expectedCrc32: number | undefined,
): Promise<PhotoPlan> {
  const bytes = await context.services.files.readBytes(merge.entry.photoPath);
  if (!inspectJpeg(bytes)) {
    return { needsPhoto: true, photoItem: await findUsablePhoto(context, file, photos) };
  }
  if (expectedCrc32 === undefined || computeCrc32(bytes) === expectedCrc32) {
    return { needsPhoto: false, photoItem: null };
  }
  // The changed photo may still be viewable, so only the original's own bytes replace it.
  const originals = photos.filter(({ item }) => item.crc32 === expectedCrc32);
  return { needsPhoto: true, photoItem: await findUsablePhoto(context, file, originals) };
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
  const candidates = backup.entries.map(({ records, photos }): Candidate => {
    const merge = mergeRecords(records, storedEntriesById.get(records[0].id) ?? null, today);
    const hasPhotoFile = merge.storedEntry !== null && storedPhotoPaths.has(merge.entry.photoPath);
    return { merge, photos, hasPhotoFile };
  });

  // Before the check, which can take minutes.
  const requiredBytes = candidates
    .flatMap(({ photos, hasPhotoFile }) => (hasPhotoFile ? [] : photos.slice(0, 1)))
    .reduce((sum, { item }) => sum + item.size + OVERHEAD_BYTES_PER_PHOTO, 0);
  if (requiredBytes > 0) await assertAvailableSpace(context, requiredBytes);

  const checksums = await readPhotoChecksums(context);
  const steps: ImportStep[] = [];
  await runWithProgress('checking', candidates, options, async (candidate) => {
    const { merge, photos, hasPhotoFile } = candidate;
    const photoPlan = hasPhotoFile
      ? await planStoredPhoto(context, backup.file, candidate, checksums[merge.entry.id])
      : { needsPhoto: true, photoItem: await findUsablePhoto(context, backup.file, photos) };
    steps.push({ ...merge, ...photoPlan });
  });
  return options.signal.aborted ? null : steps;
}
