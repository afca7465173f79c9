import { concatenateBytes, createDataView } from '@/utils/bytes';
import { computeCrc32 } from '@/utils/crc32';

import { locateDirectory, MAX_TRAILER_LENGTH, parseDirectory } from './centralDirectory';
import { inflateChunks } from './inflateChunks';
import { InvalidZipError, runDecoder } from './zipErrors';
import { DEFLATE_METHOD, LOCAL_HEADER, STORE_METHOD, type ZipItem } from './zipFormat';

/** Bounds what is in memory at once: an item or the central directory. */
export const MAX_ITEM_BYTES = 64_000_000;

/** "PK", with which every zip record starts. */
const ZIP_SIGNATURE = [0x50, 0x4b];

export interface ZipInput {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Errors are logged, and an item's name can hold the user's words. */
function describeItem({ offset }: ZipItem): string {
  return `Item at offset ${offset}`;
}

function assertSizeLimit(subject: string, byteCount: number): void {
  if (byteCount <= MAX_ITEM_BYTES) return;
  const message = `${subject} has ${byteCount} bytes, which exceeds ${MAX_ITEM_BYTES}`;
  throw new InvalidZipError('tooLarge', message);
}

/** `offset` and `length` come from the archive, so they are checked before native code gets them. */
async function readRange(file: ZipInput, offset: number, length: number): Promise<Uint8Array> {
  if (offset < 0 || offset + length > file.byteCount) {
    const message = `${length} bytes at offset ${offset} are outside ${file.byteCount} bytes`;
    throw new InvalidZipError('damaged', message);
  }
  return file.readBytes(offset, length);
}

/** Reads only the central directory, and returns the items by name. */
export async function readZipIndex(file: ZipInput): Promise<Map<string, ZipItem>> {
  const firstBytes = await file.readBytes(0, ZIP_SIGNATURE.length);
  if (firstBytes.some((byte, index) => byte !== ZIP_SIGNATURE[index])) {
    throw new InvalidZipError('foreign', 'File does not start with a zip signature');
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

/** Throws `InvalidZipError` if the central directory shows that `item` cannot be read. */
export function assertReadableItem(item: ZipItem): void {
  const { isEncrypted, compressionMethod } = item;
  if (isEncrypted || ![STORE_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    const message = `${describeItem(item)} has isEncrypted=${isEncrypted}, compressionMethod=${compressionMethod}`;
    throw new InvalidZipError('unsupported', message);
  }
  assertSizeLimit(describeItem(item), Math.max(item.size, item.compressedSize));
}

async function readItemData(file: ZipInput, item: ZipItem): Promise<Uint8Array> {
  assertReadableItem(item);
  const header = createDataView(await readRange(file, item.offset, LOCAL_HEADER.length));
  const nameLength = header.getUint16(26, true);
  const extraFieldsLength = header.getUint16(28, true);
  const dataOffset = item.offset + LOCAL_HEADER.length + nameLength + extraFieldsLength;
  return readRange(file, dataOffset, item.compressedSize);
}

interface ReadOptions {
  /** Receives the content in order as it is inflated, and can throw to refuse it early. */
  inspectChunk?: (chunk: Uint8Array) => void;
  /** Skips the checksum, for an item that an earlier read has verified. */
  isVerified?: boolean;
}

/** Returns the content of `item`, verified against its checksum. */
export async function readZipItem(
  file: ZipInput,
  item: ZipItem,
  { inspectChunk, isVerified = false }: ReadOptions = {},
): Promise<Uint8Array> {
  const data = await readItemData(file, item);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let crc32 = 0;

  function addChunk(chunk: Uint8Array): void {
    byteCount += chunk.length;
    if (byteCount > item.size) {
      throw new InvalidZipError('damaged', `${describeItem(item)} exceeds size ${item.size}`);
    }
    inspectChunk?.(chunk);
    if (!isVerified) crc32 = computeCrc32(chunk, crc32);
    chunks.push(chunk);
  }

  const isStored = item.compressionMethod === STORE_METHOD;
  if (isStored) addChunk(data);
  else await inflateChunks(data, addChunk);
  if (!isVerified && crc32 !== item.crc32) {
    const message = `${describeItem(item)} does not match crc32 ${item.crc32}`;
    throw new InvalidZipError('damaged', message);
  }
  return isStored ? data : concatenateBytes(chunks);
}
