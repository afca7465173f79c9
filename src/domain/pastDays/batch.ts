import * as v from '@badrap/valita';
import { parseISO } from 'date-fns/parseISO';

import { createEnumSchema } from '@/utils/schemas';

import type { Entry } from '../journal/entry';
import { entryDateSchema } from '../journal/entryDateSchema';
import { buildEntry, type UnsavedPhoto, unsavedPhotoSchema } from '../journal/unsavedPhoto';
import { findDuplicate } from '../photo/fingerprint';

export const batchRowSchema = v.object({
  photo: unsavedPhotoSchema,
  /** Null until the user dates a photo whose file has no date. */
  entryDate: entryDateSchema.nullable(),
  note: v.string(),
  /** Has an effect only while the row `isSavable`. */
  isChecked: v.boolean(),
  /** Where the same picture was found when this one was measured. */
  duplicateSource: createEnumSchema(['journal', 'batch']).nullable(),
});

export type BatchRow = v.Infer<typeof batchRowSchema>;
export type SavableRow = BatchRow & { entryDate: string };

export function createBatchRow(photo: UnsavedPhoto): BatchRow {
  const entryDate = photo.source.takenDate;
  return { photo, entryDate, note: '', isChecked: true, duplicateSource: null };
}

/** Oldest first, with the undated rows last. */
export function sortBatchRows(rows: BatchRow[]): BatchRow[] {
  const getSortKey = ({ entryDate, photo }: BatchRow): string =>
    `${entryDate ?? '9999-12-31'} ${photo.source.takenTime ?? '24:00:00'}`;
  return [...rows].sort((left, right) => {
    const [leftKey, rightKey] = [getSortKey(left), getSortKey(right)];
    return Number(leftKey > rightKey) - Number(leftKey < rightKey);
  });
}

export function isMeasuring({ photo }: BatchRow): boolean {
  return photo.analysis.status === 'measuring';
}

export function isSavable(row: BatchRow): row is SavableRow {
  return row.photo.analysis.status === 'measured' && row.entryDate !== null;
}

/** True if the user may still want to save `row`, or has written its note. */
export function hasUnsavedWork(row: BatchRow): boolean {
  return isMeasuring(row) || (isSavable(row) && row.isChecked) || row.note.trim() !== '';
}

export function listSelectedRows(rows: BatchRow[]): SavableRow[] {
  return rows.filter(isSavable).filter((row) => row.isChecked);
}

/** Returns `row` unchecked and marked, if `entries` or `rows` already hold `fingerprint`. */
export function markDuplicate(
  row: BatchRow,
  fingerprint: string,
  entries: Entry[],
  rows: BatchRow[],
): BatchRow {
  if (findDuplicate(fingerprint, entries)) {
    return { ...row, isChecked: false, duplicateSource: 'journal' };
  }
  const photos = rows.map(({ photo }) => photo);
  if (findDuplicate(fingerprint, photos)) {
    return { ...row, isChecked: false, duplicateSource: 'batch' };
  }
  return row;
}

/** Returns `row` with the journal as its `duplicateSource`, if its duplicate is in `savedEntries`. */
export function updateDuplicateSource(row: BatchRow, savedEntries: Entry[]): BatchRow {
  const isDuplicateSaved =
    row.duplicateSource && findDuplicate(row.photo.fingerprint, savedEntries);
  return isDuplicateSaved ? { ...row, duplicateSource: 'journal' } : row;
}

/**
 * `createdAt` orders the entries of one day, so it is the time at which the photo was taken, where
 * the file has one. `index`, the row's position in the save, separates photos of the same second.
 */
export function buildBatchEntry(row: SavableRow, index: number, now: number): Entry {
  const { takenDate, takenTime } = row.photo.source;
  const takenAt = takenDate && takenTime ? parseISO(`${takenDate}T${takenTime}`).getTime() : now;
  const createdAt = Math.max(0, takenAt) + index;
  return { ...buildEntry(row.photo, { ...row, createdAt }), updatedAt: Math.max(now, createdAt) };
}
