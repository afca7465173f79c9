/**
 * Reads records straight from the bytes of a SQLite file (sqlite.org/fileformat.html). SQLite reads
 * nothing past a damaged header, schema or root page, and expo-sqlite lacks its recovery extension.
 * The names U, X and M in comments are that document's.
 */

/** SQLite's default, which the app never changes. The header's own value may be damaged. */
const PAGE_BYTES = 4096;
const TABLE_LEAF_PAGE_TYPE = 13;
const CELL_COUNT_OFFSET = 3;
const CELL_POINTERS_OFFSET = 8;
const PAGE_NUMBER_BYTES = 4;
/** U − 4: the part of an overflow page after its link to the next one. */
const OVERFLOW_BYTES = PAGE_BYTES - PAGE_NUMBER_BYTES;
/** X and M: the bounds on the part of a payload that is stored in its cell. */
const MAX_LOCAL_BYTES = PAGE_BYTES - 35;
const MIN_LOCAL_BYTES = Math.floor(((PAGE_BYTES - 12) * 32) / 255) - 23;
/** Far above any real row. Bounds the work that a damaged size causes. */
const MAX_PAYLOAD_BYTES = 64 * 1024;
const MAX_VARINT_BYTES = 9;

/** The byte count of serial types 0 to 11. From 12 up, even types are BLOBs and odd ones text. */
const FIXED_TYPE_BYTES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0, 0, 0];
const SERIAL_TYPES = { lastInteger: 6, float: 7, zero: 8, one: 9, firstText: 13 };

/** Undefined stands for a BLOB, a reserved type, or a number that is cut off. */
export type RecordValue = string | number | null | undefined;

const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

function readUnsigned(bytes: Uint8Array, offset: number, byteCount: number): number {
  return bytes.subarray(offset, offset + byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

function readVarint(bytes: Uint8Array, offset: number): { value: number; endOffset: number } {
  let value = 0;
  let endOffset = offset;
  let byte: number;
  do {
    byte = bytes[endOffset] ?? 0;
    value = value * 128 + (byte & 0x7f);
    endOffset += 1;
  } while (byte >= 0x80 && endOffset - offset < MAX_VARINT_BYTES);
  return { value, endOffset };
}

function getPage(file: Uint8Array, pageNumber: number): Uint8Array {
  return file.subarray((pageNumber - 1) * PAGE_BYTES, pageNumber * PAGE_BYTES);
}

/** Returns as much of the payload of the cell at `cellOffset` as can be reached. */
function readPayload(file: Uint8Array, page: Uint8Array, cellOffset: number): Uint8Array {
  const { value: payloadBytes, endOffset: rowidOffset } = readVarint(page, cellOffset);
  const startOffset = readVarint(page, rowidOffset).endOffset;
  if (payloadBytes <= MAX_LOCAL_BYTES) {
    return page.subarray(startOffset, startOffset + payloadBytes);
  }

  const surplusBytes = MIN_LOCAL_BYTES + ((payloadBytes - MIN_LOCAL_BYTES) % OVERFLOW_BYTES);
  const localBytes = surplusBytes <= MAX_LOCAL_BYTES ? surplusBytes : MIN_LOCAL_BYTES;
  const payload = new Uint8Array(Math.min(payloadBytes, MAX_PAYLOAD_BYTES));
  payload.set(page.subarray(startOffset, startOffset + localBytes));

  let offset = localBytes;
  let pageNumber = readUnsigned(page, startOffset + localBytes, PAGE_NUMBER_BYTES);
  while (offset < payload.length && pageNumber > 1 && pageNumber * PAGE_BYTES <= file.length) {
    const overflowPage = getPage(file, pageNumber);
    const content = overflowPage.subarray(PAGE_NUMBER_BYTES);
    payload.set(content.subarray(0, payload.length - offset), offset);
    offset += OVERFLOW_BYTES;
    pageNumber = readUnsigned(overflowPage, 0, PAGE_NUMBER_BYTES);
  }
  return payload.subarray(0, offset);
}

function getValueBytes(serialType: number): number {
  return FIXED_TYPE_BYTES[serialType] ?? Math.floor((serialType - 12) / 2);
}

function decodeValue(serialType: number, bytes: Uint8Array): RecordValue {
  if (serialType === 0) return null;
  if (serialType === SERIAL_TYPES.zero) return 0;
  if (serialType === SERIAL_TYPES.one) return 1;
  const isTruncated = bytes.length < getValueBytes(serialType);
  if (serialType >= SERIAL_TYPES.firstText && serialType % 2 === 1) {
    // U+FFFD marks missing bytes, as the decoder marks invalid ones.
    return textDecoder.decode(bytes) + (isTruncated ? '\uFFFD' : '');
  }
  if (isTruncated) return undefined;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (serialType === SERIAL_TYPES.float) return view.getFloat64(0);
  if (serialType > SERIAL_TYPES.lastInteger) return undefined;
  // Big-endian two's complement: only the first byte is signed.
  return view.getInt8(0) * 256 ** (bytes.length - 1) + readUnsigned(bytes, 1, bytes.length - 1);
}

function decodeRecord(payload: Uint8Array, maxValueCount: number): RecordValue[] {
  const { value: headerBytes, endOffset } = readVarint(payload, 0);
  const values: RecordValue[] = [];
  let typeOffset = endOffset;
  let valueOffset = headerBytes;
  while (typeOffset < headerBytes && values.length < maxValueCount) {
    const serialType = readVarint(payload, typeOffset);
    const valueEndOffset = valueOffset + getValueBytes(serialType.value);
    values.push(decodeValue(serialType.value, payload.subarray(valueOffset, valueEndOffset)));
    typeOffset = serialType.endOffset;
    valueOffset = valueEndOffset;
  }
  return values;
}

function listCellOffsets(page: Uint8Array): number[] {
  const maxCellCount = (PAGE_BYTES - CELL_POINTERS_OFFSET) / 2;
  const cellCount = Math.min(readUnsigned(page, CELL_COUNT_OFFSET, 2), maxCellCount);
  // Like SQLite, ignores the bits of a pointer that would lead outside the page.
  return Array.from(
    { length: cellCount },
    (_, index) => readUnsigned(page, CELL_POINTERS_OFFSET + 2 * index, 2) % PAGE_BYTES,
  );
}

/**
 * Returns the first `maxValueCount` values of every record in every table leaf page of `file`,
 * whether or not a b-tree still leads there. Never throws, so damage yields wrong values. Deleted
 * rows do not reappear, because `secure_delete` zeroes freed cells and pages.
 */
export function scanRecords(file: Uint8Array, maxValueCount: number): RecordValue[][] {
  const records: RecordValue[][] = [];
  // Page 1 holds only the header and the schema.
  for (let pageNumber = 2; (pageNumber - 1) * PAGE_BYTES < file.length; pageNumber += 1) {
    const page = getPage(file, pageNumber);
    if (page[0] !== TABLE_LEAF_PAGE_TYPE) continue;
    for (const cellOffset of listCellOffsets(page)) {
      records.push(decodeRecord(readPayload(file, page, cellOffset), maxValueCount));
    }
  }
  return records;
}
