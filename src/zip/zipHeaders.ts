/**
 * Encodes the records of a zip file. fflate's streaming writer defers every size to a data
 * descriptor, and a streaming reader cannot find the end of a stored item without its size.
 */
import { concatenateBytes, createDataView } from '@/utils/bytes';

import {
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  UINT32_RANGE,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_MARKER,
  type ZipItem,
} from './zipFormat';

const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x800;
const MAX_UINT16 = 0xffff;
const MIN_DOS_YEAR = 1980;
const MAX_DOS_YEAR = 2107;

/** A little-endian integer. */
type Field = [byteCount: 2 | 4 | 8, value: number];

function encodeFields(fields: Field[]): Uint8Array {
  const bytes = new Uint8Array(fields.reduce((sum, [byteCount]) => sum + byteCount, 0));
  const view = createDataView(bytes);
  let offset = 0;
  for (const [byteCount, value] of fields) {
    if (byteCount === 2) view.setUint16(offset, value, true);
    else view.setUint32(offset, value % UINT32_RANGE, true);
    if (byteCount === 8) view.setUint32(offset + 4, Math.floor(value / UINT32_RANGE), true);
    offset += byteCount;
  }
  return bytes;
}

/** A zip holds only the years 1980 to 2107, so a `date` outside them becomes 1 January 1980. */
export function toDosTime(date: Date): number {
  const year = date.getFullYear();
  if (year < MIN_DOS_YEAR || year > MAX_DOS_YEAR) return toDosTime(new Date(MIN_DOS_YEAR, 0, 1));
  const dateBits = ((year - MIN_DOS_YEAR) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const timeBits = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return dateBits * 2 ** 16 + timeBits;
}

/** The fields that an item's local header and its central directory header share. */
function listSharedFields(item: ZipItem, dosTime: number, nameBytes: Uint8Array): Field[] {
  return [
    [2, item.offset >= ZIP64_MARKER ? ZIP64_VERSION : DEFLATE_VERSION],
    [2, UTF8_NAME_FLAG],
    [2, item.compressionMethod],
    [4, dosTime],
    [4, item.crc32],
    [4, item.compressedSize],
    [4, item.size],
    [2, nameBytes.length],
  ];
}

export function encodeLocalHeader(item: ZipItem, dosTime: number): Uint8Array {
  const nameBytes = new TextEncoder().encode(item.name);
  const fixedBytes = encodeFields([
    [4, LOCAL_HEADER.signature],
    ...listSharedFields(item, dosTime, nameBytes),
    [2, 0], // Extra field length
  ]);
  return concatenateBytes([fixedBytes, nameBytes]);
}

/** Only `item.offset` can need Zip64: an item is written from memory, so its sizes fit 32 bits. */
function encodeDirectoryHeader(item: ZipItem, dosTime: number): Uint8Array {
  const nameBytes = new TextEncoder().encode(item.name);
  const zip64Fields: Field[] = [
    [2, ZIP64_EXTRA_FIELD_ID],
    [2, 8], // Length of the offset
    [8, item.offset],
  ];
  const extraBytes = encodeFields(item.offset >= ZIP64_MARKER ? zip64Fields : []);
  const fixedBytes = encodeFields([
    [4, DIRECTORY_HEADER.signature],
    [2, ZIP64_VERSION], // Version made by
    ...listSharedFields(item, dosTime, nameBytes),
    [2, extraBytes.length],
    [2, 0], // Comment length
    [2, 0], // Disk number
    [2, 0], // Internal attributes
    [4, 0], // External attributes
    [4, Math.min(item.offset, ZIP64_MARKER)],
  ]);
  return concatenateBytes([fixedBytes, nameBytes, extraBytes]);
}

function encodeEndRecords(itemCount: number, offset: number, length: number): Uint8Array {
  const zip64Fields: Field[] = [
    [4, ZIP64_END_RECORD.signature],
    [8, ZIP64_END_RECORD.length - 12], // Length after this field
    [2, ZIP64_VERSION], // Version made by
    [2, ZIP64_VERSION], // Version needed
    [8, 0], // Disk numbers
    [8, itemCount], // On this disk
    [8, itemCount],
    [8, length],
    [8, offset],
    [4, ZIP64_LOCATOR.signature],
    [4, 0], // Disk number
    [8, offset + length],
    [4, 1], // Disk count
  ];
  const isZip64 = itemCount >= MAX_UINT16 || offset >= ZIP64_MARKER;
  return encodeFields([
    ...(isZip64 ? zip64Fields : []),
    [4, END_RECORD.signature],
    [4, 0], // Disk numbers
    [2, Math.min(itemCount, MAX_UINT16)], // On this disk
    [2, Math.min(itemCount, MAX_UINT16)],
    [4, length],
    [4, Math.min(offset, ZIP64_MARKER)],
    [2, 0], // Comment length
  ]);
}

/** Returns everything that follows the last item, which ends at `offset`. */
export function encodeDirectory(items: ZipItem[], dosTime: number, offset: number): Uint8Array {
  const headers = concatenateBytes(items.map((item) => encodeDirectoryHeader(item, dosTime)));
  return concatenateBytes([headers, encodeEndRecords(items.length, offset, headers.length)]);
}
