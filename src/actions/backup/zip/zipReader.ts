import { type Reader, unzipRaw, type ZipEntry } from 'unzipit';

import { InvalidBackupError } from '@/domain/backupErrors';
import type { ArchiveReader } from '@/services/archive.service';

import { installDecompressionStream } from './decompressionStream';

/** Bounds what is held in memory at once: one item, or the central directory. */
export const MAX_ITEM_BYTES = 64_000_000;

/** "PK", with which every zip record starts. */
const ZIP_SIGNATURE = [0x50, 0x4b];
/** Stored and deflated. */
const SUPPORTED_COMPRESSION_METHODS = [0, 8];

export type ZipItem = ZipEntry;

/** Distinguishes an I/O failure from unzipit's errors, which have no class of their own. */
class ArchiveReadError extends Error {
  override name = 'ArchiveReadError';
}

function assertItemSize(name: string, byteCount: number): void {
  if (byteCount <= MAX_ITEM_BYTES) return;
  const message = `${name} has ${byteCount} bytes, which exceeds ${MAX_ITEM_BYTES}`;
  throw new InvalidBackupError('tooLarge', message);
}

/** Offsets and lengths come from the archive, so they are checked before they reach native code. */
function createBoundedReader(file: ArchiveReader): Reader {
  return {
    getLength: async () => file.byteCount,
    async read(offset, length) {
      if (offset < 0 || offset + length > file.byteCount) {
        throw new RangeError(`Range ${offset}+${length} is outside ${file.byteCount} bytes`);
      }
      assertItemSize(`Range at offset ${offset}`, length);
      return file.readBytes(offset, length).catch((cause: unknown) => {
        throw new ArchiveReadError(`Cannot read ${length} bytes at offset ${offset}`, { cause });
      });
    },
  };
}

function classifyZipError(error: unknown): Error {
  if (error instanceof ArchiveReadError || error instanceof InvalidBackupError) return error;
  return new InvalidBackupError('damaged', 'Zip structure is invalid', { cause: error });
}

/** Reads only the central directory, and returns the items by name. */
export async function readZipIndex(file: ArchiveReader): Promise<Map<string, ZipItem>> {
  const firstBytes = await file.readBytes(0, ZIP_SIGNATURE.length);
  if (firstBytes.some((byte, index) => byte !== ZIP_SIGNATURE[index])) {
    throw new InvalidBackupError('foreign', 'File does not start with a zip signature');
  }
  try {
    const { entries } = await unzipRaw(createBoundedReader(file));
    // Windows PowerShell separates directories with backslashes.
    return new Map(entries.map((item) => [item.name.replaceAll('\\', '/'), item]));
  } catch (error) {
    throw classifyZipError(error);
  }
}

/** Throws `InvalidBackupError` if the central directory shows that `item` cannot be read. */
export function assertReadableItem(item: ZipItem): void {
  const { name, size, encrypted, compressionMethod } = item;
  if (encrypted || !SUPPORTED_COMPRESSION_METHODS.includes(compressionMethod)) {
    const message = `${name} has encrypted=${encrypted}, compressionMethod=${compressionMethod}`;
    throw new InvalidBackupError('unsupported', message);
  }
  assertItemSize(name, size);
}

/** unzipit stops inflating at the declared size, and verifies no checksum. */
export async function readZipItem(item: ZipItem): Promise<Uint8Array> {
  assertReadableItem(item);
  installDecompressionStream();
  try {
    return new Uint8Array(await item.arrayBuffer());
  } catch (error) {
    throw classifyZipError(error);
  }
}
