import type { Entry } from '../journal/entry';
import { type BackupPhoto, type BackupRecord, toEntry } from './backupManifest';

/** What an import does with one record of a backup. */
export interface MergeStep {
  /** The entry after the merge. */
  entry: Entry;
  rowChange: 'insert' | 'update' | 'none';
  /** True if the journal has no photo file for this entry. */
  needsPhoto: boolean;
  /** The photo to write. Null if none is needed or the backup cannot supply it. */
  photo: BackupPhoto | null;
}

export interface ImportCounts {
  addedCount: number;
  updatedNoteCount: number;
  restoredPhotoCount: number;
  unchangedCount: number;
  /** Entries that stay without a photo, because the backup's is absent or damaged. */
  missingPhotoCount: number;
  invalidCount: number;
}

/** Merges by id. Only a note can be edited, and the larger `updatedAt` decides which one stays. */
export function planMerge(
  records: BackupRecord[],
  storedEntries: Entry[],
  storedPhotoPaths: ReadonlySet<string>,
): MergeStep[] {
  const storedEntriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));

  return records.map(({ photo, ...fields }): MergeStep => {
    const storedEntry = storedEntriesById.get(fields.id);
    if (!storedEntry) {
      return { entry: toEntry(fields), rowChange: 'insert', needsPhoto: true, photo };
    }
    const { note, updatedAt } = fields;
    const isNewer = updatedAt > storedEntry.updatedAt;
    const needsPhoto = !storedPhotoPaths.has(storedEntry.photoPath);
    return {
      entry: isNewer ? { ...storedEntry, note, updatedAt } : storedEntry,
      rowChange: isNewer ? 'update' : 'none',
      needsPhoto,
      photo: needsPhoto ? photo : null,
    };
  });
}

export function hasChange({ rowChange, photo }: MergeStep): boolean {
  return rowChange !== 'none' || photo !== null;
}

export function countSteps(steps: MergeStep[], invalidCount: number): ImportCounts {
  const countMatches = (isMatch: (step: MergeStep) => boolean): number =>
    steps.filter(isMatch).length;
  return {
    addedCount: countMatches((step) => step.rowChange === 'insert'),
    updatedNoteCount: countMatches((step) => step.rowChange === 'update'),
    restoredPhotoCount: countMatches((step) => step.rowChange !== 'insert' && step.photo !== null),
    unchangedCount: countMatches((step) => !hasChange(step)),
    missingPhotoCount: countMatches((step) => step.needsPhoto && step.photo === null),
    invalidCount,
  };
}
