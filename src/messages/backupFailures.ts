import {
  type BackupProblem,
  EmptyJournalError,
  InsufficientSpaceError,
  isInvalidArchiveError,
  PartialFileError,
} from '@/domain/backup/backupErrors';
import { MAX_BACKUP_ENTRY_COUNT } from '@/domain/backup/backupManifest';
import { StorageFullError } from '@/domain/journal/errors';
import { formatByteCount } from '@/utils/formatByteCount';
import { MAX_ITEM_BYTES } from '@/zip/zipReader';

import { formatEntryCount } from './backupNotices';
import { STORAGE_FULL_TEXT } from './flashMessages';

export interface FailureText {
  title: string;
  description: string;
}

export const EXPORT_FAILURE_TEXT: FailureText = {
  title: "The export didn't finish",
  description: 'Nothing was saved. Try again, or choose another folder.',
};

export const IMPORT_FAILURE_TEXT: FailureText = {
  title: "The import didn't finish",
  description: 'Any entries added so far are kept. Import the same backup again to add the rest.',
};

const PROBLEM_TEXT: Record<BackupProblem, FailureText> = {
  foreign: {
    title: "This isn't an Evenline backup",
    description: 'Choose a zip file made with Export backup. Its name starts with Evenline-backup.',
  },
  damaged: {
    title: 'This backup is incomplete or damaged',
    description:
      'It may have been cut short or corrupted while it was copied. Copy it again, or use another.',
  },
  nested: {
    title: 'The backup is inside this zip file',
    description: 'Unzip it, then import the Evenline-backup zip file that it holds.',
  },
  encoding: {
    title: "This backup's text isn't UTF-8",
    description:
      'Its journal.json was saved in another encoding, such as UTF-16. Save that file as UTF-8 and zip the backup again, or import the original.',
  },
  syntax: {
    title: "This backup's journal.json has a mistake",
    description:
      "The file isn't valid JSON, often because an edit left an extra comma or lost a quote or bracket. Correct it and zip the backup again, or import the original.",
  },
  invalidRecords: {
    title: "This backup's entries can't be read",
    description:
      'Every entry in its journal.json has a missing or invalid value. Nothing was imported. Import the original, or another backup.',
  },
  newerVersion: {
    title: 'This backup is from a newer Evenline',
    description: 'Update the app, then import it again.',
  },
  tooLarge: {
    title: 'This backup is too large',
    description: `A backup can hold up to ${formatEntryCount(MAX_BACKUP_ENTRY_COUNT)}, and each file inside it up to ${formatByteCount(MAX_ITEM_BYTES)}. Choose another backup.`,
  },
  unsupported: {
    title: "This zip file can't be opened",
    description:
      'It has a password or uses unusual compression. Unzip it, then zip it again without a password.',
  },
};

const EMPTY_JOURNAL_TEXT: FailureText = {
  title: 'No entries to export',
  description: 'No entry could be read on this phone, so no backup was saved.',
};

/** Names the cause of `error` if it is known, and otherwise returns `fallbackText`. */
export function describeFailure(error: unknown, fallbackText: FailureText): FailureText {
  if (isInvalidArchiveError(error)) return PROBLEM_TEXT[error.problem];
  if (error instanceof EmptyJournalError) return EMPTY_JOURNAL_TEXT;
  if (error instanceof PartialFileError) {
    const description = `If ${error.fileName} is in your folder, delete it: it is incomplete. Then try again, or choose another folder.`;
    return { title: EXPORT_FAILURE_TEXT.title, description };
  }
  if (error instanceof InsufficientSpaceError) {
    const description = `Free up at least ${formatByteCount(error.missingBytes)} on this phone, then try again.`;
    return { title: STORAGE_FULL_TEXT.title, description };
  }
  return error instanceof StorageFullError ? STORAGE_FULL_TEXT : fallbackText;
}
