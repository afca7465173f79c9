import { toVersions } from '@/domain/backup/backupCoverage';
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
import type { ZipWriter } from '@/zip/zipWriter';

import type { AppContext } from '../context';
import { updateSettings } from '../settings';
import { exportArchive } from './exportArchive';
import type { TransferOptions } from './transfer';

export interface ExportReport {
  fileName: string;
  entryCount: number;
  /** Entries that were exported without a photo, because its file is missing. */
  missingPhotoCount: number;
}

/** Only an absent file is skipped. A read error fails the export, since a retry may succeed. */
async function addPhoto(
  { services: { files } }: AppContext,
  zip: ZipWriter,
  entry: Entry,
): Promise<BackupPhoto | null> {
  if (!(await files.hasFile(entry.photoPath))) return null;
  const bytes = await files.readBytes(entry.photoPath);
  const name = getBackupPhotoName(entry);
  return { name, crc32: await zip.addStoredItem(name, bytes) };
}

/** Resolves with null if the user cancels. `lastBackupAt` changes only once the file is saved. */
export async function exportBackup(
  context: AppContext,
  options: TransferOptions,
): Promise<ExportReport | null> {
  const { entries } = context.stores.entries.getState();
  const records: BackupRecord[] = [];
  const fileName = await exportArchive(
    context,
    {
      fileNamePrefix: 'Evenline-backup',
      sources: entries,
      sourceDirectory: PHOTO_DIRECTORY,
      async addSource(zip, entry) {
        records.push(toBackupRecord(entry, await addPhoto(context, zip, entry)));
      },
      addManifest: (zip) => zip.addDeflatedItem(MANIFEST_NAME, encodeManifest(records, new Date())),
    },
    options,
  );
  if (fileName === null) return null;

  await updateSettings(context, {
    lastBackupAt: Date.now(),
    backedUpVersions: toVersions(entries),
  });
  const missingPhotoCount = records.filter(({ photo }) => photo === null).length;
  return { fileName, entryCount: records.length, missingPhotoCount };
}
