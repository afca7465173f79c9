import { toVersions } from '@/domain/backup/backupCoverage';
import { EmptyJournalError } from '@/domain/backup/backupErrors';
import {
  type BackupPhoto,
  type BackupRecord,
  encodeManifest,
  getBackupPhotoName,
  MANIFEST_NAME,
  toBackupRecord,
} from '@/domain/backup/backupManifest';
import type { Entry } from '@/domain/journal/entry';
import { PHOTO_DIRECTORY } from '@/domain/journal/storagePaths';
import { inspectJpeg } from '@/domain/photo/jpegStructure';
import { truncateToValueLimit } from '@/services/storageLimit';
import type { ZipWriter } from '@/zip/zipWriter';

import type { AppContext } from '../context';
import { readCheckedEntries } from '../launch/checkedEntries';
import { updateSettings } from '../settings';
import { exportArchive } from './exportArchive';
import { readPhotoChecksums, writePhotoChecksums } from './photoChecksums';
import { classifyTransferError, type TransferOptions } from './transfer';

/** Holds what is left of a photo that is no JPEG any more. No record refers to it, so import ignores it. */
const DAMAGED_NAME_PREFIX = 'damaged-';

export interface BackupReport {
  fileName: string;
  entryCount: number;
  /** The dates of the entries that were exported without an intact photo, by cause. */
  missingPhotoDates: string[];
  damagedPhotoDates: string[];
  /** Entries that the backup lacks, because the database is damaged. */
  unreadableCount: number;
}

interface ExportedPhoto {
  photo: BackupPhoto | null;
  problem: 'missing' | 'damaged' | null;
}

/** A read error fails the export, since a retry may succeed. */
async function addPhoto(
  { services: { files } }: AppContext,
  zip: ZipWriter,
  entry: Entry,
  expectedCrc32: number | undefined,
): Promise<ExportedPhoto> {
  if (!(await files.hasFile(entry.photoPath))) return { photo: null, problem: 'missing' };
  const bytes = await files.readBytes(entry.photoPath);
  const name = getBackupPhotoName(entry);
  if (!inspectJpeg(bytes)) {
    if (bytes.length > 0) await zip.addStoredItem(DAMAGED_NAME_PREFIX + name, bytes);
    return { photo: null, problem: 'damaged' };
  }
  const actualCrc32 = await zip.addStoredItem(name, bytes);
  // A changed photo may still be viewable. Its original checksum tells import that it has changed.
  const crc32 = expectedCrc32 ?? actualCrc32;
  return { photo: { name, crc32 }, problem: crc32 === actualCrc32 ? null : 'damaged' };
}

async function recordBackup(context: AppContext, records: BackupRecord[]): Promise<void> {
  const checksums = records.flatMap(({ id, photo }) => (photo ? [[id, photo.crc32]] : []));
  await updateSettings(context, {
    lastBackupAt: Date.now(),
    backedUpVersions: toVersions(records),
  });
  await writePhotoChecksums(context, truncateToValueLimit(Object.fromEntries(checksums)));
}

/**
 * Exports what the database holds, whether or not the journal has opened. Resolves with null if
 * the user cancels. The settings record a backup only once a file with every entry is saved.
 */
export async function exportBackup(
  context: AppContext,
  options: TransferOptions,
): Promise<BackupReport | null> {
  const { entries, unreadableCount } = await readCheckedEntries(context).catch(
    async (error: unknown) => {
      throw await classifyTransferError(context, error);
    },
  );
  if (entries.length === 0) throw new EmptyJournalError('The database has no readable entry');

  const checksums = await readPhotoChecksums(context);
  const records: BackupRecord[] = [];
  const datesByProblem = { missing: [] as string[], damaged: [] as string[] };
  const fileName = await exportArchive(
    context,
    {
      fileNamePrefix: 'Evenline-backup',
      sources: entries,
      sourceDirectories: [PHOTO_DIRECTORY],
      async addSource(zip, entry) {
        const { photo, problem } = await addPhoto(context, zip, entry, checksums[entry.id]);
        if (problem) datesByProblem[problem].push(entry.entryDate);
        records.push(toBackupRecord(entry, photo));
      },
      addManifest: (zip) => zip.addDeflatedItem(MANIFEST_NAME, encodeManifest(records, new Date())),
    },
    options,
  );
  if (fileName === null) return null;

  if (unreadableCount === 0) await recordBackup(context, records);
  return {
    fileName,
    entryCount: records.length,
    missingPhotoDates: datesByProblem.missing,
    damagedPhotoDates: datesByProblem.damaged,
    unreadableCount,
  };
}
