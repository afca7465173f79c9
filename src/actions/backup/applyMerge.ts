import { getBackedUpVersions, toVersions } from '@/domain/backup/backupCoverage';
import { copyEdits } from '@/domain/backup/backupMerge';
import type { ImportStep } from '@/domain/backup/importPlan';
import { compareWallOrder, type Entry } from '@/domain/journal/entry';
import { MONTAGE_CACHE_DIRECTORY } from '@/domain/montage/montageCachePath';
import { UnreadableImageError } from '@/domain/photo/errors';
import type { ZipInput } from '@/zip/zipReader';

import type { AppContext } from '../context';
import { logError, logRejection } from '../errorLog';
import { runJournalWrite } from '../journalWrite';
import { deleteImageFiles, writeFileAtomically } from '../photo/photoFiles';
import { writeThumbnail } from '../photo/rebuildThumbnails';
import { updateSettings } from '../settings';
import { readStorablePhoto } from './importedPhoto';
import { deletePhotoChecksums } from './photoChecksums';
import { prepareJournalForImport } from './prepareJournalForImport';
import { runWithProgress, type TransferOptions } from './transfer';

async function writeImportedPhoto(
  context: AppContext,
  entry: Entry,
  photoBytes: Uint8Array,
): Promise<void> {
  await writeFileAtomically(context, entry.photoPath, photoBytes);
  try {
    await writeThumbnail(context, entry);
  } catch (error) {
    if (!(error instanceof UnreadableImageError)) throw error;
    // The photo passed its check, so it stays, and each launch tries the thumbnail again.
    logError(context, 'writeImportedThumbnail', error);
  }
}

/** Background analysis can change a row while the user reads the confirmation. */
function getMergedEntry(step: ImportStep, currentEntry: Entry | undefined): Entry {
  if (!currentEntry) return step.entry;
  return step.rowChange === 'update' ? copyEdits(currentEntry, step.entry) : currentEntry;
}

/** Writes the files and then the row. Returns `step` as applied. */
async function applyStep(
  context: AppContext,
  file: ZipInput,
  step: ImportStep,
  currentEntry: Entry | undefined,
): Promise<ImportStep> {
  const photo = step.photoItem && (await readStorablePhoto(context, file, step.photoItem));
  const photoSize = photo && { photoWidth: photo.width, photoHeight: photo.height };
  const entry = { ...getMergedEntry(step, currentEntry), ...photoSize };
  try {
    if (photo) await writeImportedPhoto(context, entry, photo.bytes);
    if (currentEntry) await context.repository.updateEntry(entry);
    else await context.repository.insertEntries([entry]);
  } catch (error) {
    if (photo && !currentEntry) await deleteImageFiles(context, entry);
    throw error;
  }
  return { ...step, entry, photoItem: photo && step.photoItem };
}

function listPhotoIds(steps: ImportStep[]): string[] {
  return steps.filter(({ photoItem }) => photoItem !== null).map(({ entry }) => entry.id);
}

/** A replaced photo keeps its path, by which these caches would go on showing the damaged one. */
async function clearImageCaches(context: AppContext): Promise<void> {
  const { cache, images } = context.services;
  await logRejection(context, 'clearMemoryCache', images.clearMemoryCache());
  await logRejection(context, 'deleteMontages', cache.deleteDirectory(MONTAGE_CACHE_DIRECTORY));
}

/** A store update is O(entry count), so one per entry would be quadratic. */
function publishSteps({ stores }: AppContext, appliedSteps: ImportStep[]): void {
  const { entries, setEntries, incrementImageRevisions } = stores.entries.getState();
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const restoredIds = listPhotoIds(appliedSteps).filter((id) => entriesById.has(id));
  for (const { entry } of appliedSteps) entriesById.set(entry.id, entry);
  setEntries([...entriesById.values()].sort(compareWallOrder));
  if (restoredIds.length > 0) incrementImageRevisions(restoredIds);
}

/** The imported backup holds each entry that it supplied with a photo, and each edit. */
function recordBackedUpSteps(context: AppContext, appliedSteps: ImportStep[]): Promise<void> {
  const { entries, settings } = context.stores;
  const versions = getBackedUpVersions(entries.getState().entries, settings.getState().settings);
  const backedUpEntries = appliedSteps
    .filter(({ rowChange, photoItem, entry }) =>
      rowChange === 'insert' ? photoItem !== null : rowChange === 'update' && entry.id in versions,
    )
    .map(({ entry }) => entry);
  const backedUpVersions = { ...versions, ...toVersions(backedUpEntries) };
  return updateSettings(context, { backedUpVersions });
}

/**
 * Commits `steps` one at a time, and returns those that ran before `options.signal` aborted. An
 * interruption keeps every finished entry, and importing again continues with the others.
 */
export function applyMerge(
  context: AppContext,
  file: ZipInput,
  steps: ImportStep[],
  options: TransferOptions,
): Promise<ImportStep[]> {
  return runJournalWrite(context, async () => {
    await prepareJournalForImport(context);
    const { entries } = context.stores.entries.getState();
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    // First, so that a kill leaves no outdated checksum. A damaged photo keeps its own until replaced.
    await deletePhotoChecksums(context, listPhotoIds(steps.filter((step) => !step.storedEntry)));
    const appliedSteps: ImportStep[] = [];
    try {
      await runWithProgress('importing', steps, options, async (step) => {
        appliedSteps.push(await applyStep(context, file, step, entriesById.get(step.entry.id)));
      });
      return appliedSteps;
    } finally {
      await deletePhotoChecksums(context, listPhotoIds(appliedSteps));
      await recordBackedUpSteps(context, appliedSteps);
      if (listPhotoIds(appliedSteps).some((id) => entriesById.has(id)))
        await clearImageCaches(context);
      publishSteps(context, appliedSteps);
    }
  });
}
