import { buf as computeSignedCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { InvalidBackupError } from '@/domain/backup/backupErrors';
import { MAX_ITEM_BYTES } from '@/domain/backup/backupManifest';
import type { ArchiveReader } from '@/services/archive.service';

import {
  createView,
  locateDirectory,
  MAX_TRAILER_LENGTH,
  parseDirectory,
  type ZipItem,
} from './centralDirectory';

/** "PK", with which every zip record starts. */
const ZIP_SIGNATURE = [0x50, 0x4b];
const LOCAL_HEADER_LENGTH = 30;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands about 1,000 times at most, so one chunk cannot exhaust memory. */
const INFLATE_CHUNK_BYTES = 16_384;

/** `decode` does no I/O, so its failure can only mean that the archive is damaged. */
function runDecoder<Result>(subject: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw new InvalidBackupError('damaged', `Cannot decode ${subject}`, { cause });
  }
}

function assertSizeLimit(subject: string, byteCount: number): void {
  if (byteCount <= MAX_ITEM_BYTES) return;
  const message = `${subject} has ${byteCount} bytes, which exceeds ${MAX_ITEM_BYTES}`;
  throw new InvalidBackupError('tooLarge', message);
}

/** `offset` and `length` come from the archive, so they are checked before native code gets them. */
async function readRange(file: ArchiveReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset < 0 || offset + length > file.byteCount) {
    const message = `${length} bytes at offset ${offset} are outside ${file.byteCount} bytes`;
    throw new InvalidBackupError('damaged', message);
  }
  return file.readBytes(offset, length);
}

/** Throws `RangeError` as soon as the output exceeds `size`. */
function inflateBytes(compressedBytes: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let outputOffset = 0;
  const inflate = new Inflate((chunk) => {
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflate.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
  }
  return bytes;
}

/** Reads only the central directory, and returns the items by name. */
export async function readZipIndex(file: ArchiveReader): Promise<Map<string, ZipItem>> {
  const firstBytes = await file.readBytes(0, ZIP_SIGNATURE.length);
  if (firstBytes.some((byte, index) => byte !== ZIP_SIGNATURE[index])) {
    throw new InvalidBackupError('foreign', 'File does not start with a zip signature');
  }
  const trailerOffset = Math.max(0, file.byteCount - MAX_TRAILER_LENGTH);
  const trailer = await file.readBytes(trailerOffset, MAX_TRAILER_LENGTH);
  const location = runDecoder('the end record', () => locateDirectory(trailer, trailerOffset));
  assertSizeLimit('Central directory', location.length);

  const directory = await readRange(file, location.offset, location.length);
  const items = runDecoder('the central directory', () => parseDirectory(directory, location));
  // Windows PowerShell separates directories with backslashes.
  return new Map(items.map((item) => [item.name.replaceAll('\\', '/'), item]));
}

/** Throws `InvalidBackupError` if the central directory shows that `item` cannot be read. */
export function assertReadableItem(item: ZipItem): void {
  const { name, isEncrypted, compressionMethod } = item;
  if (isEncrypted || ![STORE_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    const message = `${name} has isEncrypted=${isEncrypted}, compressionMethod=${compressionMethod}`;
    throw new InvalidBackupError('unsupported', message);
  }
  assertSizeLimit(name, Math.max(item.size, item.compressedSize));
}

/** Returns the content of `item`, verified against its checksum. */
export async function readZipItem(file: ArchiveReader, item: ZipItem): Promise<Uint8Array> {
  assertReadableItem(item);
  const header = createView(await readRange(file, item.offset, LOCAL_HEADER_LENGTH));
  const nameLength = header.getUint16(26, true);
  const extraFieldsLength = header.getUint16(28, true);
  const dataOffset = item.offset + LOCAL_HEADER_LENGTH + nameLength + extraFieldsLength;

  const data = await readRange(file, dataOffset, item.compressedSize);
  const isStored = item.compressionMethod === STORE_METHOD;
  const bytes = isStored ? data : runDecoder(item.name, () => inflateBytes(data, item.size));
  if (computeSignedCrc32(bytes) >>> 0 !== item.crc32) {
    throw new InvalidBackupError('damaged', `${item.name} does not match crc32 ${item.crc32}`);
  }
  return bytes;
}
