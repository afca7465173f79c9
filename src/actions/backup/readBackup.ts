import { InvalidBackupError } from '@/domain/backup/backupErrors';
import {
  type BackupPhoto,
  type BackupRecord,
  decodeManifest,
  type Manifest,
  MANIFEST_NAME,
} from '@/domain/backup/backupManifest';
import { getFileName } from '@/domain/journal/storagePaths';
import type { ArchiveReader } from '@/services/archive.service';
import { InvalidZipError } from '@/zip/zipErrors';
import type { ZipItem } from '@/zip/zipFormat';
import { assertReadableItem, readZipIndex, readZipItem } from '@/zip/zipReader';

/** An open backup. In `records`, `photo` is null unless the archive has a matching item. */
export interface Backup extends Manifest {
  getPhotoByteCount(photo: BackupPhoto): number;
  /** Resolves with null if the photo is damaged, so that the other photos can still be imported. */
  readPhoto(photo: BackupPhoto): Promise<Uint8Array | null>;
}

/** A backup that was unzipped and zipped again has its manifest inside a top directory. */
function findManifest(itemsByName: Map<string, ZipItem>): { item: ZipItem; namePrefix: string } {
  const [outermostManifest] = [...itemsByName]
    .filter(([name]) => getFileName(name) === MANIFEST_NAME)
    .sort(([leftName], [rightName]) => leftName.length - rightName.length);
  if (!outermostManifest) {
    throw new InvalidBackupError('foreign', `Archive has no ${MANIFEST_NAME}`);
  }
  const [name, item] = outermostManifest;
  return { item, namePrefix: name.slice(0, -MANIFEST_NAME.length) };
}

async function readIntactItem(file: ArchiveReader, item: ZipItem): Promise<Uint8Array | null> {
  try {
    return await readZipItem(file, item);
  } catch (error) {
    if (error instanceof InvalidZipError) return null;
    throw error;
  }
}

/** Reads the index and the manifest, and no photo. Bad content rejects with `InvalidBackupError`. */
export async function readBackup(file: ArchiveReader): Promise<Backup> {
  const itemsByName = await readZipIndex(file);
  const { item: manifestItem, namePrefix } = findManifest(itemsByName);
  const { records, invalidCount } = decodeManifest(await readZipItem(file, manifestItem));

  function findItem(photo: BackupPhoto): ZipItem | undefined {
    const item = itemsByName.get(namePrefix + photo.name);
    return item?.crc32 === photo.crc32 ? item : undefined;
  }

  function resolvePhoto(record: BackupRecord): BackupRecord {
    const item = record.photo && findItem(record.photo);
    if (!item) return { ...record, photo: null };
    assertReadableItem(item);
    return record;
  }

  return {
    records: records.map(resolvePhoto),
    invalidCount,
    getPhotoByteCount: (photo) => findItem(photo)?.size ?? 0,
    async readPhoto(photo) {
      const item = findItem(photo);
      return item ? readIntactItem(file, item) : null;
    },
  };
}
