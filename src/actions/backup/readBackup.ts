import { InvalidBackupError, isInvalidArchiveError } from '@/domain/backup/backupErrors';
import {
  decodeManifest,
  type ImportedRecord,
  type Manifest,
  MANIFEST_NAME,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_MANIFEST_VALUE_COUNT,
} from '@/domain/backup/backupManifest';
import { createValueLimiter } from '@/domain/backup/manifestJson';
import { getFileName } from '@/domain/journal/storagePaths';
import type { ZipItem } from '@/zip/zipFormat';
import {
  assertReadableItem,
  MAX_ITEM_BYTES,
  readZipIndex,
  readZipItem,
  type ZipInput,
} from '@/zip/zipReader';

import type { AppContext } from '../context';
import { logError } from '../errorLog';

export interface ArchivedPhoto {
  item: ZipItem;
  /** False if the file was edited or damaged while the backup was unzipped. */
  isAsExported: boolean;
}

/** Every copy of one entry. An archive can hold several backups of a journal. */
export interface ArchivedEntry {
  /** Oldest first. */
  records: [ImportedRecord, ...ImportedRecord[]];
  /** Unchanged files first. */
  photos: ArchivedPhoto[];
}

export interface BackupCounts {
  /** The backups in the archive that could be read. */
  backupCount: number;
  unreadableBackupCount: number;
  /** Records that failed validation. They do not prevent the import of the others. */
  invalidCount: number;
}

export interface Backup {
  file: ZipInput;
  entries: ArchivedEntry[];
  counts: BackupCounts;
}

type ZipIndex = Map<string, ZipItem>;

interface LocatedManifest extends Manifest {
  /** The manifest's directory in the archive: empty, or ending in a slash. */
  namePrefix: string;
}

/** A backup that was unzipped and zipped again has its manifest inside a directory. */
function findManifests(index: ZipIndex): [name: string, item: ZipItem][] {
  const manifests = [...index].filter(([name]) => getFileName(name) === MANIFEST_NAME);
  if (manifests.length === 0) {
    const isNested = [...index.keys()].some((name) => /Evenline-backup[^/]*\.zip$/.test(name));
    throw new InvalidBackupError(
      isNested ? 'nested' : 'foreign',
      `Archive has no ${MANIFEST_NAME}`,
    );
  }
  const byteCount = manifests.reduce((sum, [, item]) => sum + item.size, 0);
  if (byteCount > MAX_ITEM_BYTES) {
    const message = `Manifests have ${byteCount} bytes, which exceeds ${MAX_ITEM_BYTES}`;
    throw new InvalidBackupError('tooLarge', message);
  }
  return manifests;
}

/** Rejects only if no manifest can be read. Another app's file of that name is not a failure. */
async function readManifests(
  context: AppContext,
  file: ZipInput,
  index: ZipIndex,
): Promise<{ manifests: LocatedManifest[]; failureCount: number }> {
  const manifests: LocatedManifest[] = [];
  const failures: Error[] = [];
  for (const [name, item] of findManifests(index)) {
    try {
      const inspectChunk = createValueLimiter(MAX_MANIFEST_VALUE_COUNT);
      const manifest = decodeManifest(await readZipItem(file, item, { inspectChunk }));
      manifests.push({ ...manifest, namePrefix: name.slice(0, -MANIFEST_NAME.length) });
    } catch (error) {
      if (!isInvalidArchiveError(error) || error.problem === 'tooLarge') throw error;
      if (error.problem !== 'foreign') failures.push(error);
    }
  }
  if (manifests.length === 0) {
    throw failures[0] ?? new InvalidBackupError('foreign', `No ${MANIFEST_NAME} is Evenline's`);
  }
  for (const failure of failures) logError(context, 'readManifest', failure);
  return { manifests, failureCount: failures.length };
}

function findPhotos(
  index: ZipIndex,
  namePrefix: string,
  { photo }: ImportedRecord,
): ArchivedPhoto[] {
  const item = photo && index.get(namePrefix + photo.name);
  if (!item) return [];
  assertReadableItem(item);
  return [{ item, isAsExported: item.crc32 === photo.crc32 }];
}

function groupRecords(index: ZipIndex, manifests: LocatedManifest[]): ArchivedEntry[] {
  const entriesById = new Map<string, ArchivedEntry>();
  for (const { records, namePrefix } of manifests) {
    for (const record of records) {
      const photos = findPhotos(index, namePrefix, record);
      const entry = entriesById.get(record.id);
      if (entry) {
        entry.records.push(record);
        entry.photos.push(...photos);
      } else {
        entriesById.set(record.id, { records: [record], photos });
      }
    }
  }
  for (const { records, photos } of entriesById.values()) {
    records.sort((left, right) => left.updatedAt - right.updatedAt);
    photos.sort((left, right) => Number(right.isAsExported) - Number(left.isAsExported));
  }
  return [...entriesById.values()];
}

/** Reads the index and the manifests, and no photo. See `isInvalidArchiveError` for bad content. */
export async function readBackup(context: AppContext, file: ZipInput): Promise<Backup> {
  const index = await readZipIndex(file);
  const { manifests, failureCount } = await readManifests(context, file, index);
  const entries = groupRecords(index, manifests);
  if (entries.length > MAX_BACKUP_ENTRY_COUNT) {
    const message = `Entry count ${entries.length} exceeds ${MAX_BACKUP_ENTRY_COUNT}`;
    throw new InvalidBackupError('tooLarge', message);
  }
  const invalidCount = manifests.reduce((sum, manifest) => sum + manifest.invalidCount, 0);
  const counts = {
    backupCount: manifests.length,
    unreadableBackupCount: failureCount,
    invalidCount,
  };
  return { file, entries, counts };
}
