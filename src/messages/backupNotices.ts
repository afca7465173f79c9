import type { ExportReport } from '@/actions/backup/exportBackup';
import type { ImportReport } from '@/actions/backup/importBackup';
import type { ImportCounts } from '@/domain/backup/backupMerge';
import { formatCount } from '@/utils/plural';

export interface NoticeLine {
  kind: 'planned' | 'completed' | 'skipped' | 'warning' | 'file';
  text: string;
}

/** The content of a dialog before or after an export or import. */
export interface Notice {
  title: string;
  lines?: NoticeLine[];
  description?: string;
}

const IMPORT_STATUS_TEXT: Record<ImportReport['status'], Notice> = {
  completed: { title: 'Backup imported' },
  stopped: {
    title: 'Import stopped',
    description: 'Import the same backup again to add the rest.',
  },
  unchanged: {
    title: 'Nothing to import',
    description: 'This backup has nothing to add to your journal.',
  },
};

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

/** Omits the lines whose count is 0. */
function listLines(rows: [count: number, kind: NoticeLine['kind'], text: string][]): NoticeLine[] {
  return rows.filter(([count]) => count > 0).map(([, kind, text]) => ({ kind, text }));
}

function listImportLines(counts: ImportCounts, kind: 'planned' | 'completed'): NoticeLine[] {
  const { addedCount, updatedNoteCount, restoredPhotoCount } = counts;
  const { unchangedCount, missingPhotoCount, invalidCount } = counts;
  const tense = kind === 'planned' ? ' will be' : '';
  const notes = formatCount(updatedNoteCount, 'note');
  const restoredPhotos = formatCount(restoredPhotoCount, 'missing photo');
  const missingPhotos = formatCount(missingPhotoCount, 'photo');
  const unchangedEntries = formatEntryCount(unchangedCount);
  const invalidEntries = formatEntryCount(invalidCount);
  return listLines([
    [addedCount, kind, `${formatEntryCount(addedCount)}${tense} added`],
    [updatedNoteCount, kind, `${notes}${tense} updated to a newer edit`],
    [restoredPhotoCount, kind, `${restoredPhotos}${tense} restored`],
    [unchangedCount, 'skipped', `${unchangedEntries}${tense} skipped: already in your journal`],
    [invalidCount, 'warning', `${invalidEntries}${tense} skipped: damaged in the backup`],
    [missingPhotoCount, 'warning', `${missingPhotos} missing or damaged in the backup`],
  ]);
}

export function describeImportPlan(counts: ImportCounts): Notice {
  return {
    title: 'Import this backup?',
    lines: listImportLines(counts, 'planned'),
    description: 'No entry in your journal will be deleted.',
  };
}

export function describeImport(report: ImportReport): Notice {
  return { ...IMPORT_STATUS_TEXT[report.status], lines: listImportLines(report, 'completed') };
}

export function describeExport({ fileName, entryCount, missingPhotoCount }: ExportReport): Notice {
  const missingPhotos = formatCount(missingPhotoCount, 'photo');
  const countLines = listLines([
    [entryCount, 'completed', `${formatEntryCount(entryCount)} saved`],
    [missingPhotoCount, 'warning', `${missingPhotos} left out: missing from this phone`],
  ]);
  return {
    title: 'Backup saved',
    lines: [...countLines, { kind: 'file', text: fileName }],
    description:
      missingPhotoCount > 0
        ? 'Keep your older backups too. Importing one can bring a missing photo back.'
        : 'Keep a copy somewhere other than this phone.',
  };
}

export function describePhotoExport(fileName: string, photoCount: number): Notice {
  return {
    title: 'Photos saved',
    lines: [
      { kind: 'completed', text: `${formatCount(photoCount, 'photo')} saved` },
      { kind: 'file', text: fileName },
    ],
    description: 'Evenline keeps its copies until you delete them.',
  };
}
