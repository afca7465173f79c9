import type { ZipItem } from '@/zip/zipFormat';

import type { Entry } from '../journal/entry';
import type { RowMerge } from './backupMerge';

/** What an import does with one entry of a backup. */
export interface ImportStep extends RowMerge {
  /** True if the journal has no intact photo for this entry. */
  needsPhoto: boolean;
  /** The photo to write. Null if none is needed or the backup has no usable one. */
  photoItem: ZipItem | null;
}

/** A stored entry that the backup has in a newer version. */
export interface EntryChange {
  storedEntry: Entry;
  backupEntry: Entry;
}

/** Each list has one YYYY-MM-DD date per entry, by which the user knows it. */
export interface StepSummary {
  addedCount: number;
  updatedCount: number;
  restoredPhotoCount: number;
  unchangedCount: number;
  /** Entries that stay without an intact photo, because the backup's is absent or damaged. */
  missingPhotoDates: string[];
  shortenedNoteDates: string[];
  /** As the backup has them. */
  futureDates: string[];
}

export function hasChange({ rowChange, photoItem }: ImportStep): boolean {
  return rowChange !== 'none' || photoItem !== null;
}

export function listEntryChanges(steps: ImportStep[]): EntryChange[] {
  return steps.flatMap(({ rowChange, storedEntry, entry }) =>
    rowChange === 'update' && storedEntry ? [{ storedEntry, backupEntry: entry }] : [],
  );
}

export function summarizeSteps(steps: ImportStep[]): StepSummary {
  const listDates = (isMatch: (step: ImportStep) => boolean): string[] =>
    steps.filter(isMatch).map(({ entry }) => entry.entryDate);
  const countSteps = (isMatch: (step: ImportStep) => boolean): number =>
    steps.filter(isMatch).length;
  return {
    addedCount: countSteps((step) => step.rowChange === 'insert'),
    updatedCount: countSteps((step) => step.rowChange === 'update'),
    restoredPhotoCount: countSteps(
      (step) => step.rowChange !== 'insert' && step.photoItem !== null,
    ),
    unchangedCount: countSteps((step) => !hasChange(step)),
    missingPhotoDates: listDates((step) => step.needsPhoto && step.photoItem === null),
    shortenedNoteDates: listDates((step) => step.isNoteShortened),
    futureDates: steps.flatMap(({ futureDate }) => futureDate ?? []),
  };
}
