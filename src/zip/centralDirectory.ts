import { createDataView } from '@/utils/bytes';

/**
 * Decodes the records at the end of a zip file (PKWARE APPNOTE, sections 4.3.12 to 4.3.16). fflate
 * reads them only from an archive that is entirely in memory. Malformed input throws `RangeError`.
 */
import {
  DIRECTORY_HEADER,
  END_RECORD,
  UINT32_RANGE,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_MARKER,
  type ZipItem,
} from './zipFormat';

const MAX_COMMENT_LENGTH = 0xffff;
const nameDecoder = new TextDecoder();

/** The most bytes that can follow the central directory. */
export const MAX_TRAILER_LENGTH =
  ZIP64_END_RECORD.length + ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;

export interface DirectoryLocation {
  offset: number;
  length: number;
  isZip64: boolean;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * UINT32_RANGE;
}

/** `trailer` is the end of the file, from `trailerOffset`. */
export function locateDirectory(trailer: Uint8Array, trailerOffset: number): DirectoryLocation {
  const view = createDataView(trailer);
  let endIndex = trailer.length - END_RECORD.length;
  while (endIndex >= 0 && view.getUint32(endIndex, true) !== END_RECORD.signature) endIndex -= 1;
  if (endIndex < 0) throw new RangeError('trailer has no end of central directory record');

  const zip64Index = endIndex - ZIP64_LOCATOR.length - ZIP64_END_RECORD.length;
  const isZip64 =
    zip64Index >= 0 && view.getUint32(zip64Index, true) === ZIP64_END_RECORD.signature;
  const length = isZip64 ? getUint64(view, zip64Index + 40) : view.getUint32(endIndex + 12, true);
  // The directory ends where these records start. Its stored offset can have overflowed.
  return { offset: trailerOffset + (isZip64 ? zip64Index : endIndex) - length, length, isZip64 };
}

function applyZip64Field(item: ZipItem, extraFields: DataView): ZipItem {
  const keys = (['size', 'compressedSize', 'offset'] as const).filter(
    (key) => item[key] === ZIP64_MARKER,
  );
  if (keys.length === 0) return item;

  let fieldOffset = 0;
  while (extraFields.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + extraFields.getUint16(fieldOffset + 2, true);
  }
  const zip64Item = { ...item };
  for (const [index, key] of keys.entries()) {
    zip64Item[key] = getUint64(extraFields, fieldOffset + 4 + 8 * index);
  }
  return zip64Item;
}

/** Decodes the header at the start of `bytes`. */
function parseItemHeader(bytes: Uint8Array): { item: ZipItem; headerLength: number } {
  const view = createDataView(bytes);
  if (view.getUint32(0, true) !== DIRECTORY_HEADER.signature) {
    throw new RangeError('bytes does not start with a central directory header');
  }
  const nameEnd = DIRECTORY_HEADER.length + view.getUint16(28, true);
  const extraFieldsEnd = nameEnd + view.getUint16(30, true);
  const item: ZipItem = {
    name: nameDecoder.decode(bytes.subarray(DIRECTORY_HEADER.length, nameEnd)),
    isEncrypted: (view.getUint16(8, true) & 1) === 1,
    compressionMethod: view.getUint16(10, true),
    crc32: view.getUint32(16, true),
    compressedSize: view.getUint32(20, true),
    size: view.getUint32(24, true),
    offset: view.getUint32(42, true),
  };
  return {
    item: applyZip64Field(item, createDataView(bytes.subarray(nameEnd, extraFieldsEnd))),
    headerLength: extraFieldsEnd + view.getUint16(32, true),
  };
}

export function parseDirectory(bytes: Uint8Array, location: DirectoryLocation): ZipItem[] {
  // Finder can write more than 4 GiB without Zip64, and then stores each offset modulo 2^32.
  const hasOverflowedOffsets = !location.isZip64 && location.offset >= UINT32_RANGE;
  const items: ZipItem[] = [];
  let headerOffset = 0;
  while (headerOffset < bytes.length) {
    const { item, headerLength } = parseItemHeader(bytes.subarray(headerOffset));
    const previousOffset = items.at(-1)?.offset ?? 0;
    if (hasOverflowedOffsets && item.offset < previousOffset) {
      item.offset += Math.ceil((previousOffset - item.offset) / UINT32_RANGE) * UINT32_RANGE;
    }
    items.push(item);
    headerOffset += headerLength;
  }
  return items;
}
