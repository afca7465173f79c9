import type { BackupReport } from '@/actions/backup/exportBackup';
import type { ImportReport, ImportSummary } from '@/actions/backup/importBackup';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import { MAX_NOTE_LENGTH } from '@/domain/journal/note';
import { formatCount } from '@/utils/plural';

const MAX_LISTED_DATES = 12;

export interface NoticeLine {
  kind: 'planned' | 'choice' | 'completed' | 'skipped' | 'warning' | 'file';
  text: string;
  /** Names the entries that `text` counts. */
  detail?: string;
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

/** Returns no line if `count` is 0. */
function listCountLine(count: number, kind: NoticeLine['kind'], text: string): NoticeLine[] {
  return count > 0 ? [{ kind, text }] : [];
}

/** Returns a warning such as "2 photos left out" that names `dates`, or no line without any. */
function listDatesLine(dates: string[], formatText: (count: number) => string): NoticeLine[] {
  if (dates.length === 0) return [];
  const names = dates.slice(0, MAX_LISTED_DATES).map((date) => formatFullDate(date));
  const unlistedCount = dates.length - names.length;
  if (unlistedCount > 0) names.push(`and ${unlistedCount.toLocaleString()} more`);
  // A date can contain a comma, and reads badly across two lines.
  const detail = names.map((name) => name.replaceAll(' ', '\u00a0')).join(' · ');
  return [{ kind: 'warning', text: formatText(dates.length), detail }];
}

function formatPhotoCount(count: number): string {
  return formatCount(count, 'photo');
}

/** `kind` is `planned` before the import, and `completed` after it. */
function listImportLines(summary: ImportSummary, kind: 'planned' | 'completed'): NoticeLine[] {
  const { addedCount, updatedCount, restoredPhotoCount, unchangedCount } = summary;
  const { invalidCount, backupCount, unreadableBackupCount } = summary;
  const tense = kind === 'planned' ? ' will be' : '';
  return [
    ...listCountLine(backupCount - 1, 'file', `${backupCount} backups in this file${tense} merged`),
    ...listCountLine(addedCount, kind, `${formatEntryCount(addedCount)}${tense} added`),
    ...listCountLine(
      updatedCount,
      kind === 'planned' ? 'choice' : kind,
      `${formatEntryCount(updatedCount)} ${kind === 'planned' ? 'with a newer edit: choose below' : 'updated to a newer edit'}`,
    ),
    ...listCountLine(
      restoredPhotoCount,
      kind,
      `${formatCount(restoredPhotoCount, 'missing or damaged photo')}${tense} restored`,
    ),
    ...listCountLine(
      unreadableBackupCount,
      'warning',
      `${formatCount(unreadableBackupCount, 'other backup')} in this file can't be read`,
    ),
    ...listCountLine(
      invalidCount,
      'warning',
      `${formatEntryCount(invalidCount)}${tense} skipped: damaged in the backup`,
    ),
    ...listDatesLine(
      summary.missingPhotoDates,
      (count) => `${formatPhotoCount(count)} missing or damaged in the backup`,
    ),
    ...listDatesLine(
      summary.shortenedNoteDates,
      (count) =>
        `${formatCount(count, 'note')}${tense} shortened to fit ${MAX_NOTE_LENGTH} characters`,
    ),
    ...listDatesLine(
      summary.futureDates,
      (count) => `${formatEntryCount(count)} dated in the future${tense} moved to today`,
    ),
    ...listCountLine(
      unchangedCount,
      'skipped',
      `${formatEntryCount(unchangedCount)}${tense} skipped: already in your journal`,
    ),
  ];
}

export function describeImportPlan(summary: ImportSummary): Omit<Notice, 'title'> {
  const sentences = [
    'No entry in your journal will be deleted.',
    summary.missingPhotoDates.length > 0 && 'An intact backup can add any missing photo later.',
    summary.futureDates.length > 0 && "If this phone's date is wrong, correct it first.",
  ];
  return {
    lines: listImportLines(summary, 'planned'),
    description: sentences.filter(Boolean).join(' '),
  };
}

export function describeImport(report: ImportReport): Notice {
  const { status, keptCount } = report;
  const keptText = `${formatEntryCount(keptCount)} kept as on this phone`;
  const lines = [
    ...listImportLines(report, 'completed'),
    ...listCountLine(keptCount, 'skipped', keptText),
  ];
  return { ...IMPORT_STATUS_TEXT[status], lines };
}

function getExportAdvice({
  unreadableCount,
  missingPhotoDates,
  damagedPhotoDates,
}: BackupReport): string {
  if (unreadableCount > 0)
    return 'Keep your older backups too. Importing one can bring an entry back.';
  return missingPhotoDates.length + damagedPhotoDates.length > 0
    ? 'Keep your older backups too. Importing one can bring a photo back.'
    : 'Keep a copy somewhere other than this phone.';
}

export function describeExport(report: BackupReport): Notice {
  const { fileName, entryCount, unreadableCount } = report;
  return {
    title: unreadableCount > 0 ? 'Incomplete backup saved' : 'Backup saved',
    lines: [
      { kind: 'completed', text: `${formatEntryCount(entryCount)} saved` },
      ...listCountLine(
        unreadableCount,
        'warning',
        `${formatEntryCount(unreadableCount)} left out: damaged on this phone`,
      ),
      ...listDatesLine(
        report.missingPhotoDates,
        (count) => `${formatPhotoCount(count)} left out: missing from this phone`,
      ),
      ...listDatesLine(
        report.damagedPhotoDates,
        (count) => `${formatPhotoCount(count)} damaged on this phone`,
      ),
      { kind: 'file', text: fileName },
    ],
    description: getExportAdvice(report),
  };
}

export function describePhotoExport(fileName: string, photoCount: number): Notice {
  return {
    title: 'Photos saved',
    lines: [
      { kind: 'completed', text: `${formatPhotoCount(photoCount)} saved` },
      { kind: 'file', text: fileName },
    ],
    description: 'Evenline keeps its copies until you delete them.',
  };
}
