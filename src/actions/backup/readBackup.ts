import { InvalidBackupError } from '@/domain/backupErrors';
import {
  type BackupPhoto,
  type BackupRecord,
  decodeManifest,
  type Manifest,
  MANIFEST_NAME,
} from '@/domain/backupManifest';
import { getFileName } from '@/domain/storagePaths';
import type { ArchiveReader } from '@/services/archive.service';

import { computeCrc32 } from './checksum';
import { assertReadableItem, readZipIndex, readZipItem, type ZipItem } from './zip/zipReader';

/** An open backup. In `records`, `photo` is null unless the archive has an item for it. */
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

async function readIntactItem(item: ZipItem, expectedCrc32: number): Promise<Uint8Array | null> {
  try {
    const bytes = await readZipItem(item);
    return computeCrc32(bytes) === expectedCrc32 ? bytes : null;
  } catch (error) {
    if (error instanceof InvalidBackupError) return null;
    throw error;
  }
}

/** Reads the index and the manifest, and no photo. Bad content rejects with `InvalidBackupError`. */
export async function readBackup(file: ArchiveReader): Promise<Backup> {
  const itemsByName = await readZipIndex(file);
  const { item: manifestItem, namePrefix } = findManifest(itemsByName);
  const { records, invalidCount } = decodeManifest(await readZipItem(manifestItem));

  const findItem = (photo: BackupPhoto): ZipItem | undefined =>
    itemsByName.get(namePrefix + photo.name);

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
      return item ? readIntactItem(item, photo.crc32) : null;
    },
  };
}
