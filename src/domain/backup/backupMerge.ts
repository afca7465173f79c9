import { shiftEntryDate } from '../calendar/entryDate';
import type { Entry, EntryEdit } from '../journal/entry';
import { getDirection } from '../tilt/tilt';
import { type ImportedRecord, toEntry } from './backupManifest';
import { toStorableNote } from './storableNote';

/** What an import does with the row of one entry. */
export interface RowMerge {
  /** The entry after the merge. */
  entry: Entry;
  /** Null if the journal lacks the entry. */
  storedEntry: Entry | null;
  rowChange: 'insert' | 'update' | 'none';
  /** The backup's date, if it is in the future and today replaces it. */
  futureDate: string | null;
  isNoteShortened: boolean;
}

const EDITABLE_FIELDS = [
  'entryDate',
  'note',
  'angleDeg',
  'horizonY',
  'horizonVisibleX',
  'isFavorite',
] as const satisfies (keyof EntryEdit)[];

/** Returns `entry` with the editable fields of `source`. A horizon that `source` lacks stays. */
export function copyEdits(
  entry: Entry,
  source: Required<EntryEdit> & { updatedAt: number },
): Entry {
  return {
    ...entry,
    entryDate: source.entryDate,
    note: source.note,
    angleDeg: source.angleDeg,
    direction: getDirection(source.angleDeg),
    horizonY: source.horizonY ?? entry.horizonY,
    horizonVisibleX: source.horizonVisibleX ?? entry.horizonVisibleX,
    isFavorite: source.isFavorite,
    updatedAt: source.updatedAt,
  };
}

/** The larger `updatedAt` wins. */
function applyRecord(entry: Entry, record: ImportedRecord): Entry {
  if (record.updatedAt <= entry.updatedAt) return entry;
  // The app that wrote version 1 could edit only the note, so its other fields are never newer.
  if (record.version === 1) return { ...entry, note: record.note, updatedAt: record.updatedAt };
  return copyEdits(entry, record);
}

export function keepStoredEntry(storedEntry: Entry): RowMerge {
  return {
    entry: storedEntry,
    storedEntry,
    rowChange: 'none',
    futureDate: null,
    isNoteShortened: false,
  };
}

/** `records` are the backup's versions of one entry, oldest first. `today` is YYYY-MM-DD. */
export function mergeRecords(
  records: [ImportedRecord, ...ImportedRecord[]],
  storedEntry: Entry | null,
  today: string,
): RowMerge {
  const mergedEntry = records.reduce(applyRecord, storedEntry ?? toEntry(records[0]));
  if (mergedEntry === storedEntry) return keepStoredEntry(storedEntry);

  const { entryDate } = mergedEntry;
  // The backup can come from a time zone that is a day ahead.
  const isFuture = entryDate > today && entryDate > shiftEntryDate(today, 1);
  const { note, isShortened } = toStorableNote(mergedEntry.note);
  const entry = { ...mergedEntry, note, entryDate: isFuture ? today : entryDate };
  if (storedEntry && EDITABLE_FIELDS.every((field) => entry[field] === storedEntry[field])) {
    return keepStoredEntry(storedEntry);
  }
  return {
    entry,
    storedEntry,
    rowChange: storedEntry ? 'update' : 'insert',
    futureDate: isFuture ? entryDate : null,
    isNoteShortened: isShortened,
  };
}
