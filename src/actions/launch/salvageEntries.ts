import { getToday } from '@/domain/calendar/entryDate';
import { compareWallOrder, type Entry } from '@/domain/journal/entry';
import {
  ENTRY_COLUMNS,
  isPhotoSide,
  toUncheckedRow,
  type UncheckedRow,
} from '@/domain/journal/entryRow';
import { PENDING_DATABASE_PATH } from '@/domain/journal/repairPaths';
import { findRowId, type RepairedRow, repairRow } from '@/domain/journal/repairRow';
import { getEntryPaths, PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';
import { inspectJpeg } from '@/domain/photo/jpegStructure';
import type { Size } from '@/domain/photo/photoSize';
import { scanRecords } from '@/services/repository/scanRecords';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';

/** For a row whose size is damaged and whose photo is missing or unreadable. */
const FALLBACK_PHOTO_SIZE = { width: 4, height: 3 };

export interface SalvageResult {
  /** In wall order. */
  entries: Entry[];
  /** The entries whose date, angle or note was damaged. */
  reviewIds: string[];
}

/** Reads the file that holds the journal: during a rebuild, that is still the damaged one. */
export async function readDatabaseFile({ services }: AppContext): Promise<Uint8Array> {
  const { database, files } = services;
  const isRebuildPending = await files.hasFile(PENDING_DATABASE_PATH);
  return isRebuildPending ? files.readBytes(PENDING_DATABASE_PATH) : database.readFile();
}

async function readRowPhotoSize(context: AppContext, id: string, row: UncheckedRow): Promise<Size> {
  const { photoWidth: width, photoHeight: height } = row;
  if (isPhotoSide(width) && isPhotoSide(height)) return { width, height };
  const reading = context.services.files.readBytes(getEntryPaths(id).photoPath);
  const photoBytes = await logRejection(context, 'readPhotoSize', reading);
  return (photoBytes && inspectJpeg(photoBytes)) ?? FALLBACK_PHOTO_SIZE;
}

/** Returns every entry that `fileBytes`, a database in any state, still holds. Writes nothing. */
export async function salvageEntries(
  context: AppContext,
  fileBytes: Uint8Array,
): Promise<SalvageResult> {
  const photoPaths = new Set(await context.services.files.listFiles(PHOTO_DIRECTORY));
  const today = getToday();
  const rowsById = new Map<string, RepairedRow>();
  for (const row of scanRecords(fileBytes, ENTRY_COLUMNS.length).map(toUncheckedRow)) {
    const id = findRowId(row, photoPaths);
    // A damaged cell pointer can lead into the middle of an intact row, and so repeat its id.
    if (id === null || rowsById.get(id)?.needsReview === false) continue;
    const photoSize = await readRowPhotoSize(context, id, row);
    rowsById.set(id, repairRow(row, { id, photoSize, today }));
  }

  // After damage while the app runs, the store still has what the file has lost. An entry without
  // a photo may have been deleted by an action of a destroyed activity.
  for (const entry of context.stores.entries.getState().entries) {
    if (photoPaths.has(entry.photoPath)) rowsById.set(entry.id, { entry, needsReview: false });
  }

  const rows = [...rowsById.values()];
  return {
    entries: rows.map(({ entry }) => entry).sort(compareWallOrder),
    reviewIds: rows.filter(({ needsReview }) => needsReview).map(({ entry }) => entry.id),
  };
}
