import type { Entry } from '../journal/entry';
import type { Settings } from '../journal/settings';

/** Home asks for a backup once this many entries are in none. */
const PROMPT_ENTRY_COUNT = 30;

type BackupSettings = Pick<Settings, 'backedUpVersions' | 'lastBackupAt'>;

/** By entry id, the `updatedAt` that a backup holds. */
export type BackedUpVersions = Record<string, number>;

/** The entries and edits that no backup contains. */
export interface BackupGap {
  /** Entries that no backup holds. */
  missingEntries: Entry[];
  /** Entries that a backup holds without their latest edit. */
  editedCount: number;
}

export function toVersions(entries: Pick<Entry, 'id' | 'updatedAt'>[]): BackedUpVersions {
  return Object.fromEntries(entries.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Settings of version 1 have only the time of the last export, so the versions are inferred. */
export function getBackedUpVersions(
  entries: Entry[],
  { backedUpVersions, lastBackupAt }: BackupSettings,
): BackedUpVersions {
  if (backedUpVersions !== null) return backedUpVersions;
  if (lastBackupAt === null) return {};
  const exportedEntries = entries.filter(({ createdAt }) => createdAt <= lastBackupAt);
  return Object.fromEntries(
    exportedEntries.map(({ id, updatedAt }) => [id, Math.min(updatedAt, lastBackupAt)]),
  );
}

export function getBackupGap(entries: Entry[], settings: BackupSettings): BackupGap {
  const versions = getBackedUpVersions(entries, settings);
  const isEdited = ({ id, updatedAt }: Entry): boolean => updatedAt > (versions[id] ?? Infinity);
  return {
    missingEntries: entries.filter(({ id }) => versions[id] === undefined),
    editedCount: entries.filter(isEdited).length,
  };
}

/** After a dismissal, only the entries created since then count. */
export function isBackupPromptDue(
  { missingEntries }: BackupGap,
  dismissedAt: number | null,
): boolean {
  const isNew = ({ createdAt }: Entry): boolean => dismissedAt === null || createdAt > dismissedAt;
  return missingEntries.filter(isNew).length >= PROMPT_ENTRY_COUNT;
}
